import {strFromU8} from 'fflate';
import {z} from 'zod';

import {AppError} from '../domain/appError';

const FORMAT_VERSION = 1;

// The protocol carries each part of a version in one byte.
const VERSION_PART = '(0|[1-9]\\d?|1\\d\\d|2[0-4]\\d|25[0-5])';
const VERSION_PATTERN = new RegExp(
  `^${VERSION_PART}\\.${VERSION_PART}\\.${VERSION_PART}$`,
);

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  model: z.string().min(1).max(255),
  version: z.string().regex(VERSION_PATTERN),
  imageFileName: z.string().min(1).max(255),
  sha256: z.hash('sha256').toLowerCase(),
});

const parseJsonObject = bytes => {
  try {
    // strFromU8 keeps a byte order mark on Hermes.
    const json = JSON.parse(strFromU8(bytes).replace(/^\uFEFF/, ''));
    return z.looseObject({}).parse(json);
  } catch {
    throw new AppError(
      'firmwareManifestUnreadable',
      'manifest is not a UTF-8 JSON object',
    );
  }
};

/** @returns {z.infer<typeof manifestSchema>} */
export const parseManifest = bytes => {
  const json = parseJsonObject(bytes);
  const {formatVersion} = json;
  if (Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION) {
    throw new AppError('firmwareFormatTooNew', 'unsupported formatVersion', {
      formatVersion,
      supportedVersion: FORMAT_VERSION,
    });
  }

  const {data, error} = manifestSchema.safeParse(json);
  if (error) {
    const [field] = error.issues[0].path;
    throw json[field] === undefined
      ? new AppError('firmwareFieldMissing', 'manifest lacks a field', {field})
      : new AppError('firmwareFieldInvalid', 'invalid manifest field', {field});
  }
  return data;
};
