import {decodeDeviceFrame} from '../../src/protocol/messages';

/** Parses hexadecimal digits; white space is ignored. */
export const fromHex = text =>
  Uint8Array.from(text.replace(/\s/g, '').match(/../g) ?? [], digits =>
    parseInt(digits, 16),
  );

export const decodePayload = (type, hex) =>
  decodeDeviceFrame({type, payload: fromHex(hex)});
