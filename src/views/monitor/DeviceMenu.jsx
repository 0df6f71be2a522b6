import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectDeviceInfo,
  selectDeviceName,
} from '../../redux/connection/connectionSlice';
import {identifyDevice} from '../../redux/connection/connectionThunks';
import {selectCanReadDevice} from '../../redux/diagnostics/monitorSelectors';
import {selectIsUpdateRunning} from '../../redux/firmware/firmwareSlice';
import {toastShown} from '../../redux/toast/toastSlice';
import ErrorDialog from '../components/ErrorDialog';
import MenuDialog from '../components/MenuDialog';
import DeviceDetailsDialog from './DeviceDetailsDialog';

/** Stays mounted while closed, because its items open dialogs of their own. */
const DeviceMenu = ({isOpen, onClose, onDisconnect}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const name = useSelector(selectDeviceName);
  const deviceInfo = useSelector(selectDeviceInfo);
  const canReadDevice = useSelector(selectCanReadDevice);
  const isUpdateRunning = useSelector(selectIsUpdateRunning);
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const [identifyError, setIdentifyError] = useState(null);

  const handleIdentify = async () => {
    const error = await dispatch(identifyDevice());
    setIdentifyError(error);
    if (!error) {
      dispatch(toastShown('monitor.menu.identifyDone'));
    }
  };

  const unavailableReason = isUpdateRunning
    ? t('monitor.menu.updateRunning')
    : t('monitor.menu.needsConnection');

  const items = [
    {
      icon: 'lightbulb-outline',
      label: t('monitor.menu.identify'),
      description: canReadDevice
        ? t('monitor.menu.identifyDescription')
        : unavailableReason,
      isDisabled: !canReadDevice,
      onPress: handleIdentify,
    },
    {
      icon: 'info-outline',
      label: t('monitor.menu.details'),
      isDisabled: !deviceInfo,
      onPress: () => setAreDetailsOpen(true),
    },
    {
      icon: 'bluetooth-disabled',
      label: t('monitor.menu.disconnect'),
      description: isUpdateRunning ? unavailableReason : undefined,
      isDisabled: isUpdateRunning,
      onPress: onDisconnect,
    },
  ];

  return (
    <>
      {isOpen && <MenuDialog title={name} items={items} onClose={onClose} />}
      {areDetailsOpen && deviceInfo && (
        <DeviceDetailsDialog
          deviceInfo={deviceInfo}
          onClose={() => setAreDetailsOpen(false)}
        />
      )}
      {identifyError && (
        <ErrorDialog
          error={identifyError}
          onClose={() => setIdentifyError(null)}
        />
      )}
    </>
  );
};

export default DeviceMenu;
