import {createSlice} from '@reduxjs/toolkit';

import {localDataCleared} from '../localDataCleared';

const initialState = {
  isWriting: false,
  /** For each target, the locks whose latest sent write was not verified. */
  unsyncedSerials: {config: [], network: []},
};

/** Every payload is `{serial, target: 'config'|'network'}`. */
export const deviceWriteSlice = createSlice({
  name: 'deviceWrite',
  initialState,
  reducers: {
    deviceWriteStarted: state => {
      state.isWriting = true;
    },
    /** Nothing was sent. */
    deviceWriteRefused: state => {
      state.isWriting = false;
    },
    deviceWriteVerified: (state, {payload: {serial, target}}) => {
      state.isWriting = false;
      state.unsyncedSerials[target] = state.unsyncedSerials[target].filter(
        unsyncedSerial => unsyncedSerial !== serial,
      );
    },
    /** A write was sent, and failed or is in doubt. It follows the read-back. */
    deviceWriteFailed: (state, {payload: {serial, target}}) => {
      state.isWriting = false;
      if (!state.unsyncedSerials[target].includes(serial)) {
        state.unsyncedSerials[target].push(serial);
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(localDataCleared, () => initialState);
  },
  selectors: {
    selectIsWriting: state => state.isWriting,
    selectIsUnsynced: (state, serial, target) =>
      state.unsyncedSerials[target].includes(serial),
  },
});

export const {
  deviceWriteStarted,
  deviceWriteRefused,
  deviceWriteVerified,
  deviceWriteFailed,
} = deviceWriteSlice.actions;

export const {selectIsWriting, selectIsUnsynced} = deviceWriteSlice.selectors;
