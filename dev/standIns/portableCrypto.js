import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';

/** A real SHA-256 that needs no native module. */
export const createPortableCrypto = () => ({
  computeSha256: bytes => bytesToHex(sha256(bytes)),
});
