import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSelector} from 'react-redux';

import {tones} from '../../assets/theme';
import {selectConnectionState} from '../../redux/connection/connectionSlice';
import Hero from '../components/Hero';

const STEPS_BY_CONNECTION_STATE = {
  pairing: 'pairing',
  connected: 'authenticating',
};

const ConnectProgress = ({deviceLabel}) => {
  const {t} = useTranslation();
  const connectionState = useSelector(selectConnectionState);
  const step = STEPS_BY_CONNECTION_STATE[connectionState] ?? 'connecting';

  return (
    <Hero
      icon="bluetooth-searching"
      title={t(`connection.progress.${step}`)}
      message={`${deviceLabel}\n${t('connection.progress.pairingHint')}`}>
      <ActivityIndicator aria-hidden size="large" color={tones.action.color} />
    </Hero>
  );
};

export default ConnectProgress;
