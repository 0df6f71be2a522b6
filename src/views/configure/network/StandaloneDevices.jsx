import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {assignMaster, attachSlave} from '../../../domain/projectEdits';
import {listMasters} from '../../../domain/topology';
import {editDraft} from '../../../redux/projects/draftThunks';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import MenuDialog from '../../components/MenuDialog';
import SectionHeader from '../../components/SectionHeader';
import MasterMenu from './MasterMenu';
import NodeAction from './NodeAction';
import NodeRow from './NodeRow';

/**
 * The draft's devices outside any network: each can join one or start one.
 *
 * @param {(masterId: string) => void} props.onNetworkEdit
 */
const StandaloneDevices = ({devices, onNetworkEdit}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [deviceToAttach, setDeviceToAttach] = useState(null);
  const [isChoosingMaster, setIsChoosingMaster] = useState(false);
  const masters = listMasters(devices);
  const standalones = devices.filter(device => device.role === 'standalone');

  if (standalones.length === 0) {
    return null;
  }

  const makeMaster = ({id}) => {
    dispatch(editDraft(draft => assignMaster(draft, id)));
    onNetworkEdit(id);
  };

  const attachDevice = ({id}, masterId) => {
    dispatch(editDraft(draft => attachSlave(draft, id, masterId)));
    onNetworkEdit(masterId);
  };

  const getActionProps = device =>
    masters.length === 0
      ? {
          label: t('network.makeMaster'),
          accessibleLabel: t('network.makeDeviceMaster', {name: device.name}),
          onPress: () => makeMaster(device),
        }
      : {
          label: t('network.attach'),
          accessibleLabel: t('network.attachDevice', {name: device.name}),
          onPress: () =>
            masters.length === 1
              ? attachDevice(device, masters[0].id)
              : setDeviceToAttach(device),
        };

  return (
    <>
      <SectionHeader title={t('network.unattachedSection')} />
      <ListCard>
        {standalones.map(device => (
          <NodeRow
            key={device.id}
            device={device}
            subtitle={t('values.role.standalone')}
            controls={<NodeAction {...getActionProps(device)} />}
          />
        ))}
      </ListCard>
      {masters.length > 0 && (
        <Button
          variant="tonal"
          icon="add"
          label={t('network.newNetwork')}
          onPress={() => setIsChoosingMaster(true)}
        />
      )}
      {deviceToAttach && (
        <MasterMenu
          title={t('network.attach')}
          message={t('network.attachTo', {name: deviceToAttach.name})}
          devices={devices}
          onSelect={masterId => attachDevice(deviceToAttach, masterId)}
          onClose={() => setDeviceToAttach(null)}
        />
      )}
      {isChoosingMaster && (
        <MenuDialog
          title={t('network.newNetwork')}
          message={t('network.newNetworkMessage')}
          items={standalones.map(device => ({
            key: device.id,
            icon: 'lock',
            label: device.name,
            onPress: () => makeMaster(device),
          }))}
          onClose={() => setIsChoosingMaster(false)}
        />
      )}
    </>
  );
};

export default StandaloneDevices;
