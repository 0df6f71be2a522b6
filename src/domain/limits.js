/** Lengths count Unicode code points. The names double as translation placeholders. */
export const LIMITS = {
  maxProjectNameLength: 60,
  maxSiteLength: 80,
  maxNotesLength: 500,
  maxDeviceNameLength: 32,
  maxModelLength: 255,
  maxTechnicianLength: 60,
  minNodeAddress: 1,
  maxNodeAddress: 31,
  maxSlaveCount: 16,
  maxReleaseDelayMs: 10000,
  maxDeviceCount: 500,
  // Android cannot read back an AsyncStorage value over about 2 MB.
  maxProjectByteCount: 1500000,
};

/**
 * The thresholds that a model accepts. A `deviceInfo` is a VoltageRange too.
 *
 * @typedef {{minVoltageV: number, maxVoltageV: number}} VoltageRange
 */
export const DEFAULT_VOLTAGE_RANGE = {minVoltageV: 18, maxVoltageV: 30};

/**
 * Every schema issue's `message` is a translation key under `validation`.
 * Translate it with `t(message, getValidationParams(voltageRange))`.
 *
 * @param {VoltageRange} [voltageRange] The range that the schema was built with.
 */
export const getValidationParams = ({
  minVoltageV,
  maxVoltageV,
} = DEFAULT_VOLTAGE_RANGE) => ({
  ...LIMITS,
  maxReleaseDelayS: LIMITS.maxReleaseDelayMs / 1000,
  minVoltageV,
  maxVoltageV,
});
