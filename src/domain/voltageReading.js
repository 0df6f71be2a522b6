/** @typedef {{underVoltageV: number, overVoltageV: number}} VoltageLimits */

/** @returns {'low'|'normal'|'high'} A voltage equal to a limit is normal. */
export const getVoltageLevel = (voltageV, {underVoltageV, overVoltageV}) => {
  if (voltageV < underVoltageV) {
    return 'low';
  }
  return voltageV > overVoltageV ? 'high' : 'normal';
};

/**
 * Rounds to one decimal, or to as many more as keep the value on its side of
 * the limits: 20.38 V must not read "20.4 V" beside a 20.4 V limit and "Low".
 *
 * @param {VoltageLimits} limits
 */
export const roundVoltage = (voltageV, limits) => {
  const level = getVoltageLevel(voltageV, limits);
  const candidates = [1, 2].map(digits => Number(voltageV.toFixed(digits)));
  return (
    candidates.find(value => getVoltageLevel(value, limits) === level) ??
    voltageV
  );
};
