/** In the order that they must pass. These are the keys of `testResults`. */
export const TEST_STEPS = ['gateOpen', 'gateClose', 'lock'];

/** How long the safety output may stay ON while the gate is open. */
const MAX_OUTPUT_DELAY_MS = 1000;

/**
 * @typedef {Object} FunctionalTest
 * @property {number[]} passTimes The sample `ts` of each passed step.
 * @property {boolean} hasFailed
 * @property {boolean} hasSeenClosedGate Without it, an open gate is no transition.
 * @property {boolean} wasUnlocked The magnet's last state other than `fault`.
 * @property {number|null} outputOnSince Set while the gate is open and the output ON.
 */

/** @type {FunctionalTest} */
export const INITIAL_TEST = {
  passTimes: [],
  hasFailed: false,
  hasSeenClosedGate: false,
  wasUnlocked: false,
  outputOnSince: null,
};

const STEP_CONDITIONS = {
  gateOpen: (test, {gate, safetyOutput}) =>
    test.hasSeenClosedGate && gate === 'open' && !safetyOutput,
  gateClose: (_test, {gate}) => gate === 'closed',
  lock: (test, {gate, magnet}) =>
    test.wasUnlocked && gate === 'closed' && magnet === 'locked',
};

/** @returns {string|undefined} undefined after the last step. */
export const getPendingStep = test => TEST_STEPS[test.passTimes.length];

export const hasTestPassed = test =>
  !test.hasFailed && getPendingStep(test) === undefined;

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

/**
 * The output rule also applies after the last step, until the sign-off.
 *
 * @param {FunctionalTest} test
 * @param {import('./telemetry').TelemetrySample} sample A fresh one.
 * @returns {FunctionalTest}
 */
export const advanceTest = (test, sample) => {
  if (test.hasFailed) {
    return test;
  }
  const {ts, gate, magnet, safetyOutput} = sample;
  const outputOnSince =
    gate === 'open' && safetyOutput ? (test.outputOnSince ?? ts) : null;
  return {
    passTimes: collectPassTimes(test, sample),
    hasFailed:
      outputOnSince !== null && ts - outputOnSince > MAX_OUTPUT_DELAY_MS,
    hasSeenClosedGate: test.hasSeenClosedGate || gate === 'closed',
    wasUnlocked: magnet === 'fault' ? test.wasUnlocked : magnet === 'unlocked',
    outputOnSince,
  };
};

/**
 * Restarts a running test after a telemetry gap, in which the output could have
 * stayed ON unobserved. A passed or failed test keeps its result.
 */
export const interruptTest = test =>
  test.hasFailed || hasTestPassed(test)
    ? {...test, outputOnSince: null}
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
 * @returns {'failed'|'passed'|'noData'|'closeFirst'|'open'|'close'|'lock'|'relock'}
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
  if (getPendingStep(test) === 'gateOpen') {
    return test.hasSeenClosedGate ? 'open' : 'closeFirst';
  }
  if (sample.gate !== 'closed') {
    return 'close';
  }
  return sample.magnet === 'locked' ? 'relock' : 'lock';
};
