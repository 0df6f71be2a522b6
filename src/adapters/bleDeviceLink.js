import EventEmitter from 'eventemitter3';

import {AppError} from '../domain/appError';
import {ERROR_CODES_BY_ADAPTER_STATE} from '../domain/connection';
import {ignoreError} from './ble/bleErrors';
import {createGattConnection} from './ble/gattConnection';
import {createScanner} from './ble/scanner';
import {createStepRunner} from './ble/stepRunner';

/**
 * @typedef {Object} LinkState
 * @property {'unknown'|'on'|'off'|'unauthorized'|'unsupported'} adapterState
 * @property {boolean} isScanning
 * @property {'disconnected'|'connecting'|'pairing'|'connected'} connectionState
 * @property {number|null} maxWriteLength Bytes per packet while connected.
 * @property {AppError|null} error Why the last connection ended.
 */

/**
 * @typedef {Object} Authentication
 * @property {'pinRequired'|'authenticated'|'lockedOut'} state
 * @property {number} remainingAttemptCount
 * @property {number} lockoutRemainingS
 * @property {string} serial
 */

const ADAPTER_STATES = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
};

// After these failures the cached device id no longer leads to the serial.
const STALE_DEVICE_ID_CODES = ['serialMismatch', 'deviceNotFound'];

const createAdapterError = adapterState =>
  new AppError(
    ERROR_CODES_BY_ADAPTER_STATE[adapterState] ?? 'linkLost',
    'adapter is not powered on',
    {adapterState},
  );

const rejectNotConnected = () =>
  Promise.reject(new AppError('linkLost', 'not connected'));

/**
 * The DeviceLink over react-native-ble-plx. Calls reject with an AppError.
 *
 * @param {Object} options
 * @param {() => import('react-native-ble-plx').BleManager} options.createBleManager
 *   Called on first use, because creating the manager makes iOS ask for the
 *   Bluetooth permission.
 */
export const createBleDeviceLink = ({createBleManager}) => {
  const emitter = new EventEmitter();
  const {runStep} = createStepRunner();
  let manager = null;
  let connection = null;
  let pendingCancellation = Promise.resolve();
  /** @type {LinkState} */
  let state = {
    adapterState: 'unknown',
    isScanning: false,
    connectionState: 'disconnected',
    maxWriteLength: null,
    error: null,
  };

  const updateState = changes => {
    state = {...state, ...changes};
    emitter.emit('state', state);
  };

  const handleAdapterState = nativeState => {
    const adapterState = ADAPTER_STATES[nativeState] ?? 'unknown';
    if (adapterState === state.adapterState) {
      return;
    }
    updateState({adapterState});
    scanner.setPoweredOn(adapterState === 'on');
    if (adapterState !== 'on') {
      connection?.close(createAdapterError(adapterState));
    }
  };

  const getManager = () => {
    if (!manager) {
      manager = createBleManager();
      manager.onStateChange(handleAdapterState, true);
    }
    return manager;
  };

  const scanner = createScanner({
    getManager,
    onScanningChange: isScanning => updateState({isScanning}),
  });

  /**
   * Scans whenever the adapter is powered on, until stopped or until `connect`.
   *
   * @param {(result: {serial: string, name: string|null, rssi: number|null, firmwareVersion: string}) => void} listener
   * @param {(error: AppError) => void} onError The scan has stopped.
   * @returns {() => void} Stops the scan.
   */
  const scan = (listener, onError = ignoreError) => {
    getManager();
    return scanner.start(listener, onError);
  };

  const scanForDeviceId = serial =>
    new Promise((resolve, reject) => {
      scan(result => {
        if (result.serial === serial) {
          scanner.stop();
          resolve(scanner.getDeviceId(serial));
        }
      }, reject);
    });

  // It rejects when the device is already disconnected.
  const cancelNativeConnection = deviceId => {
    pendingCancellation = runStep('disconnect', () =>
      manager.cancelDeviceConnection(deviceId),
    ).catch(ignoreError);
  };

  const handleConnectionClosed = (error, deviceId) => {
    connection = null;
    if (deviceId === null) {
      scanner.stop();
    } else {
      cancelNativeConnection(deviceId);
    }
    updateState({connectionState: 'disconnected', maxWriteLength: null, error});
  };

  const handleLateConnect = deviceId => {
    if (connection?.getDeviceId() !== deviceId) {
      cancelNativeConnection(deviceId);
    }
  };

  const disconnect = () => {
    connection?.close(new AppError('linkLost', 'disconnected by the app'));
  };

  /**
   * Connects, pairs, checks the serial and subscribes to frames.
   *
   * @returns {Promise<Authentication>}
   */
  const connect = async serial => {
    disconnect();
    getManager();
    if (state.adapterState in ERROR_CODES_BY_ADAPTER_STATE) {
      throw createAdapterError(state.adapterState);
    }
    scanner.stop();

    const newConnection = createGattConnection({
      manager,
      serial,
      onFrame: frame => emitter.emit('frame', frame),
      onPairing: () => updateState({connectionState: 'pairing'}),
      onClose: handleConnectionClosed,
      onLateConnect: handleLateConnect,
    });
    connection = newConnection;
    updateState({connectionState: 'connecting', error: null});

    try {
      const authentication = await newConnection.open(async () => {
        const deviceId =
          scanner.getDeviceId(serial) ?? (await scanForDeviceId(serial));
        // A cancellation that is still running would end the new connection.
        await pendingCancellation;
        return deviceId;
      });
      if (connection !== newConnection) {
        throw new AppError('linkLost', 'closed while connecting', {serial});
      }
      updateState({
        connectionState: 'connected',
        maxWriteLength: newConnection.getMaxWriteLength(),
      });
      return authentication;
    } catch (error) {
      if (STALE_DEVICE_ID_CODES.includes(error.code)) {
        scanner.deleteDeviceId(serial);
      }
      newConnection.close(error);
      throw error;
    }
  };

  const isConnected = () => state.connectionState === 'connected';

  const subscribe = (eventName, listener) => {
    emitter.on(eventName, listener);
    return () => {
      emitter.off(eventName, listener);
    };
  };

  return {
    scan,
    connect,
    disconnect,
    /** @returns {Promise<Authentication>} The state after the PIN. */
    sendPin: pin =>
      isConnected() ? connection.sendPin(pin) : rejectNotConnected(),
    /** Resolves when the system has taken the frame, which proves no delivery. */
    send: frame =>
      isConnected() ? connection.send(frame) : rejectNotConnected(),
    /** The listener receives a frame, or null for each frame dropped as bad. */
    onFrame: listener => subscribe('frame', listener),
    /** The listener receives a {@link LinkState} on every change. */
    onState: listener => subscribe('state', listener),
    /** @param {'high'|'balanced'} priority A hint; never rejects. */
    setConnectionPriority: async priority =>
      isConnected() ? connection.setPriority(priority) : undefined,
    /** @returns {Promise<number|null>} dBm, or null if unavailable. */
    readRssi: async () => (isConnected() ? connection.readRssi() : null),
  };
};
