import {Unzip, UnzipInflate, unzipSync} from 'fflate';

import {AppError} from '../domain/appError';

/** @typedef {{index: number, path: string, byteCount: number}} ZipEntry */

// Deflate expands at most 1032 times, so one slice yields at most about 4 MiB.
const SLICE_BYTE_COUNT = 4096;
// A stored deflate block, of up to 64 KiB, yields nothing until it is complete.
const MAX_EMPTY_SLICE_COUNT = 32;

const createDamagedError = detail =>
  new AppError('firmwareArchiveDamaged', 'ZIP archive is unreadable', {detail});

const unzipEntries = (bytes, filter) => {
  try {
    return Object.values(unzipSync(bytes, {filter}));
  } catch (error) {
    throw createDamagedError(error.message);
  }
};

// Windows PowerShell writes backslashes, and bsdtar a leading "./".
const normalizePath = name => name.replace(/\\/g, '/').replace(/^\.\//, '');

export const hasZipSignature = bytes => bytes[0] === 0x50 && bytes[1] === 0x4b;

/**
 * Reads the central directory and inflates nothing.
 *
 * @returns {ZipEntry[]}
 */
export const listZipEntries = bytes => {
  const entries = [];
  unzipEntries(bytes, ({name, compression, size, originalSize}) => {
    entries.push({
      index: entries.length,
      path: normalizePath(name),
      // A stored entry yields `size` bytes, whatever `originalSize` declares.
      byteCount: compression === 0 ? size : originalSize,
    });
    return false;
  });
  return entries;
};

/**
 * `unzipSync` cannot be stopped inside a deflate block, and one block can hold
 * gigabytes. The streaming reader can, so it measures the entry first. It does
 * not supply the content, because it cuts off a valid entry that has a data
 * descriptor (macOS) and happens to contain a ZIP signature.
 */
const assertDeclaredSize = (bytes, {path, byteCount}) => {
  let inflatedByteCount = 0;
  let emptySliceCount = 0;
  const unzip = new Unzip(file => {
    if (normalizePath(file.name) === path) {
      file.ondata = (_error, chunk) => {
        inflatedByteCount += chunk?.length ?? 0;
        emptySliceCount = chunk?.length ? 0 : emptySliceCount + 1;
      };
      file.start();
    }
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    try {
      unzip.push(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
    } catch (error) {
      throw createDamagedError(error.message);
    }
    if (inflatedByteCount > byteCount) {
      throw new AppError(
        'firmwareArchiveOverInflates',
        'archive entry exceeds its declared size',
        {byteCount},
      );
    }
    if (emptySliceCount > MAX_EMPTY_SLICE_COUNT) {
      throw createDamagedError('deflate data yields no output');
    }
  }
};

/** @param {ZipEntry} entry */
export const extractZipEntry = (bytes, entry) => {
  assertDeclaredSize(bytes, entry);
  // Selected by index, because an archive can repeat a name any number of times.
  let index = -1;
  const [content] = unzipEntries(bytes, () => {
    index += 1;
    return index === entry.index;
  });
  return content;
};
