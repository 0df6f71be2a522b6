import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {openSystemSettings} from '../../redux/connection/scanThunks';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import {useErrorText} from '../hooks/useErrorText';

const REMEDIES_BY_ERROR_CODE = {
  bluetoothOff: {icon: 'bluetooth-disabled', settingsPage: 'bluetooth'},
  bluetoothDenied: {
    icon: 'bluetooth',
    retryKey: 'scan.allowBluetooth',
    settingsPage: 'app',
  },
  bluetoothUnauthorized: {icon: 'settings-bluetooth', settingsPage: 'app'},
  bluetoothUnsupported: {icon: 'bluetooth-disabled', tone: 'neutral'},
  locationServicesOff: {
    icon: 'location-off',
    retryKey: 'actions.retry',
    settingsPage: 'location',
  },
  scanThrottled: {icon: 'hourglass-top', retryKey: 'actions.retry'},
};

const DEFAULT_REMEDY = {
  icon: 'error',
  tone: 'fault',
  retryKey: 'actions.retry',
};

/** Says why the phone cannot scan, and offers what can be done about it. */
const ScanFailure = ({error, onRetry}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {icon, tone, retryKey, settingsPage} =
    REMEDIES_BY_ERROR_CODE[error.code] ?? DEFAULT_REMEDY;

  return (
    <EmptyState icon={icon} tone={tone} {...useErrorText(error)}>
      {retryKey && (
        <Button
          label={t(retryKey)}
          variant={settingsPage ? 'tonal' : 'primary'}
          onPress={onRetry}
        />
      )}
      {settingsPage && (
        <Button
          label={t('actions.openSettings')}
          onPress={() => dispatch(openSystemSettings(settingsPage))}
        />
      )}
    </EmptyState>
  );
};

export default ScanFailure;
