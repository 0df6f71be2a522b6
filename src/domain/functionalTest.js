import {MAX_SWITCH_OFF_DELAY_MS} from './telemetry';

/** In the order that they must pass. These are the keys of `testResults`. */
export const TEST_STEPS = ['gateOpen', 'gateClose', 'lock'];

/** The telemetry fields that the steps evaluate. */
export const TESTED_FIELDS = ['gate', 'magnet', 'safetyOutput'];

/**
 * @typedef {Object} FunctionalTest
 * @property {number[]} passTimes The sample `ts` of each passed step.
 * @property {boolean} hasFailed
 * @property {boolean} hasSeenClosedGate Without it, an open gate is no transition.
 * @property {boolean} wasUnlocked The magnet's last stable state other than `fault`.
 * @property {number|null} gateOpenedAt Set until the gate is closed again.
 * @property {import('./telemetry').TelemetrySample|null} previousSample
 */

/** @type {FunctionalTest} */
export const INITIAL_TEST = {
  passTimes: [],
  hasFailed: false,
  hasSeenClosedGate: false,
  wasUnlocked: false,
  gateOpenedAt: null,
  previousSample: null,
};

const STEP_CONDITIONS = {
  gateOpen: (test, {gate, safetyOutput}) =>
    test.hasSeenClosedGate && gate === 'open' && !safetyOutput,
  gateClose: (_test, {gate}) => gate === 'closed',
  lock: (test, {gate, magnet}) =>
    test.wasUnlocked && gate === 'closed' && magnet === 'locked',
};

/** @returns {string|undefined} undefined after the last step. */
const getPendingStep = test => TEST_STEPS[test.passTimes.length];

export const hasTestPassed = test =>
  !test.hasFailed && getPendingStep(test) === undefined;

/** A state in a single sample can be contact bounce, so it takes two. */
const isStateStable = ({previousSample}, sample) =>
  TESTED_FIELDS.every(field => previousSample?.[field] === sample[field]);

/** With auto-relock, one sample can report both "closed" and "locked". */
const collectPassTimes = (test, sample) => {
  const passTimes = [...test.passTimes];
  for (const step of TEST_STEPS.slice(passTimes.length)) {
    if (!STEP_CONDITIONS[step](test, sample)) {
      break;
    }
    passTimes.push(sample.ts);
  }
  return passTimes;
};

const advanceSteps = (test, sample) => {
  const {gate, magnet, status} = sample;
  // An error holds the output OFF whatever the gate does, so it proves nothing.
  if (status === 'error') {
    return INITIAL_TEST;
  }
  const hasSeenClosedGate = test.hasSeenClosedGate || gate === 'closed';
  if (!isStateStable(test, sample)) {
    return {...test, hasSeenClosedGate};
  }
  return {
    ...test,
    hasSeenClosedGate,
    passTimes: collectPassTimes(test, sample),
    wasUnlocked: magnet === 'fault' ? test.wasUnlocked : magnet === 'unlocked',
  };
};

/**
 * The output rule and the error rule also apply after the last step, until the
 * sign-off.
 *
 * @param {FunctionalTest} test
 * @param {import('./telemetry').TelemetrySample} sample A fresh one.
 * @returns {FunctionalTest}
 */
export const advanceTest = (test, sample) => {
  if (test.hasFailed) {
    return test;
  }
  const {ts, gate, safetyOutput} = sample;
  const gateOpenedAt =
    gate === 'open' ? (test.gateOpenedAt ?? ts) : test.gateOpenedAt;
  return {
    ...advanceSteps(test, sample),
    hasFailed:
      gate === 'open' &&
      safetyOutput &&
      ts - gateOpenedAt > MAX_SWITCH_OFF_DELAY_MS,
    gateOpenedAt: gate === 'closed' ? null : gateOpenedAt,
    previousSample: sample,
  };
};

/**
 * Restarts a running test after a telemetry gap, in which the output could have
 * stayed ON unobserved. A passed or failed test keeps its result.
 */
export const interruptTest = test =>
  test.hasFailed || hasTestPassed(test)
    ? {...test, gateOpenedAt: null}
    : INITIAL_TEST;

/** @returns {{gateOpen: boolean, gateClose: boolean, lock: boolean}} */
export const getTestResults = test =>
  Object.fromEntries(
    TEST_STEPS.map((step, index) => [step, index < test.passTimes.length]),
  );

/**
 * What the technician must do or know now.
 *
 * @param {import('./telemetry').TelemetrySample|null} sample null when stale.
 * @returns {'failed'|'passed'|'noData'|'lockError'|'closeFirst'|'open'|'close'|'lock'|'relock'}
 */
export const getTestPrompt = (test, sample) => {
  if (test.hasFailed) {
    return 'failed';
  }
  if (hasTestPassed(test)) {
    return 'passed';
  }
  if (sample === null) {
    return 'noData';
  }
  if (sample.status === 'error') {
    return 'lockError';
  }
  if (getPendingStep(test) === 'gateOpen') {
    return test.hasSeenClosedGate ? 'open' : 'closeFirst';
  }
  if (getPendingStep(test) === 'gateClose' || sample.gate !== 'closed') {
    return 'close';
  }
  return sample.magnet === 'locked' && !test.wasUnlocked ? 'relock' : 'lock';
};
