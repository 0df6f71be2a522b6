import {
  createRefusal,
  writeConfig,
  writeNodeTable,
} from '../../device/verifiedWrite';
import {AppError} from '../../domain/appError';
import {markChangedNodesUnsynced} from '../commissioning/observationThunks';
import {
  selectConnectionStatus,
  selectDeviceConfig,
  selectSerial,
} from '../connection/connectionSlice';
import {
  deviceWriteFailed,
  deviceWriteRefused,
  deviceWriteStarted,
  deviceWriteVerified,
  selectIsWriting,
} from './deviceWriteSlice';

const ACTIONS_BY_STATUS = {
  verified: deviceWriteVerified,
  refused: deviceWriteRefused,
  failed: deviceWriteFailed,
};

const runWrite = (target, write) => async (dispatch, getState) => {
  if (selectIsWriting(getState())) {
    return {status: 'ignored'};
  }
  const status = selectConnectionStatus(getState());
  if (status !== 'connected') {
    const code = status === 'updating' ? 'writeDuringUpdate' : 'writeNeedsLink';
    return createRefusal(new AppError(code, 'cannot write', {status}));
  }
  const payload = {serial: selectSerial(getState()), target};
  dispatch(deviceWriteStarted(payload));
  const result = await write();
  dispatch(ACTIONS_BY_STATUS[result.status](payload));
  return result;
};

/**
 * Writes a Config to the connected lock and verifies it. The caller confirms
 * `findCriticalChanges` first, and shows the result.
 *
 * @returns {Promise<import('../../device/verifiedWrite').WriteResult|{status: 'ignored'}>}
 *   `ignored` while another write runs, as after a double press. Never rejects.
 */
export const writeDeviceConfig =
  config =>
  (dispatch, _getState, {session}) =>
    dispatch(runWrite('config', () => writeConfig(session, config)));

/**
 * Replaces the connected master's NodeTable. Resolves like `writeDeviceConfig`.
 *
 * @param {import('../../domain/nodeTable').Node[]} nodes Every lock on the bus.
 */
export const writeDeviceNodeTable =
  (table, nodes) =>
  async (dispatch, getState, {session}) => {
    const master = selectDeviceConfig(getState());
    const result = await dispatch(
      runWrite('network', () => writeNodeTable(session, master, table)),
    );
    // A master that refuses for an open gate has changed no node.
    if (result.sent && result.error?.code !== 'networkNotSecured') {
      dispatch(markChangedNodesUnsynced(nodes, table));
    }
    return result;
  };
