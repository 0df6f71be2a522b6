import {createSlice} from '@reduxjs/toolkit';

import {localDataCleared} from '../localDataCleared';

/**
 * A lock as this phone last saw it.
 *
 * @typedef {{serial: string, model: string, firmwareVersion: string,
 *   lastSeenAt: string, lastRssi: number|null}} KnownDevice
 */

const initialState = {bySerial: {}, unstoredSerials: []};

export const knownDevicesSlice = createSlice({
  name: 'knownDevices',
  initialState,
  reducers: {
    knownDevicesLoaded: (state, {payload: knownDevices}) => {
      for (const knownDevice of knownDevices) {
        state.bySerial[knownDevice.serial] ??= knownDevice;
      }
    },
    knownDeviceSeen: (state, {payload: knownDevice}) => {
      state.bySerial[knownDevice.serial] = knownDevice;
    },
    knownDeviceWriteSucceeded: (state, {payload: serial}) => {
      state.unstoredSerials = state.unstoredSerials.filter(
        unstoredSerial => unstoredSerial !== serial,
      );
    },
    knownDeviceWriteFailed: (state, {payload: serial}) => {
      if (state.bySerial[serial] && !state.unstoredSerials.includes(serial)) {
        state.unstoredSerials.push(serial);
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(localDataCleared, () => initialState);
  },
  selectors: {
    /** @returns {Object<string, KnownDevice>} By serial. */
    selectKnownDevices: state => state.bySerial,
    selectUnstoredSerials: state => state.unstoredSerials,
  },
});

export const {
  knownDevicesLoaded,
  knownDeviceSeen,
  knownDeviceWriteSucceeded,
  knownDeviceWriteFailed,
} = knownDevicesSlice.actions;

export const {selectKnownDevices, selectUnstoredSerials} =
  knownDevicesSlice.selectors;
