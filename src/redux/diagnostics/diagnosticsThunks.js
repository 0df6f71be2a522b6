import {nanoid} from '@reduxjs/toolkit';

import {
  readActiveFaults,
  readAllEvents,
  readEventPage,
} from '../../device/eventLog';
import {serializeError} from '../../domain/appError';
import {filterEvents} from '../../domain/events';
import {createFileName} from '../../formats/fileName';
import {createHistoryCsv} from '../../formats/historyCsv';
import {createI18n} from '../../i18n/createI18n';
import {selectDeviceName, selectSerial} from '../connection/connectionSlice';
import {selectLanguage} from '../settings/settingsSlice';
import {toastShown} from '../toast/toastSlice';
import {
  activeFaultsRead,
  countersRead,
  exportFinished,
  exportProgressed,
  historyPageRead,
  newestPageRead,
  readFailed,
  readStarted,
  selectHistory,
  selectHistoryExport,
  selectHistoryFilter,
  selectIsHistoryComplete,
} from './diagnosticsSlice';
import {selectCanReadDevice} from './monitorSelectors';

/**
 * Runs `read(readId)` as the running read of `part`. Resolves with its result,
 * or with undefined when the lock cannot be read or the read fails.
 */
const trackRead = (part, read) => async (dispatch, getState) => {
  if (!selectCanReadDevice(getState())) {
    return undefined;
  }
  const readId = nanoid();
  dispatch(readStarted({part, readId}));
  try {
    return await read(readId);
  } catch (error) {
    dispatch(readFailed({part, readId, error: serializeError(error)}));
    return undefined;
  }
};

export const loadActiveFaults =
  () =>
  (dispatch, _getState, {session}) =>
    dispatch(
      trackRead('active', async readId => {
        const events = await readActiveFaults(session);
        dispatch(activeFaultsRead({readId, events}));
      }),
    );

/** Reads pages until one has an event that passes the filter, or the log ends. */
export const loadOlderEvents =
  () =>
  async (dispatch, getState, {session}) => {
    const history = selectHistory(getState());
    if (history.readId !== null || selectIsHistoryComplete(getState())) {
      return;
    }
    const needsNextPage = await dispatch(
      trackRead('history', async readId => {
        const beforeSeq = history.nextBeforeSeq ?? undefined;
        const page = await readEventPage(session, beforeSeq);
        const isCancelled = selectHistory(getState()).readId !== readId;
        dispatch(historyPageRead({readId, ...page}));
        const filter = selectHistoryFilter(getState());
        return !isCancelled && filterEvents(page.events, filter).length === 0;
      }),
    );
    if (needsNextPage) {
      await dispatch(loadOlderEvents());
    }
  };

/** Adds missed events to a loaded history, and keeps its older pages. */
export const refreshHistory =
  () =>
  async (dispatch, getState, {session}) => {
    if (!selectHistory(getState()).isLoaded) {
      return;
    }
    await dispatch(
      trackRead('historyRefresh', async readId => {
        dispatch(newestPageRead({readId, ...(await readEventPage(session))}));
      }),
    );
  };

export const loadUsage =
  () =>
  (dispatch, getState, {session}) =>
    dispatch(
      trackRead('usage', async readId => {
        const counters = {
          serial: selectSerial(getState()),
          ...(await session.request('readCounters')),
          readAt: new Date().toISOString(),
        };
        dispatch(countersRead({readId, counters}));
      }),
    );

/** "2027-01-11" in the phone's time zone, like the days in the History list. */
const formatLocalIsoDate = date =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');

const createHistoryFile = (events, state) => {
  const {t} = createI18n(selectLanguage(state));
  const stem = t('diagnostics.export.fileName', {
    name: selectDeviceName(state),
    serial: selectSerial(state),
    date: formatLocalIsoDate(new Date()),
  });
  return {
    fileName: createFileName(stem, 'csv'),
    mimeType: 'text/csv',
    text: createHistoryCsv(events, t),
  };
};

/** Reads the whole log, whatever is loaded or filtered, and shares it as CSV. */
export const exportHistory =
  () =>
  async (dispatch, getState, {session, share}) => {
    if (selectHistoryExport(getState()).readId !== null) {
      return;
    }
    await dispatch(
      trackRead('historyExport', async readId => {
        const reportProgress = eventCount => {
          if (selectHistoryExport(getState()).readId !== readId) {
            throw new Error(`history export cancelled: readId=${readId}`);
          }
          dispatch(exportProgressed(eventCount));
        };
        reportProgress(0);
        const events = await readAllEvents(session, {
          onProgress: reportProgress,
        });
        const isShared = await share.shareTextFile(
          createHistoryFile(events, getState()),
        );
        dispatch(exportFinished({readId}));
        if (isShared) {
          dispatch(
            toastShown('diagnostics.export.done', {count: events.length}),
          );
        }
      }),
    );
  };
