import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';

import {selectOutputOffCause} from '../../redux/diagnostics/monitorSelectors';
import EmptyState from '../components/EmptyState';
import CauseNotice from '../monitor/CauseNotice';

/** A healthy lock can still have its output off, so the reason is shown too. */
const NoActiveFaults = () => {
  const {t} = useTranslation();
  const offCause = useSelector(selectOutputOffCause, shallowEqual);

  return (
    <>
      {offCause && <CauseNotice cause={offCause} />}
      <EmptyState
        icon="check"
        tone="ok"
        title={t('diagnostics.active.emptyTitle')}
        message={t('diagnostics.active.emptyMessage')}
      />
    </>
  );
};

export default NoActiveFaults;
