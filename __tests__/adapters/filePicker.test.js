import {createFiles} from '../../src/adapters/files/files';
import {createFakeFileSystem} from './fakeFileSystem';

const BYTES = Uint8Array.of(0x50, 0x4b, 0x00, 0xff);
const COPY_ID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

const setUpFilePicker = ({
  document = {},
  cacheDirectory = '/app/cache',
} = {}) => {
  const FileSystem = createFakeFileSystem();
  const DocumentPicker = {
    types: {allFiles: '*/*'},
    errorCodes: {
      OPERATION_CANCELED: 'OPERATION_CANCELED',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    },
    pick: jest.fn(async () => [
      {
        uri: 'content://downloads/17',
        name: 'lock.zip',
        size: BYTES.length,
        ...document,
      },
    ]),
    keepLocalCopy: jest.fn(async ({files: [{fileName}]}) => {
      const directory = `${cacheDirectory}/${COPY_ID}`;
      FileSystem.directories.add(directory);
      FileSystem.files.set(`${directory}/${fileName}`, BYTES);
      const localUri = `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
      return [{status: 'success', localUri}];
    }),
  };
  const {pickFile} = createFiles({DocumentPicker, FileSystem});
  return {DocumentPicker, FileSystem, pickFile};
};

test('a picked file resolves with its name and bytes', async () => {
  const {pickFile} = setUpFilePicker();

  expect(await pickFile({maxByteCount: 100})).toEqual({
    name: 'lock.zip',
    bytes: BYTES,
  });
});

test('a file name with URL syntax and umlauts is read and reported unchanged', async () => {
  const name = 'Schutztür #3 100%?.json';
  const {pickFile} = setUpFilePicker({document: {name}});

  expect(await pickFile({maxByteCount: 100})).toEqual({name, bytes: BYTES});
});

test('a percent-encoded cache directory is decoded', async () => {
  const {pickFile} = setUpFilePicker({cacheDirectory: '/Users/Jörg M/cache'});

  expect((await pickFile({maxByteCount: 100})).bytes).toEqual(BYTES);
});

test('a file without a name is named after its URI', async () => {
  const {pickFile} = setUpFilePicker({document: {name: null}});

  expect((await pickFile({maxByteCount: 100})).name).toBe('17');
});

test('the local copy is deleted after it is read', async () => {
  const {FileSystem, pickFile} = setUpFilePicker();

  await pickFile({maxByteCount: 100});

  expect(await FileSystem.readDir('/app/cache')).toEqual([]);
});

test('a file of exactly the size limit is accepted', async () => {
  const {pickFile} = setUpFilePicker();

  expect((await pickFile({maxByteCount: BYTES.length})).bytes).toEqual(BYTES);
});

test('a file over the size limit is refused before it is copied', async () => {
  const {DocumentPicker, pickFile} = setUpFilePicker();

  await expect(pickFile({maxByteCount: 3})).rejects.toMatchObject({
    code: 'fileTooLarge',
    params: {fileName: 'lock.zip', byteCount: 4, maxByteCount: 3},
  });
  expect(DocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('an oversized file of unreported size is refused before it is read', async () => {
  const {FileSystem, pickFile} = setUpFilePicker({document: {size: null}});

  await expect(pickFile({maxByteCount: 3})).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('the local copy of a refused file is deleted', async () => {
  const {FileSystem, pickFile} = setUpFilePicker({document: {size: null}});

  await expect(pickFile({maxByteCount: 3})).rejects.toThrow();

  expect(await FileSystem.readDir('/app/cache')).toEqual([]);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  'a picker that rejects with %s resolves null',
  async code => {
    const {DocumentPicker, pickFile} = setUpFilePicker();
    DocumentPicker.pick.mockRejectedValue({code});

    expect(await pickFile({maxByteCount: 100})).toBeNull();
  },
);

test('a failed copy rejects with fileReadFailed and its cause', async () => {
  const {DocumentPicker, pickFile} = setUpFilePicker();
  DocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'offline'},
  ]);

  await expect(pickFile({maxByteCount: 100})).rejects.toMatchObject({
    code: 'fileReadFailed',
    params: {fileName: 'lock.zip', detail: 'offline'},
  });
});

test('an empty file that Android refuses to copy resolves with no bytes', async () => {
  const {DocumentPicker, pickFile} = setUpFilePicker({document: {size: 0}});
  DocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No data was copied to the destination file'},
  ]);

  expect((await pickFile({maxByteCount: 100})).bytes).toHaveLength(0);
});
