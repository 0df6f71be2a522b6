import {serializeError} from '../../domain/appError';

/** Refreshes `selectDeviceConfig`. Resolves with null, or with a SerializedError. */
export const readDeviceConfig =
  () =>
  (_dispatch, _getState, {session}) =>
    session.request('readConfig').then(() => null, serializeError);

/** @returns {Promise<import('../../domain/nodeTable').Node[]|null>} Null on failure. */
export const readNodes =
  () =>
  (_dispatch, _getState, {session}) =>
    session.request('readNetwork').then(
      ({nodes}) => nodes,
      () => null,
    );
