/* eslint-env browser */
import {assertFileSizeWithinLimit} from '../../../src/adapters/files/fileSizeLimit';
import {AppError} from '../../../src/domain/appError';

const DATABASE_NAME = 'safety-lock-manager';
const STORE_NAME = 'storedFiles';

// Unlike Cache Storage, IndexedDB also exists on a plain-HTTP network address.
const openDatabase = () =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Resolves with the result of `createRequest(objectStore)` once it is committed. */
const runTransaction = async (mode, createRequest) => {
  const database = await openDatabase();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
};

const readPickedFile = async file => {
  try {
    return new Uint8Array(await file.arrayBuffer());
  } catch (error) {
    throw new AppError('fileReadFailed', 'picked file is unreadable', {
      fileName: file.name,
      detail: error.message,
    });
  }
};

/** Picks through `chooseFile` and keeps stored files in IndexedDB. */
export const createBrowserFiles = chooseFile => ({
  pickFile: async ({purpose, maxByteCount}) => {
    const file = await chooseFile(purpose);
    if (!file) {
      return null;
    }
    assertFileSizeWithinLimit({
      fileName: file.name,
      byteCount: file.size,
      maxByteCount,
    });
    return {name: file.name, bytes: await readPickedFile(file)};
  },
  readStoredFile: async name =>
    (await runTransaction('readonly', store => store.get(name))) ?? null,
  writeStoredFile: (name, bytes) =>
    runTransaction('readwrite', store => store.put(bytes, name)),
  deleteStoredFile: name =>
    runTransaction('readwrite', store => store.delete(name)),
  deleteAllFiles: () => runTransaction('readwrite', store => store.clear()),
});
