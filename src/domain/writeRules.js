/**
 * The gate rule: a write needs a closed gate and a locked magnet.
 *
 * @param {import('./telemetry').TelemetrySample|null} telemetry Null when
 *   there is no fresh sample.
 */
export const isGateSecured = telemetry =>
  telemetry?.gate === 'closed' && telemetry.magnet === 'locked';

/**
 * The changes between two Configs that the user has to confirm before a write.
 *
 * @returns {('role'|'lockMode'|'inputType')[]}
 */
export const findCriticalChanges = (current, next) => {
  const fields = [];
  if (current.role === 'master' && next.role !== 'master') {
    fields.push('role');
  }
  if (next.lockMode !== current.lockMode) {
    fields.push('lockMode');
  }
  if (
    next.inputType === 'singleChannel' &&
    current.inputType !== 'singleChannel'
  ) {
    fields.push('inputType');
  }
  return fields;
};
