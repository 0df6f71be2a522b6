import {fromByteArray, toByteArray} from 'base64-js';
import {
  AUTHENTICATION_UUID,
  COMMAND_UUID,
  RESPONSE_UUID,
  SERVICE_UUID,
} from '../../../src/protocol/constants';
import {BLE_ERROR_CODE, createBleError} from './bleError';

const CHARACTERISTIC_UUIDS = [AUTHENTICATION_UUID, COMMAND_UUID, RESPONSE_UUID];

/** The one characteristic that permits each operation, and the error for the others. */
const OPERATIONS = {
  read: [AUTHENTICATION_UUID, BLE_ERROR_CODE.CharacteristicReadFailed],
  writeWithResponse: [
    AUTHENTICATION_UUID,
    BLE_ERROR_CODE.CharacteristicWriteFailed,
  ],
  writeWithoutResponse: [
    COMMAND_UUID,
    BLE_ERROR_CODE.CharacteristicWriteFailed,
  ],
  monitor: [RESPONSE_UUID, BLE_ERROR_CODE.CharacteristicNotifyChangeFailed],
};

const checkAccess = (connection, name, {serviceUUID, uuid}) => {
  const [permittedUuid, errorCode] = OPERATIONS[name];
  if (!connection.isDiscovered()) {
    throw createBleError(BLE_ERROR_CODE.ServicesNotDiscovered);
  }
  if (serviceUUID.toLowerCase() !== SERVICE_UUID) {
    throw createBleError(BLE_ERROR_CODE.ServiceNotFound);
  }
  if (!CHARACTERISTIC_UUIDS.includes(uuid.toLowerCase())) {
    throw createBleError(BLE_ERROR_CODE.CharacteristicNotFound);
  }
  if (uuid.toLowerCase() !== permittedUuid) {
    throw createBleError(errorCode);
  }
};

/** The BleManager methods that read, write and monitor characteristics. */
export const createCharacteristicMethods = ({
  runCall,
  emitLater,
  getConnection,
}) => {
  const runOperation = (name, characteristic, execute) =>
    runCall({name, deviceId: characteristic.deviceID}, () => {
      const connection = getConnection(characteristic.deviceID);
      checkAccess(connection, name, characteristic);
      return execute(connection);
    });

  const createWriteMethod =
    (name, write) => (deviceID, serviceUUID, uuid, value) => {
      const characteristic = {deviceID, serviceUUID, uuid, value};
      return runOperation(name, characteristic, async connection => {
        await write(connection, toByteArray(value));
        return characteristic;
      });
    };

  const readCharacteristicForDevice = (deviceID, serviceUUID, uuid) => {
    const characteristic = {deviceID, serviceUUID, uuid};
    return runOperation('read', characteristic, async connection => ({
      ...characteristic,
      value: fromByteArray(await connection.readAuthentication()),
    }));
  };

  const monitorCharacteristicForDevice = (
    deviceID,
    serviceUUID,
    uuid,
    listener,
  ) => {
    const characteristic = {deviceID, serviceUUID, uuid};
    const monitor = {
      onValue: bytes =>
        listener(null, {...characteristic, value: fromByteArray(bytes)}),
      onError: error => listener(error, null),
    };
    let monitors = null;
    let isRemoved = false;
    runOperation('monitor', characteristic, connection => {
      if (!isRemoved) {
        monitors = connection.monitors.add(monitor);
      }
    }).catch(monitor.onError);
    return {
      // ble-plx cancels the transaction, which calls the listener once more.
      remove: () => {
        isRemoved = true;
        if (monitors?.delete(monitor)) {
          emitLater(() =>
            monitor.onError(createBleError(BLE_ERROR_CODE.OperationCancelled)),
          );
        }
      },
    };
  };

  return {
    readCharacteristicForDevice,
    writeCharacteristicWithResponseForDevice: createWriteMethod(
      'writeWithResponse',
      (connection, bytes) => connection.writeAuthentication(bytes),
    ),
    writeCharacteristicWithoutResponseForDevice: createWriteMethod(
      'writeWithoutResponse',
      (connection, bytes) => connection.writeCommand(bytes),
    ),
    monitorCharacteristicForDevice,
  };
};
