import {isResultUnknown} from '../../domain/firmwareJob';
import Card from '../components/Card';
import DiscardButton from './DiscardButton';
import ResultAction from './ResultAction';
import ResultSummary from './ResultSummary';
import SlotTiles from './SlotTiles';
import StepList from './StepList';
import UpdateFrame from './UpdateFrame';

const ResultView = ({job}) => (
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
        to={{version: job.toVersion, state: 'active'}}
      />
    )}
    {isResultUnknown(job) && <DiscardButton serial={job.serial} />}
  </UpdateFrame>
);

export default ResultView;
