/** Refreshes `selectDeviceConfig`. Resolves with the Config, or null on failure. */
export const readDeviceConfig =
  () =>
  (_dispatch, _getState, {session}) =>
    session.request('readConfig').catch(() => null);

/** @returns {Promise<import('../../domain/nodeTable').Node[]|null>} Null on failure. */
export const readNodes =
  () =>
  (_dispatch, _getState, {session}) =>
    session.request('readNetwork').then(
      ({nodes}) => nodes,
      () => null,
    );
