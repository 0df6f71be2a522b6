import {addListener} from '@reduxjs/toolkit';

import {deviceConfigRead} from '../connection/connectionSlice';
import {deviceWriteFailed} from '../deviceWrite/deviceWriteSlice';
import {
  selectPassedStepCount,
  selectTest,
  selectWizardStep,
} from './commissioningSlice';
import {markTestFailed, markUnsynced, refreshSyncStates} from './linkThunks';

const selectIsTesting = state => selectWizardStep(state) === 'test';
const selectHasTestFailed = state => selectTest(state)?.hasFailed === true;

const LISTENERS = [
  {
    actionCreator: deviceConfigRead,
    effect: (_action, {dispatch}) => dispatch(refreshSyncStates()),
  },
  {
    actionCreator: deviceWriteFailed,
    effect: ({payload: {serial, target}}, {dispatch}) => {
      if (target === 'config') {
        dispatch(markUnsynced(serial));
      }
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
  {
    predicate: (_action, state, previousState) =>
      selectIsTesting(state) !== selectIsTesting(previousState),
    effect: (_action, {getState, extra: {keepAwake}}) =>
      selectIsTesting(getState())
        ? keepAwake.activate()
        : keepAwake.deactivate(),
  },
];

export const initializeCommissioning = () => async dispatch => {
  LISTENERS.forEach(listener => dispatch(addListener(listener)));
};
