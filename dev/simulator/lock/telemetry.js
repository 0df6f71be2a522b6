const PATH_ELEMENTS = [
  'supply',
  'safetyInput',
  'controller',
  'safetyOutput',
  'magnet',
];
const FAULT_BIT_OFFSET = 8;

// Any other error is a fault of the controller.
const ELEMENT_BY_ERROR_CODE = {
  E101: 'safetyInput',
  E102: 'safetyOutput',
  E103: 'safetyOutput',
  E104: 'magnet',
  E105: 'magnet',
  E106: 'safetyInput',
};

const encodePathSegments = (isConducting, faultyElements) =>
  PATH_ELEMENTS.reduce((bits, element, index) => {
    if (faultyElements.includes(element)) {
      return bits | (1 << (FAULT_BIT_OFFSET + index));
    }
    return isConducting[element] ? bits | (1 << index) : bits;
  }, 0);

const getMagnetState = (state, faultyElements) => {
  if (faultyElements.includes('magnet')) {
    return 'fault';
  }
  return state.isLockInputOn && state.gate === 'closed' ? 'locked' : 'unlocked';
};

/** The true state of the lock, in the fields of a telemetry frame. */
export const computeTelemetry = (state, activeEvents) => {
  const faultyElements = activeEvents
    .filter(event => event.severity === 'error')
    .map(event => ELEMENT_BY_ERROR_CODE[event.code] ?? 'controller');
  const isBooting = state.bootPhase === 'selfTest';
  const hasError = faultyElements.length > 0;
  const magnet = getMagnetState(state, faultyElements);
  const isInputOk =
    state.gate === 'closed' &&
    !state.isSafetyInputTripped &&
    !faultyElements.includes('safetyInput');
  const isControllerConducting = isInputOk && !hasError && !isBooting;
  const safetyOutput =
    state.behavior.isOutputStuckOn ||
    (isControllerConducting && magnet === 'locked');

  const [status] = [
    ['boot', isBooting],
    ['error', hasError],
    ['standby', magnet === 'unlocked' && !safetyOutput],
    ['warning', activeEvents.length > 0],
    ['run', true],
  ].find(([, applies]) => applies);

  return {
    gate: state.gate,
    magnet,
    safetyInput: isInputOk ? 'ok' : 'tripped',
    safetyOutput,
    voltageV: state.voltageV,
    status,
    pathSegments: encodePathSegments(
      {
        supply: true,
        safetyInput: isInputOk,
        controller: isControllerConducting,
        safetyOutput,
        magnet: magnet === 'locked',
      },
      faultyElements,
    ),
  };
};

export const isSecured = ({gate, magnet}) =>
  gate === 'closed' && magnet === 'locked';

/** Adds the supply ripple and the overrides to the true `telemetry`. */
export const getReportedTelemetry = (state, telemetry) => {
  const timeS = Date.now() / 1000;
  const ripple = 0.6 * Math.sin(timeS * 0.7) + 0.4 * Math.sin(timeS * 2.9);
  return {
    ...telemetry,
    voltageV: telemetry.voltageV + ripple * state.voltageRippleV,
    ...state.behavior.telemetryOverrides,
  };
};
