import {
  advanceTest,
  getPendingStep,
  getTestPrompt,
  hasTestPassed,
  INITIAL_TEST,
  interruptTest,
} from '../../src/domain/functionalTest';

const LOCKED = {gate: 'closed', magnet: 'locked', safetyOutput: true};
const CLOSED = {gate: 'closed', magnet: 'unlocked', safetyOutput: false};
const OPEN = {gate: 'open', magnet: 'unlocked', safetyOutput: false};
const OPEN_WITH_OUTPUT_ON = {...OPEN, safetyOutput: true};
const PASSING_SEQUENCE = [LOCKED, OPEN, CLOSED, LOCKED];

/** Feeds one sample every 200 ms. */
const runTest = (...samples) =>
  samples.reduce(
    (result, sample, index) =>
      advanceTest(result, {...sample, ts: index * 200}),
    INITIAL_TEST,
  );

const repeatSample = (sample, count) => Array(count).fill(sample);

test('opening, closing and locking pass the test, each with its own time', () => {
  const result = runTest(...PASSING_SEQUENCE);

  expect(hasTestPassed(result)).toBe(true);
  expect(result.passTimes).toEqual([200, 400, 600]);
});

test('a gate that stays closed and locked passes no step', () => {
  expect(runTest(LOCKED, LOCKED, LOCKED).passTimes).toEqual([]);
});

test('a gate that is open from the start must be closed first', () => {
  const result = runTest(OPEN, OPEN);

  expect(result.passTimes).toEqual([]);
  expect(getTestPrompt(result, OPEN)).toBe('closeFirst');
});

test('an unknown gate state counts as neither open nor closed', () => {
  const unknown = {...OPEN, gate: 'unknown'};

  expect(getPendingStep(runTest(LOCKED, unknown))).toBe('gateOpen');
  expect(getPendingStep(runTest(LOCKED, OPEN, unknown))).toBe('gateClose');
});

test('one sample that reports closed and locked passes both steps', () => {
  expect(hasTestPassed(runTest(LOCKED, OPEN, LOCKED))).toBe(true);
});

test('a magnet that locked before the gate closed must lock again', () => {
  const result = runTest(LOCKED, {...OPEN, magnet: 'locked'}, LOCKED);

  expect(getPendingStep(result)).toBe('lock');
  expect(getTestPrompt(result, LOCKED)).toBe('relock');
});

test('a magnet fault does not pass the lock step', () => {
  const result = runTest(LOCKED, OPEN, {...CLOSED, magnet: 'fault'});

  expect(getPendingStep(result)).toBe('lock');
});

test('the open step waits until the output is OFF', () => {
  expect(runTest(LOCKED, OPEN_WITH_OUTPUT_ON, OPEN).passTimes).toEqual([400]);
});

test('an output that is ON for exactly 1 s with the gate open does not fail', () => {
  const result = runTest(LOCKED, ...repeatSample(OPEN_WITH_OUTPUT_ON, 6));

  expect(result.hasFailed).toBe(false);
});

test('an output that is ON for over 1 s with the gate open fails for good', () => {
  const result = runTest(
    LOCKED,
    ...repeatSample(OPEN_WITH_OUTPUT_ON, 7),
    ...PASSING_SEQUENCE,
  );

  expect(getTestPrompt(result, LOCKED)).toBe('failed');
});

test('a passed test still fails if the output then stays ON with the gate open', () => {
  const result = runTest(
    ...PASSING_SEQUENCE,
    ...repeatSample(OPEN_WITH_OUTPUT_ON, 7),
  );

  expect(hasTestPassed(result)).toBe(false);
});

test('an interruption restarts a running test', () => {
  expect(interruptTest(runTest(LOCKED, OPEN, CLOSED))).toEqual(INITIAL_TEST);
});

test('an interruption does not clear a failure', () => {
  const result = runTest(...repeatSample(OPEN_WITH_OUTPUT_ON, 7));

  expect(interruptTest(result).hasFailed).toBe(true);
});
