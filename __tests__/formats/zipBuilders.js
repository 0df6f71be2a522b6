import {Zip, ZipDeflate} from 'fflate';
import {deflateRawSync} from 'zlib';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02', 'latin1');
export const LOCAL_HEADER_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const LOCAL_COMPRESSION_OFFSET = 8;
const COMPRESSION_OFFSET = 10;
const ORIGINAL_SIZE_OFFSET = 24;

/** Rewrites both headers of the archive's last entry. */
export const patchLastHeader = (bytes, {compression, originalSize}) => {
  const archive = Buffer.from(bytes);
  const offset = archive.lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  archive.writeUInt16LE(compression, offset + COMPRESSION_OFFSET);
  archive.writeUInt32LE(originalSize, offset + ORIGINAL_SIZE_OFFSET);
  archive.writeUInt16LE(
    compression,
    archive.lastIndexOf(LOCAL_HEADER_SIGNATURE) + LOCAL_COMPRESSION_OFFSET,
  );
  return new Uint8Array(archive);
};

/** In zlib's block for a run of zeros, each 0 byte repeats 1032 bytes. */
export const createEndlessBlock = byteCount => {
  const block = new Uint8Array(byteCount);
  block.set(deflateRawSync(Buffer.alloc(1024 * 1024)).subarray(0, 100));
  return block;
};

/** Writes each entry's size after its data, as macOS does. */
export const zipWithDataDescriptors = files => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(files)) {
    const file = new ZipDeflate(name, {level: 0});
    zip.add(file);
    file.push(content, true);
  }
  zip.end();
  return new Uint8Array(Buffer.concat(chunks));
};
