import {
  deviceConfigRead,
  deviceConnected,
  deviceInfoRead,
  linkQualityChanged,
  linkStateChanged,
  lockoutStarted,
  promptOpened,
  selectDeviceName,
  selectSerial,
  sessionEnded,
  sessionStateChanged,
} from './connectionSlice';
import {
  scanResultsCleared,
  scanStarted,
  scanStopped,
  selectIsScanning,
} from './scanSlice';
import {telemetryExpired, telemetryReceived} from './telemetrySlice';

const ACTIONS_BY_SESSION_EVENT = {
  state: sessionStateChanged,
  connected: deviceConnected,
  ended: sessionEnded,
  deviceInfo: deviceInfoRead,
  config: deviceConfigRead,
  lockout: lockoutStarted,
  linkQuality: linkQualityChanged,
  telemetry: telemetryReceived,
  telemetryExpired,
};

const mirrorLinkState =
  ({adapterState, connectionState, isScanning}) =>
  (dispatch, getState) => {
    dispatch(linkStateChanged({adapterState, connectionState}));
    if (isScanning !== selectIsScanning(getState())) {
      dispatch(isScanning ? scanStarted(Date.now()) : scanStopped());
    }
    if (adapterState !== 'on') {
      dispatch(scanResultsCleared());
    }
  };

const openReconnectPrompt = error => (dispatch, getState) => {
  const serial = selectSerial(getState());
  const name = selectDeviceName(getState());
  dispatch(promptOpened({serial, name, isReconnect: true, error}));
};

/** Mirrors the device session in the store. It does not touch Bluetooth. */
export const initializeConnection =
  () =>
  async (dispatch, _getState, {appState, deviceLink, session}) => {
    Object.entries(ACTIONS_BY_SESSION_EVENT).forEach(([name, createAction]) =>
      session.on(name, payload => dispatch(createAction(payload))),
    );
    session.on('userActionRequired', error =>
      dispatch(openReconnectPrompt(error)),
    );
    deviceLink.onState(linkState => dispatch(mirrorLinkState(linkState)));

    // Timers stop in the background. Expiring on the way out keeps an old
    // "Locked" from being the first thing on screen after the return.
    appState.onChange(isActive => {
      if (!isActive || session.getFreshTelemetry() === null) {
        dispatch(telemetryExpired());
      }
    });
  };
