import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {isResultUnknown} from '../../domain/firmwareJob';
import {canRetryJob} from '../../domain/firmwareRules';
import {choosePackage} from '../../redux/firmware/packageThunks';
import AppText from '../components/AppText';
import Card from '../components/Card';
import TextButton from '../components/TextButton';
import DiscardButton from './DiscardButton';
import ResultAction from './ResultAction';
import ResultSummary from './ResultSummary';
import SlotTiles from './SlotTiles';
import StepList from './StepList';
import UpdateFrame from './UpdateFrame';

const ResultView = ({job}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  return (
    <UpdateFrame job={job} footer={<ResultAction job={job} />}>
      <Card>
        <ResultSummary job={job} />
      </Card>
      <StepList
        phase={job.failedPhase ?? 'done'}
        state={isResultUnknown(job) ? 'unknown' : 'failed'}
      />
      {job.phase === 'done' && (
        <SlotTiles
          fromSlot={job.fromSlot}
          from={{version: job.fromVersion, state: 'previous'}}
          to={{version: job.runningVersion, state: 'active'}}
        />
      )}
      {job.failedPhase === 'validating' && (
        <AppText variant="secondary" tone="neutral" isCentered>
          {job.fileName}
        </AppText>
      )}
      {canRetryJob(job) && (
        <TextButton
          label={t('firmware.actions.chooseAnother')}
          onPress={() => dispatch(choosePackage())}
        />
      )}
      {isResultUnknown(job) && <DiscardButton serial={job.serial} />}
    </UpdateFrame>
  );
};

export default ResultView;
