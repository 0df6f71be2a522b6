import {AppError} from '../../domain/appError';

// Numeric values of react-native-ble-plx's error enums.
export const OPERATION_CANCELLED = 2;
const IOS_PEER_REMOVED_PAIRING = 14;
const ANDROID_AUTH_FAIL = 137;
// Insufficient authentication and insufficient encryption. Code 8 is absent:
// Android reports a supervision timeout with it.
const ATT_PAIRING_CODES = [5, 15];

const APP_ERROR_CODES = {
  100: 'bluetoothUnsupported',
  101: 'bluetoothUnauthorized',
  102: 'bluetoothOff',
  204: 'deviceNotFound',
  302: 'incompatibleDevice',
  404: 'incompatibleDevice',
  600: 'scanThrottled',
  601: 'locationServicesOff',
};

const findAppErrorCode = error => {
  if (error.iosErrorCode === IOS_PEER_REMOVED_PAIRING) {
    return 'bondLost';
  }
  if (
    ATT_PAIRING_CODES.includes(error.attErrorCode) ||
    error.androidErrorCode === ANDROID_AUTH_FAIL
  ) {
    return 'pairingRefused';
  }
  return APP_ERROR_CODES[error.errorCode];
};

/**
 * Converts a BleError to an AppError. Only numeric codes are copied, because
 * the native `reason` can quote the written value, which may be the PIN.
 */
export const convertBleError = (error, defaultCode) =>
  error instanceof AppError
    ? error
    : new AppError(
        findAppErrorCode(error) ?? defaultCode,
        'Bluetooth operation failed',
        {
          errorCode: error.errorCode ?? null,
          attErrorCode: error.attErrorCode ?? null,
          androidErrorCode: error.androidErrorCode ?? null,
          iosErrorCode: error.iosErrorCode ?? null,
        },
      );

/** For best-effort native calls, whose failure leaves nothing to do. */
export const ignoreError = () => {};
