import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectAdapterState} from '../../redux/connection/connectionSlice';
import Notice from '../components/Notice';
import {useFormatters} from '../hooks/useFormatters';
import {useNow} from '../hooks/useNow';

const PausedNotice = ({job, deadlineAt}) => {
  const {t} = useTranslation();
  const {formatCountdown} = useFormatters();
  const isBluetoothOff = useSelector(selectAdapterState) === 'off';
  const countdown = formatCountdown(deadlineAt - useNow());

  return (
    <Notice
      icon="timer"
      title={
        isBluetoothOff
          ? t('firmware.paused.bluetoothOffTitle')
          : t('firmware.paused.title')
      }
      message={t('firmware.paused.message', {...job, countdown})}
    />
  );
};

export default PausedNotice;
