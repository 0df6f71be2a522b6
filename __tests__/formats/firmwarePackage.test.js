import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import {deflateRawSync} from 'zlib';

import {buildFirmwarePackage} from '../../dev/samplePackages';
import {computeSha256} from '../../dev/simulator/firmwareImage';
import {AppError} from '../../src/domain/appError';
import {readFirmwarePackage} from '../../src/formats/firmwarePackage';
import {
  LOCAL_HEADER_SIGNATURE,
  createEndlessBlock,
  patchLastHeader,
  zipWithDataDescriptors,
} from './zipBuilders';

const MEBIBYTE = 1024 * 1024;

const buildPackage = options =>
  buildFirmwarePackage({imageSize: 300, ...options});

const {image, sha256} = buildPackage();
const MANIFEST = {
  formatVersion: 1,
  model: 'SL-600',
  version: '2.4.0',
  imageFileName: 'firmware.bin',
  sha256,
};
const MANIFEST_BYTES = strToU8(JSON.stringify(MANIFEST));

const readPackage = bytes => readFirmwarePackage(bytes, computeSha256);

const getReadError = bytes => {
  try {
    readPackage(bytes);
    return null;
  } catch (error) {
    return error;
  }
};

const zipWithImage = imageBytes =>
  zipSync(
    {'manifest.json': MANIFEST_BYTES, 'firmware.bin': imageBytes},
    {level: 0},
  );

const zipWithDeflatedImage = (deflatedBytes, originalSize) =>
  patchLastHeader(zipWithImage(deflatedBytes), {compression: 8, originalSize});

test('a valid package yields its model, version, hash and image', () => {
  expect(readPackage(buildPackage().bytes)).toEqual({
    model: 'SL-600',
    version: '2.4.0',
    sha256,
    image,
  });
});

test.each([
  ['stored entries', {compressionLevel: 0}],
  ['one enclosing directory', {directory: 'SL-600 2.4.0/'}],
  ['backslashes in its paths', {directory: 'release\\'}],
  ['a leading "./"', {directory: './release/'}],
  ['a byte order mark', {manifestPrefix: '\uFEFF'}],
  ['an upper-case hash', {manifest: {sha256: sha256.toUpperCase()}}],
  ['an unknown manifest field', {manifest: {releaseNotes: 'Größer'}}],
  ['a nested second manifest', {extraEntries: {'old/manifest.json': image}}],
])('a package with %s reads like a clean one', (_, options) => {
  expect(readPackage(buildPackage(options).bytes)).toEqual(
    readPackage(buildPackage().bytes),
  );
});

test('an image that contains a ZIP signature is read past it', () => {
  const content = new Uint8Array(200000).fill(1);
  content.set(LOCAL_HEADER_SIGNATURE, 1000);
  const manifest = {...MANIFEST, sha256: computeSha256(content)};
  const bytes = zipWithDataDescriptors({
    'firmware.bin': content,
    'manifest.json': strToU8(JSON.stringify(manifest)),
  });

  expect(readPackage(bytes).sha256).toBe(manifest.sha256);
});

test.each([
  ['no bytes', 'firmwareArchiveEmpty', new Uint8Array(0)],
  ['no manifest', 'firmwareManifestMissing', zipSync({'firmware.bin': image})],
  [
    'a manifest two directories deep',
    'firmwareManifestMissing',
    buildPackage({directory: 'a/b/'}).bytes,
  ],
  [
    'a manifest in each of two directories',
    'firmwareManifestAmbiguous',
    zipSync({
      'a/manifest.json': MANIFEST_BYTES,
      'b/manifest.json': MANIFEST_BYTES,
    }),
  ],
  [
    'a manifest that is not JSON',
    'firmwareManifestUnreadable',
    buildPackage({manifestPrefix: '# notes\n'}).bytes,
  ],
  [
    'a manifest that is not an object',
    'firmwareManifestUnreadable',
    zipSync({'manifest.json': strToU8('null')}),
  ],
  [
    'a manifest over 64 KiB',
    'firmwareManifestTooLarge',
    buildPackage({manifestPrefix: ' '.repeat(64 * 1024)}).bytes,
  ],
  [
    'no image',
    'firmwareImageMissing',
    zipSync({'manifest.json': MANIFEST_BYTES}),
  ],
  ['an empty image', 'firmwareImageMissing', zipWithImage(new Uint8Array(0))],
  [
    'a newer format that lacks the known fields',
    'firmwareFormatTooNew',
    zipSync({'manifest.json': strToU8('{"formatVersion": 2}')}),
  ],
])('a file with %s is refused as %s', (_, code, bytes) => {
  expect(getReadError(bytes).code).toBe(code);
});

test.each(Object.keys(MANIFEST))('a missing %s is named', field => {
  const {bytes} = buildPackage({manifest: {[field]: undefined}});

  expect(getReadError(bytes)).toMatchObject({
    code: 'firmwareFieldMissing',
    params: {field},
  });
});

test.each([
  ['formatVersion', '1'],
  ['formatVersion', 0],
  ['model', ''],
  ['version', '2.4'],
  ['version', '2.256.0'],
  ['version', '2.04.0'],
  ['version', '2.4.0-beta'],
  ['sha256', 'abc'],
])('%s with the value %j is named as invalid', (field, value) => {
  const {bytes} = buildPackage({manifest: {[field]: value}});

  expect(getReadError(bytes)).toMatchObject({
    code: 'firmwareFieldInvalid',
    params: {field},
  });
});

describe('size limits', () => {
  test('an image that declares more than 16 MiB is refused before it is inflated', () => {
    // Not deflate data: an attempt to inflate it would fail differently.
    const bytes = patchLastHeader(
      zipWithImage(new Uint8Array(20000).fill(0xff)),
      {compression: 8, originalSize: 16 * MEBIBYTE + 1},
    );

    expect(getReadError(bytes).code).toBe('firmwareImageOverLimit');
  });

  test('an image that understates its size is refused with its own error', () => {
    const bytes = zipWithDeflatedImage(
      deflateRawSync(Buffer.alloc(64 * MEBIBYTE)),
      100000,
    );

    expect(getReadError(bytes).code).toBe('firmwareArchiveOverInflates');
  });

  test('an image of one deflate block that yields 8 GB is refused', () => {
    const bytes = zipWithDeflatedImage(createEndlessBlock(8 * MEBIBYTE), 1000);

    expect(getReadError(bytes).code).toBe('firmwareArchiveOverInflates');
  });

  test('an image whose deflate data ends megabytes early is refused', () => {
    const bytes = zipWithDeflatedImage(
      Buffer.concat([deflateRawSync(image), Buffer.alloc(8 * MEBIBYTE)]),
      MEBIBYTE,
    );

    expect(getReadError(bytes).code).toBe('firmwareArchiveDamaged');
  });

  test('a stored manifest that understates its size is measured by its bytes', () => {
    const bytes = patchLastHeader(
      zipSync({'manifest.json': new Uint8Array(MEBIBYTE)}, {level: 0}),
      {compression: 0, originalSize: 10},
    );

    expect(getReadError(bytes).code).toBe('firmwareManifestTooLarge');
  });

  test('an entry that the manifest does not name is never inflated', () => {
    const bytes = patchLastHeader(
      buildPackage({
        compressionLevel: 0,
        extraEntries: {'notes.pdf': new Uint8Array(100).fill(0xff)},
      }).bytes,
      {compression: 8, originalSize: 1000},
    );

    expect(readPackage(bytes).image).toEqual(image);
  });
});

describe('fuzzing', () => {
  const FUZZ_OPTIONS = {
    seed: 1,
    numRuns: Number(process.env.FIRMWARE_FUZZ_COUNT ?? 1000),
  };

  const expectImageOrAppError = bytes => {
    const error = getReadError(bytes);
    if (error) {
      expect(error).toBeInstanceOf(AppError);
    } else {
      expect(readPackage(bytes).image).toEqual(image);
    }
  };

  test('a mutated or truncated archive yields the exact image or an AppError', () => {
    const {bytes} = buildPackage();
    const indexArbitrary = fc.nat(bytes.length - 1);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(indexArbitrary, fc.nat(255)), {maxLength: 6}),
        fc.option(indexArbitrary, {nil: undefined, freq: 2}),
        (mutations, length) => {
          const mutated = bytes.slice(0, length);
          mutations.forEach(([index, value]) => (mutated[index] = value));

          expectImageOrAppError(mutated);
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  test('any manifest bytes yield an AppError', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          fc.uint8Array(),
          fc.json().map(json => strToU8(json)),
        ),
        manifestBytes => {
          expectImageOrAppError(zipSync({'manifest.json': manifestBytes}));
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  test('any value of a manifest field yields the exact image or an AppError', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(MANIFEST)),
        fc.jsonValue(),
        (field, value) => {
          expectImageOrAppError(
            buildPackage({manifest: {[field]: value}}).bytes,
          );
        },
      ),
      FUZZ_OPTIONS,
    );
  });
});
