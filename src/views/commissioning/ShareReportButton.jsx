import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {shareHandoverReport} from '../../redux/commissioning/reportThunks';
import Button from '../components/Button';
import ErrorDialog from '../components/ErrorDialog';
import {useThunkError} from '../hooks/useThunkError';

const ShareReportButton = ({projectId}) => {
  const {t} = useTranslation();
  const {error, runThunk, clearError} = useThunkError();
  const [isSharing, setIsSharing] = useState(false);

  const handlePress = async () => {
    setIsSharing(true);
    await runThunk(shareHandoverReport(projectId));
    setIsSharing(false);
  };

  return (
    <>
      <Button
        icon="ios-share"
        label={t('projects.share.report')}
        isBusy={isSharing}
        onPress={handlePress}
      />
      {error && <ErrorDialog error={error} onClose={clearError} />}
    </>
  );
};

export default ShareReportButton;
