import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectSerial} from '../../../redux/connection/connectionSlice';
import {selectIsUnsynced} from '../../../redux/deviceWrite/deviceWriteSlice';
import Notice from '../../components/Notice';

/**
 * Shows from a failed or doubtful write until a verified one.
 *
 * @param {'config'|'network'} props.target
 */
const UnsyncedNotice = ({target}) => {
  const {t} = useTranslation();
  const isUnsynced = useSelector(state =>
    selectIsUnsynced(state, selectSerial(state), target),
  );

  return (
    isUnsynced && (
      <Notice
        icon="sync-problem"
        title={t('projects.deviceStatus.unsynced')}
        message={t('write.unsynced')}
      />
    )
  );
};

export default UnsyncedNotice;
