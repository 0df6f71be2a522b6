import {z} from 'zod';

import {SLOTS} from './enums';

export const RESUME_WINDOW_MS = 5 * 60 * 1000;

export const RESULT_UNKNOWN_CODE = 'firmwareResultUnknown';

/** The phases that do work, in order. */
export const STEP_PHASES = [
  'validating',
  'transferring',
  'verifying',
  'rebooting',
];

const RUNNING_PHASES = ['transferring', 'verifying', 'rebooting'];

/**
 * A job that has passed validation, as it is stored. A job in `validating` has
 * null in the package's fields until the package has been read.
 *
 * @typedef {z.infer<typeof firmwareJobSchema>} FirmwareJob
 */
export const firmwareJobSchema = z.object({
  id: z.string(),
  serial: z.string(),
  deviceName: z.string(),
  fromVersion: z.string(),
  fromSha256: z.string(),
  fromSlot: z.enum(SLOTS),
  fileName: z.string(),
  toVersion: z.string(),
  sha256: z.string(),
  imageSize: z.int().positive(),
  phase: z.enum([...STEP_PHASES, 'done', 'failed']),
  progress: z.int().min(0).max(100),
  error: z.string().nullable(),
  errorParams: z.record(z.string(), z.unknown()),
  failedPhase: z.enum(STEP_PHASES).nullable(),
  /** null while the app cannot know which image the lock runs. */
  runningVersion: z.string().nullable(),
  /** Epoch milliseconds after which the lock discards a partial transfer. */
  resumableUntil: z.number().nullable(),
});

/** @returns {FirmwareJob} */
export const createFirmwareJob = ({id, deviceInfo, deviceName, fileName}) => ({
  id,
  serial: deviceInfo.serial,
  deviceName,
  fromVersion: deviceInfo.firmwareVersion,
  fromSha256: deviceInfo.imageSha256,
  fromSlot: deviceInfo.activeSlot,
  fileName,
  toVersion: null,
  sha256: null,
  imageSize: null,
  phase: 'validating',
  progress: 0,
  error: null,
  errorParams: {},
  failedPhase: null,
  runningVersion: deviceInfo.firmwareVersion,
  resumableUntil: null,
});

export const isJobRunning = job => RUNNING_PHASES.includes(job?.phase);

export const isJobFinished = job => ['done', 'failed'].includes(job?.phase);

/** Rounds down, so that 100 means that the lock has stored every byte. */
export const computeProgress = (storedByteCount, imageSize) =>
  Math.floor((storedByteCount * 100) / imageSize);

export const getOtherSlot = slot => SLOTS.find(other => other !== slot);

export const isResultUnknown = job => job.error === RESULT_UNKNOWN_CODE;

export const isResumable = (job, now) => now < job.resumableUntil;

/** @param {string} runningVersion As the lock reports it. */
export const completeJob = (job, runningVersion) => ({
  ...job,
  phase: 'done',
  progress: 100,
  error: null,
  errorParams: {},
  failedPhase: null,
  runningVersion,
});

/** @param {import('./appError').SerializedError} error */
export const failJob = (job, {code, params}) => ({
  ...job,
  phase: 'failed',
  error: code,
  errorParams: params,
  failedPhase: job.failedPhase ?? job.phase,
  runningVersion: code === RESULT_UNKNOWN_CODE ? null : job.fromVersion,
});

/** A job that was stored during the reboot missed its result. */
export const restoreJob = job =>
  job.phase === 'rebooting'
    ? failJob(job, {code: RESULT_UNKNOWN_CODE, params: {}})
    : job;

/**
 * @typedef {Object} UpdateProgress
 * @property {'transferring'|'verifying'|'rebooting'} phase
 * @property {'preparing'|'sending'|'verifying'|'paused'|'restarting'|'selfTest'} activity
 * @property {number} storedByteCount Acknowledged by the device.
 * @property {number|null} bytesPerSecond
 * @property {number} retransmissionCount
 * @property {number|null} deadlineAt When a pause ends the job.
 * @property {{offset: number, lostByteCount: number}|null} resume The latest
 *   Start that continued a transfer. `lostByteCount` is what the device had
 *   acknowledged and no longer holds.
 */

/** @returns {UpdateProgress} */
export const createInitialProgress = ({phase, progress, imageSize}) => ({
  phase,
  activity: phase === 'rebooting' ? 'selfTest' : 'preparing',
  // A continued job starts with what the interrupted one left on the device.
  storedByteCount: Math.ceil((progress * imageSize) / 100),
  bytesPerSecond: null,
  retransmissionCount: 0,
  deadlineAt: null,
  resume: null,
});
