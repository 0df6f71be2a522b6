// The bytes here are written from the protocol's definition. The simulator
// shares src/protocol with the app, so only these tests catch a wrong layout.
import {
  AUTHENTICATION_UUID,
  COMMAND_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
  STATUS,
} from '../../src/protocol/constants';
import {decodeValue} from '../../src/protocol/fieldCodecs';
import {AUTHENTICATION, MANUFACTURER_DATA} from '../../src/protocol/layouts';
import {encodeRequest} from '../../src/protocol/messages';
import {decodePayload, fromHex} from './hexBytes';

const SERIAL_HEX = '53 4c 32 34 30 31 30 31';
const OTHER_SERIAL_HEX = '53 4c 32 34 30 31 32 31';
const SHA256 =
  '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1eff';

const CONFIG_HEX = '04 54 c3 bc 72  02  1f  00  f4 01  01  b0 4f  80 70  01';
const CONFIG = {
  name: 'Tür',
  role: 'slave',
  nodeAddress: 31,
  lockMode: 'failSafe',
  releaseDelayMs: 500,
  inputType: 'singleChannel',
  underVoltageV: 20.4,
  overVoltageV: 28.8,
  autoRelock: true,
};

test('the GATT UUIDs are those of the protocol', () => {
  expect([
    SERVICE_UUID,
    AUTHENTICATION_UUID,
    COMMAND_UUID,
    RESPONSE_UUID,
  ]).toEqual([
    '00371670-2784-4f2c-b611-5a8476001575',
    '00371671-2784-4f2c-b611-5a8476001575',
    '00371672-2784-4f2c-b611-5a8476001575',
    '00371673-2784-4f2c-b611-5a8476001575',
  ]);
});

test('the statuses count from 0 in the order of the protocol', () => {
  const names = [
    'ok',
    'inProgress',
    'invalidRequest',
    'storageFailure',
    'gateNotSecured',
    'notInStandby',
    'voltageTooLow',
    'offsetMismatch',
    'hashMismatch',
    'imageRejected',
    'noActiveTransfer',
    'imageTooLarge',
  ];

  expect(STATUS).toEqual(
    Object.fromEntries(names.map((name, status) => [name, status])),
  );
});

test('manufacturer data holds the company id, the serial and the version', () => {
  expect(
    decodeValue(MANUFACTURER_DATA, fromHex(`ff ff ${SERIAL_HEX} 02 0a 01`)),
  ).toEqual({
    companyId: 0xffff,
    serial: 'SL240101',
    firmwareVersion: '2.10.1',
  });
});

test.each([
  ['00 03 00', 'pinRequired', 3, 0],
  ['01 03 00', 'authenticated', 3, 0],
  ['02 00 3c', 'lockedOut', 0, 60],
])(
  'Authentication %s is %s',
  (hex, state, remainingAttemptCount, lockoutRemainingS) => {
    expect(decodeValue(AUTHENTICATION, fromHex(hex + SERIAL_HEX))).toEqual({
      state,
      remainingAttemptCount,
      lockoutRemainingS,
      serial: 'SL240101',
    });
  },
);

test.each([
  ['readConfig', 0x03, {}, ''],
  ['writeConfig', 0x04, CONFIG, CONFIG_HEX],
  ['readCounters', 0x05, {}, ''],
  ['readDeviceInfo', 0x06, {}, ''],
  ['identifyDevice', 0x07, {durationS: 10}, '0a'],
  [
    'readEvents',
    0x08,
    {beforeSeq: 0xfffffffe, maxCount: 50, activeOnly: true},
    'fe ff ff ff 32 01',
  ],
  ['readNetwork', 0x09, {}, ''],
  [
    'writeNetwork',
    0x0a,
    {
      nodes: [
        {serial: 'SL240101', nodeAddress: 5},
        {serial: 'SL240121', nodeAddress: 16},
      ],
    },
    `02 ${SERIAL_HEX} 05 ${OTHER_SERIAL_HEX} 10`,
  ],
  [
    'startFirmwareTransfer',
    0x10,
    {imageSize: 524289, imageSha256: SHA256, version: '2.4.0'},
    `01 00 08 00 ${SHA256} 02 04 00`,
  ],
  ['verifyFirmware', 0x12, {}, ''],
  ['rebootDevice', 0x13, {}, ''],
])('the %s request has its layout', (name, type, fields, hex) => {
  expect(encodeRequest(name, 255, fields)).toEqual({
    type,
    payload: fromHex(`ff ${hex}`),
  });
});

test.each([
  ['readConfig', 0x03, CONFIG_HEX, CONFIG],
  ['writeConfig', 0x04, '', {}],
  [
    'readCounters',
    0x05,
    '01 00 00 00  00 01 00 00  00 00 01 00  00 00 00 80  40 42 0f 00  00 00 00 00',
    {
      runtimeH: 1,
      lockCycles: 256,
      magnetOnH: 65536,
      relaySwitches: 2147483648,
      ratedLockCycles: 1000000,
      ratedRelaySwitches: 0,
    },
  ],
  [
    'readDeviceInfo',
    0x06,
    `01 ${SERIAL_HEX} 06 53 4c 2d 36 30 30  02 03 01 ${SHA256} 01  02  00 00 10 00  50 46  30 75`,
    {
      protocolVersion: 1,
      serial: 'SL240101',
      model: 'SL-600',
      firmwareVersion: '2.3.1',
      imageSha256: SHA256,
      activeSlot: 'B',
      bootState: 'reverted',
      slotSize: 1048576,
      minVoltageV: 18,
      maxVoltageV: 30,
    },
  ],
  ['identifyDevice', 0x07, '', {}],
  ['readEvents', 0x08, '32 01', {eventCount: 50, hasMore: true}],
  [
    'readNetwork',
    0x09,
    `02 ${SERIAL_HEX} 07 02 ${OTHER_SERIAL_HEX} 00 01`,
    {
      nodes: [
        {serial: 'SL240101', nodeAddress: 7, nodeState: 'unsecured'},
        {serial: 'SL240121', nodeAddress: null, nodeState: 'secured'},
      ],
    },
  ],
  ['writeNetwork', 0x0a, '', {}],
  [
    'startFirmwareTransfer',
    0x10,
    '00 10 02 00  f6 01  0c',
    {resumeOffset: 135168, maxChunkSize: 502, windowSize: 12},
  ],
  ['verifyFirmware', 0x12, SHA256, {imageSha256: SHA256}],
  ['rebootDevice', 0x13, '', {}],
])('the %s response has its layout', (name, type, hex, fields) => {
  expect(decodePayload(type, `2a 00 ${hex}`)).toEqual({
    kind: 'response',
    name,
    requestId: 42,
    status: 0,
    fields,
  });
});

const EVENT_HEX =
  '09  03  10 27 00 00  00 f1 53 65  02  01  04 45 31 30 34  02 48 69';

test('an event has its layout', () => {
  expect(decodePayload(0x02, EVENT_HEX).fields).toEqual({
    requestId: 9,
    eventIndex: 3,
    seq: 10000,
    ts: '2023-11-14T22:13:20.000Z',
    severity: 'error',
    cleared: true,
    code: 'E104',
    text: 'Hi',
  });
});

test('an event time of 0 is unknown', () => {
  const hex = EVENT_HEX.replace('00 f1 53 65', '00 00 00 00');

  expect(decodePayload(0x02, hex).fields.ts).toBeNull();
});

test('an unknown status keeps its number', () => {
  expect(decodePayload(0x03, '01 c8')).toMatchObject({
    status: 200,
    fields: null,
  });
});

test('a frame of an unknown type is not malformed', () => {
  expect(decodePayload(0x7f, '01 02')).toEqual({kind: 'unknown'});
});
