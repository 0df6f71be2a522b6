import {useDispatch, useSelector} from 'react-redux';

import {selectHistoryRefreshError} from '../../redux/diagnostics/diagnosticsSlice';
import {refreshHistory} from '../../redux/diagnostics/diagnosticsThunks';
import {selectIsReceivingEvents} from '../../redux/diagnostics/monitorSelectors';
import OutdatedNotice from './OutdatedNotice';
import RetryNotice from './RetryNotice';

/** Says so when the newest events may be missing from the list. */
const HistoryHeader = () => {
  const dispatch = useDispatch();
  const isReceivingEvents = useSelector(selectIsReceivingEvents);
  const error = useSelector(selectHistoryRefreshError);

  if (!isReceivingEvents) {
    return <OutdatedNotice />;
  }
  return (
    error && (
      <RetryNotice error={error} onRetry={() => dispatch(refreshHistory())} />
    )
  );
};

export default HistoryHeader;
