import {strToU8, zipSync} from 'fflate';
import {computeSha256, createFirmwareImage} from './simulator/firmwareImage';

const SAMPLE_IMAGE_SIZE = 512 * 1024;
const IMAGE_FILE_NAME = 'firmware.bin';

// Local time, because ZIP stores no time zone: the bytes are equal everywhere.
const ENTRY_DATE = new Date(2026, 0, 1);

/**
 * Builds a firmware package. The image depends only on `model`, `version` and
 * `imageSize`, unless `image` is given.
 *
 * @param {Object} [options]
 * @param {Object} [options.manifest] Overrides; `undefined` removes a field.
 * @param {string} [options.manifestPrefix] Text before the JSON, such as a BOM.
 * @param {string} [options.directory] A prefix for both entries, such as 'release/'.
 * @param {Object<string, Uint8Array>} [options.extraEntries]
 * @param {number} [options.compressionLevel] 0 stores the entries.
 * @returns {{name: string, bytes: Uint8Array, image: Uint8Array, sha256: string, version: string}}
 */
export const buildFirmwarePackage = ({
  model = 'SL-600',
  version = '2.4.0',
  imageSize = SAMPLE_IMAGE_SIZE,
  image = createFirmwareImage(`${model} ${version}`, imageSize),
  manifest,
  manifestPrefix = '',
  directory = '',
  extraEntries,
  compressionLevel = 1,
} = {}) => {
  const sha256 = computeSha256(image);
  const manifestText = JSON.stringify({
    formatVersion: 1,
    model,
    version,
    imageFileName: IMAGE_FILE_NAME,
    sha256,
    ...manifest,
  });
  const bytes = zipSync(
    {
      [`${directory}manifest.json`]: strToU8(manifestPrefix + manifestText),
      [directory + IMAGE_FILE_NAME]: image,
      ...extraEntries,
    },
    {level: compressionLevel, mtime: ENTRY_DATE},
  );
  const name = `${model.replace('-', '').toLowerCase()}-${version}.zip`;
  return {name, bytes, image, sha256, version};
};

export const SAMPLE_FIRMWARE_FILES = [
  {
    name: 'sl600-2.4.0.zip',
    description: 'Valid update for the SL-600',
    createBytes: () => buildFirmwarePackage().bytes,
  },
  {
    name: 'sl600-2.4.0-wrong-checksum.zip',
    description: 'The image does not match its checksum',
    createBytes: () =>
      buildFirmwarePackage({
        manifest: {sha256: computeSha256(strToU8('another image'))},
      }).bytes,
  },
  {
    name: 'sl400-2.4.0.zip',
    description: 'Made for another model, the SL-400',
    createBytes: () => buildFirmwarePackage({model: 'SL-400'}).bytes,
  },
  {
    name: 'sl600-2.2.0.zip',
    description: 'Older than version 2.3.1',
    createBytes: () => buildFirmwarePackage({version: '2.2.0'}).bytes,
  },
];
