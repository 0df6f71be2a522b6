import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {discardUnresolvedJob} from '../../redux/firmware/jobThunks';
import ConfirmDialog from '../components/ConfirmDialog';
import TextButton from '../components/TextButton';

/** Forgets an unresolved job after asking, and leaves the screen. */
const DiscardButton = ({serial}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    dispatch(discardUnresolvedJob(serial));
    navigation.goBack();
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
