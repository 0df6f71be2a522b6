import {
  findCurrentCause,
  findOutputOffCause,
  findStuckOutputCause,
} from '../../src/domain/causes';
import {createEvent} from '../diagnostics/createEvent';
import {createSample} from './createSample';

const LIMITS = {underVoltageV: 20.4, overVoltageV: 28.8};

test('a lock that runs normally has no cause', () => {
  expect(findCurrentCause(createSample(), [], LIMITS)).toBeNull();
});

test.each([
  ['booting', {status: 'boot', gate: 'unknown'}],
  ['gateOpen', {gate: 'open', safetyInput: 'tripped', status: 'standby'}],
  ['gateUnknown', {gate: 'unknown'}],
  ['inputTripped', {safetyInput: 'tripped'}],
  ['standby', {status: 'standby', magnet: 'unlocked'}],
  ['magnetUnlocked', {magnet: 'unlocked'}],
  ['magnetFault', {magnet: 'fault'}],
  ['safetyOutputFault', {pathSegments: 1 << 11, status: 'error'}],
  ['deviceError', {status: 'error'}],
  ['unexplained', {}],
])('the output is off because of %s with %j', (code, overrides) => {
  const sample = createSample({safetyOutput: false, ...overrides});

  expect(findOutputOffCause(sample, []).code).toBe(code);
});

test('an active error explains the output before an open gate does', () => {
  const event = createEvent();
  const sample = createSample({safetyOutput: false, gate: 'open'});

  expect(findOutputOffCause(sample, [event])).toMatchObject({event});
});

test('an error is the current cause before a low voltage', () => {
  const event = createEvent();

  expect(
    findCurrentCause(createSample({voltageV: 17.5}), [event], LIMITS),
  ).toMatchObject({event});
});

test.each([
  ['lowVoltage', {voltageV: 17.5, gate: 'open', safetyOutput: false}],
  ['highVoltage', {voltageV: 29}],
  ['deviceWarning', {status: 'warning'}],
])('%s is the current cause with %j and no event', (code, overrides) => {
  expect(findCurrentCause(createSample(overrides), [], LIMITS)).toEqual({
    code,
    severity: 'warning',
  });
});

test.each([
  [1000, undefined],
  [1200, 'outputStuckOn'],
])(
  'an output that is ON for %i ms with the gate open has the cause %s',
  (durationMs, expectedCode) => {
    const samples = [
      createSample({ts: 0}),
      createSample({ts: 200, gate: 'open'}),
      createSample({ts: 200 + durationMs, gate: 'open'}),
    ];

    expect(findStuckOutputCause(samples)?.code).toBe(expectedCode);
  },
);
