import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {jobClosed} from '../../redux/firmware/firmwareSlice';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import LoadingState from '../components/LoadingState';
import StepList from './StepList';
import UpdateFrame from './UpdateFrame';

const ReadingView = ({job}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  return (
    <UpdateFrame
      footer={
        <Button
          variant="tonal"
          label={t('actions.cancel')}
          onPress={() => dispatch(jobClosed())}
        />
      }>
      <Card>
        <AppText variant="bodyStrong" isCentered>
          {job.fileName}
        </AppText>
        <LoadingState label={t('firmware.reading')} />
      </Card>
      <StepList phase="validating" state="running" />
    </UpdateFrame>
  );
};

export default ReadingView;
