import {screen} from '@testing-library/react-native';

import {openDiagnostics, scrollHistoryTo} from '../support/diagnosticsScreen';
import {
  addInfoEvents,
  interceptEventFrame,
  refuseRequests,
} from '../support/lockActions';
import {advanceTime, waitForText, waitUntil} from '../support/renderedTime';
import {press} from '../support/userActions';

const NO_FAULTS = 'No warnings or errors';
const EVENT_ROW = /^(Error|Warning|Info) \w+, /;

const refuseEventReads = lock => refuseRequests(lock, 'readEvents');

const waitForEventRows = () =>
  waitUntil(() => screen.queryAllByLabelText(EVENT_ROW)[0]);

describe('Active', () => {
  test('a new fault appears with its code, text and suggested action', async () => {
    const {lock} = await openDiagnostics('Active');

    lock.setFault('W203');

    expect(await waitForText('Device is too hot')).toBeVisible();
    expect(screen.getByText(/^Warning W203/)).toBeVisible();
    expect(
      screen.getByText('Check for nearby heat and blocked airflow.'),
    ).toBeVisible();
  });

  test('a connected lock without faults says so', async () => {
    await openDiagnostics('Active');

    expect(screen.getByText(NO_FAULTS)).toBeVisible();
  });

  test.each([
    ['Faults unknown', lock => lock.setBehavior({isTelemetryPaused: true})],
    ['Not connected', lock => lock.setInRange(false)],
    [
      'The lock reports an error',
      lock => lock.setBehavior({telemetryOverrides: {status: 'error'}}),
    ],
  ])('"%s" replaces "no faults"', async (expectedText, changeLock) => {
    const {lock} = await openDiagnostics('Active');

    changeLock(lock);

    expect(await waitForText(expectedText)).toBeVisible();
    expect(screen.queryByText(NO_FAULTS)).toBeNull();
  });

  test('known faults stay, marked as out of date, when the link drops', async () => {
    const {lock} = await openDiagnostics(/^Active/, simulatedLock =>
      simulatedLock.setFault('E104'),
    );

    lock.setInRange(false);

    expect(await waitForText('Not up to date')).toBeVisible();
    expect(screen.getByText('Gate did not lock')).toBeVisible();
  });

  test('a refused read explains the status of the lock', async () => {
    await openDiagnostics('Active', refuseEventReads);

    expect(screen.getByText(/a fault in its memory/)).toBeVisible();
  });

  test('a failed read can be repeated', async () => {
    const {lock} = await openDiagnostics('Active', refuseEventReads);
    lock.setBehavior({forcedStatuses: {}});

    await press('Try again');

    expect(screen.getByText(NO_FAULTS)).toBeVisible();
  });
});

describe('History', () => {
  test('an empty log shows "No events recorded"', async () => {
    await openDiagnostics('History', lock => lock.setEventCount(0));

    expect(screen.getByText('No events recorded')).toBeVisible();
  });

  test('only the first page is read until the list is scrolled', async () => {
    const {lock} = await openDiagnostics('History');

    await advanceTime(3000);

    expect(
      lock
        .getReceivedFrames('readEvents')
        .filter(({fields}) => !fields.activeOnly),
    ).toHaveLength(1);
  });

  test('the Errors filter lists errors only', async () => {
    await openDiagnostics('History');

    await press('Errors', 'radio');

    expect(screen.getAllByLabelText(/^Error \w+, /)).toHaveLength(
      screen.getAllByLabelText(EVENT_ROW).length,
    );
  });

  test('a filter finds a match that is older than the loaded page', async () => {
    await openDiagnostics('History', lock => {
      addInfoEvents(lock, 110);
    });

    await press('Errors', 'radio');

    expect(await waitForText('Gate did not lock')).toBeVisible();
  });

  test('a row opens the suggested action of its event', async () => {
    await openDiagnostics('History', lock => lock.addEvent({code: 'I303'}));

    await press(/^Info I303/);

    expect(screen.getByText(/^Compare with the project/)).toBeOnTheScreen();
  });

  test('paging continues after "Try again" on a failed page', async () => {
    const {lock} = await openDiagnostics('History', simulatedLock =>
      simulatedLock.setEventCount(70),
    );
    await waitForEventRows();
    refuseEventReads(lock);
    await scrollHistoryTo('Try again');
    lock.setBehavior({forcedStatuses: {}});

    await press('Try again');

    expect(await waitForText('End of history · 70 events')).toBeVisible();
  });

  test('an event whose frame was corrupted appears all the same', async () => {
    const {lock} = await openDiagnostics('History');
    await waitForEventRows();
    interceptEventFrame(lock, {action: 'corrupt'});

    lock.addEvent({code: 'I303'});

    expect(await waitForText('Firmware was updated')).toBeVisible();
  });

  test('the list is marked as out of date while the lock sends no data', async () => {
    const {lock} = await openDiagnostics('History');

    lock.setBehavior({isTelemetryPaused: true});

    expect(await waitForText('Not up to date')).toBeVisible();
  });

  test('a failed export says that nothing was exported', async () => {
    const {lock} = await openDiagnostics('History');
    await waitForEventRows();
    refuseEventReads(lock);

    await press('Export history');

    expect(
      await waitForText('The history was not exported.'),
    ).toBeOnTheScreen();
  });

  test('leaving the screen cancels a running export', async () => {
    const {lock, adapters} = await openDiagnostics('History');
    lock.setBehavior({requestDelaysMs: {readEvents: 2000}});
    await press('Export history');

    await press('Go back');
    await advanceTime(15000);

    expect(adapters.share.sharedFiles).toEqual([]);
  });
});

describe('Usage', () => {
  test('the four counters are shown', async () => {
    await openDiagnostics('Usage', lock => lock.setCounters({runtimeH: 18204}));

    [
      'Lock cycles: 412,300',
      'Relay switches: 1,648,900',
      'Runtime: 18,204 h',
      'Magnet on: 9,870 h',
    ].forEach(label => expect(screen.getByLabelText(label)).toBeVisible());
  });

  test('a counter past 80% of its rating advises a replacement', async () => {
    await openDiagnostics('Usage');

    expect(screen.getByText('82% of 2,000,000 rated switches')).toBeVisible();
    expect(screen.getByText('Plan a replacement')).toBeVisible();
  });

  test('Refresh reads the counters again', async () => {
    const {lock} = await openDiagnostics('Usage');
    lock.setCounters({lockCycles: 500000});

    await press('Refresh counters');

    expect(screen.getByLabelText('Lock cycles: 500,000')).toBeVisible();
  });
});
