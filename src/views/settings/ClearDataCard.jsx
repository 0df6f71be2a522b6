import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsUpdateRunning} from '../../redux/firmware/firmwareSlice';
import {clearLocalData} from '../../redux/settings/clearLocalData';
import ConfirmDialog from '../components/ConfirmDialog';
import Icon from '../components/Icon';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';

const ClearDataCard = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isUpdateRunning = useSelector(selectIsUpdateRunning);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    dispatch(clearLocalData());
  };

  return (
    <>
      <ListCard>
        <ListRow
          title={t('settings.clear')}
          titleTone="fault"
          subtitle={isUpdateRunning ? t('settings.clearUnavailable') : null}
          trailing={
            <Icon name="delete" tone={isUpdateRunning ? 'neutral' : 'fault'} />
          }
          isDisabled={isUpdateRunning}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('settings.clearTitle')}
          message={t('settings.clearMessage')}
          confirmLabel={t('settings.clearConfirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default ClearDataCard;
