import {createFilePicker} from './filePicker';
import {
  deletePath,
  getExportDirectory,
  getStoredFileDirectory,
  readBytes,
  replaceFile,
} from './fileSystem';

/** Files that the user picks, and files that the app keeps across restarts. */
export const createFiles = ({DocumentPicker, FileSystem}) => {
  const picker = createFilePicker({DocumentPicker, FileSystem});
  const directory = getStoredFileDirectory(FileSystem);
  let lastOperation = Promise.resolve();

  // An operation takes several native calls. Running them in call order keeps
  // a slow write from restoring a file that was deleted after it.
  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  return {
    pickFile: picker.pickFile,

    /** @returns {Promise<Uint8Array|null>} Null if no such file is stored. */
    readStoredFile: name =>
      enqueueOperation(async () => {
        const path = `${directory}/${name}`;
        return (await FileSystem.exists(path))
          ? readBytes(FileSystem, path)
          : null;
      }),

    writeStoredFile: (name, bytes) =>
      enqueueOperation(() => replaceFile(FileSystem, {directory, name, bytes})),

    deleteStoredFile: name =>
      enqueueOperation(() => deletePath(FileSystem, `${directory}/${name}`)),

    deleteAllFiles: () =>
      enqueueOperation(async () => {
        await deletePath(FileSystem, directory);
        await deletePath(FileSystem, getExportDirectory(FileSystem));
        await picker.deleteLocalCopies();
      }),
  };
};
