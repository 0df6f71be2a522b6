import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectUsage} from '../../redux/diagnostics/diagnosticsSlice';
import {loadUsage} from '../../redux/diagnostics/diagnosticsThunks';
import {selectCanReadDevice} from '../../redux/diagnostics/monitorSelectors';
import AppText from '../components/AppText';
import TileGrid from '../components/TileGrid';
import {useFormatters} from '../hooks/useFormatters';
import CounterCard from './CounterCard';
import OutdatedNotice from './OutdatedNotice';
import RetryNotice from './RetryNotice';
import TabContent from './TabContent';
import UnreadState from './UnreadState';
import WearCard from './WearCard';

const UsageTab = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatDay, formatTimeWithSeconds} = useFormatters();
  const {counters, error} = useSelector(selectUsage);
  const canReadDevice = useSelector(selectCanReadDevice);

  useEffect(() => {
    if (canReadDevice) {
      dispatch(loadUsage());
    }
  }, [canReadDevice, dispatch]);

  const handleRetry = () => dispatch(loadUsage());

  if (!counters) {
    return (
      <TabContent>
        <UnreadState
          error={error}
          loadingLabel={t('diagnostics.usage.loading')}
          onRetry={handleRetry}
        />
      </TabContent>
    );
  }

  const {readAt} = counters;

  return (
    <TabContent>
      {!canReadDevice && <OutdatedNotice />}
      {canReadDevice && error && (
        <RetryNotice error={error} onRetry={handleRetry} />
      )}
      <WearCard
        counter="lockCycles"
        count={counters.lockCycles}
        ratedCount={counters.ratedLockCycles}
      />
      <WearCard
        counter="relaySwitches"
        count={counters.relaySwitches}
        ratedCount={counters.ratedRelaySwitches}
      />
      <TileGrid minTwoColumnWidth={360}>
        {['runtimeH', 'magnetOnH'].map(counter => (
          <CounterCard
            key={counter}
            label={t(`diagnostics.usage.${counter}`)}
            value={t('diagnostics.usage.hours', {hours: counters[counter]})}
          />
        ))}
      </TileGrid>
      <AppText variant="secondary" tone="neutral" isCentered isTabular>
        {t('diagnostics.usage.readAt', {
          time: `${formatDay(readAt)}, ${formatTimeWithSeconds(readAt)}`,
        })}
      </AppText>
    </TabContent>
  );
};

export default UsageTab;
