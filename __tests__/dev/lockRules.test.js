import {NEWEST_SEQ, STATUS} from '../../src/protocol/constants';
import {encodeFrame} from '../../src/protocol/frame';
import {encodeRequest} from '../../src/protocol/messages';
import {advanceTimers} from '../support/virtualTime';
import {connectRawClient, connectToMaster} from './rawClient';

const WRONG_PIN = '9999';
const NEWEST_PAGE = {beforeSeq: NEWEST_SEQ, maxCount: 50, activeOnly: false};

const lockOut = async client => {
  await client.sendPin(WRONG_PIN);
  await client.sendPin(WRONG_PIN);
  return client.sendPin(WRONG_PIN);
};

describe('authentication', () => {
  test('an unauthenticated lock sends nothing and ignores commands', async () => {
    const {client} = await connectToMaster({pin: null});

    client.sendRequest('readConfig');
    await advanceTimers(1000);

    expect(client.messages).toEqual([]);
  });

  test('three wrong PINs start a lockout of 60 s', async () => {
    const {client} = await connectToMaster({pin: null});

    expect(await lockOut(client)).toMatchObject({
      state: 'lockedOut',
      remainingAttemptCount: 0,
      lockoutRemainingS: 60,
    });
  });

  test('the right PIN is ignored during a lockout, also on a new connection', async () => {
    const {site, lock, client} = await connectToMaster({pin: null});
    await lockOut(client);
    lock.dropLink();

    await connectRawClient(site, lock);

    expect(lock.isAuthenticated()).toBe(false);
  });

  test('the end of the lockout restores three attempts', async () => {
    const {client} = await connectToMaster({pin: null});
    await lockOut(client);

    await advanceTimers(60000);

    expect(await client.readAuthentication()).toMatchObject({
      state: 'pinRequired',
      remainingAttemptCount: 3,
    });
  });

  test('authentication does not survive a disconnect', async () => {
    const {site, lock} = await connectToMaster();
    lock.dropLink();

    const client = await connectRawClient(site, lock, {pin: null});

    expect((await client.readAuthentication()).state).toBe('pinRequired');
  });
});

describe('telemetry', () => {
  test('arrives at 5 Hz', async () => {
    const {client} = await connectToMaster();

    await advanceTimers(2000);

    expect(client.getMessages('telemetry')).toHaveLength(10);
  });

  test.each([
    ['a secured gate', () => {}, 'run', true, 0x001f],
    [
      'a released lock',
      lock => lock.setLockInput(false),
      'standby',
      false,
      0x0007,
    ],
    ['an open gate', lock => lock.setGate('open'), 'standby', false, 0x0001],
    ['a low voltage', lock => lock.setVoltage(17.5), 'warning', true, 0x001f],
    ['a magnet fault', lock => lock.setFault('E104'), 'error', false, 0x1003],
  ])(
    'reports the status, output and path of %s',
    async (_name, arrange, status, safetyOutput, pathSegments) => {
      const {lock, client} = await connectToMaster();

      arrange(lock);
      await advanceTimers(300);

      expect(client.getFields('telemetry').at(-1)).toMatchObject({
        status,
        safetyOutput,
        pathSegments,
      });
    },
  );
});

describe('requests', () => {
  test('a config write to a secured lock is stored', async () => {
    const {lock, client} = await connectToMaster();

    await client.request('writeConfig', {
      ...lock.getConfig(),
      releaseDelayMs: 700,
    });

    expect((await client.request('readConfig')).fields.releaseDelayMs).toBe(
      700,
    );
  });

  test.each([
    ['gateNotSecured', 'the gate is open', lock => lock.setGate('open'), {}],
    [
      'gateNotSecured',
      'the lock is released',
      lock => lock.setLockInput(false),
      {},
    ],
    [
      'invalidRequest',
      'a threshold is outside the range',
      () => {},
      {underVoltageV: 17},
    ],
    ['invalidRequest', 'a slave has no address', () => {}, {role: 'slave'}],
    [
      'storageFailure',
      'that status is injected',
      lock => lock.setWriteAckStatus(STATUS.storageFailure),
      {},
    ],
  ])(
    'a config write answers %s and stores nothing if %s',
    async (statusName, _condition, arrange, changes) => {
      const {lock, client} = await connectToMaster();
      const config = lock.getConfig();
      arrange(lock);

      const {status} = await client.request('writeConfig', {
        ...config,
        name: 'New',
        ...changes,
      });

      expect(status).toBe(STATUS[statusName]);
      expect(lock.getConfig()).toEqual(config);
    },
  );

  test('a request behind a slow one gets inProgress and is answered second', async () => {
    const {lock, client} = await connectToMaster();
    lock.setBehavior({requestDelaysMs: {readCounters: 1000}});
    client.sendRequest('readCounters');

    await client.request('readConfig');

    expect(
      client
        .getMessages('response')
        .map(({requestId, status}) => [requestId, status]),
    ).toEqual([
      [1, 1],
      [1, 1],
      [2, 1],
      [1, 0],
      [2, 0],
    ]);
  });

  test('a partial frame is cleared after 500 ms', async () => {
    const {lock, client} = await connectToMaster();
    const bytes = encodeFrame(
      encodeRequest('writeConfig', 1, lock.getConfig()),
    );

    client.writePacket(bytes.subarray(0, 20));
    await advanceTimers(600);
    client.writePacket(bytes.subarray(20));
    await advanceTimers(100);

    expect(lock.getReceivedFrames()).toEqual([]);
  });

  test('locking adds one lock cycle', async () => {
    const {lock, client} = await connectToMaster();
    const {lockCycles} = lock.getCounters();

    lock.setLockInput(false);
    lock.setLockInput(true);

    expect((await client.request('readCounters')).fields.lockCycles).toBe(
      lockCycles + 1,
    );
  });
});

describe('events', () => {
  test('a page holds the newest events before beforeSeq, across gaps', async () => {
    const {lock, client} = await connectToMaster();
    lock.setEventCount(10, {seqStep: 3});

    const {fields} = await client.request('readEvents', {
      ...NEWEST_PAGE,
      beforeSeq: 13,
      maxCount: 3,
    });

    expect(
      client.getFields('event').map(({eventIndex, seq}) => [eventIndex, seq]),
    ).toEqual([
      [0, 10],
      [1, 7],
      [2, 4],
    ]);
    expect(fields).toEqual({eventCount: 3, hasMore: true});
  });

  test('a log of exactly one page has no more', async () => {
    const {lock, client} = await connectToMaster();
    lock.setEventCount(50);

    expect((await client.request('readEvents', NEWEST_PAGE)).fields).toEqual({
      eventCount: 50,
      hasMore: false,
    });
  });

  test('activeOnly selects uncleared warnings and errors', async () => {
    const {lock, client} = await connectToMaster();
    lock.setFault('W204');
    lock.addEvent({code: 'I301'});

    const {fields} = await client.request('readEvents', {
      ...NEWEST_PAGE,
      activeOnly: true,
    });

    expect(fields.eventCount).toBe(1);
  });

  test('a cleared fault is sent again with the same seq', async () => {
    const {lock, client} = await connectToMaster();

    lock.setVoltage(17.5);
    lock.setVoltage(24);
    await advanceTimers(100);

    expect(client.getFields('event')).toMatchObject([
      {requestId: 0, seq: 121, code: 'W201', cleared: false},
      {requestId: 0, seq: 121, code: 'W201', cleared: true},
    ]);
  });
});
