import {serializeError} from '../../domain/appError';
import {
  RESUME_WINDOW_MS,
  completeJob,
  failJob,
  isJobRunning,
  isResultUnknown,
  isResumable,
} from '../../domain/firmwareJob';
import {
  createOutcomeError,
  findInstallBlockers,
  getBootOutcome,
  getInstallKind,
  isSameChange,
  requiresConfirmation,
} from '../../domain/firmwareRules';
import {getSteadyTime} from '../../domain/steadyClock';
import {writeFirmwareJobs} from '../../storage/firmwareStorage';
import {reconnectDevice} from '../connection/connectionThunks';
import {
  jobCompleted,
  jobFailed,
  jobResolved,
  jobStarted,
  progressReported,
  selectFirmwareJob,
  selectUnresolvedJobs,
  storageFailed,
  unresolvedJobDiscarded,
} from './firmwareSlice';
import {reusePackage} from './packageThunks';

const STORE_INTERVAL_MS = 1000;

const storeJobs =
  () =>
  async (dispatch, getState, {keyValueStore}) => {
    const job = selectFirmwareJob(getState());
    const jobs = Object.values(selectUnresolvedJobs(getState()));
    try {
      await writeFirmwareJobs(
        keyValueStore,
        isJobRunning(job) ? [...jobs, job] : jobs,
      );
    } catch {
      dispatch(storageFailed());
    }
  };

/** Mirrors `runUpdater` in the store and in storage until the job has ended. */
const runJob =
  (job, runUpdater) =>
  async (dispatch, _, {vibration}) => {
    let storedActivity = null;
    let storedAt = 0;
    const handleProgress = progress => {
      dispatch(progressReported({progress, reportedAt: Date.now()}));
      const now = getSteadyTime();
      if (
        progress.activity !== storedActivity ||
        now - storedAt >= STORE_INTERVAL_MS
      ) {
        storedActivity = progress.activity;
        storedAt = now;
        dispatch(storeJobs());
      }
    };

    dispatch(jobStarted(job));
    try {
      const {firmwareVersion} = await runUpdater(job, handleProgress);
      dispatch(jobCompleted(firmwareVersion));
    } catch (error) {
      dispatch(jobFailed(serializeError(error)));
    }
    vibration.vibrate();
    await dispatch(storeJobs());
  };

const isInstallable = (job, isConfirmed) =>
  job?.phase === 'validating' &&
  job.sha256 !== null &&
  getInstallKind(job) !== 'alreadyInstalled' &&
  (isConfirmed || !requiresConfirmation(job));

/**
 * Starts the job that waits in `validating`, and resolves when it has ended.
 * Does nothing while a precondition or a required confirmation is missing.
 */
export const installFirmware =
  ({isConfirmed = false} = {}) =>
  async (dispatch, getState, {firmwareUpdater, session}) => {
    const job = selectFirmwareJob(getState());
    const blockers = findInstallBlockers(session.getFreshTelemetry());
    if (!isInstallable(job, isConfirmed) || blockers.length > 0) {
      return;
    }
    const now = Date.now();
    const earlierJob = selectUnresolvedJobs(getState())[job.serial];
    const isContinued =
      earlierJob?.sha256 === job.sha256 && isResumable(earlierJob, now);
    await dispatch(
      runJob(
        {
          ...job,
          phase: 'transferring',
          progress: isContinued ? earlierJob.progress : 0,
          resumableUntil: now + RESUME_WINDOW_MS,
        },
        firmwareUpdater.installPackage,
      ),
    );
  };

/**
 * Validates a failed or interrupted job's package again and installs it. The
 * new job waits for Install instead if a precondition or the link is missing,
 * or if it is not the change that the user confirmed for the earlier job.
 */
export const repeatJob = earlierJob => async (dispatch, getState) => {
  dispatch(reconnectDevice());
  if (await dispatch(reusePackage(earlierJob))) {
    const job = selectFirmwareJob(getState());
    if (job && isSameChange(job, earlierJob)) {
      await dispatch(installFirmware({isConfirmed: true}));
    }
  }
};

export const discardUnresolvedJob = serial => dispatch => {
  dispatch(unresolvedJobDiscarded(serial));
  return dispatch(storeJobs());
};

/** Finds the result of the lock's unresolved job, if it has one. */
export const resolveJob =
  deviceInfo =>
  async (dispatch, getState, {firmwareUpdater}) => {
    const job = selectUnresolvedJobs(getState())[deviceInfo.serial];
    if (!job) {
      return;
    }
    const outcome = getBootOutcome(job, deviceInfo);
    // Storage lags the job, so one stored in `verifying` may have rebooted.
    const hasFailed =
      isResultUnknown(job) ||
      (outcome === 'reverted' && job.phase === 'verifying');

    if (outcome === 'pending') {
      const rebootingJob = {
        ...job,
        phase: 'rebooting',
        error: null,
        errorParams: {},
        failedPhase: null,
      };
      await dispatch(runJob(rebootingJob, firmwareUpdater.waitForResult));
    } else if (outcome === 'unrelated') {
      await dispatch(discardUnresolvedJob(job.serial));
    } else if (outcome === 'installed') {
      dispatch(jobResolved(completeJob(job, deviceInfo.firmwareVersion)));
      await dispatch(storeJobs());
    } else if (hasFailed) {
      const error = serializeError(createOutcomeError(job, outcome));
      dispatch(jobResolved(failJob({...job, failedPhase: 'rebooting'}, error)));
      await dispatch(storeJobs());
    }
  };

/** Asks a lock that is still connected for the result that it had not confirmed. */
export const checkResult =
  () =>
  async (dispatch, _, {session}) => {
    // A failed read leaves the result unknown, which the screen already says.
    const deviceInfo = await session
      .request('readDeviceInfo')
      .catch(() => null);
    if (deviceInfo) {
      await dispatch(resolveJob(deviceInfo));
    }
  };
