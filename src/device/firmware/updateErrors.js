import {AppError} from '../../domain/appError';

/** Ends the job. Reconnecting cannot cure it. */
export class UpdateError extends AppError {}

const REFUSAL_CODES = {
  notInStandby: 'firmwareLeftStandby',
  voltageTooLow: 'firmwareVoltageTooLow',
  storageFailure: 'firmwareStorageFailure',
  hashMismatch: 'firmwareFlashCorrupted',
  imageRejected: 'firmwareImageRejected',
  imageTooLarge: 'firmwareImageTooLarge',
  // The device discards a transfer after 5 minutes without activity.
  noActiveTransfer: 'firmwareResumeExpired',
};

export const isRefusal = error => error.code === 'deviceRefused';

/** A disconnect, a timeout, a stall or an adapter that was switched off. */
export const isLinkError = error =>
  error instanceof AppError &&
  !(error instanceof UpdateError) &&
  !isRefusal(error);

/** Gives a refusal the code that explains what it means for an update. */
export const toUpdateError = error =>
  isRefusal(error)
    ? new UpdateError(
        REFUSAL_CODES[error.params.statusName] ?? 'firmwareRefused',
        'device refused the update',
        error.params,
      )
    : error;
