import {createSlice} from '@reduxjs/toolkit';

import {
  RESUME_WINDOW_MS,
  completeJob,
  computeProgress,
  createInitialProgress,
  failJob,
  isJobRunning,
  isResultUnknown,
} from '../../domain/firmwareJob';
import {
  deviceConnected,
  selectSerial,
  sessionEnded,
} from '../connection/connectionSlice';
import {localDataCleared} from '../localDataCleared';

const initialState = {
  /** @type {import('../../domain/firmwareJob').FirmwareJob|null} null is the phase `idle`. */
  job: null,
  /** @type {import('../../domain/firmwareJob').UpdateProgress|null} */
  updateProgress: null,
  /** By serial: jobs that were interrupted or whose result is unknown. */
  unresolvedJobs: {},
  /** @type {import('../../storage/firmwareStorage').PackageSummary|null} */
  lastPackage: null,
  hasStorageFailed: false,
};

const finishJob = (state, job) => {
  state.job = job;
  state.updateProgress = null;
  if (isResultUnknown(job)) {
    state.unresolvedJobs[job.serial] = job;
  }
};

export const firmwareSlice = createSlice({
  name: 'firmware',
  initialState,
  reducers: {
    storedJobsLoaded: (state, {payload: jobs}) => {
      state.unresolvedJobs = Object.fromEntries(
        jobs.map(job => [job.serial, job]),
      );
    },
    lastPackageChanged: (state, {payload: summary}) => {
      state.lastPackage = summary;
    },
    storageFailed: state => {
      state.hasStorageFailed = true;
    },
    validationStarted: (state, {payload: job}) => {
      state.job = job;
      state.hasStorageFailed = false;
    },
    packageValidated: (state, {payload: {version, sha256, imageSize}}) => {
      Object.assign(state.job, {toVersion: version, sha256, imageSize});
    },
    jobStarted: (state, {payload: job}) => {
      state.job = job;
      state.updateProgress = createInitialProgress(job);
      delete state.unresolvedJobs[job.serial];
    },
    progressReported: (state, {payload: {progress, reportedAt}}) => {
      const {job} = state;
      state.updateProgress = progress;
      job.phase = progress.phase;
      job.progress = computeProgress(progress.storedByteCount, job.imageSize);
      job.runningVersion = job.phase === 'rebooting' ? null : job.fromVersion;
      job.resumableUntil =
        progress.activity === 'paused'
          ? progress.deadlineAt
          : reportedAt + RESUME_WINDOW_MS;
    },
    jobCompleted: (state, {payload: runningVersion}) =>
      finishJob(state, completeJob(state.job, runningVersion)),
    jobFailed: (state, {payload: error}) =>
      finishJob(state, failJob(state.job, error)),
    /** A connection revealed the result of an unresolved job. */
    jobResolved: (state, {payload: job}) => {
      delete state.unresolvedJobs[job.serial];
      finishJob(state, job);
    },
    unresolvedJobDiscarded: (state, {payload: serial}) => {
      delete state.unresolvedJobs[serial];
      if (state.job?.serial === serial && isResultUnknown(state.job)) {
        state.job = null;
      }
    },
    /** Cancels a job before the write phase, or puts a result away. */
    jobClosed: state => {
      if (!isJobRunning(state.job)) {
        state.job = null;
      }
    },
  },
  extraReducers: builder => {
    // A validation, like a failure's "still runs", holds for one lock and the
    // image that it ran at that time.
    builder.addCase(deviceConnected, (state, {payload: {deviceInfo}}) => {
      const {job} = state;
      const isOtherLock = job?.serial !== deviceInfo.serial;
      const isOutdated =
        ['validating', 'failed'].includes(job?.phase) &&
        !isResultUnknown(job) &&
        job.fromSha256 !== deviceInfo.imageSha256;
      if (isOtherLock || isOutdated) {
        state.job = null;
      }
    });
    builder.addCase(sessionEnded, state => {
      if (state.job?.phase === 'validating') {
        state.job = null;
      }
    });
    builder.addCase(localDataCleared, () => initialState);
  },
  selectors: {
    selectFirmwareJob: state => state.job,
    selectUpdateProgress: state => state.updateProgress,
    selectUnresolvedJobs: state => state.unresolvedJobs,
    selectLastPackage: state => state.lastPackage,
    selectHasStorageFailed: state => state.hasStorageFailed,
    selectIsUpdateRunning: state => isJobRunning(state.job),
    selectInterruptedSerial: state =>
      Object.keys(state.unresolvedJobs).pop() ?? null,
  },
});

export const {
  storedJobsLoaded,
  lastPackageChanged,
  storageFailed,
  validationStarted,
  packageValidated,
  jobStarted,
  progressReported,
  jobCompleted,
  jobFailed,
  jobResolved,
  unresolvedJobDiscarded,
  jobClosed,
} = firmwareSlice.actions;

export const {
  selectFirmwareJob,
  selectUpdateProgress,
  selectUnresolvedJobs,
  selectLastPackage,
  selectHasStorageFailed,
  selectIsUpdateRunning,
  selectInterruptedSerial,
} = firmwareSlice.selectors;

/** The unresolved job of the session's lock, or the latest one without a session. */
export const selectUnresolvedJob = state =>
  selectUnresolvedJobs(state)[
    selectSerial(state) ?? selectInterruptedSerial(state)
  ] ?? null;
