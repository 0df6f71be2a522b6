import {createShare} from '../../src/adapters/share';
import {createFakeFileSystem} from './fakeFileSystem';

const FILE = {fileName: 'history.csv', mimeType: 'text/csv', text: 'seq'};

const setUpShare = () => {
  const FileSystem = createFakeFileSystem();
  const Share = {open: jest.fn(async () => ({success: true}))};
  return {FileSystem, Share, ...createShare({FileSystem, Share})};
};

test('a confirmed share resolves true', async () => {
  expect(await setUpShare().shareTextFile(FILE)).toBe(true);
});

test('a dismissed share sheet resolves false', async () => {
  const {Share, shareTextFile} = setUpShare();
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await shareTextFile(FILE)).toBe(false);
});

test('the share sheet receives a percent-encoded URL in the cache directory', async () => {
  const {Share, shareTextFile} = setUpShare();

  await shareTextFile({...FILE, fileName: 'Tür #3 100%.csv'});

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/cache/exports/T%C3%BCr%20%233%20100%25.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('a file name with URL syntax is written unchanged', async () => {
  const {FileSystem, shareTextFile} = setUpShare();

  await shareTextFile({...FILE, fileName: 'Tür #3 100%.csv'});

  expect([...FileSystem.files.keys()]).toEqual([
    '/app/cache/exports/Tür #3 100%.csv',
  ]);
});

test('the text is written as UTF-8 with its byte order mark', async () => {
  const {FileSystem, shareTextFile} = setUpShare();

  await shareTextFile({...FILE, text: '\ufeffü'});

  expect(FileSystem.files.get('/app/cache/exports/history.csv')).toEqual(
    Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xbc),
  );
});

test('a failed write rejects with shareFailed and opens no share sheet', async () => {
  const {FileSystem, Share, shareTextFile} = setUpShare();
  FileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(shareTextFile(FILE)).rejects.toMatchObject({
    code: 'shareFailed',
  });
  expect(Share.open).not.toHaveBeenCalled();
});

test('a failed share sheet rejects with shareFailed and its cause', async () => {
  const {Share, shareTextFile} = setUpShare();
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareTextFile(FILE)).rejects.toMatchObject({
    code: 'shareFailed',
    params: {fileName: 'history.csv', detail: 'not_available'},
  });
});
