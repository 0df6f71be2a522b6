import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_RECONNECT_ATTEMPT_COUNT} from '../../domain/connection';
import {selectReconnectAttempt} from '../../redux/connection/connectionSlice';
import {reconnectDevice} from '../../redux/connection/connectionThunks';
import {openSystemSettings} from '../../redux/connection/scanThunks';
import {selectBannerState} from '../../redux/connection/selectBannerState';
import Banner from '../components/Banner';

const APPEARANCES = {
  connected: {tone: 'ok', icon: 'bluetooth-connected'},
  noData: {tone: 'warning', icon: 'history'},
  weakLink: {tone: 'warning', icon: 'network-check'},
  updating: {tone: 'action', icon: 'system-update-alt'},
  reconnecting: {tone: 'warning', icon: 'bluetooth-searching'},
  updateReconnecting: {tone: 'warning', icon: 'bluetooth-searching'},
  pinRequired: {tone: 'fault', icon: 'password'},
  bluetoothOff: {tone: 'fault', icon: 'bluetooth-disabled'},
  lost: {tone: 'fault', icon: 'bluetooth-disabled'},
  disconnected: {tone: 'neutral', icon: 'bluetooth-disabled'},
};

// Outside the job's screen, FirmwareJobBanner reports these with the progress.
const UPDATE_STATES = ['updating', 'updateReconnecting'];

const ConnectionBanner = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const bannerState = useSelector(selectBannerState);
  const attempt = useSelector(selectReconnectAttempt);

  if (UPDATE_STATES.includes(bannerState) && route.name !== 'FirmwareUpdate') {
    return null;
  }

  const handleReconnect = () => dispatch(reconnectDevice());

  const action = {
    lost: {label: t('connection.reconnect'), onPress: handleReconnect},
    pinRequired: {label: t('connection.enterPin'), onPress: handleReconnect},
    bluetoothOff: {
      label: t('actions.openSettings'),
      onPress: () => dispatch(openSystemSettings('bluetooth')),
    },
    disconnected: {
      label: t('actions.connectDevice'),
      onPress: () => navigation.popTo('Scan'),
    },
  }[bannerState];

  return (
    <Banner
      {...APPEARANCES[bannerState]}
      text={t(`connection.banner.${bannerState}`, {
        attempt,
        attemptCount: MAX_RECONNECT_ATTEMPT_COUNT,
      })}
      actions={action ? [action] : []}
    />
  );
};

export default ConnectionBanner;
