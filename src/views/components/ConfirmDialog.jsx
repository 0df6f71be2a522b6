import {useTranslation} from 'react-i18next';

import Button from './Button';
import Dialog from './Dialog';

const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  ...dialogProps
}) => {
  const {t} = useTranslation();

  return (
    <Dialog
      {...dialogProps}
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
      ]}
    />
  );
};

export default ConfirmDialog;
