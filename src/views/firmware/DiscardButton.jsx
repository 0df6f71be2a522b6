import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {selectSerial} from '../../redux/connection/connectionSlice';
import {discardUnresolvedJob} from '../../redux/firmware/jobThunks';
import ConfirmDialog from '../components/ConfirmDialog';
import TextButton from '../components/TextButton';

/** Forgets an unresolved job after asking. Without a session the screen then closes. */
const DiscardButton = ({serial}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasSession = useSelector(selectSerial) !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    dispatch(discardUnresolvedJob(serial));
    if (!hasSession) {
      navigation.goBack();
    }
  };

  return (
    <>
      <TextButton
        label={t('firmware.actions.discardUpdate')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('firmware.interrupted.discardTitle')}
          message={t('firmware.interrupted.discardMessage')}
          confirmLabel={t('firmware.actions.discard')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DiscardButton;
