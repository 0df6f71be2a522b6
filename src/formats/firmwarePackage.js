import {AppError} from '../domain/appError';
import {parseManifest} from './firmwareManifest';
import {extractZipEntry, hasZipSignature, listZipEntries} from './zipArchive';

export const MAX_ARCHIVE_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_IMAGE_BYTE_COUNT = 16 * 1024 * 1024;
const MAX_MANIFEST_BYTE_COUNT = 64 * 1024;

const MANIFEST_NAME = 'manifest.json';
const NESTED_MANIFEST_PATH = /^[^/]+\/manifest\.json$/;

/**
 * @typedef {Object} FirmwarePackage
 * @property {string} model
 * @property {string} version
 * @property {string} sha256 Lower case; equal to the hash of `image`.
 * @property {Uint8Array} image
 */

const listPackageEntries = bytes => {
  if (bytes.length > 0 && !hasZipSignature(bytes)) {
    throw new AppError('firmwareNotArchive', 'file has no ZIP signature');
  }
  const entries = bytes.length > 0 ? listZipEntries(bytes) : [];
  if (entries.length === 0) {
    throw new AppError('firmwareArchiveEmpty', 'archive has no entries');
  }
  return entries;
};

const findManifestEntry = entries => {
  const rootEntries = entries.filter(({path}) => path === MANIFEST_NAME);
  const candidates =
    rootEntries.length > 0
      ? rootEntries
      : entries.filter(({path}) => NESTED_MANIFEST_PATH.test(path));
  if (candidates.length === 0) {
    throw new AppError('firmwareManifestMissing', 'archive has no manifest');
  }
  if (candidates.length > 1) {
    throw new AppError('firmwareManifestAmbiguous', 'several manifests', {
      manifestCount: candidates.length,
    });
  }
  return candidates[0];
};

const findImageEntry = (entries, manifestPath, imageFileName) => {
  const directory = manifestPath.slice(0, -MANIFEST_NAME.length);
  const entry = entries.find(({path}) => path === directory + imageFileName);
  if (!entry || entry.byteCount === 0) {
    throw new AppError('firmwareImageMissing', 'image is absent or empty', {
      imageFileName,
    });
  }
  return entry;
};

const extractWithinLimit = (bytes, entry, maxByteCount, errorCode) => {
  if (entry.byteCount > maxByteCount) {
    throw new AppError(errorCode, 'archive entry exceeds its limit', {
      byteCount: entry.byteCount,
      maxByteCount,
    });
  }
  return extractZipEntry(bytes, entry);
};

/**
 * @param {Uint8Array} bytes A ZIP archive of at most MAX_ARCHIVE_BYTE_COUNT.
 * @param {(bytes: Uint8Array) => string} computeSha256
 * @returns {FirmwarePackage}
 * @throws {AppError} With one code per defect.
 */
export const readFirmwarePackage = (bytes, computeSha256) => {
  const entries = listPackageEntries(bytes);
  const manifestEntry = findManifestEntry(entries);
  const {model, version, imageFileName, sha256} = parseManifest(
    extractWithinLimit(
      bytes,
      manifestEntry,
      MAX_MANIFEST_BYTE_COUNT,
      'firmwareManifestTooLarge',
    ),
  );
  const image = extractWithinLimit(
    bytes,
    findImageEntry(entries, manifestEntry.path, imageFileName),
    MAX_IMAGE_BYTE_COUNT,
    'firmwareImageOverLimit',
  );

  const actualSha256 = computeSha256(image);
  if (actualSha256 !== sha256) {
    throw new AppError('firmwareChecksumMismatch', 'image hash differs', {
      expectedSha256: sha256,
      actualSha256,
    });
  }
  return {model, version, sha256, image};
};
