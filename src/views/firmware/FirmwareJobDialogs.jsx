import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {isJobFinished} from '../../domain/firmwareJob';
import {disconnectDevice} from '../../redux/connection/connectionThunks';
import {
  jobClosed,
  selectFirmwareJob,
  selectIsUpdateRunning,
} from '../../redux/firmware/firmwareSlice';
import AppText from '../components/AppText';
import InfoDialog from '../components/InfoDialog';
import ResultSummary from './ResultSummary';
import {useIsRouteOpen} from './useIsRouteOpen';

const selectFinishedJob = state => {
  const job = selectFirmwareJob(state);
  return isJobFinished(job) ? job : null;
};

/** Shows a result that arrives while the job's screen is closed. */
const FirmwareJobDialogs = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const job = useSelector(selectFinishedJob);
  const isRunning = useSelector(selectIsUpdateRunning);
  const isDashboardOpen = useIsRouteOpen('Dashboard');
  const isJobScreenOpen = useIsRouteOpen('FirmwareUpdate');
  const ownsSessionRef = useRef(false);

  // Leaving the Dashboard ends the session, except during an update. The job
  // then owns the session, and ends it once neither it nor its screen needs it.
  useEffect(() => {
    if (isDashboardOpen || isRunning) {
      ownsSessionRef.current = !isDashboardOpen;
    } else if (ownsSessionRef.current && !isJobScreenOpen) {
      ownsSessionRef.current = false;
      dispatch(disconnectDevice());
    }
  }, [dispatch, isDashboardOpen, isJobScreenOpen, isRunning]);

  if (!job || isJobScreenOpen) {
    return null;
  }

  return (
    <InfoDialog onClose={() => dispatch(jobClosed())}>
      <ResultSummary job={job} />
      <AppText variant="secondary" tone="neutral" isCentered>
        {`${job.deviceName} · ${job.serial}`}
        {job.failedPhase &&
          `\n${t('firmware.failedStep', {
            step: t(`firmware.steps.${job.failedPhase}`),
          })}`}
      </AppText>
    </InfoDialog>
  );
};

export default FirmwareJobDialogs;
