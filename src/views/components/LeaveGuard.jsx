import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before the screen is left by the back arrow, the Android back button
 * or the iOS swipe. The texts default to "Discard changes?". To leave after a
 * save, navigate from an effect once `isActive` is false.
 */
const LeaveGuard = ({isActive, title, message, confirmLabel, onLeave}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));

  const handleConfirm = () => {
    setBlockedAction(null);
    onLeave?.();
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        title={title ?? t('leaveGuard.title')}
        message={message ?? t('leaveGuard.message')}
        confirmLabel={confirmLabel ?? t('leaveGuard.discard')}
        cancelLabel={t('leaveGuard.stay')}
        onConfirm={handleConfirm}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
};

export default LeaveGuard;
