import {unzipSync} from 'fflate';

import {AppError} from '../domain/appError';

/** @typedef {{index: number, path: string, byteCount: number}} ZipEntry */

const unzipEntries = (bytes, filter) => {
  try {
    return Object.values(unzipSync(bytes, {filter}));
  } catch (error) {
    throw new AppError('firmwareArchiveDamaged', 'ZIP archive is unreadable', {
      detail: error.message,
    });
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
 * Returns at most `entry.byteCount` bytes, also if the header understates the
 * size: fflate inflates into a buffer of the declared size and stops after the
 * deflate block that fills it.
 *
 * @param {ZipEntry} entry
 */
export const extractZipEntry = (bytes, entry) => {
  // Selected by index, because an archive can repeat a name any number of times.
  let index = -1;
  const [content] = unzipEntries(bytes, () => {
    index += 1;
    return index === entry.index;
  });
  return content;
};
