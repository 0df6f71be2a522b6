/**
 * @typedef {Object} ScanResult
 * @property {string} serial
 * @property {string|null} name
 * @property {number|null} rssi
 * @property {string} firmwareVersion
 * @property {number} lastSeenAt Milliseconds since the Unix epoch.
 */

/** Silence for this long removes a row, or means that nothing was found. */
export const SCAN_TIMEOUT_MS = 10000;

const MIN_RSSI_DBM = -127;

/**
 * Updates known rows in place and appends new ones, strongest first, so that no
 * row moves under a finger. Silence counts only from `scanStartedAt`.
 *
 * @param {ScanResult[]} rows
 * @param {{results: ScanResult[], scanStartedAt: number, now: number}} update
 */
export const mergeScanResults = (rows, {results, scanStartedAt, now}) => {
  const strongestFirst = [...results].sort(
    (first, second) =>
      (second.rssi ?? MIN_RSSI_DBM) - (first.rssi ?? MIN_RSSI_DBM),
  );
  const rowsBySerial = new Map(
    [...rows, ...strongestFirst].map(row => [row.serial, row]),
  );
  return [...rowsBySerial.values()].filter(
    row => now - Math.max(row.lastSeenAt, scanStartedAt) < SCAN_TIMEOUT_MS,
  );
};

const SIGNAL_LEVEL_THRESHOLDS_DBM = [-80, -65];

/** @returns {number} 1 (weak) to 3 (strong). */
export const getSignalLevel = rssi =>
  1 + SIGNAL_LEVEL_THRESHOLDS_DBM.filter(threshold => rssi >= threshold).length;
