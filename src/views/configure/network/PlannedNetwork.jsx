import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  assignMaster,
  detachSlave,
  setNodeAddress,
  updateDevice,
} from '../../../domain/projectEdits';
import {listSlaves} from '../../../domain/topology';
import {editDraft} from '../../../redux/projects/draftThunks';
import {toastShown} from '../../../redux/toast/toastSlice';
import AppText from '../../components/AppText';
import MenuDialog from '../../components/MenuDialog';
import DeviceStatusChip from '../../projects/DeviceStatusChip';
import DemoteMasterDialog from '../DemoteMasterDialog';
import NetworkDiagram from './NetworkDiagram';
import NodeAction from './NodeAction';

/** One network of the draft, with the choice of its master. */
const PlannedNetwork = ({
  master,
  devices,
  errors,
  createTargetRef,
  onMasterChange,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [openDialog, setOpenDialog] = useState(null);
  const slaves = listSlaves(devices, master.id);
  const candidates = [
    ...slaves,
    ...devices.filter(device => device.role === 'standalone'),
  ];

  const removeNetwork = () => {
    setOpenDialog(null);
    dispatch(
      editDraft(draft => updateDevice(draft, master.id, {role: 'standalone'})),
    );
  };

  const changeMaster = deviceId => {
    dispatch(editDraft(draft => assignMaster(draft, deviceId, master.id)));
    onMasterChange(deviceId);
  };

  const handleDetach = ({id, name}) => {
    dispatch(editDraft(draft => detachSlave(draft, id)));
    dispatch(toastShown('network.detached', {name}));
  };

  const menuItems = [
    ...candidates.map(({id, name, role}) => ({
      key: id,
      icon: 'swap-vert',
      label: name,
      description: t(
        role === 'slave' ? 'network.swapsWithMaster' : 'network.replacesMaster',
        {name: master.name},
      ),
      onPress: () => changeMaster(id),
    })),
    {
      icon: 'link-off',
      label: t('network.dissolve'),
      description: t('network.dissolveDescription'),
      isDestructive: true,
      onPress: () =>
        slaves.length > 0 ? setOpenDialog('demote') : removeNetwork(),
    },
  ];

  const incompleteHint = slaves.length === 0 && (
    <>
      <DeviceStatusChip status="incompleteNetwork" />
      <AppText variant="secondary" tone="neutral">
        {t('network.incomplete')}
      </AppText>
    </>
  );

  return (
    <>
      <NetworkDiagram
        master={{...master, details: incompleteHint}}
        masterControl={
          <NodeAction
            label={t('actions.change')}
            accessibleLabel={t('network.changeMasterOf', {name: master.name})}
            onPress={() => setOpenDialog('master')}
          />
        }
        slaves={slaves.map(slave => ({
          ...slave,
          subtitle: slave.serial ?? t('projects.deviceStatus.notLinked'),
        }))}
        errors={errors}
        createTargetRef={createTargetRef}
        onAddressChange={(id, nodeAddress) =>
          dispatch(editDraft(draft => setNodeAddress(draft, id, nodeAddress)))
        }
        onDetach={handleDetach}
      />
      {openDialog === 'master' && (
        <MenuDialog
          title={t('network.changeMaster')}
          message={t('network.changeMasterMessage')}
          items={menuItems}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'demote' && (
        <DemoteMasterDialog
          masterName={master.name}
          slaveCount={slaves.length}
          onConfirm={removeNetwork}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </>
  );
};

export default PlannedNetwork;
