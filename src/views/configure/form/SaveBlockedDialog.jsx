import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/Notice';
import {useErrorText} from '../../hooks/useErrorText';

/** The form is valid, but `error` elsewhere in the draft blocks the save. */
const SaveBlockedDialog = ({error, onKeep, onCancel}) => {
  const {t} = useTranslation();
  const errorText = useErrorText(error);
  const {code, params} = error;
  // The general text is for a file: it names a device by number and JSON field.
  const cause =
    code === 'projectDeviceInvalid'
      ? {title: params.deviceName, message: t(params.problemKey, params)}
      : errorText;

  return (
    <ConfirmDialog
      title={t('configure.saveBlocked.title')}
      message={t('configure.saveBlocked.message')}
      confirmLabel={t('configure.saveBlocked.keep')}
      cancelLabel={t('leaveGuard.stay')}
      onConfirm={onKeep}
      onCancel={onCancel}>
      <Notice tone="fault" {...cause} />
    </ConfirmDialog>
  );
};

export default SaveBlockedDialog;
