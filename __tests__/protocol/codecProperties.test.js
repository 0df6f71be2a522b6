import fc from 'fast-check';
import {
  decodeCommand,
  encodeMessage,
} from '../../dev/simulator/lock/wireMessages';
import {INPUT_TYPES, LOCK_MODES, ROLES} from '../../src/domain/enums';
import {FRAME_TYPE, STATUS} from '../../src/protocol/constants';
import {
  decodeValue,
  encodeValue,
  str,
  u16,
  u32,
  u8,
  volts,
} from '../../src/protocol/fieldCodecs';
import {decodeFrame, encodeFrame} from '../../src/protocol/frame';
import {
  decodeDeviceFrame,
  encodeChunk,
  encodeRequest,
} from '../../src/protocol/messages';

const RUN_OPTIONS = {seed: 20270111, numRuns: 300};

const frameArbitrary = fc.record({
  type: fc.nat(255),
  payload: fc.uint8Array({maxLength: 507, size: 'max'}),
});
const voltageArbitrary = fc.nat(65535).map(voltageMv => voltageMv / 1000);
const configArbitrary = fc.record({
  name: fc.string({unit: 'binary', minLength: 1, maxLength: 32}),
  role: fc.constantFrom(...ROLES),
  nodeAddress: fc.option(fc.integer({min: 1, max: 31})),
  lockMode: fc.constantFrom(...LOCK_MODES),
  releaseDelayMs: fc.nat(10000),
  inputType: fc.constantFrom(...INPUT_TYPES),
  underVoltageV: voltageArbitrary,
  overVoltageV: voltageArbitrary,
  autoRelock: fc.boolean(),
});

const assertProperty = (...args) =>
  fc.assert(fc.property(...args), RUN_OPTIONS);

const encodeConfigResponse = fields =>
  encodeMessage({name: 'readConfig', requestId: 1, status: STATUS.ok, fields});

test('a frame survives encoding and decoding', () => {
  assertProperty(frameArbitrary, frame => {
    expect(decodeFrame(encodeFrame(frame))).toEqual(frame);
  });
});

test('any change of one byte fails the CRC', () => {
  assertProperty(
    frameArbitrary,
    fc.nat(),
    fc.integer({min: 1, max: 255}),
    (frame, index, mask) => {
      const bytes = encodeFrame(frame);
      bytes[index % bytes.length] ^= mask;

      expect(decodeFrame(bytes)).toBeNull();
    },
  );
});

test('a config survives a write request', () => {
  assertProperty(configArbitrary, config => {
    expect(
      decodeCommand(encodeRequest('writeConfig', 1, config)).fields,
    ).toEqual(config);
  });
});

test('a chunk survives encoding and decoding', () => {
  const chunkArbitrary = fc.record({
    epoch: fc.nat(255),
    offset: fc.integer({min: 0, max: 0xffffffff}),
    data: fc.uint8Array({maxLength: 502}),
  });

  assertProperty(chunkArbitrary, chunk => {
    expect(decodeCommand(encodeChunk(chunk)).fields).toEqual(chunk);
  });
});

test('every millivolt value survives the conversion to volts', () => {
  const changedValues = Array.from(
    {length: 65536},
    (_, voltageMv) => voltageMv,
  ).filter(
    voltageMv =>
      decodeValue(
        u16,
        encodeValue(volts, decodeValue(volts, encodeValue(u16, voltageMv))),
      ) !== voltageMv,
  );

  expect(changedValues).toEqual([]);
});

test('trailing payload bytes are ignored', () => {
  assertProperty(configArbitrary, fc.uint8Array(), (config, trailingBytes) => {
    const {type, payload} = encodeConfigResponse(config);

    const message = decodeDeviceFrame({
      type,
      payload: Uint8Array.of(...payload, ...trailingBytes),
    });

    expect(message.fields).toEqual(config);
  });
});

test('a truncated payload is malformed', () => {
  assertProperty(configArbitrary, fc.nat(), (config, length) => {
    const {type, payload} = encodeConfigResponse(config);

    const message = decodeDeviceFrame({
      type,
      payload: payload.subarray(0, length % payload.length),
    });

    expect(message).toEqual({kind: 'malformed'});
  });
});

test.each([
  ['u8', 256, u8],
  ['u16', 65536, u16],
  ['u32', 2 ** 32, u32],
  ['u16', -1, u16],
  ['u16', 1.5, u16],
  ['u8', undefined, u8],
])('%s refuses %s instead of wrapping it', (_name, value, codec) => {
  expect(() => encodeValue(codec, value)).toThrow(RangeError);
});

test('a string of more than 255 bytes is refused', () => {
  expect(() => encodeValue(str, 'ü'.repeat(128))).toThrow(RangeError);
});

test('random payloads of every type decode without an exception', () => {
  // Small bytes pass the status and enum checks, so decoding reaches later fields.
  const byteArbitrary = fc.oneof(
    {arbitrary: fc.nat(1), weight: 6},
    fc.nat(255),
  );

  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(FRAME_TYPE)),
      fc.array(byteArbitrary, {maxLength: 100, size: 'max'}),
      (type, bytes) => {
        const {kind} = decodeDeviceFrame({
          type,
          payload: Uint8Array.from(bytes),
        });

        return [
          'telemetry',
          'event',
          'chunkAck',
          'response',
          'malformed',
        ].includes(kind);
      },
    ),
    {...RUN_OPTIONS, numRuns: 5000},
  );
});
