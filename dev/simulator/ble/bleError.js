/** The codes of react-native-ble-plx that the fake produces. */
export const BLE_ERROR_CODE = {
  OperationCancelled: 2,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  BluetoothResetting: 104,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  DeviceMTUChangeFailed: 206,
  ServiceNotFound: 302,
  ServicesNotDiscovered: 303,
  CharacteristicWriteFailed: 401,
  CharacteristicReadFailed: 402,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

/** An error with the fields of ble-plx's BleError. */
export const createBleError = (errorCode, fields) => {
  const codeName = Object.keys(BLE_ERROR_CODE).find(
    name => BLE_ERROR_CODE[name] === errorCode,
  );
  return Object.assign(new Error(codeName ?? `errorCode=${errorCode}`), {
    name: 'BleError',
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
    ...fields,
  });
};

const ERROR_CODE_BY_ADAPTER_STATE = {
  Unsupported: BLE_ERROR_CODE.BluetoothUnsupported,
  PoweredOff: BLE_ERROR_CODE.BluetoothPoweredOff,
  Unknown: BLE_ERROR_CODE.BluetoothInUnknownState,
  Resetting: BLE_ERROR_CODE.BluetoothResetting,
};

/** @returns {Error|null} Why the phone cannot use Bluetooth now. */
export const findAdapterError = ({permission, adapterState}) => {
  const errorCode =
    permission === 'granted'
      ? ERROR_CODE_BY_ADAPTER_STATE[adapterState]
      : BLE_ERROR_CODE.BluetoothUnauthorized;
  return errorCode ? createBleError(errorCode) : null;
};

export const createSupervisionTimeoutError = ({platform}, overrides) =>
  createBleError(
    overrides?.errorCode ?? BLE_ERROR_CODE.DeviceDisconnected,
    overrides ?? (platform === 'ios' ? {iosErrorCode: 6} : {attErrorCode: 8}),
  );

export const createPairingRefusedError = ({platform}) =>
  createBleError(
    BLE_ERROR_CODE.CharacteristicReadFailed,
    platform === 'ios' ? {attErrorCode: 15} : {androidErrorCode: 137},
  );

export const createBondLostError = () =>
  createBleError(BLE_ERROR_CODE.DeviceConnectionFailed, {iosErrorCode: 14});
