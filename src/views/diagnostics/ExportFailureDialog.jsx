import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
  readCancelled,
  selectHistoryExport,
} from '../../redux/diagnostics/diagnosticsSlice';
import AppText from '../components/AppText';
import ErrorDialog from '../components/ErrorDialog';

const ExportFailureDialog = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const error = useSelector(state => selectHistoryExport(state).error);

  return (
    error && (
      <ErrorDialog
        error={error}
        onClose={() => dispatch(readCancelled('historyExport'))}>
        <AppText variant="bodyStrong" isCentered>
          {t('diagnostics.export.failed')}
        </AppText>
      </ErrorDialog>
    )
  );
};

export default ExportFailureDialog;
