/** A telemetry sample of a lock that runs normally, with `overrides`. */
export const createSample = overrides => ({
  serial: 'SL240101',
  ts: Date.now(),
  gate: 'closed',
  magnet: 'locked',
  safetyInput: 'ok',
  safetyOutput: true,
  voltageV: 24.1,
  status: 'run',
  pathSegments: 0b11111,
  ...overrides,
});
