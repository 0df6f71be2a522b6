/** An active E104, with `overrides`. */
export const createEvent = overrides => ({
  serial: 'SL240101',
  seq: 1,
  ts: '2027-01-11T09:12:40.000Z',
  severity: 'error',
  code: 'E104',
  text: 'Gate did not lock',
  cleared: false,
  ...overrides,
});
