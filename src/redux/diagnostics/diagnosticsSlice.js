import {createSlice, original} from '@reduxjs/toolkit';

import {listActiveFaults, mergeEvents} from '../../domain/events';
import {sessionEnded} from '../connection/connectionSlice';

// Each part has the `readId` of its running read, or null. The result of a read
// with another id is dropped: it was cancelled, or it is from another lock.
const IDLE = {readId: null, error: null};

const initialState = {
  /** `isLoaded`: `events` was read, and no update can have been missed since. */
  active: {...IDLE, isLoaded: false, events: []},
  history: {
    ...IDLE,
    isLoaded: false,
    events: [],
    /** Where the next page starts; null before the first and after the last. */
    nextBeforeSeq: null,
  },
  historyRefresh: IDLE,
  historyFilter: 'all',
  usage: {...IDLE, counters: null},
  historyExport: {...IDLE, eventCount: 0},
};

/** Applies `changes` and ends the read, unless it is no longer the running one. */
const finishRead = (partState, readId, changes) => {
  if (partState.readId === readId) {
    Object.assign(partState, IDLE, changes);
  }
};

// An update older than the loaded pages would hide a gap; its page brings it.
const updateHistory = (history, updates) => {
  const {isLoaded, events, nextBeforeSeq} = original(history);
  const loadedUpdates = updates.filter(({seq}) => seq >= (nextBeforeSeq ?? 0));
  if (isLoaded && loadedUpdates.length > 0) {
    history.events = mergeEvents(events, loadedUpdates);
  }
};

export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState,
  reducers: {
    /** `part` is a key of the state that has a `readId`. */
    readStarted: (state, {payload: {part, readId}}) => {
      Object.assign(state[part], {readId, error: null});
    },
    readFailed: (state, {payload: {part, readId, error}}) => {
      const changes = part === 'active' ? {error, isLoaded: false} : {error};
      finishRead(state[part], readId, changes);
    },
    readCancelled: (state, {payload: part}) => {
      Object.assign(state[part], IDLE);
    },
    /** Events may be missed from now on, so the active faults need a new read. */
    activeFaultsExpired: state => {
      Object.assign(state.active, IDLE, {isLoaded: false});
    },
    activeFaultsRead: (state, {payload: {readId, events}}) => {
      if (state.active.readId !== readId) {
        return;
      }
      // Repairs the history after a corrupted unsolicited event.
      const activeSeqs = new Set(events.map(event => event.seq));
      const clearedEvents = listActiveFaults(original(state.history).events)
        .filter(event => !activeSeqs.has(event.seq))
        .map(event => ({...event, cleared: true}));
      updateHistory(state.history, [...events, ...clearedEvents]);
      finishRead(state.active, readId, {events, isLoaded: true});
    },
    eventReceived: (state, {payload: event}) => {
      state.active.events = listActiveFaults(
        mergeEvents(original(state.active).events, [event]),
      );
      updateHistory(state.history, [event]);
    },
    /** Cancels the screen's reads. The Dashboard still needs the active faults. */
    diagnosticsClosed: ({active}) => ({...initialState, active}),
    historyFilterChanged: (state, {payload: filter}) => {
      state.historyFilter = filter;
    },
    historyPageRead: (state, {payload: {readId, events, nextBeforeSeq}}) => {
      finishRead(state.history, readId, {
        isLoaded: true,
        events: [...original(state.history).events, ...events],
        nextBeforeSeq,
      });
    },
    newestPageRead: (state, {payload: {readId, events, nextBeforeSeq}}) => {
      if (state.historyRefresh.readId !== readId) {
        return;
      }
      state.historyRefresh = IDLE;
      const loadedEvents = original(state.history).events;
      if (loadedEvents.some(({seq}) => seq === nextBeforeSeq)) {
        const olderEvents = loadedEvents.filter(({seq}) => seq < nextBeforeSeq);
        state.history.events = [...events, ...olderEvents];
      } else {
        // The page is the whole log, or a gap lies between it and `loadedEvents`.
        state.history = {...IDLE, isLoaded: true, events, nextBeforeSeq};
      }
    },
    countersRead: (state, {payload: {readId, counters}}) => {
      finishRead(state.usage, readId, {counters});
    },
    exportProgressed: (state, {payload: eventCount}) => {
      state.historyExport.eventCount = eventCount;
    },
    exportFinished: (state, {payload: {readId}}) => {
      finishRead(state.historyExport, readId, {});
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectActive: state => state.active,
    selectHistory: state => state.history,
    selectHistoryRefreshError: state => state.historyRefresh.error,
    selectHistoryFilter: state => state.historyFilter,
    selectUsage: state => state.usage,
    selectHistoryExport: state => state.historyExport,
  },
});

export const {
  readStarted,
  readFailed,
  readCancelled,
  activeFaultsExpired,
  activeFaultsRead,
  eventReceived,
  diagnosticsClosed,
  historyFilterChanged,
  historyPageRead,
  newestPageRead,
  countersRead,
  exportProgressed,
  exportFinished,
} = diagnosticsSlice.actions;

export const {
  selectActive,
  selectHistory,
  selectHistoryRefreshError,
  selectHistoryFilter,
  selectUsage,
  selectHistoryExport,
} = diagnosticsSlice.selectors;

/** The oldest event has been read. */
export const selectIsHistoryComplete = state => {
  const {isLoaded, nextBeforeSeq} = selectHistory(state);
  return isLoaded && nextBeforeSeq === null;
};

export const selectIsHistoryEmpty = state =>
  selectIsHistoryComplete(state) && selectHistory(state).events.length === 0;
