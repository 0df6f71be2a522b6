import {
  advanceTest,
  getTestPrompt,
  hasTestPassed,
  INITIAL_TEST,
  interruptTest,
} from '../../src/domain/functionalTest';

const LOCKED = {gate: 'closed', magnet: 'locked', safetyOutput: true};
const CLOSED = {gate: 'closed', magnet: 'unlocked', safetyOutput: false};
const OPEN = {gate: 'open', magnet: 'unlocked', safetyOutput: false};
const OPEN_WITH_OUTPUT_ON = {...OPEN, safetyOutput: true};
const LOCKED_WITH_ERROR = {...LOCKED, safetyOutput: false, status: 'error'};
const PASSING_SEQUENCE = [LOCKED, OPEN, CLOSED, LOCKED];

const repeatSample = (sample, count) => Array(count).fill(sample);

/** Feeds one sample every 200 ms. */
const feedSamples = (...samples) =>
  samples.reduce(
    (result, sample, index) =>
      advanceTest(result, {...sample, ts: index * 200}),
    INITIAL_TEST,
  );

/** Feeds two samples of each state. */
const feedStates = (...states) =>
  feedSamples(...states.flatMap(state => repeatSample(state, 2)));

describe('the steps', () => {
  test('opening, closing and locking pass the test, each with its own time', () => {
    const result = feedStates(...PASSING_SEQUENCE);

    expect(hasTestPassed(result)).toBe(true);
    expect(result.passTimes).toEqual([600, 1000, 1400]);
  });

  test('a gate that stays closed and locked passes no step', () => {
    expect(feedStates(LOCKED, LOCKED).passTimes).toEqual([]);
  });

  test('a gate that is open from the start must be closed first', () => {
    const result = feedStates(OPEN, OPEN);

    expect(result.passTimes).toEqual([]);
    expect(getTestPrompt(result, OPEN)).toBe('closeFirst');
  });

  test('a gate that is open for a single sample passes no step', () => {
    const result = feedSamples(LOCKED, LOCKED, OPEN, LOCKED, LOCKED);

    expect(result.passTimes).toEqual([]);
  });

  test('a magnet that is locked for a single sample does not pass', () => {
    const result = feedSamples(LOCKED, OPEN, OPEN, CLOSED, LOCKED, CLOSED);

    expect(hasTestPassed(result)).toBe(false);
  });

  test('an unknown gate state counts as neither open nor closed', () => {
    const unknown = {...OPEN, gate: 'unknown'};

    expect(feedStates(LOCKED, unknown).passTimes).toHaveLength(0);
    expect(feedStates(LOCKED, OPEN, unknown).passTimes).toHaveLength(1);
  });

  test('a gate that locks as it closes passes both steps', () => {
    expect(hasTestPassed(feedStates(LOCKED, OPEN, LOCKED))).toBe(true);
  });

  test('a magnet that locked before the gate closed must lock again', () => {
    const result = feedStates(LOCKED, {...OPEN, magnet: 'locked'}, LOCKED);

    expect(getTestPrompt(result, LOCKED)).toBe('relock');
  });

  test('a magnet that has only just locked is not asked to lock again', () => {
    const result = feedSamples(LOCKED, OPEN, OPEN, CLOSED, CLOSED, LOCKED);

    expect(getTestPrompt(result, LOCKED)).toBe('lock');
  });

  test('a magnet fault does not pass the lock step', () => {
    const result = feedStates(LOCKED, OPEN, {...CLOSED, magnet: 'fault'});

    expect(result.passTimes).toHaveLength(2);
  });
});

describe('the safety output with the gate open', () => {
  test('the open step waits until it is OFF', () => {
    const result = feedStates(LOCKED, OPEN_WITH_OUTPUT_ON, OPEN);

    expect(result.passTimes).toEqual([1000]);
  });

  test('ON for exactly 1 s does not fail', () => {
    const result = feedSamples(LOCKED, ...repeatSample(OPEN_WITH_OUTPUT_ON, 6));

    expect(result.hasFailed).toBe(false);
  });

  test('ON for over 1 s fails for good', () => {
    const result = feedStates(
      LOCKED,
      ...repeatSample(OPEN_WITH_OUTPUT_ON, 4),
      ...PASSING_SEQUENCE,
    );

    expect(getTestPrompt(result, LOCKED)).toBe('failed');
  });

  test('a short OFF does not extend the 1 s', () => {
    const result = feedStates(
      LOCKED,
      ...repeatSample(OPEN_WITH_OUTPUT_ON, 2),
      OPEN,
      OPEN_WITH_OUTPUT_ON,
    );

    expect(result.hasFailed).toBe(true);
  });

  test('it fails a test that had passed', () => {
    const result = feedStates(
      ...PASSING_SEQUENCE,
      ...repeatSample(OPEN_WITH_OUTPUT_ON, 4),
    );

    expect(hasTestPassed(result)).toBe(false);
  });

  test('it fails the test while the lock reports an error', () => {
    const stuckOutput = {...OPEN_WITH_OUTPUT_ON, status: 'error'};

    expect(feedSamples(...repeatSample(stuckOutput, 7)).hasFailed).toBe(true);
  });
});

describe('a lock that reports an error', () => {
  test('it passes no step', () => {
    const result = feedStates(
      ...PASSING_SEQUENCE.map(state => ({...state, status: 'error'})),
    );

    expect(result.passTimes).toEqual([]);
    expect(getTestPrompt(result, LOCKED_WITH_ERROR)).toBe('lockError');
  });

  test('it loses a passed test', () => {
    const result = feedStates(...PASSING_SEQUENCE, LOCKED_WITH_ERROR, LOCKED);

    expect(getTestPrompt(result, LOCKED)).toBe('open');
  });
});

describe('an interruption', () => {
  test('it restarts a running test', () => {
    const result = feedStates(LOCKED, OPEN, CLOSED);

    expect(interruptTest(result)).toEqual(INITIAL_TEST);
  });

  test('it does not clear a failure', () => {
    const result = feedSamples(...repeatSample(OPEN_WITH_OUTPUT_ON, 7));

    expect(interruptTest(result).hasFailed).toBe(true);
  });
});
