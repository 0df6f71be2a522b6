import {
  readKnownDevices,
  writeKnownDevice,
} from '../../storage/knownDeviceStorage';
import {
  knownDeviceSeen,
  knownDevicesLoaded,
  knownDeviceWriteFailed,
  knownDeviceWriteSucceeded,
  selectKnownDevices,
} from './knownDevicesSlice';

export const loadKnownDevices =
  () =>
  async (dispatch, getState, {keyValueStore}) => {
    // `loadProjects` lists the same keys, and reports a failure to do so.
    const knownDevices = await readKnownDevices(keyValueStore).catch(() => []);
    dispatch(knownDevicesLoaded(knownDevices));
  };

export const storeKnownDevice =
  serial =>
  async (dispatch, getState, {keyValueStore}) => {
    try {
      await writeKnownDevice(
        keyValueStore,
        selectKnownDevices(getState())[serial],
      );
      dispatch(knownDeviceWriteSucceeded(serial));
    } catch {
      dispatch(knownDeviceWriteFailed(serial));
    }
  };

/** @param {number|null} [rssi] Without one, the previous value stays. */
export const recordKnownDevice =
  ({serial, model, firmwareVersion}, rssi) =>
  (dispatch, getState) => {
    const previous = selectKnownDevices(getState())[serial];
    dispatch(
      knownDeviceSeen({
        serial,
        model,
        firmwareVersion,
        lastSeenAt: new Date().toISOString(),
        lastRssi: rssi ?? previous?.lastRssi ?? null,
      }),
    );
    return dispatch(storeKnownDevice(serial));
  };
