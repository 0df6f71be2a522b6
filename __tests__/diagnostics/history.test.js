import Papa from 'papaparse';

import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {
  historyFilterChanged,
  readCancelled,
  selectHistory,
  selectHistoryExport,
  selectIsHistoryComplete,
  selectUsage,
} from '../../src/redux/diagnostics/diagnosticsSlice';
import {
  exportHistory,
  loadOlderEvents,
  loadUsage,
} from '../../src/redux/diagnostics/diagnosticsThunks';
import {
  addInfoEvents,
  interceptEventFrame,
  refuseRequests,
} from '../support/lockActions';
import {startConnectedStore} from '../support/testStore';
import {advanceTimers} from '../support/virtualTime';

const selectEvents = state => selectHistory(state).events;

describe('paging', () => {
  test('two overlapping requests for older events read one page', async () => {
    const {store, runThunk, select} = await startConnectedStore();
    await runThunk(loadOlderEvents());

    store.dispatch(loadOlderEvents());
    store.dispatch(loadOlderEvents());
    await advanceTimers(5000);

    expect(select(selectEvents)).toHaveLength(100);
  });

  test('a filter reads on until a page has a match', async () => {
    const {store, runThunk, select} = await startConnectedStore({
      prepareLock: lock => addInfoEvents(lock, 110),
    });
    store.dispatch(historyFilterChanged('error'));

    await runThunk(loadOlderEvents());

    expect(select(selectEvents)).toHaveLength(150);
  });

  test('a filter without a match reads to the end of the log', async () => {
    const {store, runThunk, select} = await startConnectedStore({
      prepareLock: lock => {
        lock.setEventCount(0);
        addInfoEvents(lock, 110);
      },
    });
    store.dispatch(historyFilterChanged('warning'));

    await runThunk(loadOlderEvents());

    expect(select(selectIsHistoryComplete)).toBe(true);
  });

  test('a failed page keeps the loaded events', async () => {
    const {lock, runThunk, select} = await startConnectedStore();
    await runThunk(loadOlderEvents());
    refuseRequests(lock, 'readEvents');

    await runThunk(loadOlderEvents());

    expect(select(selectHistory).error.code).toBe('deviceRefused');
    expect(select(selectEvents)).toHaveLength(50);
  });

  test('an event raised between two pages is first, and none repeats', async () => {
    const {lock, runThunk, select} = await startConnectedStore();
    await runThunk(loadOlderEvents());

    lock.setFault('W203');
    await runThunk(loadOlderEvents());

    expect(select(selectEvents).map(event => event.seq)).toEqual(
      Array.from({length: 101}, (_, index) => 121 - index),
    );
  });

  test('clearing a fault beyond the loaded pages adds no row', async () => {
    const {lock, runThunk, select} = await startConnectedStore({
      prepareLock: simulatedLock => {
        simulatedLock.setFault('W204');
        addInfoEvents(simulatedLock, 60);
      },
    });
    await runThunk(loadOlderEvents());

    lock.setFault('W204', false);
    await advanceTimers(200);

    expect(select(selectEvents)).toHaveLength(50);
  });

  test('a loaded fault becomes cleared although its update was corrupted', async () => {
    const {lock, runThunk, select} = await startConnectedStore({
      prepareLock: simulatedLock => simulatedLock.setFault('W204'),
    });
    await runThunk(loadOlderEvents());
    interceptEventFrame(lock, {action: 'corrupt'});

    lock.setFault('W204', false);
    await advanceTimers(3000);

    expect(select(selectEvents)[0]).toMatchObject({
      code: 'W204',
      cleared: true,
    });
  });

  test('a reconnect adds the missed events and keeps the older pages', async () => {
    const {lock, runThunk, select} = await startConnectedStore();
    await runThunk(loadOlderEvents());
    await runThunk(loadOlderEvents());

    lock.dropLink(1000);
    addInfoEvents(lock, 3);
    await advanceTimers(8000);

    expect(select(selectEvents).map(event => event.seq)).toEqual(
      Array.from({length: 103}, (_, index) => 123 - index),
    );
  });

  test('missing more than a page of events leaves no gap in the list', async () => {
    const {lock, runThunk, select} = await startConnectedStore();
    await runThunk(loadOlderEvents());
    lock.dropLink(1000);
    addInfoEvents(lock, 60);
    await advanceTimers(8000);

    await runThunk(loadOlderEvents());

    expect(select(selectEvents).map(event => event.seq)).toEqual(
      Array.from({length: 100}, (_, index) => 180 - index),
    );
  });

  test('nothing read from one lock remains after connecting to another', async () => {
    const {site, store, runThunk, select, connectLock} =
      await startConnectedStore();
    await runThunk(loadUsage());
    await runThunk(loadOlderEvents());
    store.dispatch(loadOlderEvents());

    await connectLock(site.getLock(STANDALONE_SERIAL));

    expect(select(selectHistory)).toMatchObject({events: [], error: null});
    expect(select(selectUsage).counters).toBeNull();
  });
});

describe('export', () => {
  test('the file has the whole log, whatever is loaded or filtered', async () => {
    const {adapters, store, runThunk} = await startConnectedStore();
    store.dispatch(historyFilterChanged('error'));
    await runThunk(loadOlderEvents());

    await runThunk(exportHistory());

    const [{text}] = adapters.share.sharedFiles;
    expect(Papa.parse(text, {header: true}).data).toHaveLength(120);
  });

  test.each([0, 23])(
    'at %i:30 the file is named after the lock and the local day',
    async hour => {
      jest.setSystemTime(new Date(2027, 0, 11, hour, 30));
      const {adapters, runThunk} = await startConnectedStore();

      await runThunk(exportHistory());

      expect(adapters.share.sharedFiles).toMatchObject([
        {
          fileName: 'History SL240101 2027-01-11 Main gate.csv',
          mimeType: 'text/csv',
        },
      ]);
    },
  );

  test('an incomplete read shares nothing and reports the error', async () => {
    const {lock, adapters, runThunk, select} = await startConnectedStore();
    interceptEventFrame(lock, {action: 'dropLink', skipCount: 70});

    await runThunk(exportHistory());

    expect(adapters.share.sharedFiles).toEqual([]);
    expect(select(selectHistoryExport).error.code).toBe('linkLost');
  });

  test('a cancelled export shares nothing and reports no error', async () => {
    const {lock, adapters, store, runThunk, select} =
      await startConnectedStore();
    interceptEventFrame(lock, {
      skipCount: 70,
      onMatch: () => store.dispatch(readCancelled('historyExport')),
    });

    await runThunk(exportHistory());

    expect(adapters.share.sharedFiles).toEqual([]);
    expect(select(selectHistoryExport).error).toBeNull();
  });

  test('the screen stays awake only while the log is read', async () => {
    const {adapters, store} = await startConnectedStore();

    store.dispatch(exportHistory());
    const wasAwake = adapters.keepAwake.isActive;
    await advanceTimers(5000);

    expect([wasAwake, adapters.keepAwake.isActive]).toEqual([true, false]);
  });

  test('a failed share sheet is reported', async () => {
    const {adapters, runThunk, select} = await startConnectedStore();
    adapters.share.outcome = 'failed';

    await runThunk(exportHistory());

    expect(select(selectHistoryExport).error.code).toBe('shareFailed');
  });
});
