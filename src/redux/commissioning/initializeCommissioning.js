import {addListener, isAnyOf} from '@reduxjs/toolkit';

import {deviceConfigRead, selectSerial} from '../connection/connectionSlice';
import {
  deviceWriteFailed,
  deviceWriteRefused,
  deviceWriteStarted,
  selectIsUnsynced,
} from '../deviceWrite/deviceWriteSlice';
import {
  knownDeviceSeen,
  selectKnownDevices,
} from '../projects/knownDevicesSlice';
import {selectPassedStepCount, selectTest} from './commissioningSlice';
import {
  markFirmwareChanged,
  markTestFailed,
  markUnsynced,
  refreshSyncStates,
} from './observationThunks';

const selectHasTestFailed = state => selectTest(state)?.hasFailed === true;

const LISTENERS = [
  {
    actionCreator: deviceConfigRead,
    effect: (_action, {dispatch}) => dispatch(refreshSyncStates()),
  },
  // The app can be closed before the read-back, so `unsynced` is stored first.
  {
    matcher: isAnyOf(deviceWriteStarted, deviceWriteFailed),
    effect: ({payload: {serial, target}}, {dispatch}) => {
      if (target === 'config') {
        dispatch(markUnsynced(serial));
      }
    },
  },
  // Nothing was sent, so the last read applies unless an earlier write failed.
  {
    actionCreator: deviceWriteRefused,
    effect: ({payload: {serial}}, {dispatch, getState}) => {
      const state = getState();
      if (
        serial === selectSerial(state) &&
        !selectIsUnsynced(state, serial, 'config')
      ) {
        dispatch(refreshSyncStates());
      }
    },
  },
  {
    actionCreator: knownDeviceSeen,
    effect: ({payload: knownDevice}, {dispatch, getOriginalState}) => {
      const previous =
        selectKnownDevices(getOriginalState())[knownDevice.serial];
      dispatch(markFirmwareChanged(knownDevice, previous?.firmwareVersion));
    },
  },
  {
    predicate: (_action, state, previousState) =>
      selectHasTestFailed(state) && !selectHasTestFailed(previousState),
    effect: (_action, {dispatch, extra: {vibration}}) => {
      vibration.vibrate();
      dispatch(markTestFailed());
    },
  },
  // During the test the technician's eyes and hands are on the gate.
  {
    predicate: (_action, state, previousState) =>
      selectPassedStepCount(state) > selectPassedStepCount(previousState),
    effect: (_action, {extra: {vibration}}) => vibration.vibrate(),
  },
];

export const initializeCommissioning = () => async dispatch => {
  LISTENERS.forEach(listener => dispatch(addListener(listener)));
};
