import {AppError} from '../domain/appError';
import {MAX_PIN_ATTEMPT_COUNT} from '../domain/connection';
import {PROTOCOL_VERSION} from '../protocol/constants';

const assertNotLockedOut = ({state, lockoutRemainingS}) => {
  if (state === 'lockedOut') {
    throw new AppError('pinLockout', 'device is locked out', {
      lockoutRemainingS,
    });
  }
};

const authenticate = async ({deviceLink, challenge, pin, isPinRemembered}) => {
  assertNotLockedOut(challenge);
  if (challenge.state === 'authenticated') {
    return;
  }
  // With every attempt left, one refusal cannot cause a lockout.
  if (
    isPinRemembered &&
    challenge.remainingAttemptCount !== MAX_PIN_ATTEMPT_COUNT
  ) {
    throw new AppError('pinRequired', 'remembered PIN not sent', {
      remainingAttemptCount: challenge.remainingAttemptCount,
    });
  }
  const result = await deviceLink.sendPin(pin);
  assertNotLockedOut(result);
  if (result.state !== 'authenticated') {
    throw new AppError(
      isPinRemembered ? 'pinRequired' : 'wrongPin',
      'device refused the PIN',
      {remainingAttemptCount: result.remainingAttemptCount},
    );
  }
};

const assertSupportedDevice = (deviceInfo, expectedSerial) => {
  if (deviceInfo.protocolVersion !== PROTOCOL_VERSION) {
    throw new AppError('unsupportedProtocol', 'unsupported protocol version', {
      protocolVersion: deviceInfo.protocolVersion,
      supportedVersion: PROTOCOL_VERSION,
    });
  }
  if (deviceInfo.serial !== expectedSerial) {
    throw new AppError('serialMismatch', 'unexpected device info', {
      serial: deviceInfo.serial,
      expectedSerial,
    });
  }
};

/**
 * Runs the connection order of docs/protocol.md once. Closing the link rejects
 * whichever step is pending.
 *
 * @returns {Promise<{deviceInfo: Object, deviceConfig: Object, rssi: number|null}>}
 */
export const runConnectionSequence = async ({
  deviceLink,
  requestQueue,
  serial,
  pin,
  isPinRemembered,
}) => {
  const challenge = await deviceLink.connect(serial);
  await authenticate({deviceLink, challenge, pin, isPinRemembered});
  const deviceInfo = await requestQueue.enqueueRequest('readDeviceInfo');
  assertSupportedDevice(deviceInfo, serial);
  const deviceConfig = await requestQueue.enqueueRequest('readConfig');
  const rssi = await deviceLink.readRssi();
  return {deviceInfo, deviceConfig, rssi};
};
