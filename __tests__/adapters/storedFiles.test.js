import {createFiles} from '../../src/adapters/files/files';
import {createShare} from '../../src/adapters/share';
import {createFakeFileSystem} from './fakeFileSystem';

const OLD_BYTES = Uint8Array.of(1, 2, 3);
const NEW_BYTES = Uint8Array.of(0xff, 0x00);

const setUpStoredFiles = () => {
  const FileSystem = createFakeFileSystem();
  return {FileSystem, files: createFiles({DocumentPicker: {}, FileSystem})};
};

const failNextWriteHalfway = FileSystem =>
  FileSystem.writeFile.mockImplementationOnce(async path => {
    FileSystem.files.set(path, Uint8Array.of(0xff));
    throw new Error('ENOSPC');
  });

test('a stored file reads back with the same bytes', async () => {
  const {files} = setUpStoredFiles();

  await files.writeStoredFile('package', OLD_BYTES);

  expect(await files.readStoredFile('package')).toEqual(OLD_BYTES);
});

test('a file that was never stored reads as null', async () => {
  expect(await setUpStoredFiles().files.readStoredFile('package')).toBeNull();
});

test('a second write replaces the file', async () => {
  const {files} = setUpStoredFiles();
  await files.writeStoredFile('package', OLD_BYTES);

  await files.writeStoredFile('package', NEW_BYTES);

  expect(await files.readStoredFile('package')).toEqual(NEW_BYTES);
});

test('a write that fails halfway keeps the previous content', async () => {
  const {FileSystem, files} = setUpStoredFiles();
  await files.writeStoredFile('package', OLD_BYTES);
  failNextWriteHalfway(FileSystem);

  await expect(files.writeStoredFile('package', NEW_BYTES)).rejects.toThrow(
    'ENOSPC',
  );

  expect(await files.readStoredFile('package')).toEqual(OLD_BYTES);
});

test('a write that fails halfway leaves no temporary file', async () => {
  const {FileSystem, files} = setUpStoredFiles();
  failNextWriteHalfway(FileSystem);

  await expect(files.writeStoredFile('package', NEW_BYTES)).rejects.toThrow(
    'ENOSPC',
  );

  expect(FileSystem.files.size).toBe(0);
});

test('a delete that is called during a write takes effect after it', async () => {
  const {files} = setUpStoredFiles();

  await Promise.all([
    files.writeStoredFile('package', OLD_BYTES),
    files.deleteStoredFile('package'),
  ]);

  expect(await files.readStoredFile('package')).toBeNull();
});

test('deleting a missing file succeeds', async () => {
  await expect(
    setUpStoredFiles().files.deleteStoredFile('package'),
  ).resolves.toBeUndefined();
});

test('stored files are excluded from iOS backups', async () => {
  const {FileSystem, files} = setUpStoredFiles();

  await files.writeStoredFile('package', OLD_BYTES);

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/app/documents/storedFiles', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('deleting all files removes stored files, exports and leftover picker copies', async () => {
  const {FileSystem, files} = setUpStoredFiles();
  const share = createShare({
    FileSystem,
    Share: {open: async () => ({success: true})},
  });
  const copyDirectory = '/app/cache/3f2504e0-4f89-41d3-9a0c-0305e82c3301';
  await files.writeStoredFile('package', OLD_BYTES);
  await share.shareTextFile({
    fileName: 'a.csv',
    mimeType: 'text/csv',
    text: 'a',
  });
  FileSystem.directories.add(copyDirectory);
  FileSystem.files.set(`${copyDirectory}/pickedFile`, OLD_BYTES);

  await files.deleteAllFiles();

  expect(FileSystem.files.size).toBe(0);
});

test("deleting all files keeps the system's own cache entries", async () => {
  const {FileSystem, files} = setUpStoredFiles();
  FileSystem.files.set('/app/cache/shaders', OLD_BYTES);

  await files.deleteAllFiles();

  expect(FileSystem.files.has('/app/cache/shaders')).toBe(true);
});
