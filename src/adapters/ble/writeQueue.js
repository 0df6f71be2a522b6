import {AppError} from '../../domain/appError';
import {getSteadyTime} from '../../domain/steadyClock';

const WRITE_TIMEOUT_MS = 3000;

/**
 * Writes packets strictly one at a time, so frames never interleave. One timer
 * watches all writes: a firmware transfer makes thousands of them.
 *
 * @param {Object} options
 * @param {(packet: Uint8Array) => Promise} options.writePacket
 * @param {(error: Error) => void} options.onFailure Must call `close`.
 */
export const createWriteQueue = ({writePacket, onFailure}) => {
  const entries = [];
  let isClosed = false;
  let writeStartedAt = 0;
  let timer = null;

  const checkTimeout = () => {
    timer = null;
    if (entries.length === 0) {
      return;
    }
    const remainingMs = writeStartedAt + WRITE_TIMEOUT_MS - getSteadyTime();
    if (remainingMs > 0) {
      timer = setTimeout(checkTimeout, remainingMs);
    } else {
      onFailure(
        new AppError('writeTimeout', 'write timeout', {
          timeoutMs: WRITE_TIMEOUT_MS,
        }),
      );
    }
  };

  const writeNextPacket = () => {
    const entry = entries[0];
    writeStartedAt = getSteadyTime();
    timer ??= setTimeout(checkTimeout, WRITE_TIMEOUT_MS);
    writePacket(entry.packets[entry.packetIndex]).then(
      handlePacketWritten,
      onFailure,
    );
  };

  const handlePacketWritten = () => {
    if (isClosed) {
      return;
    }
    const entry = entries[0];
    entry.packetIndex += 1;
    if (entry.packetIndex === entry.packets.length) {
      entries.shift();
      entry.resolve();
    }
    if (entries.length > 0) {
      writeNextPacket();
    }
  };

  const enqueuePackets = packets =>
    new Promise((resolve, reject) => {
      entries.push({packets, packetIndex: 0, resolve, reject});
      if (entries.length === 1) {
        writeNextPacket();
      }
    });

  const close = error => {
    isClosed = true;
    clearTimeout(timer);
    entries.splice(0).forEach(entry => entry.reject(error));
  };

  return {enqueuePackets, close};
};
