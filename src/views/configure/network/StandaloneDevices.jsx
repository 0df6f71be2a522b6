import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {
  filterDevices,
  MAX_SHORT_LIST_LENGTH,
} from '../../../domain/deviceSearch';
import {assignMaster, attachSlave} from '../../../domain/projectEdits';
import {listMasters} from '../../../domain/topology';
import {editDraft} from '../../../redux/projects/draftThunks';
import {toastShown} from '../../../redux/toast/toastSlice';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import MenuDialog from '../../components/MenuDialog';
import SectionHeader from '../../components/SectionHeader';
import DeviceSearchInput from '../../projects/DeviceSearchInput';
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
  const [query, setQuery] = useState('');
  const masters = listMasters(devices);
  const standalones = devices.filter(device => device.role === 'standalone');

  if (standalones.length === 0) {
    return null;
  }

  // The rows are not virtualized, and each edit of an address renders them all.
  const isLong = standalones.length > MAX_SHORT_LIST_LENGTH;
  const matches = isLong ? filterDevices(standalones, query) : standalones;
  const shownDevices = matches.slice(0, MAX_SHORT_LIST_LENGTH);
  const hiddenCount = matches.length - shownDevices.length;

  const makeMaster = ({id}) => {
    dispatch(editDraft(draft => assignMaster(draft, id)));
    onNetworkEdit(id);
  };

  const attachDevice = ({id, name}, masterId) => {
    dispatch(editDraft(draft => attachSlave(draft, id, masterId)));
    dispatch(toastShown('network.attached', {name}));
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
      {isLong && <DeviceSearchInput query={query} onChange={setQuery} />}
      {shownDevices.length === 0 ? (
        <AppText tone="neutral">{t('projects.editor.noMatches')}</AppText>
      ) : (
        <ListCard>
          {shownDevices.map(device => (
            <NodeRow
              key={device.id}
              device={device}
              subtitle={t('values.role.standalone')}
              controls={<NodeAction {...getActionProps(device)} />}
            />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <AppText variant="secondary" tone="neutral" isCentered>
          {t('network.moreDevices', {count: hiddenCount})}
        </AppText>
      )}
      {masters.length > 0 && shownDevices.length > 0 && (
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
          items={matches.map(device => ({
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
