import {createBleError} from '../../dev/simulator/ble/bleError';
import {MASTER_PIN, createSampleSite} from '../../dev/simulator/sampleSite';
import {createBleDeviceLink} from '../../src/adapters/bleDeviceLink';
import {createDeviceSession} from '../../src/device/deviceSession';
import {
  connectTestSession,
  countCalls,
  recordEvents,
} from '../support/testSession';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';

const NEW_PIN = '87654321';
// The adapter state listener lasts as long as the BleManager.
const IDLE_RESOURCES = {scans: 0, connections: 0, monitors: 0, listeners: 1};

describe('after a link drop', () => {
  test('the session reconnects by cached id and reports a reconnect', async () => {
    const {site, lock, session} = await connectTestSession();
    const connections = recordEvents(session, 'connected');

    lock.dropLink();
    await advanceTimers(3000);

    expect(connections).toMatchObject([{isReconnect: true}]);
    expect(countCalls(site, 'scan')).toBe(1);
  });

  test('linkDown is emitted once, before any retry', async () => {
    const {lock, session} = await connectTestSession();
    const linkDowns = recordEvents(session, 'linkDown');

    lock.dropLink();
    await advanceTimers(0);

    expect(linkDowns).toHaveLength(1);
  });

  test('three retries run at 2 s intervals, then the connection is lost', async () => {
    const {site, lock, getState} = await connectTestSession();
    const dropTime = Date.now();
    const retryTimes = [];
    site.phone.interceptCalls({
      name: 'connect',
      action: 'reject',
      error: {errorCode: 200},
      onMatch: () => retryTimes.push(Date.now() - dropTime),
    });

    lock.dropLink();
    await advanceTimers(60000);

    expect(retryTimes).toEqual([2000, 4000, 6000]);
    expect(getState().status).toBe('lost');
  });

  test('Reconnect after a lost connection uses the remembered PIN', async () => {
    const {lock, session} = await connectTestSession();
    lock.dropLink(40000);
    await advanceTimers(40000);

    session.resumeReconnecting();
    await advanceTimers(1000);

    expect(session.isConnected()).toBe(true);
  });

  test.each([
    [{errorCode: 201, attErrorCode: 8}],
    [{errorCode: 201, androidErrorCode: 133}],
  ])('%j is an ordinary drop', async disconnectError => {
    const {lock, session} = await connectTestSession();
    const prompts = recordEvents(session, 'userActionRequired');
    lock.setBehavior({disconnectError});

    lock.dropLink();
    await advanceTimers(3000);

    expect(session.isConnected()).toBe(true);
    expect(prompts).toEqual([]);
  });

  test('a lost bond stops the retries after one attempt', async () => {
    const {site, lock, getState} = await connectTestSession();
    lock.setBehavior({pairing: 'bondLost'});

    lock.dropLink();
    await advanceTimers(60000);

    expect(countCalls(site, 'connect')).toBe(2);
    expect(getState()).toMatchObject({
      status: 'lost',
      error: {code: 'bondLost'},
    });
  });

  test('another lock at the cached id receives no PIN', async () => {
    const {lock, getState} = await connectTestSession();

    lock.dropLink();
    lock.update({serial: 'SL999999'});
    await advanceTimers(60000);

    expect(lock.getReceivedPins()).toHaveLength(1);
    expect(getState().status).toBe('lost');
  });

  test.each([
    ['waiting', 1000],
    ['connecting', 3000],
  ])('while %s, Bluetooth off leaves nothing running', async (_, elapsedMs) => {
    const {site, lock, getState} = await connectTestSession();
    lock.dropLink(Infinity);
    await advanceTimers(elapsedMs);

    site.phone.setAdapterState('PoweredOff');
    await advanceTimers(0);

    expect(getState().error.code).toBe('bluetoothOff');
    expect(site.getOpenResourceCounts()).toEqual(IDLE_RESOURCES);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['waiting', 1000],
    ['connecting', 3000],
  ])('while %s, disconnecting leaves nothing running', async (_, elapsedMs) => {
    const {site, lock, session, getState} = await connectTestSession();
    lock.dropLink(Infinity);
    await advanceTimers(elapsedMs);

    session.disconnect();
    await advanceTimers(0);

    expect(getState().status).toBe('disconnected');
    expect(site.getOpenResourceCounts()).toEqual(IDLE_RESOURCES);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the remembered PIN', () => {
  const connectAndChangePin = async () => {
    const context = await connectTestSession();
    context.lock.update({pin: NEW_PIN});
    context.lock.dropLink();
    await advanceTimers(60000);
    return context;
  };

  test('is sent once when refused, even if Reconnect is pressed', async () => {
    const {lock, session, getState} = await connectAndChangePin();

    session.resumeReconnecting();
    await advanceTimers(60000);

    expect(lock.getReceivedPins()).toEqual([MASTER_PIN, MASTER_PIN]);
    expect(getState().error.code).toBe('pinRequired');
  });

  test('is not sent when the lock has fewer than three attempts left', async () => {
    const {lock, getState} = await connectTestSession();

    lock.dropLink();
    lock.update({remainingAttemptCount: 2});
    await advanceTimers(60000);

    expect(lock.getReceivedPins()).toHaveLength(1);
    expect(getState().error.code).toBe('pinRequired');
  });

  test('is replaced by the PIN that the user enters', async () => {
    const {lock, session} = await connectAndChangePin();
    await advanceUntilSettled(session.reconnectWithPin(NEW_PIN));

    lock.dropLink();
    await advanceTimers(3000);

    expect(session.isConnected()).toBe(true);
  });
});

describe('a late native callback', () => {
  /** Reconnects once, and keeps the listeners of both connections. */
  const reconnectAndKeepListeners = async () => {
    const site = createSampleSite();
    const [lock] = site.locks;
    const manager = site.createBleManager();
    const monitor = jest.spyOn(manager, 'monitorCharacteristicForDevice');
    const onDisconnected = jest.spyOn(manager, 'onDeviceDisconnected');
    const session = createDeviceSession({
      deviceLink: createBleDeviceLink({createBleManager: () => manager}),
    });
    await advanceUntilSettled(
      session.connect({serial: lock.serial, pin: lock.pin}),
    );
    lock.dropLink();
    await advanceTimers(3000);
    return {
      session,
      monitorListeners: monitor.mock.calls.map(call => call[3]),
      disconnectListeners: onDisconnected.mock.calls.map(call => call[1]),
    };
  };

  test('with an error from the earlier connection is ignored', async () => {
    const {session, monitorListeners} = await reconnectAndKeepListeners();

    monitorListeners[0](createBleError(201), null);

    expect(session.isConnected()).toBe(true);
  });

  test('with error code 2 from a removed monitor is ignored', async () => {
    const {session, monitorListeners} = await reconnectAndKeepListeners();

    monitorListeners.forEach(listener => listener(createBleError(2), null));

    expect(session.isConnected()).toBe(true);
  });

  test('with the disconnect event of the earlier connection is ignored', async () => {
    const {session, disconnectListeners} = await reconnectAndKeepListeners();

    disconnectListeners.forEach(listener => listener(null));
    await advanceTimers(0);

    expect(session.isConnected()).toBe(true);
  });
});
