import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectActive} from '../../redux/diagnostics/diagnosticsSlice';
import {loadActiveFaults} from '../../redux/diagnostics/diagnosticsThunks';
import {
  selectCanReadDevice,
  selectCurrentFaults,
  selectHasLiveData,
} from '../../redux/diagnostics/monitorSelectors';
import EmptyState from '../components/EmptyState';
import FaultCard from './FaultCard';
import NoActiveFaults from './NoActiveFaults';
import OutdatedNotice from './OutdatedNotice';
import RetryNotice from './RetryNotice';
import TabContent from './TabContent';
import UnreadState from './UnreadState';

const ActiveTab = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {events, error} = useSelector(selectActive);
  const isCurrent = useSelector(selectCurrentFaults) !== null;
  const canReadDevice = useSelector(selectCanReadDevice);
  const hasLiveData = useSelector(selectHasLiveData);

  const handleRetry = () => dispatch(loadActiveFaults());

  if (events.length > 0) {
    return (
      <TabContent>
        {error && <RetryNotice error={error} onRetry={handleRetry} />}
        {!isCurrent && <OutdatedNotice />}
        {events.map(event => (
          <FaultCard key={event.seq} event={event} />
        ))}
      </TabContent>
    );
  }

  // An empty list means "no faults" only while it is known to be current.
  const renderEmptyList = () => {
    if (isCurrent) {
      return <NoActiveFaults />;
    }
    if (canReadDevice && !hasLiveData) {
      return (
        <EmptyState
          icon="question-mark"
          tone="neutral"
          title={t('diagnostics.active.unknownTitle')}
          message={t('diagnostics.active.unknownMessage')}
        />
      );
    }
    return (
      <UnreadState
        error={error}
        loadingLabel={t('diagnostics.active.loading')}
        onRetry={handleRetry}
      />
    );
  };

  return <TabContent>{renderEmptyList()}</TabContent>;
};

export default ActiveTab;
