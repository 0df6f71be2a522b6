import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {selectCurrentCause} from '../../redux/diagnostics/monitorSelectors';
import EmptyState from '../components/EmptyState';
import CauseNotice from '../monitor/CauseNotice';

/** The log has no active event, but telemetry can still show a problem. */
const NoActiveFaults = () => {
  const {t} = useTranslation();
  const cause = useSelector(selectCurrentCause, shallowEqual);
  const hasProblem = cause !== null && cause.severity !== 'info';

  return (
    <>
      {cause && <CauseNotice cause={cause} />}
      {!hasProblem && (
        <EmptyState
          icon="check"
          tone="ok"
          title={t('diagnostics.active.emptyTitle')}
          message={t('diagnostics.active.emptyMessage')}
        />
      )}
    </>
  );
};

export default NoActiveFaults;
