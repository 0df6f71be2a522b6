import {
  PATH_ELEMENTS,
  getInputInterruption,
  getPathState,
} from './electricalPath';
import {MAX_SWITCH_OFF_DELAY_MS} from './telemetry';
import {getVoltageLevel} from './voltageReading';

/**
 * @typedef {Object} Cause
 * @property {string} code 'event', or a key of `monitor.causes`.
 * @property {'error'|'warning'|'info'} severity
 * @property {import('./events').DiagnosticEvent} [event] Set for 'event'.
 */

const findEventCause = (activeFaults, severity) => {
  const event = activeFaults.find(fault => fault.severity === severity);
  return event ? {code: 'event', severity, event} : null;
};

// Telemetry is the fallback for a fault whose event is missing or not read yet.
const findError = (sample, activeFaults) => {
  const eventCause = findEventCause(activeFaults, 'error');
  if (eventCause) {
    return eventCause;
  }
  const faultyElement = PATH_ELEMENTS.find(
    element => getPathState(sample, element) === 'fault',
  );
  if (faultyElement) {
    return {code: `${faultyElement}Fault`, severity: 'error'};
  }
  if (sample.magnet === 'fault') {
    return {code: 'magnetFault', severity: 'error'};
  }
  return sample.status === 'error'
    ? {code: 'deviceError', severity: 'error'}
    : null;
};

const findVoltageWarning = (sample, limits) => {
  const voltageLevel = getVoltageLevel(sample.voltageV, limits);
  return voltageLevel === 'normal'
    ? null
    : {code: `${voltageLevel}Voltage`, severity: 'warning'};
};

const findDeviceWarning = (sample, activeFaults) =>
  findEventCause(activeFaults, 'warning') ??
  (sample.status === 'warning'
    ? {code: 'deviceWarning', severity: 'warning'}
    : null);

const getInterruptionCode = sample => {
  if (sample.status === 'boot') {
    return 'booting';
  }
  const inputInterruption = getInputInterruption(sample);
  if (inputInterruption) {
    return inputInterruption;
  }
  if (sample.status === 'standby') {
    return 'standby';
  }
  return sample.magnet === 'unlocked' ? 'magnetUnlocked' : 'unexplained';
};

/**
 * Why the safety output is OFF. An error comes first, because closing the gate
 * does not help while it lasts.
 *
 * @returns {Cause|null} Null while the output is ON.
 */
export const findOutputOffCause = (sample, activeFaults) =>
  sample.safetyOutput
    ? null
    : (findError(sample, activeFaults) ?? {
        code: getInterruptionCode(sample),
        severity: 'info',
      });

/**
 * The most severe error or warning.
 *
 * @param {import('./voltageReading').VoltageLimits} limits
 * @returns {Cause|null}
 */
export const findProblem = (sample, activeFaults, limits) =>
  findError(sample, activeFaults) ??
  findVoltageWarning(sample, limits) ??
  findDeviceWarning(sample, activeFaults);

/**
 * The one thing to attend to first. The lock's warnings come last: a wear
 * warning lasts for weeks and does not explain why the output is OFF.
 *
 * @returns {Cause|null} Null when the lock runs normally.
 */
export const findCurrentCause = (sample, activeFaults, limits) =>
  findError(sample, activeFaults) ??
  findVoltageWarning(sample, limits) ??
  findOutputOffCause(sample, activeFaults) ??
  findDeviceWarning(sample, activeFaults);

/**
 * An output that has stayed ON for over 1 s with its input interrupted. A lock
 * that fails in this way may report no error of its own.
 *
 * @param {import('./telemetry').TelemetrySample[]} samples Oldest first.
 * @returns {Cause|null}
 */
export const findStuckOutputCause = samples => {
  const lastIndex = samples.length - 1;
  for (let index = lastIndex; index >= 0; index -= 1) {
    const sample = samples[index];
    if (!sample.safetyOutput || getInputInterruption(sample) === null) {
      return null;
    }
    if (samples[lastIndex].ts - sample.ts > MAX_SWITCH_OFF_DELAY_MS) {
      return {code: 'outputStuckOn', severity: 'error'};
    }
  }
  return null;
};
