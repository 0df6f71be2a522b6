import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectLastSampleTime} from '../../redux/connection/telemetrySlice';
import Notice from '../components/Notice';
import {useNow} from '../hooks/useNow';

const MAX_AGE_IN_SECONDS = 119;

/** Says how old the last reading is. Mount it only while there is no live data. */
const StaleNotice = () => {
  const {t} = useTranslation();
  const lastSampleTime = useSelector(selectLastSampleTime);
  const now = useNow();

  const describeAge = () => {
    const ageS = Math.max(Math.floor((now - lastSampleTime) / 1000), 1);
    return ageS <= MAX_AGE_IN_SECONDS
      ? t('monitor.stale.seconds', {age: ageS})
      : t('monitor.stale.minutes', {age: Math.floor(ageS / 60)});
  };

  return (
    <Notice
      tone="neutral"
      icon="history"
      title={t('monitor.stale.title')}
      message={
        lastSampleTime === null ? t('monitor.stale.waiting') : describeAge()
      }
    />
  );
};

export default StaleNotice;
