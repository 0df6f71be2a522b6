import {
  connectTestSession,
  countCalls,
  recordEvents,
} from '../support/testSession';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';

const NEW_PIN = '87654321';

const beginTestUpdate = async () => {
  const context = await connectTestSession();
  context.session.beginUpdate();
  return context;
};

const tryReconnect = session =>
  advanceUntilSettled(session.reconnect()).then(
    () => null,
    error => error.code,
  );

test('during an update a link drop starts no retries', async () => {
  const {site, lock, getState} = await beginTestUpdate();

  lock.dropLink();
  await advanceTimers(60000);

  expect(countCalls(site, 'connect')).toBe(1);
  expect(getState()).toMatchObject({status: 'updating', isLinkUp: false});
});

test('beginning an update cancels the ordinary retries', async () => {
  const {site, lock, session} = await connectTestSession();
  lock.dropLink();
  await advanceTimers(1000);

  session.beginUpdate();
  await advanceTimers(60000);

  expect(countCalls(site, 'connect')).toBe(1);
});

test('during an update disconnecting is refused', async () => {
  const {session} = await beginTestUpdate();

  expect(session.disconnect()).toBe(false);
  expect(session.isConnected()).toBe(true);
});

test('during an update connecting to a lock is refused', async () => {
  const {connect} = await beginTestUpdate();

  await expect(connect()).rejects.toMatchObject({code: 'updateInProgress'});
});

test('reconnect drops the open link and resolves with device info', async () => {
  const {lock, session, getState} = await beginTestUpdate();
  const linkDowns = recordEvents(session, 'linkDown');

  const deviceInfo = await advanceUntilSettled(session.reconnect());

  expect(deviceInfo.serial).toBe(lock.serial);
  expect(linkDowns).toHaveLength(1);
  expect(getState()).toMatchObject({status: 'updating', isLinkUp: true});
});

test('after a refused PIN, reconnect rejects without connecting', async () => {
  const {site, lock, session} = await beginTestUpdate();
  lock.update({pin: NEW_PIN});
  await tryReconnect(session);

  expect(await tryReconnect(session)).toBe('pinRequired');
  expect(countCalls(site, 'connect')).toBe(2);
});

test('reconnect does not disturb an attempt with the PIN that the user entered', async () => {
  const {lock, session} = await beginTestUpdate();
  lock.update({pin: NEW_PIN});
  await tryReconnect(session);
  const userAttempt = session.reconnectWithPin(NEW_PIN);
  await advanceTimers(200);

  await tryReconnect(session);
  await advanceUntilSettled(userAttempt);

  expect(session.isConnected()).toBe(true);
});

test('after a lost bond, reconnect waits for the user to press Reconnect', async () => {
  const {lock, session} = await beginTestUpdate();
  lock.setBehavior({pairing: 'bondLost'});
  await tryReconnect(session);
  lock.setBehavior({pairing: 'accepted'});
  expect(await tryReconnect(session)).toBe('bondLost');

  session.resumeReconnecting();

  expect(await tryReconnect(session)).toBeNull();
});

test('ending an update with the link up leaves the session connected', async () => {
  const {session, getState} = await beginTestUpdate();

  session.endUpdate();

  expect(getState().status).toBe('connected');
});

test('ending an update during an attempt cancels it and reports a lost connection', async () => {
  const {lock, session, getState} = await beginTestUpdate();
  lock.dropLink(Infinity);
  session.reconnect().catch(() => {});
  await advanceTimers(1000);

  session.endUpdate();
  await advanceTimers(0);

  expect(getState().status).toBe('lost');
  expect(jest.getTimerCount()).toBe(0);
});
