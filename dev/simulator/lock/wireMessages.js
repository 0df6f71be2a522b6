import {FRAME_TYPE, STATUS} from '../../../src/protocol/constants';
import {decodeValue, encodeValue} from '../../../src/protocol/fieldCodecs';
import {
  CHUNK_ACK,
  CHUNK_HEADER,
  EVENT,
  REQUEST_LAYOUTS,
  TELEMETRY,
} from '../../../src/protocol/layouts';
import {getFrameName} from '../../../src/protocol/messages';

/**
 * A frame as the lock and its interceptors see it.
 *
 * @typedef {Object} Message
 * @property {string} name A key of FRAME_TYPE.
 * @property {number} [requestId] In requests and responses.
 * @property {number} [status] In responses.
 * @property {Object|null} [fields] As in src/protocol/layouts.js, and null in a
 *   malformed request. A chunk has `{epoch, offset, data}`, and its
 *   acknowledgement `{epoch, status, nextOffset}`.
 */

const CHUNK_HEADER_LENGTH = 5;
const NOTIFICATION_LAYOUTS = {
  telemetry: TELEMETRY,
  event: EVENT,
  firmwareChunk: CHUNK_ACK,
};

const decodeFields = (layout, bytes) => {
  try {
    return decodeValue(layout, bytes);
  } catch {
    return null;
  }
};

/** @returns {Message|null} null for a frame that the lock ignores. */
export const decodeCommand = ({type, payload}) => {
  const name = getFrameName(type);
  if (name === 'firmwareChunk') {
    const header = decodeFields(CHUNK_HEADER, payload);
    const data = payload.subarray(CHUNK_HEADER_LENGTH);
    return header && {name, fields: {...header, data}};
  }
  if (!REQUEST_LAYOUTS[name] || payload.length === 0) {
    return null;
  }
  return {
    name,
    requestId: payload[0],
    fields: decodeFields(REQUEST_LAYOUTS[name].request, payload.subarray(1)),
  };
};

/** @param {Message} message */
export const encodeMessage = ({name, requestId, status, fields}) => {
  const type = FRAME_TYPE[name];
  if (NOTIFICATION_LAYOUTS[name]) {
    return {type, payload: encodeValue(NOTIFICATION_LAYOUTS[name], fields)};
  }
  const body =
    status === STATUS.ok
      ? encodeValue(REQUEST_LAYOUTS[name].response, fields)
      : [];
  return {type, payload: Uint8Array.of(requestId, status, ...body)};
};
