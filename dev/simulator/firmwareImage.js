import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {createSeededRandom} from './seededRandom';

export const computeSha256 = bytes => bytesToHex(sha256(bytes));

/** Pseudo-random bytes that depend only on `seedText`. */
export const createFirmwareImage = (seedText, byteCount) => {
  const getRandom = createSeededRandom(seedText);
  const image = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) {
    image[index] = getRandom() * 256;
  }
  return image;
};
