import crc16ccitt from 'crc/calculators/crc16ccitt';
import {strToU8} from 'fflate';
import {STATUS} from '../../src/protocol/constants';
import {
  decodeFrame,
  encodeFrame,
  getMaxWriteLength,
} from '../../src/protocol/frame';
import {
  decodeDeviceFrame,
  encodeChunk,
  encodeRequest,
} from '../../src/protocol/messages';
import {fromHex} from './hexBytes';

const decodeHexFrame = text => decodeDeviceFrame(decodeFrame(fromHex(text)));

test('the CRC has the check value of CRC-16/CCITT-FALSE', () => {
  expect(crc16ccitt(strToU8('123456789'))).toBe(0x29b1);
});

test('the telemetry vector decodes to a closed, locked, running lock', () => {
  expect(decodeHexFrame('01 09 00 01 00 00 01 24 5e 00 1f 00 56 16')).toEqual({
    kind: 'telemetry',
    fields: {
      gate: 'closed',
      magnet: 'locked',
      safetyInput: 'ok',
      safetyOutput: true,
      voltageV: 24.1,
      status: 'run',
      pathSegments: 0x1f,
    },
  });
});

test('readConfig with requestId 7 encodes to its vector', () => {
  expect(encodeFrame(encodeRequest('readConfig', 7))).toEqual(
    fromHex('03 01 00 07 cb 58'),
  );
});

test('the writeConfig response vector decodes to gateNotSecured', () => {
  expect(decodeHexFrame('04 02 00 08 04 4f bc')).toEqual({
    kind: 'response',
    name: 'writeConfig',
    requestId: 8,
    status: STATUS.gateNotSecured,
    fields: null,
  });
});

test('a chunk at offset 256 encodes to its vector', () => {
  const chunk = {epoch: 0, offset: 256, data: fromHex('de ad be ef')};

  expect(encodeFrame(encodeChunk(chunk))).toEqual(
    fromHex('11 09 00 00 00 01 00 00 de ad be ef 2d b6'),
  );
});

test('the acknowledgement vector decodes to nextOffset 260', () => {
  expect(decodeHexFrame('11 06 00 00 00 04 01 00 00 a5 dd')).toEqual({
    kind: 'chunkAck',
    fields: {epoch: 0, status: STATUS.ok, nextOffset: 260},
  });
});

test.each([
  [23, 20],
  [185, 182],
  [247, 244],
  [517, 512],
])('MTU %d permits writes of %d bytes', (mtu, expected) => {
  expect(getMaxWriteLength(mtu)).toBe(expected);
});

test('a payload of 508 bytes is refused', () => {
  expect(() => encodeFrame({type: 1, payload: new Uint8Array(508)})).toThrow(
    'payload too long',
  );
});
