import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectConnectionStatus} from '../../redux/connection/connectionSlice';
import {selectCanReadDevice} from '../../redux/diagnostics/monitorSelectors';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import ReadFailure from './ReadFailure';

/** Stands in for data that has not been read: unreachable, failed or loading. */
const UnreadState = ({error, loadingLabel, onRetry}) => {
  const {t} = useTranslation();
  const canReadDevice = useSelector(selectCanReadDevice);
  const isUpdating = useSelector(selectConnectionStatus) === 'updating';

  if (!canReadDevice) {
    const reason = isUpdating ? 'updating' : 'disconnected';
    return (
      <EmptyState
        icon={isUpdating ? 'system-update-alt' : 'bluetooth-disabled'}
        tone="neutral"
        title={t(`diagnostics.unavailable.${reason}.title`)}
        message={t(`diagnostics.unavailable.${reason}.message`)}
      />
    );
  }
  return error ? (
    <ReadFailure error={error} onRetry={onRetry} />
  ) : (
    <LoadingState label={loadingLabel} />
  );
};

export default UnreadState;
