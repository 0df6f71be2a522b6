import {createSlice} from '@reduxjs/toolkit';

import {selectIsScanning} from './scanSlice';

/**
 * The dialog that asks for a PIN and shows the attempt's progress or failure.
 *
 * @typedef {Object} ConnectPrompt
 * @property {string} serial
 * @property {string|null} name
 * @property {boolean} isReconnect
 * @property {boolean} isPending An attempt is running.
 * @property {import('../../domain/appError').SerializedError|null} error
 */

const NO_DEVICE = {
  serial: null,
  deviceInfo: null,
  deviceConfig: null,
  rssi: null,
};

const initialState = {
  ...NO_DEVICE,
  // SessionState, mirrored from the device session.
  status: 'disconnected',
  isLinkUp: false,
  reconnectAttempt: 0,
  error: null,
  // Mirrored from the device link.
  adapterState: 'unknown',
  connectionState: 'disconnected',
  isWeak: false,
  badFrameCount: 0,
  /** @type {ConnectPrompt|null} */
  prompt: null,
  lockoutEndTimesBySerial: {},
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    sessionStateChanged: (state, {payload}) => {
      Object.assign(state, payload);
    },
    linkStateChanged: (state, {payload}) => {
      state.adapterState = payload.adapterState;
      state.connectionState = payload.connectionState;
    },
    linkQualityChanged: (state, {payload}) => {
      state.isWeak = payload.isWeak;
      state.badFrameCount = payload.badFrameCount;
    },
    /** Payload: `{serial, deviceInfo, deviceConfig, rssi, isReconnect}`. */
    deviceConnected: (state, {payload}) => {
      state.serial = payload.serial;
      state.deviceInfo = payload.deviceInfo;
      state.deviceConfig = payload.deviceConfig;
      state.rssi = payload.rssi;
      state.status = state.status === 'updating' ? 'updating' : 'connected';
      state.isLinkUp = true;
      state.prompt = null;
      delete state.lockoutEndTimesBySerial[payload.serial];
    },
    /** The user disconnected or turned to another lock. */
    sessionEnded: state => {
      Object.assign(state, NO_DEVICE);
      if (state.prompt?.isReconnect) {
        state.prompt = null;
      }
    },
    deviceInfoRead: (state, {payload}) => {
      state.deviceInfo = payload;
    },
    deviceConfigRead: (state, {payload}) => {
      state.deviceConfig = payload;
    },
    promptOpened: (state, {payload}) => {
      const {serial, name, isReconnect = false, error = null} = payload;
      state.prompt = {serial, name, isReconnect, isPending: false, error};
    },
    promptClosed: state => {
      state.prompt = null;
    },
    attemptStarted: state => {
      if (state.prompt) {
        state.prompt.isPending = true;
        state.prompt.error = null;
      }
    },
    attemptFailed: (state, {payload: error}) => {
      if (state.prompt) {
        state.prompt.isPending = false;
        state.prompt.error = error;
      }
    },
    lockoutStarted: (state, {payload: {serial, endTime}}) => {
      state.lockoutEndTimesBySerial[serial] = endTime;
    },
  },
});

export const {
  sessionStateChanged,
  linkStateChanged,
  linkQualityChanged,
  deviceConnected,
  sessionEnded,
  deviceInfoRead,
  deviceConfigRead,
  promptOpened,
  promptClosed,
  attemptStarted,
  attemptFailed,
  lockoutStarted,
} = connectionSlice.actions;

/** @returns {'disconnected'|'scanning'|'connecting'|'authenticating'|'connected'|'reconnecting'|'lost'|'updating'} */
export const selectConnectionStatus = state =>
  state.connection.status === 'disconnected' && selectIsScanning(state)
    ? 'scanning'
    : state.connection.status;

/** Whether requests can be sent now. An update can run with the link down. */
export const selectIsLinkUp = state => state.connection.isLinkUp;

/** null without a session. It stays set, like the values below, while the link is down. */
export const selectSerial = state => state.connection.serial;
export const selectDeviceInfo = state => state.connection.deviceInfo;
/** The settings as last read from the lock. */
export const selectDeviceConfig = state => state.connection.deviceConfig;
export const selectDeviceName = state =>
  state.connection.deviceConfig?.name ?? null;
/** The signal strength in dBm when the link last came up, or null. */
export const selectRssi = state => state.connection.rssi;

export const selectReconnectAttempt = state =>
  state.connection.reconnectAttempt;
/** Why reconnecting stopped, or null. */
export const selectConnectionError = state => state.connection.error;
export const selectAdapterState = state => state.connection.adapterState;
export const selectConnectionState = state => state.connection.connectionState;
export const selectIsLinkWeak = state => state.connection.isWeak;
/** Frames dropped as bad since the link came up. */
export const selectBadFrameCount = state => state.connection.badFrameCount;

export const selectPrompt = state => state.connection.prompt;
/** @returns {number|null} When the lock accepts a PIN again; can be in the past. */
export const selectLockoutEndTime = (state, serial) =>
  state.connection.lockoutEndTimesBySerial[serial] ?? null;
