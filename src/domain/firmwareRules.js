import compareVersions from 'semver/functions/compare';

import {AppError} from './appError';
import {RESULT_UNKNOWN_CODE} from './firmwareJob';

export const MIN_UPDATE_VOLTAGE_V = 20;

/** @throws {AppError} If the package cannot be installed on this lock. */
export const assertPackageFitsDevice = ({model, image}, deviceInfo) => {
  if (model !== deviceInfo.model) {
    throw new AppError('firmwareWrongModel', 'package model differs', {
      packageModel: model,
      deviceModel: deviceInfo.model,
    });
  }
  if (image.length > deviceInfo.slotSize) {
    throw new AppError('firmwareImageExceedsSlot', 'image exceeds slotSize', {
      byteCount: image.length,
      maxByteCount: deviceInfo.slotSize,
    });
  }
};

/** @returns {'upgrade'|'downgrade'|'sameVersion'|'alreadyInstalled'} */
export const getInstallKind = ({
  fromVersion,
  fromSha256,
  toVersion,
  sha256,
}) => {
  if (sha256 === fromSha256) {
    return 'alreadyInstalled';
  }
  const order = compareVersions(toVersion, fromVersion);
  if (order === 0) {
    return 'sameVersion';
  }
  return order > 0 ? 'upgrade' : 'downgrade';
};

export const requiresConfirmation = job =>
  ['downgrade', 'sameVersion'].includes(getInstallKind(job));

/** Whether two jobs take the same lock from the same image to the same one. */
export const isSameChange = (job, otherJob) =>
  ['serial', 'fromSha256', 'sha256', 'toVersion'].every(
    field => job[field] === otherJob[field],
  );

/**
 * @param {Object|null} telemetry null if there is no fresh sample.
 * @returns {('noTelemetry'|'voltageTooLow'|'notInStandby')[]}
 */
export const findInstallBlockers = telemetry => {
  if (!telemetry) {
    return ['noTelemetry'];
  }
  return [
    ...(telemetry.voltageV < MIN_UPDATE_VOLTAGE_V ? ['voltageTooLow'] : []),
    ...(telemetry.status === 'standby' ? [] : ['notInStandby']),
  ];
};

/**
 * What device info says about a job's result. `unrelated` means that another
 * update has taken place since.
 *
 * @returns {'pending'|'installed'|'reverted'|'notInstalled'|'unrelated'}
 */
export const getBootOutcome = (job, {imageSha256, bootState}) => {
  if (bootState === 'trial') {
    return 'pending';
  }
  if (imageSha256 === job.fromSha256) {
    return bootState === 'reverted' ? 'reverted' : 'notInstalled';
  }
  return imageSha256 === job.sha256 && bootState === 'confirmed'
    ? 'installed'
    : 'unrelated';
};

/** @param {'reverted'|'notInstalled'} outcome */
export const createOutcomeError = (job, outcome) =>
  new AppError(
    outcome === 'reverted' ? 'firmwareReverted' : 'firmwareNotInstalled',
    `device runs the old image (${outcome})`,
    {version: job.fromVersion},
  );

// The same package would be refused again, or may already be installed.
const UNRETRYABLE_CODES = [
  'firmwareImageRejected',
  'firmwareImageTooLarge',
  RESULT_UNKNOWN_CODE,
];

export const canRetryJob = ({phase, failedPhase, error}) =>
  phase === 'failed' &&
  failedPhase !== 'validating' &&
  !UNRETRYABLE_CODES.includes(error);
