// The index of each element is its conducting bit in `pathSegments`.
export const PATH_ELEMENTS = [
  'supply',
  'safetyInput',
  'controller',
  'safetyOutput',
  'magnet',
];

const FAULT_BIT_OFFSET = 8;

const isBitSet = (mask, index) => (mask & (1 << index)) !== 0;

/** @returns {'gateOpen'|'gateUnknown'|'inputTripped'|null} */
export const getInputInterruption = ({gate, safetyInput}) => {
  if (gate !== 'closed') {
    return gate === 'open' ? 'gateOpen' : 'gateUnknown';
  }
  return safetyInput === 'tripped' ? 'inputTripped' : null;
};

/**
 * @param {Object|null} sample The live telemetry, or null when it is stale.
 * @returns {'conducting'|'open'|'fault'|'noData'}
 */
export const getPathState = (sample, element) => {
  if (sample === null) {
    return 'noData';
  }
  const index = PATH_ELEMENTS.indexOf(element);
  if (isBitSet(sample.pathSegments, FAULT_BIT_OFFSET + index)) {
    return 'fault';
  }
  if (element === 'safetyInput' && getInputInterruption(sample) !== null) {
    return 'open';
  }
  return isBitSet(sample.pathSegments, index) ? 'conducting' : 'open';
};
