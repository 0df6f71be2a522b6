import {decodePayload} from './hexBytes';

const SERIAL_HEX = '30'.repeat(8);
const SHA256_HEX = '00'.repeat(32);

describe.each([
  ['gate', 0x01, '__ 00 00 00 00 00 00 00 00', ['open', 'closed', 'unknown']],
  [
    'magnet',
    0x01,
    '00 __ 00 00 00 00 00 00 00',
    ['locked', 'unlocked', 'fault'],
  ],
  ['safetyInput', 0x01, '00 00 __ 00 00 00 00 00 00', ['ok', 'tripped']],
  ['safetyOutput', 0x01, '00 00 00 __ 00 00 00 00 00', [false, true]],
  [
    'status',
    0x01,
    '00 00 00 00 00 00 __ 00 00',
    ['run', 'standby', 'warning', 'error', 'boot'],
  ],
  [
    'severity',
    0x02,
    '00 00 01000000 00000000 __ 00 00 00',
    ['info', 'warning', 'error'],
  ],
  [
    'role',
    0x03,
    '01 00 0141 __ 00 00 0000 00 0000 0000 00',
    ['standalone', 'master', 'slave'],
  ],
  [
    'lockMode',
    0x03,
    '01 00 0141 00 00 __ 0000 00 0000 0000 00',
    ['failSafe', 'failSecure'],
  ],
  [
    'inputType',
    0x03,
    '01 00 0141 00 00 00 0000 __ 0000 0000 00',
    ['dualChannel', 'singleChannel', 'ossd'],
  ],
  [
    'bootState',
    0x06,
    `01 00 01 ${SERIAL_HEX} 00 000000 ${SHA256_HEX} 00 __ 00000000 0000 0000`,
    ['confirmed', 'trial', 'reverted'],
  ],
])('the %s byte', (field, type, template, values) => {
  const decodeIndex = index =>
    decodePayload(type, template.replace('__', `0${index}`));

  test('counts from 0 in the order of the data model', () => {
    expect(values.map((_, index) => decodeIndex(index).fields[field])).toEqual(
      values,
    );
  });

  test('makes the frame malformed when it is out of range', () => {
    expect(decodeIndex(values.length)).toEqual({kind: 'malformed'});
  });
});

test('node states count from offline to error', () => {
  const hex = ['00', '01', '02', '03']
    .map(state => `${SERIAL_HEX} 01 ${state}`)
    .join(' ');

  const {nodes} = decodePayload(0x09, `01 00 04 ${hex}`).fields;

  expect(nodes.map(node => node.nodeState)).toEqual([
    'offline',
    'secured',
    'unsecured',
    'error',
  ]);
});
