import {fromByteArray, toByteArray} from 'base64-js';
import uuid from 'react-native-uuid';

/** Android's data_extraction_rules.xml names this directory too. */
export const getStoredFileDirectory = FileSystem =>
  `${FileSystem.DocumentDirectoryPath}/storedFiles`;

/** react-native-share's Android FileProvider serves no other private directory. */
export const getExportDirectory = FileSystem =>
  `${FileSystem.CachesDirectoryPath}/exports`;

export const readBytes = async (FileSystem, path) =>
  toByteArray(await FileSystem.readFile(path, 'base64'));

/** Deletes a file or a directory tree. `unlink` alone rejects a missing path. */
export const deletePath = async (FileSystem, path) => {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
};

/**
 * Writes a temporary file and renames it, so that `name` never holds partial
 * content. The rename also permits `%`, `#` and `?` in `name`, which
 * `writeFile` parses as URL syntax on Android.
 *
 * @returns {Promise<string>} The file's path.
 */
export const replaceFile = async (FileSystem, {directory, name, bytes}) => {
  const path = `${directory}/${name}`;
  const temporaryPath = `${directory}/${uuid.v4()}.tmp`;
  await FileSystem.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  try {
    await FileSystem.writeFile(temporaryPath, fromByteArray(bytes), 'base64');
    // iOS refuses to move onto an existing file.
    await deletePath(FileSystem, path);
    await FileSystem.moveFile(temporaryPath, path);
  } finally {
    await deletePath(FileSystem, temporaryPath);
  }
  return path;
};
