import {assertFileSizeWithinLimit} from '../../src/adapters/files/fileSizeLimit';
import {AppError} from '../../src/domain/appError';

/**
 * Test controls:
 * - `queuePickedFile({name, bytes})` answers the next `pickFile`. With an empty
 *   queue, the user cancels the picker.
 * - `storedFiles` maps each stored file's name to its bytes.
 * - `failsReads` and `failsWrites` make those operations reject while true.
 */
export const createMemoryFiles = () => {
  const pickedFiles = [];

  const assertWritable = () => {
    if (files.failsWrites) {
      throw new Error('simulated file write failure: failsWrites=true');
    }
  };

  const files = {
    storedFiles: new Map(),
    failsReads: false,
    failsWrites: false,
    queuePickedFile: file => {
      pickedFiles.push(file);
    },

    pickFile: async ({maxByteCount}) => {
      const file = pickedFiles.shift();
      if (!file) {
        return null;
      }
      const {name, bytes} = file;
      assertFileSizeWithinLimit({
        fileName: name,
        byteCount: bytes.length,
        maxByteCount,
      });
      if (files.failsReads) {
        throw new AppError('fileReadFailed', 'simulated file read failure', {
          fileName: name,
        });
      }
      return {name, bytes};
    },
    readStoredFile: async name => {
      if (files.failsReads) {
        throw new Error('simulated file read failure: failsReads=true');
      }
      return files.storedFiles.get(name)?.slice() ?? null;
    },
    writeStoredFile: async (name, bytes) => {
      assertWritable();
      files.storedFiles.set(name, Uint8Array.from(bytes));
    },
    deleteStoredFile: async name => {
      assertWritable();
      files.storedFiles.delete(name);
    },
    deleteAllFiles: async () => {
      assertWritable();
      files.storedFiles.clear();
    },
  };
  return files;
};
