import {STATUS} from '../../../src/protocol/constants';
import {computeSha256} from '../firmwareImage';

const MIN_UPDATE_VOLTAGE_V = 20;
const TRANSFER_EXPIRY_MS = 5 * 60 * 1000;
const ERASED_BYTE = 0xff;

export const getInactiveSlot = state => (state.activeSlot === 'A' ? 'B' : 'A');

export const createErasedBytes = byteCount =>
  new Uint8Array(byteCount).fill(ERASED_BYTE);

/** The device's side of Start, Chunk, Verify and Reboot. */
export const createFirmwareTransfer = ({state, getTelemetry, boot}) => {
  const checkPreconditions = () => {
    if (getTelemetry().status !== 'standby') {
      return STATUS.notInStandby;
    }
    return state.voltageV < MIN_UPDATE_VOLTAGE_V
      ? STATUS.voltageTooLow
      : STATUS.ok;
  };

  /** Expires an idle transfer, and marks any other as active now. */
  const touchTransfer = () => {
    const {transfer} = state;
    if (transfer && Date.now() - transfer.lastActivityAt < TRANSFER_EXPIRY_MS) {
      transfer.lastActivityAt = Date.now();
    } else {
      state.transfer = null;
    }
    return state.transfer;
  };

  const createStartResponse = () => ({
    status: STATUS.ok,
    fields: {
      resumeOffset: state.transfer.nextOffset,
      maxChunkSize: state.behavior.maxChunkSize,
      windowSize: state.behavior.windowSize,
    },
  });

  const eraseInactiveSlot = fields => {
    state.transfer = null;
    state.eraseCount += 1;
    state.slots[getInactiveSlot(state)] = {
      version: null,
      sha256: null,
      bytes: createErasedBytes(fields.imageSize),
    };
    return {
      durationMs: state.behavior.eraseDurationMs,
      finish: () => {
        state.transfer = {
          ...fields,
          nextOffset: 0,
          lastActivityAt: Date.now(),
          isVerified: false,
        };
        return createStartResponse();
      },
    };
  };

  const startFirmwareTransfer = fields => {
    const status = checkPreconditions();
    if (status !== STATUS.ok) {
      return {status};
    }
    if (fields.imageSize === 0) {
      return {status: STATUS.invalidRequest};
    }
    if (fields.imageSize > state.slotSize) {
      return {status: STATUS.imageTooLarge};
    }
    state.bootState = 'confirmed';
    if (touchTransfer()?.imageSha256 !== fields.imageSha256) {
      return eraseInactiveSlot(fields);
    }
    state.transfer.version = fields.version;
    return createStartResponse();
  };

  const storeChunk = ({offset, data}) => {
    const transfer = touchTransfer();
    if (!transfer) {
      return STATUS.noActiveTransfer;
    }
    const status =
      state.behavior.forcedStatuses.firmwareChunk ?? checkPreconditions();
    if (status !== STATUS.ok) {
      return status;
    }
    if (offset !== transfer.nextOffset) {
      return STATUS.offsetMismatch;
    }
    if (
      data.length > state.behavior.maxChunkSize ||
      offset + data.length > transfer.imageSize
    ) {
      return STATUS.invalidRequest;
    }
    if (!state.behavior.isChunkStorageStalled) {
      state.slots[getInactiveSlot(state)].bytes.set(data, offset);
      transfer.nextOffset += data.length;
    }
    return STATUS.ok;
  };

  /** @returns {Object} The fields of the acknowledgement. */
  const receiveChunk = chunk => ({
    epoch: chunk.epoch,
    status: storeChunk(chunk),
    nextOffset: state.transfer?.nextOffset ?? 0,
  });

  const checkImage = transfer => {
    const slot = state.slots[getInactiveSlot(state)];
    if (state.behavior.isFlashCorrupt) {
      slot.bytes[slot.bytes.length >> 1] ^= 1;
    }
    const imageSha256 = computeSha256(slot.bytes);
    const isHashEqual = imageSha256 === transfer.imageSha256;
    if (!isHashEqual || state.behavior.isImageRejected) {
      state.transfer = null;
      return {status: isHashEqual ? STATUS.imageRejected : STATUS.hashMismatch};
    }
    Object.assign(slot, {version: transfer.version, sha256: imageSha256});
    Object.assign(transfer, {isVerified: true, lastActivityAt: Date.now()});
    return {status: STATUS.ok, fields: {imageSha256}};
  };

  const verifyFirmware = () => {
    const transfer = touchTransfer();
    if (!transfer) {
      return {status: STATUS.noActiveTransfer};
    }
    if (transfer.nextOffset < transfer.imageSize) {
      return {status: STATUS.offsetMismatch};
    }
    return {
      durationMs: state.behavior.hashDurationMs,
      finish: () => checkImage(transfer),
    };
  };

  const rebootDevice = () => {
    if (!touchTransfer()?.isVerified) {
      return {status: STATUS.noActiveTransfer};
    }
    const status = checkPreconditions();
    if (status === STATUS.ok) {
      state.transfer = null;
      boot.rebootIntoInactiveSlot();
    }
    return {status};
  };

  return {
    receiveChunk,
    requestHandlers: {startFirmwareTransfer, verifyFirmware, rebootDevice},
  };
};
