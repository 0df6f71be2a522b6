export const MAX_PIN_LENGTH = 8;
export const MAX_PIN_ATTEMPT_COUNT = 3;

export const MAX_RECONNECT_ATTEMPT_COUNT = 3;
export const RECONNECT_INTERVAL_MS = 2000;

/** The adapter states in which no scan or connection can start. */
export const ERROR_CODES_BY_ADAPTER_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'bluetoothUnauthorized',
  unsupported: 'bluetoothUnsupported',
};

const PIN_ERROR_CODES = ['pinRequired', 'wrongPin', 'pinLockout'];
// `pairingTimeout` is absent: on a bonded reconnect it is a read that hung.
const PAIRING_ERROR_CODES = ['bondLost', 'pairingRefused'];

/** A PIN is a string, so leading zeros count. */
export const isValidPin = pin => /^[0-9]{4,8}$/.test(pin);

/** Whether the lock wants a PIN that the app does not have. */
export const isPinError = error => PIN_ERROR_CODES.includes(error?.code);

/** Whether another automatic attempt would only repeat a prompt or a refusal. */
export const requiresUserAction = error =>
  isPinError(error) || PAIRING_ERROR_CODES.includes(error?.code);
