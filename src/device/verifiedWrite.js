import {AppError, serializeError} from '../domain/appError';
import {createConfigSchema, findDifferingFields} from '../domain/deviceConfig';
import {
  createNodeTable,
  findDifferingSerials,
  isNodeTableValid,
} from '../domain/nodeTable';
import {isGateSecured} from '../domain/writeRules';

/**
 * - `verified`: the read-back equals what was sent. If `isAcknowledged` is
 *   false, the acknowledgement timed out and the read-back alone decided.
 * - `refused`: nothing was sent, so the device is unchanged.
 * - `failed`: it was sent and not verified. `readBack` is what the device
 *   holds, or null if that is unknown.
 *
 * @typedef {Object} WriteResult
 * @property {'verified'|'refused'|'failed'} status
 * @property {import('../domain/appError').SerializedError|null} error
 * @property {boolean} isAcknowledged
 * @property {Object|null} sent A Config, or `{nodes}`.
 * @property {Object|null} readBack A Config, or `{nodes}`.
 * @property {string[]} differences The Config fields, or node serials, in
 *   which `readBack` differs from `sent`.
 */

/** @returns {WriteResult} */
export const createRefusal = error => ({
  status: 'refused',
  error: serializeError(error),
  isAcknowledged: false,
  sent: null,
  readBack: null,
  differences: [],
});

const createStatusError = (requestName, {status, statusName}) => {
  const params = {status, statusName};
  if (statusName === 'gateNotSecured') {
    // For a node table, the unsecured gate can be that of any changed node.
    const code =
      requestName === 'writeNetwork' ? 'networkNotSecured' : 'gateNotSecured';
    return new AppError(code, 'device reports an unsecured gate', params);
  }
  return new AppError(
    statusName === 'storageFailure' ? 'writeNotStored' : 'writeRejected',
    'non-zero acknowledgement status',
    params,
  );
};

/** @returns {AppError|null} Null if the write is verified. */
const findFailure = ({requestName, writeError, readBack, differences}) => {
  if (writeError?.code === 'deviceRefused') {
    return createStatusError(requestName, writeError.params);
  }
  if (readBack === null) {
    return new AppError('writeUnconfirmed', 'read-back failed', {requestName});
  }
  if (differences.length > 0) {
    return new AppError(
      writeError ? 'writeNotApplied' : 'readBackMismatch',
      'read-back differs',
      {requestName, differences: differences.join(',')},
    );
  }
  return null;
};

/** Sends `requestName` at most once, then reads back whatever its outcome. */
const writeAndVerify = async (
  session,
  {requestName, readRequestName, sent, findDifferences},
) => {
  let isSent = false;
  // The request can wait in the queue, so the gate is checked when it leaves.
  const beforeSend = () => {
    if (!isGateSecured(session.getFreshTelemetry())) {
      throw new AppError('gateNotSecured', 'gate rule not met', {requestName});
    }
    isSent = true;
  };

  const writeError = await session
    .request(requestName, sent, {beforeSend})
    .then(
      () => null,
      error => error,
    );
  if (!isSent) {
    return createRefusal(
      writeError.code === 'linkLost'
        ? new AppError('writeNeedsLink', 'link is down', {requestName})
        : writeError,
    );
  }

  const readBack = await session.request(readRequestName).catch(() => null);
  const differences = readBack ? findDifferences(readBack) : [];
  const failure = findFailure({requestName, writeError, readBack, differences});
  return {
    status: failure ? 'failed' : 'verified',
    error: failure && serializeError(failure),
    isAcknowledged: writeError === null,
    sent,
    readBack,
    differences,
  };
};

/**
 * @param {import('../domain/deviceConfig').Config} config Other fields are ignored.
 * @returns {Promise<WriteResult>} Never rejects.
 */
export const writeConfig = async (session, config) => {
  const deviceInfo = session.getDeviceInfo();
  const {data: sent, error} = createConfigSchema(deviceInfo).safeParse(config);
  if (error) {
    const {minVoltageV, maxVoltageV} = deviceInfo;
    const [{path, message}] = error.issues;
    return createRefusal(
      new AppError(
        message === 'validation.voltageRange'
          ? 'voltageOutsideDeviceRange'
          : 'configInvalid',
        'invalid config',
        {field: path[0], minVoltageV, maxVoltageV},
      ),
    );
  }
  return writeAndVerify(session, {
    requestName: 'writeConfig',
    readRequestName: 'readConfig',
    sent,
    findDifferences: readBack => findDifferingFields(sent, readBack),
  });
};

/**
 * @param {import('../domain/deviceConfig').Config} master
 * @param {import('../domain/nodeTable').NodeTable} table
 * @returns {Promise<WriteResult>} Never rejects.
 */
export const writeNodeTable = async (session, master, table) => {
  if (!isNodeTableValid(master, table)) {
    return createRefusal(
      new AppError('nodeTableInvalid', 'invalid node table', {
        nodeCount: table.length,
      }),
    );
  }
  return writeAndVerify(session, {
    requestName: 'writeNetwork',
    readRequestName: 'readNetwork',
    sent: {nodes: table},
    findDifferences: ({nodes}) =>
      findDifferingSerials(table, createNodeTable(nodes)),
  });
};
