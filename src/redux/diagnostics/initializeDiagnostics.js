import {addListener} from '@reduxjs/toolkit';

import {createEvent} from '../../device/eventLog';
import {selectBadFrameCount, selectSerial} from '../connection/connectionSlice';
import {activeFaultsExpired, eventReceived} from './diagnosticsSlice';
import {loadActiveFaults} from './diagnosticsThunks';
import {selectCanReadDevice, selectHasLiveData} from './monitorSelectors';

// Limits the traffic that repeated reads add to a link that is already weak.
const REREAD_DELAY_MS = 2000;

const selectIsReceivingEvents = state =>
  selectCanReadDevice(state) && selectHasLiveData(state);

/** Events can be missed while the link is down, silent or used by an update. */
const receptionListener = {
  predicate: (_action, state, previousState) =>
    selectIsReceivingEvents(state) !== selectIsReceivingEvents(previousState),
  effect: (_action, {dispatch, getState}) =>
    dispatch(
      selectIsReceivingEvents(getState())
        ? loadActiveFaults()
        : activeFaultsExpired(),
    ),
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
    [receptionListener, badFrameListener].forEach(listener =>
      dispatch(addListener(listener)),
    );
  };
