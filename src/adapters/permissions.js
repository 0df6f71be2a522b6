/** @typedef {'granted'|'denied'|'blocked'|'unavailable'} PermissionStatus */

// From Android 12, "Nearby devices" replaces the location permission for scans.
const NEARBY_DEVICES_API_LEVEL = 31;

const STATUSES_BY_PRECEDENCE = ['unavailable', 'blocked', 'denied', 'granted'];

const combineStatuses = statusByPermission =>
  STATUSES_BY_PRECEDENCE.find(status =>
    Object.values(statusByPermission).includes(status),
  );

const createAndroidPermissions = ({Linking, Permissions, Platform}) => {
  const {ANDROID} = Permissions.PERMISSIONS;
  const requiredPermissions =
    Platform.Version >= NEARBY_DEVICES_API_LEVEL
      ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
      : [ANDROID.ACCESS_FINE_LOCATION];
  let lastRequestStatus = null;

  return {
    // Android reveals "blocked" only in the answer to a request.
    checkBluetooth: async () => {
      const status = combineStatuses(
        await Permissions.checkMultiple(requiredPermissions),
      );
      return status === 'denied' && lastRequestStatus === 'blocked'
        ? 'blocked'
        : status;
    },
    requestBluetooth: async () => {
      lastRequestStatus = combineStatuses(
        await Permissions.requestMultiple(requiredPermissions),
      );
      return lastRequestStatus;
    },
    openBluetoothSettings: () =>
      Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
};

const createIosPermissions = ({Permissions}) => {
  const {BLUETOOTH} = Permissions.PERMISSIONS.IOS;
  const checkBluetooth = () => Permissions.check(BLUETOOTH);

  return {
    checkBluetooth,
    // `request` answers "unavailable" while the radio is off, even if access is
    // granted, so it only shows the prompt and `check` gives the status.
    requestBluetooth: async () => {
      const isUndetermined = (await checkBluetooth()) === 'denied';
      if (isUndetermined) {
        await Permissions.request(BLUETOOTH);
      }
      return checkBluetooth();
    },
    // The app's own page is the only part of Settings with a public URL.
    openBluetoothSettings: () => Permissions.openSettings(),
    openLocationSettings: () => Permissions.openSettings(),
  };
};

/**
 * `checkBluetooth` and `requestBluetooth` resolve a {@link PermissionStatus}:
 * 'denied' can be requested again, 'blocked' needs the system settings.
 */
export const createPermissions = ({Linking, Permissions, Platform}) => {
  const platformPermissions =
    Platform.OS === 'android'
      ? createAndroidPermissions({Linking, Permissions, Platform})
      : createIosPermissions({Permissions});
  let pendingRequest = null;

  return {
    ...platformPermissions,
    // Android cancels a second request while its prompt is open, which the
    // library reports as "blocked".
    requestBluetooth: () => {
      pendingRequest ??= platformPermissions.requestBluetooth().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    openAppSettings: () => Permissions.openSettings(),
  };
};
