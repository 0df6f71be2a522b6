import {
  FACTORY_NEW_SERIAL,
  MASTER_SERIAL,
  STANDALONE_PIN,
  STANDALONE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {
  connectTestSession,
  createTestSession,
  recordEvents,
} from '../support/testSession';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';

const WRONG_PIN = '9999';

const rejectCall = (site, name, error) =>
  site.phone.interceptCalls({name, action: 'reject', error});

test('connecting follows the documented order', async () => {
  const {site, lock, connect} = createTestSession();

  await connect();

  expect(site.phone.calls.map(call => call.name)).toEqual([
    'scan',
    'connect',
    'discover',
    'requestMtu',
    'read',
    'monitor',
    'writeWithResponse',
    'read',
    'readRssi',
  ]);
  expect(lock.getReceivedFrames().map(frame => frame.name)).toEqual([
    'readDeviceInfo',
    'readConfig',
  ]);
});

test('the status goes through connecting and authenticating to connected', async () => {
  const {states, connect} = createTestSession();

  await connect();

  expect([...new Set(states.map(state => state.status))]).toEqual([
    'disconnected',
    'connecting',
    'authenticating',
    'connected',
  ]);
});

test('a PIN keeps its leading zeros', async () => {
  const {lock, connect} = createTestSession({serial: FACTORY_NEW_SERIAL});

  await connect(lock.pin);

  expect(lock.getReceivedPins()).toEqual([expect.stringMatching(/^00/)]);
  expect(lock.isAuthenticated()).toBe(true);
});

test('a wrong PIN reports the attempts left and releases the lock', async () => {
  const {lock, connect} = createTestSession();

  await expect(connect(WRONG_PIN)).rejects.toMatchObject({
    code: 'wrongPin',
    params: {remainingAttemptCount: 2},
  });
  expect(lock.isConnected()).toBe(false);
});

test('a locked-out lock receives no PIN, and its remaining time is reported', async () => {
  const {lock, connect} = createTestSession();
  lock.update({remainingAttemptCount: 0, lockoutEndsAt: Date.now() + 25000});

  await expect(connect()).rejects.toMatchObject({
    code: 'pinLockout',
    params: {lockoutRemainingS: 25},
  });
  expect(lock.getReceivedPins()).toEqual([]);
});

test('of two locks with the same name, only the chosen one receives the PIN', async () => {
  const {site, lock, connect} = createTestSession();
  const otherLock = site.getLock(STANDALONE_SERIAL);
  otherLock.setConfig({name: lock.getConfig().name});

  await connect();

  expect(otherLock.getReceivedPins()).toEqual([]);
});

test('a lock that answers with another serial receives no PIN and no frame', async () => {
  const {lock, deviceLink, connect} = createTestSession();
  deviceLink.scan(() => {});
  await advanceTimers(200);
  lock.update({serial: 'SL999999'});

  await expect(connect()).rejects.toMatchObject({
    code: 'serialMismatch',
    params: {serial: 'SL999999', expectedSerial: MASTER_SERIAL},
  });
  expect(lock.getReceivedPins()).toEqual([]);
  expect(lock.getReceivedFrames()).toEqual([]);
});

test('device info with another serial fails the connection', async () => {
  const {lock, connect} = createTestSession();
  lock.interceptFrames({
    direction: 'toLock',
    name: 'readDeviceInfo',
    onMatch: () => lock.update({serial: 'SL999999'}),
  });

  await expect(connect()).rejects.toMatchObject({code: 'serialMismatch'});
});

test.each([
  [{attErrorCode: 5}],
  [{attErrorCode: 15}],
  [{androidErrorCode: 137}],
])('%j is a refused pairing, and no PIN is sent', async fields => {
  const {site, lock, connect} = createTestSession();
  rejectCall(site, 'read', {errorCode: 402, ...fields});

  await expect(connect()).rejects.toMatchObject({code: 'pairingRefused'});
  expect(lock.getReceivedPins()).toEqual([]);
});

test.each([[{attErrorCode: 8}], [{androidErrorCode: 133}]])(
  '%j during pairing is not a pairing error',
  async fields => {
    const {site, connect} = createTestSession();
    rejectCall(site, 'read', {errorCode: 201, ...fields});

    await expect(connect()).rejects.toMatchObject({code: 'connectFailed'});
  },
);

test('a pairing prompt that is answered after 25 s succeeds', async () => {
  const {lock, session, connect} = createTestSession();
  lock.setBehavior({pairingDurationMs: 25000});

  await connect();

  expect(session.isConnected()).toBe(true);
});

test('an unanswered pairing prompt times out', async () => {
  const {lock, connect} = createTestSession();
  lock.setBehavior({pairingDurationMs: 31000});

  await expect(connect()).rejects.toMatchObject({code: 'pairingTimeout'});
});

test.each(['connect', 'discover', 'writeWithResponse'])(
  'a native %s call that never settles fails the attempt',
  async name => {
    const {site, connect} = createTestSession();
    site.phone.interceptCalls({name, action: 'hang'});

    await expect(connect()).rejects.toMatchObject({code: 'connectFailed'});
    expect(site.getOpenResourceCounts().connections).toBe(0);
  },
);

test('a native error that quotes the PIN does not pass it on', async () => {
  const {site, connect} = createTestSession({serial: STANDALONE_SERIAL});
  rejectCall(site, 'writeWithResponse', {
    errorCode: 401,
    reason: STANDALONE_PIN,
    message: STANDALONE_PIN,
  });

  const error = await connect().catch(reason => reason);

  expect(JSON.stringify([error.message, error])).not.toContain(STANDALONE_PIN);
});

test('a refused MTU request connects with 20-byte packets', async () => {
  const {session} = await connectTestSession({
    phone: {isMtuRequestRefused: true},
  });

  expect(session.getMaxWriteLength()).toBe(20);
});

test('another protocol version is refused before its data is published', async () => {
  const {lock, session, connect} = createTestSession();
  const deviceInfos = recordEvents(session, 'deviceInfo');
  lock.update({protocolVersion: 2});

  await expect(connect()).rejects.toMatchObject({code: 'unsupportedProtocol'});
  expect(deviceInfos).toEqual([]);
});

test('a lock that is out of range is not found, and the search stops', async () => {
  const {site, lock, connect} = createTestSession();
  lock.setInRange(false);

  await expect(connect()).rejects.toMatchObject({code: 'deviceNotFound'});
  expect(site.getOpenResourceCounts().scans).toBe(0);
});

test.each([0, 50, 150, 250, 330, 400, 450, 500, 560])(
  'cancelling %i ms into an attempt leaves no connection and no timer',
  async elapsedMs => {
    const {site, lock, session} = createTestSession();
    const attempt = session.connect({serial: lock.serial, pin: lock.pin});
    await advanceTimers(elapsedMs);

    session.disconnect();

    await expect(advanceUntilSettled(attempt)).rejects.toMatchObject({
      code: 'connectCancelled',
    });
    await advanceTimers(0);
    expect(site.getOpenResourceCounts()).toMatchObject({
      scans: 0,
      connections: 0,
    });
    expect(jest.getTimerCount()).toBe(0);
  },
);

test('a native connect that succeeds after the cancellation is closed again', async () => {
  const {site, lock, session} = createTestSession();
  site.phone.interceptCalls({name: 'connect', action: 'delay', delayMs: 1000});
  session.connect({serial: lock.serial, pin: lock.pin}).catch(() => {});
  await advanceTimers(500);

  session.disconnect();
  await advanceTimers(2000);

  expect(lock.isConnected()).toBe(false);
});

test('connecting to another lock ends the first session', async () => {
  const {lock, session} = await connectTestSession();
  const endings = recordEvents(session, 'ended');

  await advanceUntilSettled(
    session.connect({serial: STANDALONE_SERIAL, pin: STANDALONE_PIN}),
  );

  expect(endings).toHaveLength(1);
  expect(lock.isConnected()).toBe(false);
  expect(session.getDeviceInfo().serial).toBe(STANDALONE_SERIAL);
});
