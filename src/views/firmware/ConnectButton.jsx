import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectConnectionStatus,
  selectSerial,
} from '../../redux/connection/connectionSlice';
import {reconnectDevice} from '../../redux/connection/connectionThunks';
import Button from '../components/Button';

/** Reconnects the session's lock, or opens Scan without a session. */
const ConnectButton = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasSession = useSelector(selectSerial) !== null;
  const status = useSelector(selectConnectionStatus);

  const handlePress = () =>
    hasSession ? dispatch(reconnectDevice()) : navigation.popTo('Scan');

  return (
    <Button
      icon="bluetooth"
      label={t('firmware.actions.connect')}
      isBusy={status === 'reconnecting'}
      onPress={handlePress}
    />
  );
};

export default ConnectButton;
