import {fromByteArray, toByteArray} from 'base64-js';
import {createErasedBytes, getInactiveSlot} from './lock/firmwareTransfer';
import {createSampleSite} from './sampleSite';

// As base64 this is under half of the 5 MB that sessionStorage holds.
const MAX_TRANSFER_BYTE_COUNT = 1.5 * 1024 * 1024;

const omitBytes = slot => slot && {...slot, bytes: null};

/**
 * The locks and the phone's Bluetooth state as JSON. Of the flash contents it
 * keeps only unfinished transfers, up to a limit: a lock whose transfer is
 * left out restarts it from 0, as after a power loss.
 */
export const serializeSite = ({phone, locks}) => {
  let remainingByteCount = MAX_TRANSFER_BYTE_COUNT;

  const serializeTransfer = state => {
    const {transfer, slots} = state;
    if (!transfer || transfer.nextOffset > remainingByteCount) {
      return {transfer: null};
    }
    remainingByteCount -= transfer.nextOffset;
    const {bytes} = slots[getInactiveSlot(state)];
    return {
      storedBase64: fromByteArray(bytes.subarray(0, transfer.nextOffset)),
    };
  };

  return JSON.stringify({
    phone: {adapterState: phone.adapterState, permission: phone.permission},
    locks: locks.map(({state}) => ({
      ...state,
      slots: {A: omitBytes(state.slots.A), B: omitBytes(state.slots.B)},
      ...serializeTransfer(state),
    })),
  });
};

const restoreLockState = ({storedBase64, ...state}) => {
  if (state.transfer) {
    const bytes = createErasedBytes(state.transfer.imageSize);
    bytes.set(toByteArray(storedBase64));
    state.slots[getInactiveSlot(state)].bytes = bytes;
  }
  return state;
};

/** @param {string|null} text From `serializeSite`; null gives a fresh site. */
export const restoreSampleSite = text => {
  const site = createSampleSite();
  if (text !== null) {
    const snapshot = JSON.parse(text);
    site.phone.update(snapshot.phone);
    site.locks.forEach((lock, index) =>
      lock.loadState(restoreLockState(snapshot.locks[index])),
    );
  }
  return site;
};
