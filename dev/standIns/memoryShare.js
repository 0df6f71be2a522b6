import {AppError} from '../../src/domain/appError';

/**
 * Test controls:
 * - `sharedFiles` lists each shared `{fileName, mimeType, text}`.
 * - `outcome` is the share sheet's result: 'shared', 'dismissed' or 'failed'.
 */
export const createMemoryShare = () => {
  const share = {
    sharedFiles: [],
    outcome: 'shared',
    shareTextFile: async ({fileName, mimeType, text}) => {
      if (share.outcome === 'failed') {
        throw new AppError('shareFailed', 'simulated share failure', {
          fileName,
        });
      }
      if (share.outcome === 'dismissed') {
        return false;
      }
      share.sharedFiles.push({fileName, mimeType, text});
      return true;
    },
  };
  return share;
};
