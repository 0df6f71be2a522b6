import {getMaxWriteLength} from '../../../src/protocol/frame';
import {createTimerGroup} from '../timerGroup';
import {
  BLE_ERROR_CODE,
  createBleError,
  createBondLostError,
  createPairingRefusedError,
  createSupervisionTimeoutError,
} from './bleError';
import {createLinkLayer} from './linkLayer';

export const DEFAULT_MTU = 23;
const MAX_ATTRIBUTE_LENGTH = 512;
const CONNECT_EVENT_COUNT = 3;
const DISCOVERY_EVENT_COUNT = 4;
const ROUND_TRIP_EVENT_COUNT = 2;

/** The phone's side of one connection, from the attempt to the disconnect. */
export const createGattConnection = ({phone, lock, subscribe, onClosed}) => {
  const timers = createTimerGroup();
  const pendingRejects = new Set();
  const monitors = new Set();
  let session = null;
  let linkLayer = null;
  let isLinkLost = false;
  let isDiscovered = false;
  let mtu = DEFAULT_MTU;
  let unsubscribe = () => {};

  /** A promise that rejects if the connection closes first. */
  const runOperation = start =>
    new Promise((resolve, reject) => {
      pendingRejects.add(reject);
      start(() => {
        pendingRejects.delete(reject);
        resolve();
      });
    });

  const waitForLock = durationMs =>
    runOperation(finish =>
      timers.schedule(durationMs, () => !isLinkLost && finish()),
    );

  const waitForEvents = eventCount =>
    waitForLock(eventCount * phone.connectionIntervalMs);

  /** Frees the lock and the timers without any callback to the app. */
  const release = () => {
    unsubscribe();
    timers.cancelAll();
    linkLayer?.stop();
    session?.close();
  };

  const close = error => {
    release();
    pendingRejects.forEach(reject => reject(error));
    onClosed(error, [...monitors]);
    monitors.clear();
  };

  const handleLinkLost = () => {
    isLinkLost = true;
    linkLayer.stop();
    const {disconnectError} = lock.state.behavior;
    const error = createSupervisionTimeoutError(phone, disconnectError);
    if (phone.supervisionTimeoutMs === 0) {
      close(error);
    } else {
      timers.schedule(phone.supervisionTimeoutMs, () => close(error));
    }
  };

  const openLink = () => {
    linkLayer = createLinkLayer({
      phone,
      onPacketToLock: bytes => session.receivePacket(bytes),
      onPacketToPhone: bytes =>
        monitors.forEach(monitor => monitor.onValue(bytes)),
    });
    session = lock.acceptConnection({
      getMaxWriteLength: () => getMaxWriteLength(mtu),
      sendPacket: linkLayer.notifyPacket,
      onLinkLost: handleLinkLost,
    });
  };

  const connect = timeoutMs =>
    runOperation(finish => {
      // ble-plx reports a connect timeout as a cancelled operation.
      const cancelTimeout = timeoutMs
        ? timers.schedule(timeoutMs, () =>
            close(createBleError(BLE_ERROR_CODE.OperationCancelled)),
          )
        : null;
      const attemptConnection = () => {
        unsubscribe();
        if (!lock.isAdvertising()) {
          unsubscribe = subscribe(() => {
            if (lock.isAdvertising()) {
              scheduleAttempt();
            }
          });
        } else if (lock.state.behavior.pairing === 'bondLost') {
          close(createBondLostError());
        } else {
          cancelTimeout?.();
          openLink();
          finish();
        }
      };
      const scheduleAttempt = () => {
        unsubscribe();
        timers.schedule(
          CONNECT_EVENT_COUNT * phone.connectionIntervalMs,
          attemptConnection,
        );
      };
      scheduleAttempt();
    });

  const discover = async () => {
    await waitForEvents(DISCOVERY_EVENT_COUNT);
    isDiscovered = true;
  };

  const requestMtu = async requestedMtu => {
    await waitForEvents(ROUND_TRIP_EVENT_COUNT);
    if (phone.isMtuRequestRefused) {
      throw createBleError(BLE_ERROR_CODE.DeviceMTUChangeFailed);
    }
    mtu = Math.min(requestedMtu, phone.mtu);
  };

  /** One round trip on the encrypted link, after pairing if there is no bond. */
  const exchangeEncrypted = async () => {
    const {pairing, pairingDurationMs} = lock.state.behavior;
    if (!lock.state.isBonded && pairingDurationMs > 0) {
      await waitForLock(pairingDurationMs);
    }
    await waitForEvents(ROUND_TRIP_EVENT_COUNT);
    if (pairing === 'refused') {
      throw createPairingRefusedError(phone);
    }
    lock.state.isBonded = true;
  };

  const readAuthentication = async () => {
    await exchangeEncrypted();
    return session.readAuthentication();
  };

  const writeAuthentication = async bytes => {
    await exchangeEncrypted();
    session.writePin(bytes);
  };

  const writeCommand = bytes => {
    const {writeStats, dropEveryNthWrite} = phone;
    writeStats.count += 1;
    writeStats.maxLength = Math.max(writeStats.maxLength, bytes.length);
    if (bytes.length > MAX_ATTRIBUTE_LENGTH) {
      throw createBleError(BLE_ERROR_CODE.CharacteristicWriteFailed);
    }
    const packet = {
      // The stack truncates a write that exceeds the MTU, and reports success.
      bytes: bytes.subarray(0, getMaxWriteLength(mtu)),
      isLost:
        dropEveryNthWrite > 0 && writeStats.count % dropEveryNthWrite === 0,
    };
    return runOperation(finish => linkLayer.writePacket(packet, finish));
  };

  return {
    monitors,
    isConnected: () => session !== null,
    isDiscovered: () => isDiscovered,
    getMtu: () => mtu,
    getRssi: () => lock.state.rssi,
    connect,
    discover,
    requestMtu,
    readAuthentication,
    writeAuthentication,
    writeCommand,
    close,
    release,
  };
};
