import {AppError} from '../domain/appError';
import {FRAME_TYPE, STATUS} from './constants';
import {createStructCodec, decodeValue, encodeValue, u8} from './fieldCodecs';
import {CRC_LENGTH, HEADER_LENGTH} from './frame';
import {
  CHUNK_ACK,
  CHUNK_HEADER,
  EVENT,
  REQUEST_LAYOUTS,
  TELEMETRY,
} from './layouts';

const CHUNK_HEADER_LENGTH = 5;
const RESPONSE_HEADER_LENGTH = 2;
const RESPONSE_HEADER = createStructCodec({requestId: u8, status: u8});

/** The bytes of a chunk packet that are not image data. */
export const CHUNK_OVERHEAD = HEADER_LENGTH + CHUNK_HEADER_LENGTH + CRC_LENGTH;

const FRAME_NAMES = new Map(
  Object.entries(FRAME_TYPE).map(([name, type]) => [type, name]),
);

/** @returns {string|undefined} The key of `type` in FRAME_TYPE. */
export const getFrameName = type => FRAME_NAMES.get(type);

/** @returns {string|undefined} The key of `status` in STATUS. */
const getStatusName = status =>
  Object.keys(STATUS).find(name => STATUS[name] === status);

/** @param {string} request The name of the frame that the device refused. */
export const createRefusalError = (request, status) =>
  new AppError('deviceRefused', 'device refused request', {
    request,
    status,
    statusName: getStatusName(status) ?? 'unknown',
  });

/** @param {keyof REQUEST_LAYOUTS} name */
export const encodeRequest = (name, requestId, fields = {}) => ({
  type: FRAME_TYPE[name],
  payload: Uint8Array.of(
    requestId,
    ...encodeValue(REQUEST_LAYOUTS[name].request, fields),
  ),
});

export const encodeChunk = ({epoch, offset, data}) => {
  const payload = new Uint8Array(CHUNK_HEADER_LENGTH + data.length);
  payload.set(encodeValue(CHUNK_HEADER, {epoch, offset}));
  payload.set(data, CHUNK_HEADER_LENGTH);
  return {type: FRAME_TYPE.firmwareChunk, payload};
};

const decodeResponse = (name, payload) => {
  const {requestId, status} = decodeValue(RESPONSE_HEADER, payload);
  const fields =
    status === STATUS.ok
      ? decodeValue(
          REQUEST_LAYOUTS[name].response,
          payload.subarray(RESPONSE_HEADER_LENGTH),
        )
      : null;
  return {kind: 'response', name, requestId, status, fields};
};

const decodeKnownFrame = (name, payload) => {
  switch (name) {
    case 'telemetry':
      return {kind: 'telemetry', fields: decodeValue(TELEMETRY, payload)};
    case 'event':
      return {kind: 'event', fields: decodeValue(EVENT, payload)};
    case 'firmwareChunk':
      return {kind: 'chunkAck', fields: decodeValue(CHUNK_ACK, payload)};
    default:
      return decodeResponse(name, payload);
  }
};

/**
 * Decodes a frame from the device. Never throws.
 *
 * @param {import('./frame').Frame} frame
 * @returns {{kind: 'telemetry'|'event'|'chunkAck', fields: Object}
 *   | {kind: 'response', name: string, requestId: number, status: number, fields: Object|null}
 *   | {kind: 'unknown'|'malformed'}}
 */
export const decodeDeviceFrame = ({type, payload}) => {
  const name = getFrameName(type);
  if (name === undefined) {
    return {kind: 'unknown'};
  }
  try {
    return decodeKnownFrame(name, payload);
  } catch {
    return {kind: 'malformed'};
  }
};
