import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectHasStorageFailed} from '../../redux/firmware/firmwareSlice';
import Notice from '../components/Notice';

const StorageNotice = () => {
  const {t} = useTranslation();

  return (
    useSelector(selectHasStorageFailed) && (
      <Notice
        title={t('firmware.storageFailed.title')}
        message={t('firmware.storageFailed.message')}
      />
    )
  );
};

export default StorageNotice;
