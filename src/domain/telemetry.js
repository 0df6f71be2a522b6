/**
 * @typedef {Object} TelemetrySample
 * @property {string} serial
 * @property {number} ts Arrival time in milliseconds since the Unix epoch.
 * @property {'open'|'closed'|'unknown'} gate
 * @property {'locked'|'unlocked'|'fault'} magnet
 * @property {'ok'|'tripped'} safetyInput
 * @property {boolean} safetyOutput
 * @property {number} voltageV
 * @property {'run'|'standby'|'warning'|'error'|'boot'} status
 * @property {number} pathSegments
 */

export const TELEMETRY_TIMEOUT_MS = 1000;
export const MAX_SAMPLE_COUNT = 600;

/** How long the safety output may stay ON after its input is interrupted. */
export const MAX_SWITCH_OFF_DELAY_MS = 1000;

/** A sample from the future predates a clock change, so its age is unknown. */
export const isSampleFresh = (sample, now) =>
  Math.abs(now - sample.ts) < TELEMETRY_TIMEOUT_MS;
