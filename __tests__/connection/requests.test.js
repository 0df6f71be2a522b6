import {NEWEST_SEQ, STATUS} from '../../src/protocol/constants';
import {
  connectTestSession,
  createTestSession,
  recordEvents,
} from '../support/testSession';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';

const getErrorCode = promise =>
  promise.then(
    () => null,
    error => error.code,
  );

const interceptResponse = (lock, name, rule) =>
  lock.interceptFrames({direction: 'toPhone', name, count: 1, ...rule});

test('a request resolves with the fields of its response', async () => {
  const {lock, session} = await connectTestSession();

  const counters = await advanceUntilSettled(session.request('readCounters'));

  expect(counters).toEqual(lock.getCounters());
});

test('a request without a connection rejects with linkLost', async () => {
  const {session} = createTestSession();

  expect(await getErrorCode(session.request('readConfig'))).toBe('linkLost');
});

test('a second request is not sent while the first is unanswered', async () => {
  const {lock, session} = await connectTestSession();
  lock.setBehavior({requestDelaysMs: {readCounters: 2000}});

  session.request('readCounters');
  const secondRequest = session.request('readNetwork');
  await advanceTimers(1500);
  expect(lock.getReceivedFrameCount('readNetwork')).toBe(0);

  await advanceUntilSettled(secondRequest);
  expect(lock.getReceivedFrameCount('readNetwork')).toBe(1);
});

test('an unanswered request times out after 3 s and is not sent again', async () => {
  const {lock, session} = await connectTestSession();
  interceptResponse(lock, 'writeConfig', {action: 'drop'});
  const startTime = Date.now();

  const request = session.request('writeConfig', lock.getConfig());

  expect(await getErrorCode(advanceUntilSettled(request))).toBe(
    'requestTimeout',
  );
  expect(Date.now() - startTime).toBe(3000);
  await advanceTimers(10000);
  expect(lock.getReceivedFrameCount('writeConfig')).toBe(1);
});

test('a response that arrives after its timeout is not matched to the next request', async () => {
  const {lock, session} = await connectTestSession();
  interceptResponse(lock, 'readCounters', {action: 'delay', delayMs: 3500});
  await getErrorCode(advanceUntilSettled(session.request('readCounters')));
  lock.setCounters({runtimeH: 7});
  interceptResponse(lock, 'readCounters', {action: 'delay', delayMs: 1500});

  const counters = await advanceUntilSettled(session.request('readCounters'));

  expect(counters.runtimeH).toBe(7);
});

test('inProgress responses keep a 25 s request alive', async () => {
  const {lock, session} = await connectTestSession();
  lock.setBehavior({requestDelaysMs: {readCounters: 25000}});

  const request = session.request('readCounters');

  expect(await getErrorCode(advanceUntilSettled(request))).toBeNull();
});

test('inProgress responses extend a request to at most 60 s', async () => {
  const {lock, session} = await connectTestSession();
  lock.setBehavior({requestDelaysMs: {readCounters: 90000}});
  const startTime = Date.now();

  const request = session.request('readCounters');

  expect(await getErrorCode(advanceUntilSettled(request))).toBe(
    'requestTimeout',
  );
  expect(Date.now() - startTime).toBe(60000);
});

test.each([
  [STATUS.storageFailure, 'storageFailure'],
  [200, 'unknown'],
])('status %i rejects with the name %s', async (status, statusName) => {
  const {lock, session} = await connectTestSession();
  lock.setBehavior({forcedStatuses: {readCounters: status}});

  await expect(
    advanceUntilSettled(session.request('readCounters')),
  ).rejects.toMatchObject({
    code: 'deviceRefused',
    params: {request: 'readCounters', status, statusName},
  });
});

test('beforeSend runs when the request leaves the queue, and can cancel it', async () => {
  const {lock, session} = await connectTestSession();
  const refusal = new Error('gate is open');
  const beforeSend = jest.fn(() => {
    throw refusal;
  });
  session.request('readCounters');

  const request = session.request('writeConfig', lock.getConfig(), {
    beforeSend,
  });

  expect(beforeSend).not.toHaveBeenCalled();
  await expect(advanceUntilSettled(request)).rejects.toBe(refusal);
  expect(lock.getReceivedFrameCount('writeConfig')).toBe(0);
});

test('the events of a request go to onEvent and not to the session listeners', async () => {
  const {session} = await connectTestSession();
  const unsolicitedEvents = recordEvents(session, 'event');
  const onEvent = jest.fn();
  const fields = {beforeSeq: NEWEST_SEQ, maxCount: 50, activeOnly: false};

  await advanceUntilSettled(session.request('readEvents', fields, {onEvent}));

  expect(onEvent).toHaveBeenCalledTimes(50);
  expect(unsolicitedEvents).toEqual([]);
});

test('an unsolicited event reaches the session listeners', async () => {
  const {lock, session} = await connectTestSession();
  const events = recordEvents(session, 'event');

  lock.setFault('E101');
  await advanceTimers(200);

  expect(events).toMatchObject([{code: 'E101'}]);
});

test('a queued request never crosses into the next connection', async () => {
  const {lock, session} = await connectTestSession();
  const errorCodes = Promise.all([
    getErrorCode(session.request('readCounters')),
    getErrorCode(session.request('writeConfig', lock.getConfig())),
  ]);

  lock.dropLink();
  await advanceTimers(5000);

  expect(await errorCodes).toEqual(['linkLost', 'linkLost']);
  expect(session.isConnected()).toBe(true);
  expect(lock.getReceivedFrameCount('writeConfig')).toBe(0);
});

test('request ids wrap from 255 to 1', async () => {
  const {lock, session} = await connectTestSession();

  await advanceUntilSettled(
    Promise.all(
      Array.from({length: 255}, () => session.request('readCounters')),
    ),
  );

  const requestIds = lock.getReceivedFrames().map(frame => frame.requestId);
  expect(requestIds.slice(-4)).toEqual([254, 255, 1, 2]);
});

test('a chunk does not interleave with the packets of a long frame', async () => {
  const {lock, session} = await connectTestSession({phone: {mtu: 23}});
  const config = {...lock.getConfig(), name: 'A name that needs three packets'};

  await advanceUntilSettled(
    Promise.all([
      session.request('writeConfig', config),
      session.sendChunk({epoch: 0, offset: 0, data: Uint8Array.of(1)}),
    ]),
  );

  expect(lock.getConfig().name).toBe(config.name);
  expect(lock.getReceivedFrameCount('firmwareChunk')).toBe(1);
});

test('a write that never settles times out and drops the link', async () => {
  const {site, session, getState} = await connectTestSession();
  site.phone.interceptCalls({name: 'writeWithoutResponse', action: 'hang'});

  const request = session.request('readCounters');

  expect(await getErrorCode(advanceUntilSettled(request))).toBe('writeTimeout');
  expect(getState().status).toBe('reconnecting');
});

test('every successful config read is published', async () => {
  const {lock, session} = await connectTestSession();
  const configs = recordEvents(session, 'config');
  lock.setConfig({releaseDelayMs: 750});

  await advanceUntilSettled(session.request('readConfig'));

  expect(configs).toMatchObject([{releaseDelayMs: 750}]);
});
