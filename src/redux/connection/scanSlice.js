import {createSlice, original} from '@reduxjs/toolkit';

import {SCAN_TIMEOUT_MS, mergeScanResults} from '../../domain/scanResults';

const initialState = {
  /** @type {'unknown'|'granted'|'denied'|'blocked'|'unavailable'} */
  permission: 'unknown',
  /** When the running native scan started, or null. */
  startedAt: null,
  /** @type {import('../../domain/scanResults').ScanResult[]} */
  results: [],
  hasTimedOut: false,
  /** A scan is requested, and the link waits for the limit on scan starts. */
  isDelayed: false,
  error: null,
};

export const scanSlice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    permissionResolved: (state, {payload: permission}) => {
      state.permission = permission;
    },
    scanRequested: state => {
      state.error = null;
    },
    scanStarted: (state, {payload: now}) => {
      state.startedAt = now;
      state.isDelayed = false;
      state.hasTimedOut = false;
      state.error = null;
    },
    scanStopped: state => {
      state.startedAt = null;
    },
    scanFailed: (state, {payload: error}) => {
      state.error = error;
      state.results = [];
    },
    scanResultsReceived: (state, {payload: {results, now}}) => {
      state.isDelayed = state.startedAt === null;
      if (state.isDelayed) {
        return;
      }
      state.results = mergeScanResults(original(state).results, {
        results,
        scanStartedAt: state.startedAt,
        now,
      });
      state.hasTimedOut = now - state.startedAt >= SCAN_TIMEOUT_MS;
    },
    scanResultsCleared: state => {
      state.results = [];
      state.hasTimedOut = false;
      state.isDelayed = false;
    },
  },
});

export const {
  permissionResolved,
  scanRequested,
  scanStarted,
  scanStopped,
  scanFailed,
  scanResultsReceived,
  scanResultsCleared,
} = scanSlice.actions;

export const selectBluetoothPermission = state => state.scan.permission;
export const selectIsScanning = state => state.scan.startedAt !== null;
export const selectScanResults = state => state.scan.results;
export const selectHasScanTimedOut = state => state.scan.hasTimedOut;
export const selectIsScanDelayed = state => state.scan.isDelayed;
export const selectScanError = state => state.scan.error;
