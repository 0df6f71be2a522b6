import {serializeError} from '../../domain/appError';
import {toastShown} from '../toast/toastSlice';
import {
  permissionResolved,
  scanFailed,
  scanRequested,
  scanResultsReceived,
  scanResultsCleared,
} from './scanSlice';

// Each lock advertises several times a second; the list updates less often.
const LIST_UPDATE_INTERVAL_MS = 500;

const scanIntoStore = (dispatch, deviceLink) => {
  const pendingResults = new Map();
  dispatch(scanRequested());
  const stopLinkScan = deviceLink.scan(
    result =>
      pendingResults.set(result.serial, {...result, lastSeenAt: Date.now()}),
    error => dispatch(scanFailed(serializeError(error))),
  );
  const timer = setInterval(() => {
    const results = [...pendingResults.values()];
    pendingResults.clear();
    dispatch(scanResultsReceived({results, now: Date.now()}));
  }, LIST_UPDATE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    stopLinkScan();
  };
};

/**
 * Asks for the Bluetooth permission and scans while the app is in the
 * foreground. Each return to the foreground checks the permission again,
 * because the user may have changed it in the system settings.
 *
 * @returns {() => void} Stops the scan.
 */
export const startScan =
  () =>
  (dispatch, _getState, {appState, deviceLink, permissions}) => {
    let isStopped = false;
    let isAppActive = true;
    let stopScan = null;

    const pauseScan = () => {
      stopScan?.();
      stopScan = null;
    };

    const applyPermission = permission => {
      if (isStopped) {
        return;
      }
      dispatch(permissionResolved(permission));
      if (permission === 'granted' && isAppActive) {
        stopScan ??= scanIntoStore(dispatch, deviceLink);
      }
    };

    const reportError = error => dispatch(scanFailed(serializeError(error)));

    const unsubscribe = appState.onChange(isActive => {
      isAppActive = isActive;
      if (isActive) {
        permissions.checkBluetooth().then(applyPermission).catch(reportError);
      } else {
        pauseScan();
        dispatch(scanResultsCleared());
      }
    });
    permissions.requestBluetooth().then(applyPermission).catch(reportError);

    return () => {
      isStopped = true;
      unsubscribe();
      pauseScan();
    };
  };

/** @param {'app'|'bluetooth'|'location'} page */
export const openSystemSettings =
  page =>
  (dispatch, _getState, {permissions}) => {
    const openPage = {
      app: permissions.openAppSettings,
      bluetooth: permissions.openBluetoothSettings,
      location: permissions.openLocationSettings,
    }[page];
    return openPage().catch(() =>
      dispatch(toastShown('connection.settingsUnavailable')),
    );
  };
