import {strFromU8, strToU8} from 'fflate';

/**
 * A field codec converts one value to and from its little-endian wire form.
 * Both directions throw RangeError for a value that the field cannot hold.
 *
 * @typedef {Object} FieldCodec
 * @property {(reader: {bytes: Uint8Array, offset: number}) => any} read
 * @property {(output: number[], value: any) => void} write
 */

const advanceReader = (reader, byteCount) => {
  const {bytes, offset} = reader;
  if (offset + byteCount > bytes.length) {
    throw new RangeError(
      `payload too short: length=${bytes.length} required=${offset + byteCount}`,
    );
  }
  reader.offset += byteCount;
  return offset;
};

const createIntegerCodec = byteCount => {
  const limit = 256 ** byteCount;
  return {
    read: reader => {
      const offset = advanceReader(reader, byteCount);
      let value = 0;
      for (let index = byteCount - 1; index >= 0; index -= 1) {
        value = value * 256 + reader.bytes[offset + index];
      }
      return value;
    },
    write: (output, value) => {
      if (!Number.isInteger(value) || value < 0 || value >= limit) {
        throw new RangeError(
          `integer out of range: value=${value} byteCount=${byteCount}`,
        );
      }
      for (let index = 0; index < byteCount; index += 1) {
        output.push((value >>> (8 * index)) & 0xff);
      }
    },
  };
};

export const u8 = createIntegerCodec(1);
export const u16 = createIntegerCodec(2);
export const u32 = createIntegerCodec(4);

const readBytes = (reader, byteCount) => {
  const offset = advanceReader(reader, byteCount);
  return reader.bytes.subarray(offset, offset + byteCount);
};

const createBytesCodec = byteCount => ({
  read: reader => readBytes(reader, byteCount),
  write: (output, bytes) => {
    if (bytes.length !== byteCount) {
      throw new RangeError(
        `wrong field length: length=${bytes.length} expected=${byteCount}`,
      );
    }
    bytes.forEach(byte => u8.write(output, byte));
  },
});

const mapCodec = (codec, {decode, encode}) => ({
  read: reader => decode(codec.read(reader)),
  write: (output, value) => codec.write(output, encode(value)),
});

export const createEnumCodec = values =>
  mapCodec(u8, {
    decode: index => {
      if (index >= values.length) {
        throw new RangeError(
          `enum out of range: index=${index} valueCount=${values.length}`,
        );
      }
      return values[index];
    },
    encode: value => values.indexOf(value),
  });

/** Fields are laid out in the key order of `fields`. */
export const createStructCodec = fields => {
  const names = Object.keys(fields);
  return {
    read: reader => {
      const struct = {};
      for (const name of names) {
        struct[name] = fields[name].read(reader);
      }
      return struct;
    },
    write: (output, struct) => {
      for (const name of names) {
        fields[name].write(output, struct[name]);
      }
    },
  };
};

/** A u8 item count followed by the items. */
export const createListCodec = itemCodec => ({
  read: reader =>
    Array.from({length: u8.read(reader)}, () => itemCodec.read(reader)),
  write: (output, items) => {
    u8.write(output, items.length);
    items.forEach(item => itemCodec.write(output, item));
  },
});

export const bool = createEnumCodec([false, true]);

export const str = {
  read: reader => strFromU8(readBytes(reader, u8.read(reader))),
  write: (output, text) => {
    const bytes = strToU8(text);
    u8.write(output, bytes.length);
    output.push(...bytes);
  },
};

export const serial = mapCodec(createBytesCodec(8), {
  decode: bytes => strFromU8(bytes, true),
  encode: text => strToU8(text, true),
});

/** "major.minor.patch" */
export const version = mapCodec(createBytesCodec(3), {
  decode: bytes => bytes.join('.'),
  encode: text => text.split('.').map(Number),
});

/** 64 lower-case hexadecimal digits. */
export const sha256 = mapCodec(createBytesCodec(32), {
  decode: bytes =>
    Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join(''),
  encode: hex => hex.match(/../g).map(digits => parseInt(digits, 16)),
});

/** Volts in the app, integer millivolts on the wire. */
export const volts = mapCodec(u16, {
  decode: voltageMv => voltageMv / 1000,
  encode: voltageV => Math.round(voltageV * 1000),
});

/** 0 on the wire is null in the app. */
export const nodeAddress = mapCodec(u8, {
  decode: address => (address === 0 ? null : address),
  encode: address => address ?? 0,
});

/** An ISO 8601 string in the app, Unix seconds on the wire; 0 is null. */
export const timestamp = mapCodec(u32, {
  decode: seconds =>
    seconds === 0 ? null : new Date(seconds * 1000).toISOString(),
  encode: text => (text === null ? 0 : Math.floor(Date.parse(text) / 1000)),
});

export const encodeValue = (codec, value) => {
  const output = [];
  codec.write(output, value);
  return Uint8Array.from(output);
};

/** Ignores trailing bytes, which later protocol versions may add. */
export const decodeValue = (codec, bytes) => codec.read({bytes, offset: 0});
