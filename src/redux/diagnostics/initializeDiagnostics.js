import {addListener} from '@reduxjs/toolkit';

import {createEvent} from '../../device/eventLog';
import {selectBadFrameCount, selectSerial} from '../connection/connectionSlice';
import {selectLastSampleTime} from '../connection/telemetrySlice';
import {
  activeFaultsExpired,
  eventReceived,
  selectActive,
} from './diagnosticsSlice';
import {loadActiveFaults} from './diagnosticsThunks';
import {selectCanReadDevice, selectHasLiveData} from './monitorSelectors';

// Limits the traffic that repeated reads add to a link that is already weak.
const REREAD_DELAY_MS = 2000;

/** Reads the active faults after each connect, reconnect and update. */
const connectionListener = {
  predicate: (_action, state, previousState) =>
    selectCanReadDevice(state) !== selectCanReadDevice(previousState),
  effect: (_action, {dispatch}) => {
    dispatch(activeFaultsExpired());
    return dispatch(loadActiveFaults());
  },
};

/** An unsolicited event can be lost while the link is silent. */
const telemetryResumedListener = {
  predicate: (_action, state, previousState) =>
    selectHasLiveData(state) &&
    !selectHasLiveData(previousState) &&
    selectLastSampleTime(previousState) !== null &&
    selectActive(state).readId === null,
  effect: (_action, {dispatch}) => dispatch(loadActiveFaults()),
};

/** A frame that was dropped as bad may have been an unsolicited event. */
const badFrameListener = {
  predicate: (_action, state, previousState) =>
    selectBadFrameCount(state) > selectBadFrameCount(previousState),
  effect: async (_action, listener) => {
    const getBadFrameCount = () => selectBadFrameCount(listener.getState());
    let countBeforeRead;
    listener.unsubscribe();
    do {
      await listener.delay(REREAD_DELAY_MS);
      countBeforeRead = getBadFrameCount();
      await listener.dispatch(loadActiveFaults());
    } while (getBadFrameCount() > countBeforeRead);
    listener.subscribe();
  },
};

/** Keeps the active faults of the connected lock up to date. */
export const initializeDiagnostics =
  () =>
  async (dispatch, getState, {session}) => {
    session.on('event', frame =>
      dispatch(eventReceived(createEvent(selectSerial(getState()), frame))),
    );
    [connectionListener, telemetryResumedListener, badFrameListener].forEach(
      listener => dispatch(addListener(listener)),
    );
  };
