import {useTranslation} from 'react-i18next';

import Button from './Button';
import Dialog from './Dialog';

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}) => {
  const {t} = useTranslation();

  return (
    <Dialog
      title={title}
      message={message}
      onClose={onCancel}
      buttons={[
        <Button
          key="cancel"
          variant="tonal"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={onCancel}
        />,
        <Button
          key="confirm"
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />,
      ]}>
      {children}
    </Dialog>
  );
};

export default ConfirmDialog;
