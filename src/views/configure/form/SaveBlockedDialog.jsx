import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useErrorText} from '../../hooks/useErrorText';

/** The form is valid, but `error` elsewhere in the draft blocks the save. */
const SaveBlockedDialog = ({error, onKeep, onCancel}) => {
  const {t} = useTranslation();

  return (
    <ConfirmDialog
      {...useErrorText(error)}
      confirmLabel={t('configure.saveBlocked.keep')}
      cancelLabel={t('leaveGuard.stay')}
      onConfirm={onKeep}
      onCancel={onCancel}>
      <AppText>{t('configure.saveBlocked.message')}</AppText>
    </ConfirmDialog>
  );
};

export default SaveBlockedDialog;
