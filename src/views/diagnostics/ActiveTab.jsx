import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {selectActive} from '../../redux/diagnostics/diagnosticsSlice';
import {loadActiveFaults} from '../../redux/diagnostics/diagnosticsThunks';
import {
  selectCanReadDevice,
  selectCurrentFaults,
  selectCurrentProblem,
  selectHasLiveData,
} from '../../redux/diagnostics/monitorSelectors';
import EmptyState from '../components/EmptyState';
import CauseNotice from '../monitor/CauseNotice';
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
  const problem = useSelector(selectCurrentProblem, shallowEqual);

  const handleRetry = () => dispatch(loadActiveFaults());

  if (events.length > 0) {
    const isErrorUnlisted = problem?.severity === 'error' && !problem.event;
    return (
      <TabContent>
        {error && <RetryNotice error={error} onRetry={handleRetry} />}
        {!isCurrent && <OutdatedNotice />}
        {isErrorUnlisted && <CauseNotice cause={problem} />}
        {events.map(event => (
          <FaultCard key={event.seq} event={event} />
        ))}
      </TabContent>
    );
  }

  // An empty list means "no faults" only while it is current and telemetry agrees.
  const renderEmptyList = () => {
    if (isCurrent) {
      return problem ? <CauseNotice cause={problem} /> : <NoActiveFaults />;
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
