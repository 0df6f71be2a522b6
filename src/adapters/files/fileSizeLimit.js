import {AppError} from '../../domain/appError';

/** Throws `fileTooLarge` if `byteCount` exceeds `maxByteCount`. */
export const assertFileSizeWithinLimit = ({
  fileName,
  byteCount,
  maxByteCount,
}) => {
  if (byteCount > maxByteCount) {
    throw new AppError('fileTooLarge', 'picked file exceeds the size limit', {
      fileName,
      byteCount,
      maxByteCount,
    });
  }
};
