import uuid from 'react-native-uuid';

import {AppError} from '../../domain/appError';
import {assertFileSizeWithinLimit} from './fileSizeLimit';
import {deletePath, readBytes} from './fileSystem';

// The user's file name may hold `%`, `#` or `?`, which react-native-fs parses
// as URL syntax on Android.
const LOCAL_COPY_NAME = 'pickedFile';

const toPath = fileUrl => decodeURIComponent(fileUrl.replace('file://', ''));

const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));

export const createFilePicker = ({DocumentPicker, FileSystem}) => {
  const readDocument = async ({uri, size}, {fileName, maxByteCount}) => {
    // A document provider may report no size, so the copy is checked as well.
    assertFileSizeWithinLimit({fileName, byteCount: size ?? 0, maxByteCount});

    const [copy] = await DocumentPicker.keepLocalCopy({
      files: [{uri, fileName: LOCAL_COPY_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      // Android reports the copy of an empty file as an error.
      if (size === 0) {
        return new Uint8Array(0);
      }
      throw new Error(copy.copyError);
    }

    const path = toPath(copy.localUri);
    try {
      const {size: byteCount} = await FileSystem.stat(path);
      assertFileSizeWithinLimit({fileName, byteCount, maxByteCount});
      return await readBytes(FileSystem, path);
    } finally {
      await deletePath(FileSystem, getParentDirectory(path));
    }
  };

  return {
    /** @returns {Promise<{name: string, bytes: Uint8Array}|null>} Null on cancel. */
    pickFile: async ({maxByteCount}) => {
      const {errorCodes, types} = DocumentPicker;
      let fileName = '';
      try {
        // Providers label ZIP and JSON files inconsistently, so a type filter
        // would hide valid files. Callers validate the content.
        const [document] = await DocumentPicker.pick({type: types.allFiles});
        fileName = document.name ?? document.uri.split('/').pop();
        const bytes = await readDocument(document, {fileName, maxByteCount});
        return {name: fileName, bytes};
      } catch (error) {
        const isCancelled = error.code === errorCodes.OPERATION_CANCELED;
        const isAlreadyOpen = error.code === errorCodes.IN_PROGRESS;
        if (isCancelled || isAlreadyOpen) {
          return null;
        }
        if (error instanceof AppError) {
          throw error;
        }
        throw new AppError('fileReadFailed', 'picked file is unreadable', {
          fileName,
          detail: error.message,
        });
      }
    },

    /**
     * Deletes what an interrupted pick left behind. The picker puts each copy
     * into a cache directory that is named by a UUID.
     */
    deleteLocalCopies: async () => {
      const entries = await FileSystem.readDir(FileSystem.CachesDirectoryPath);
      await Promise.all(
        entries
          .filter(entry => uuid.validate(entry.name))
          .map(entry => deletePath(FileSystem, entry.path)),
      );
    },
  };
};
