import {SERVICE_UUID} from '../../../src/protocol/constants';
import {BLE_ERROR_CODE, createBleError, findAdapterError} from './bleError';
import {createCallRunner} from './callRunner';
import {createCharacteristicMethods} from './characteristicMethods';
import {DEFAULT_MTU, createGattConnection} from './gattConnection';
import {startScan} from './scanner';

// Android never reports Unauthorized; its calls fail instead.
const getAdapterState = ({platform, permission, adapterState}) =>
  platform === 'ios' && permission !== 'granted'
    ? 'Unauthorized'
    : adapterState;

const addSubscription = (entries, entry) => {
  entries.add(entry);
  return {
    remove: () => {
      entries.delete(entry);
    },
  };
};

/** `manager` stands in for the BleManager of react-native-ble-plx. */
export const createFakeBleManager = ({phone, locks, subscribe}) => {
  const {
    runCall,
    emitLater,
    terminate: terminateCalls,
  } = createCallRunner(phone);
  const stateListeners = new Set();
  const disconnectListeners = new Set();
  const connections = new Map();
  let stopScan = null;
  let adapterState = getAdapterState(phone);

  const emitToListeners = (entries, callListener) =>
    [...entries].forEach(entry =>
      emitLater(() => entries.has(entry) && callListener(entry)),
    );

  /** The fields of ble-plx's Device. The app uses none of its methods. */
  const createDevice = (id, fields) => ({
    id,
    name: null,
    localName: null,
    rssi: null,
    mtu: connections.get(id)?.getMtu() ?? DEFAULT_MTU,
    manufacturerData: null,
    serviceUUIDs: null,
    isConnectable: null,
    ...fields,
  });

  const getConnection = deviceId => {
    const connection = connections.get(deviceId);
    if (!connection?.isConnected()) {
      throw createBleError(BLE_ERROR_CODE.DeviceNotConnected);
    }
    return connection;
  };

  const handleClosed = (deviceId, error, monitors) => {
    connections.delete(deviceId);
    monitors.forEach(monitor => emitLater(() => monitor.onError(error)));
    // The event has no error, and also follows a failed attempt or a cancel.
    emitToListeners(disconnectListeners, entry => {
      if (entry.deviceId === deviceId) {
        entry.listener(null, createDevice(deviceId));
      }
    });
  };

  const endScan = () => {
    stopScan?.();
    stopScan = null;
  };

  const unsubscribe = subscribe(() => {
    const newState = getAdapterState(phone);
    if (newState !== adapterState) {
      adapterState = newState;
      emitToListeners(stateListeners, entry => entry.listener(newState));
    }
    const error = findAdapterError(phone);
    if (error) {
      endScan();
      const openConnections = [...connections.values()];
      connections.clear();
      openConnections.forEach(connection => connection.close(error));
    }
  });

  const onStateChange = (listener, emitCurrentState = false) => {
    const entry = {listener};
    if (emitCurrentState) {
      emitLater(() => stateListeners.has(entry) && listener(adapterState));
    }
    return addSubscription(stateListeners, entry);
  };

  const startDeviceScan = (serviceUuids, options, listener) =>
    runCall({name: 'scan', serviceUuids, options}, () => {
      endScan();
      const error =
        findAdapterError(phone) ??
        (phone.scanErrorCode && createBleError(phone.scanErrorCode));
      if (error) {
        emitLater(() => listener(error, null));
        return;
      }
      stopScan = startScan({
        locks,
        serviceUuids,
        onRecord: record => listener(null, createDevice(record.id, record)),
      });
    });

  const closeConnection = connection =>
    connection.close(
      createBleError(
        connection.isConnected()
          ? BLE_ERROR_CODE.DeviceDisconnected
          : BLE_ERROR_CODE.OperationCancelled,
      ),
    );

  const connectToDevice = (deviceId, options) =>
    runCall({name: 'connect', deviceId, options}, async () => {
      const adapterError = findAdapterError(phone);
      if (adapterError) {
        throw adapterError;
      }
      const lock = locks.find(candidate => candidate.deviceId === deviceId);
      if (!lock) {
        throw createBleError(BLE_ERROR_CODE.DeviceNotFound);
      }
      const previous = connections.get(deviceId);
      if (previous?.isConnected() && phone.platform === 'ios') {
        throw createBleError(BLE_ERROR_CODE.DeviceAlreadyConnected);
      }
      if (previous) {
        closeConnection(previous);
      }
      const connection = createGattConnection({
        phone,
        lock,
        subscribe,
        onClosed: (error, monitors) => handleClosed(deviceId, error, monitors),
      });
      connections.set(deviceId, connection);
      await connection.connect(options?.timeout);
      return createDevice(deviceId);
    });

  const cancelDeviceConnection = deviceId =>
    runCall({name: 'disconnect', deviceId}, () => {
      if (!connections.has(deviceId)) {
        throw createBleError(BLE_ERROR_CODE.DeviceNotConnected);
      }
      closeConnection(connections.get(deviceId));
      return createDevice(deviceId);
    });

  const manager = {
    state: async () => adapterState,
    onStateChange,
    startDeviceScan,
    stopDeviceScan: async () => endScan(),
    connectToDevice,
    cancelDeviceConnection,
    isDeviceConnected: async deviceId =>
      connections.get(deviceId)?.isConnected() ?? false,
    onDeviceDisconnected: (deviceId, listener) =>
      addSubscription(disconnectListeners, {deviceId, listener}),
    discoverAllServicesAndCharacteristicsForDevice: deviceId =>
      runCall({name: 'discover', deviceId}, async () => {
        await getConnection(deviceId).discover();
        return createDevice(deviceId, {serviceUUIDs: [SERVICE_UUID]});
      }),
    requestMTUForDevice: (deviceId, mtu) =>
      runCall({name: 'requestMtu', deviceId, mtu}, async () => {
        await getConnection(deviceId).requestMtu(mtu);
        return createDevice(deviceId);
      }),
    requestConnectionPriorityForDevice: (deviceId, priority) =>
      runCall({name: 'requestPriority', deviceId, priority}, () => {
        getConnection(deviceId);
        return createDevice(deviceId);
      }),
    readRSSIForDevice: deviceId =>
      runCall({name: 'readRssi', deviceId}, () =>
        createDevice(deviceId, {rssi: getConnection(deviceId).getRssi()}),
      ),
    ...createCharacteristicMethods({runCall, emitLater, getConnection}),
    destroy: async () => terminate(),
  };

  const terminate = () => {
    terminateCalls();
    unsubscribe();
    endScan();
    connections.forEach(connection => connection.release());
    connections.clear();
    stateListeners.clear();
    disconnectListeners.clear();
  };

  const getOpenResourceCounts = () => ({
    scans: stopScan ? 1 : 0,
    connections: connections.size,
    monitors: [...connections.values()].reduce(
      (count, connection) => count + connection.monitors.size,
      0,
    ),
    listeners: stateListeners.size + disconnectListeners.size,
  });

  return {manager, terminate, getOpenResourceCounts};
};
