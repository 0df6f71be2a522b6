import {
  PATH_ELEMENTS,
  getInputInterruption,
  getPathState,
} from './electricalPath';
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

const findWarning = (sample, activeFaults, limits) => {
  const voltageLevel = getVoltageLevel(sample.voltageV, limits);
  if (voltageLevel !== 'normal') {
    return {code: `${voltageLevel}Voltage`, severity: 'warning'};
  }
  const eventCause = findEventCause(activeFaults, 'warning');
  if (eventCause) {
    return eventCause;
  }
  return sample.status === 'warning'
    ? {code: 'deviceWarning', severity: 'warning'}
    : null;
};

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
 * The one thing to attend to first: an error, then a warning, then the reason
 * for a safety output that is OFF.
 *
 * @param {import('./voltageReading').VoltageLimits} limits
 * @returns {Cause|null} Null when the lock runs normally.
 */
export const findCurrentCause = (sample, activeFaults, limits) =>
  findError(sample, activeFaults) ??
  findWarning(sample, activeFaults, limits) ??
  findOutputOffCause(sample, activeFaults);
