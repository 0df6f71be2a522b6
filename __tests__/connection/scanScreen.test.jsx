import {act, screen, within} from '@testing-library/react-native';

import {createSampleSiteProject} from '../../dev/sampleProjects';
import {MASTER_SERIAL, createSampleSite} from '../../dev/simulator/sampleSite';
import {storedJobsLoaded} from '../../src/redux/firmware/firmwareSlice';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {renderApp} from '../support/renderApp';
import {advanceTime, waitForText} from '../support/renderedTime';
import {countCalls} from '../support/testSession';
import {connectFromScan, fill, press} from '../support/userActions';

const MASTER_ROW_NAME = new RegExp(MASTER_SERIAL);

const openScan = async siteOptions => {
  const site = createSampleSite(siteOptions);
  const app = await renderApp({site});
  await press('Connect device');
  await advanceTime(600);
  return {...app, lock: site.getLock(MASTER_SERIAL)};
};

const scanWithoutLocks = async () => {
  const {site} = await renderApp();
  site.locks.forEach(lock => lock.setInRange(false));
  await press('Connect device');
  await advanceTime(10000);
  return site;
};

const submitPin = async pin => {
  await press(MASTER_ROW_NAME);
  await fill('Device PIN', pin);
  await press('Connect');
};

const queryMasterRow = () =>
  screen.queryByRole('button', {name: MASTER_ROW_NAME});

describe('the list', () => {
  test('starting the app does not touch Bluetooth', async () => {
    const site = createSampleSite();
    const createBleManager = jest.spyOn(site, 'createBleManager');

    await renderApp({site});

    expect(createBleManager).not.toHaveBeenCalled();
  });

  test('a row shows name, serial, firmware and signal', async () => {
    await openScan();

    const row = within(queryMasterRow());

    expect(row.getByText('Main gate')).toBeOnTheScreen();
    expect(row.getByText('SL240101 · v2.3.1')).toBeOnTheScreen();
    expect(row.getByText(/^−5\d dBm$/)).toBeOnTheScreen();
  });

  test('the row of a linked serial names its project', async () => {
    const {store} = await openScan();

    await act(() => store.dispatch(saveProject(createSampleSiteProject())));

    expect(queryMasterRow()).toHaveTextContent(/Project: Line 3/);
  });

  test('only the row of an interrupted update is marked', async () => {
    const {store} = await openScan();

    await act(async () =>
      store.dispatch(storedJobsLoaded([{serial: MASTER_SERIAL}])),
    );

    expect(queryMasterRow()).toHaveTextContent(/Update interrupted/);
    expect(screen.getAllByText('Update interrupted')).toHaveLength(1);
  });

  test('a lock that falls silent leaves the list', async () => {
    const {lock} = await openScan();

    lock.setInRange(false);
    await advanceTime(11000);

    expect(queryMasterRow()).toBeNull();
  });

  test('after 10 s without a lock the causes show', async () => {
    await scanWithoutLocks();

    expect(screen.getByText('No devices found')).toBeOnTheScreen();
  });

  test('the scan continues after "No devices found"', async () => {
    const site = await scanWithoutLocks();

    site.getLock(MASTER_SERIAL).setInRange(true);

    expect(await waitForText('Main gate')).toBeOnTheScreen();
  });

  test('leaving the screen stops the scan', async () => {
    const {site} = await openScan();

    await press('Go back');

    expect(site.getOpenResourceCounts().scans).toBe(0);
  });

  test('the scan stops while the app is in the background', async () => {
    const {site, adapters} = await openScan();

    await act(async () => adapters.appState.setActive(false));

    expect(site.getOpenResourceCounts().scans).toBe(0);
  });

  test('going back from the Dashboard scans again', async () => {
    const {lock} = await openScan();
    await connectFromScan(lock);

    await press('Go back');
    await advanceTime(2000);

    expect(queryMasterRow()).toBeOnTheScreen();
  });
});

describe('when the phone cannot scan', () => {
  test('an Unknown adapter state is pending, never "Bluetooth off"', async () => {
    await openScan({phone: {adapterState: 'Unknown'}});

    await advanceTime(12000);

    expect(screen.getByText('Starting Bluetooth…')).toBeOnTheScreen();
  });

  test('turning Bluetooth on lists the locks without a tap', async () => {
    const {site} = await openScan({phone: {adapterState: 'PoweredOff'}});

    await act(async () => site.phone.setAdapterState('PoweredOn'));

    expect(await waitForText('Main gate')).toBeOnTheScreen();
  });

  test.each([
    [{permission: 'denied'}, 'Bluetooth access is needed', 'app'],
    [{permission: 'blocked'}, 'Bluetooth access is blocked', 'app'],
    [{adapterState: 'PoweredOff'}, 'Turn on Bluetooth', 'bluetooth'],
    [{scanErrorCode: 601}, 'Turn on Location', 'location'],
  ])('%j says "%s" and opens the %s settings', async (phone, title, page) => {
    const {adapters} = await openScan({phone});

    await press('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(adapters.permissions.openedSettings).toEqual([page]);
  });

  test('a permission granted in the settings is noticed on return', async () => {
    const {site, adapters} = await openScan({phone: {permission: 'blocked'}});
    await act(async () => adapters.appState.setActive(false));
    site.phone.setPermission('granted');

    await act(async () => adapters.appState.setActive(true));

    expect(await waitForText('Main gate')).toBeOnTheScreen();
  });

  test('a throttled scan says so, and Try again scans', async () => {
    const {site} = await openScan({phone: {scanErrorCode: 600}});
    expect(screen.getByText('The phone paused the search')).toBeOnTheScreen();
    site.phone.update({scanErrorCode: null});

    await press('Try again');

    expect(await waitForText('Main gate')).toBeOnTheScreen();
  });
});

describe('the PIN dialog', () => {
  const openLockedOutLock = async () => {
    const app = await openScan();
    app.lock.update({
      remainingAttemptCount: 0,
      lockoutEndsAt: Date.now() + 20000,
    });
    await submitPin(app.lock.pin);
    await waitForText('Too many wrong PINs');
    return app;
  };

  test('a PIN of three digits is refused without connecting', async () => {
    const {lock} = await openScan();

    await submitPin('123');

    expect(screen.getByText('Enter 4 to 8 digits.')).toBeOnTheScreen();
    expect(lock.getReceivedPins()).toEqual([]);
  });

  test('opening and cancelling it does not restart the scan', async () => {
    const {site} = await openScan();

    await press(MASTER_ROW_NAME);
    await press('Cancel');

    expect(countCalls(site, 'scan')).toBe(1);
  });

  test('Cancel during pairing releases the lock', async () => {
    const {lock} = await openScan();
    lock.setBehavior({pairingDurationMs: 20000});
    await submitPin(lock.pin);
    await waitForText('Pairing…');

    await press('Cancel');

    expect(lock.isConnected()).toBe(false);
    expect(screen.queryByText('Pairing…')).toBeNull();
  });

  test('after a refused pairing, Try again connects with the typed PIN', async () => {
    const {lock} = await openScan();
    lock.setBehavior({pairing: 'refused'});
    await submitPin(lock.pin);
    await waitForText('Pairing was refused');
    lock.setBehavior({pairing: 'accepted'});

    await press('Try again');

    expect(await waitForText('Connected')).toBeOnTheScreen();
  });

  test('the lockout countdown survives leaving the screen', async () => {
    await openLockedOutLock();
    await press('Close');
    await press('Go back');
    await press('Connect device');
    await waitForText('Main gate');

    await press(MASTER_ROW_NAME);

    expect(screen.getByText(/^1\d s$/)).toBeOnTheScreen();
  });

  test('the PIN form returns when the lockout ends', async () => {
    await openLockedOutLock();

    await advanceTime(20000);

    expect(screen.getByLabelText('Device PIN')).toHaveDisplayValue('');
  });
});

test('a scan that has to wait for the limit on starts says so', async () => {
  await openScan();

  for (let startCount = 1; startCount <= 5; startCount += 1) {
    await press('Go back');
    await press('Connect device');
  }

  expect(await waitForText(/continues by itself/)).toBeOnTheScreen();
});
