import {strToU8} from 'fflate';

import {AppError} from '../domain/appError';
import {getExportDirectory, replaceFile} from './files/fileSystem';

const toFileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const createShare = ({FileSystem, Share}) => ({
  /**
   * The file stays in the cache afterwards, because on Android the receiving
   * app may read it after the share sheet has closed.
   *
   * @returns {Promise<boolean>} Whether the system confirmed the share. Some
   *   Android apps accept the file without confirming.
   */
  shareTextFile: async ({fileName, mimeType, text}) => {
    try {
      const path = await replaceFile(FileSystem, {
        directory: getExportDirectory(FileSystem),
        name: fileName,
        bytes: strToU8(text),
      });
      const {success} = await Share.open({
        url: toFileUrl(path),
        type: mimeType,
        failOnCancel: false,
      });
      return success;
    } catch (error) {
      throw new AppError('shareFailed', 'file could not be shared', {
        fileName,
        detail: error.message,
      });
    }
  },
});
