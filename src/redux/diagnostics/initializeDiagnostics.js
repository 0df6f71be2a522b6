import {addListener} from '@reduxjs/toolkit';

import {createEvent} from '../../device/eventLog';
import {selectBadFrameCount, selectSerial} from '../connection/connectionSlice';
import {activeFaultsExpired, eventReceived} from './diagnosticsSlice';
import {loadActiveFaults, refreshHistory} from './diagnosticsThunks';
import {selectIsReceivingEvents} from './monitorSelectors';

// Limits the traffic that repeated reads add to a link that is already weak.
const REREAD_DELAY_MS = 2000;

const receptionListener = {
  predicate: (_action, state, previousState) =>
    selectIsReceivingEvents(state) !== selectIsReceivingEvents(previousState),
  effect: (_action, {dispatch, getState}) => {
    if (selectIsReceivingEvents(getState())) {
      dispatch(loadActiveFaults());
      dispatch(refreshHistory());
    } else {
      dispatch(activeFaultsExpired());
    }
  },
};

/** A frame that was dropped as bad may have been an unsolicited event. */
const createBadFrameListener = createReadThunk => ({
  predicate: (_action, state, previousState) =>
    selectBadFrameCount(state) > selectBadFrameCount(previousState),
  effect: async (_action, listener) => {
    const getBadFrameCount = () => selectBadFrameCount(listener.getState());
    let countBeforeRead;
    listener.unsubscribe();
    do {
      await listener.delay(REREAD_DELAY_MS);
      countBeforeRead = getBadFrameCount();
      await listener.dispatch(createReadThunk());
    } while (getBadFrameCount() > countBeforeRead);
    listener.subscribe();
  },
});

/** Keeps the active faults and the loaded history of the connected lock up to date. */
export const initializeDiagnostics =
  () =>
  async (dispatch, getState, {session}) => {
    session.on('event', frame =>
      dispatch(eventReceived(createEvent(selectSerial(getState()), frame))),
    );
    [
      receptionListener,
      createBadFrameListener(loadActiveFaults),
      createBadFrameListener(refreshHistory),
    ].forEach(listener => dispatch(addListener(listener)));
  };
