import {useTranslation} from 'react-i18next';

import {findDifferingSerials} from '../../../domain/nodeTable';
import Notice from '../../components/Notice';

/** Follows a write without a read-back, once the master answers again. */
const TableRereadNotice = ({sentTable, deviceTable}) => {
  const {t} = useTranslation();
  const isApplied = findDifferingSerials(sentTable, deviceTable).length === 0;

  return (
    <Notice
      tone="action"
      title={t('write.reread.title')}
      message={t(
        isApplied ? 'network.reread.matches' : 'network.reread.differs',
      )}
    />
  );
};

export default TableRereadNotice;
