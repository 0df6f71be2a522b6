import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {
  isJobFinished,
  isJobRunning,
  isResultUnknown,
} from '../../domain/firmwareJob';
import {getInstallKind} from '../../domain/firmwareRules';
import {
  jobClosed,
  selectFirmwareJob,
  selectUnresolvedJob,
} from '../../redux/firmware/firmwareSlice';
import AlreadyInstalledView from './AlreadyInstalledView';
import IdleView from './IdleView';
import InterruptedView from './InterruptedView';
import ReadingView from './ReadingView';
import ReadyView from './ReadyView';
import ResultView from './ResultView';
import RunningView from './RunningView';

const getJobView = job => {
  if (isJobRunning(job)) {
    return RunningView;
  }
  if (isJobFinished(job)) {
    return ResultView;
  }
  if (job.sha256 === null) {
    return ReadingView;
  }
  return getInstallKind(job) === 'alreadyInstalled'
    ? AlreadyInstalledView
    : ReadyView;
};

const FirmwareUpdateScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const job = useSelector(selectFirmwareJob);
  const unresolvedJob = useSelector(selectUnresolvedJob);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(jobClosed())),
    [dispatch, navigation],
  );

  if (job) {
    const JobView = getJobView(job);
    return <JobView job={job} />;
  }
  if (unresolvedJob) {
    return isResultUnknown(unresolvedJob) ? (
      <ResultView job={unresolvedJob} />
    ) : (
      <InterruptedView job={unresolvedJob} />
    );
  }
  return <IdleView />;
};

export default FirmwareUpdateScreen;
