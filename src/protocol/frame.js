import crc16ccitt from 'crc/calculators/crc16ccitt';

/** @typedef {{type: number, payload: Uint8Array}} Frame */

export const HEADER_LENGTH = 3;
export const CRC_LENGTH = 2;
export const MAX_PAYLOAD_LENGTH = 507;

const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;

export const getMaxWriteLength = mtu =>
  Math.min(mtu - ATT_HEADER_LENGTH, MAX_ATTRIBUTE_LENGTH);

/**
 * Encodes `[type u8][len u16][payload][crc16]`.
 *
 * @param {Frame} frame
 */
export const encodeFrame = ({type, payload}) => {
  if (payload.length > MAX_PAYLOAD_LENGTH) {
    throw new RangeError(
      `payload too long: length=${payload.length} max=${MAX_PAYLOAD_LENGTH}`,
    );
  }
  const crcOffset = HEADER_LENGTH + payload.length;
  const bytes = new Uint8Array(crcOffset + CRC_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, type);
  view.setUint16(1, payload.length, true);
  bytes.set(payload, HEADER_LENGTH);
  view.setUint16(crcOffset, crc16ccitt(bytes.subarray(0, crcOffset)), true);
  return bytes;
};

/**
 * @param {Uint8Array} bytes Exactly one encoded frame.
 * @returns {Frame|null} null if the CRC does not match.
 */
export const decodeFrame = bytes => {
  const crcOffset = bytes.length - CRC_LENGTH;
  const receivedCrc = bytes[crcOffset] | (bytes[crcOffset + 1] << 8);
  if (receivedCrc !== crc16ccitt(bytes.subarray(0, crcOffset))) {
    return null;
  }
  return {type: bytes[0], payload: bytes.subarray(HEADER_LENGTH, crcOffset)};
};

export const splitIntoPackets = (bytes, maxWriteLength) => {
  const packets = [];
  for (let offset = 0; offset < bytes.length; offset += maxWriteLength) {
    packets.push(bytes.subarray(offset, offset + maxWriteLength));
  }
  return packets;
};
