import {addListener} from '@reduxjs/toolkit';

import {deviceConnected, deviceInfoRead} from '../connection/connectionSlice';
import {recordKnownDevice} from './knownDeviceThunks';
import {loadStoredData} from './storageThunks';

export const initializeProjects = () => async dispatch => {
  dispatch(
    addListener({
      actionCreator: deviceConnected,
      effect: ({payload: {deviceInfo, rssi}}) =>
        dispatch(recordKnownDevice(deviceInfo, rssi)),
    }),
  );
  dispatch(
    addListener({
      actionCreator: deviceInfoRead,
      effect: ({payload: deviceInfo}) =>
        dispatch(recordKnownDevice(deviceInfo)),
    }),
  );
  await dispatch(loadStoredData());
};
