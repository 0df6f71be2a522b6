import {STATUS} from '../../src/protocol/constants';
import {repeatJob} from '../../src/redux/firmware/jobThunks';
import {advanceTimers} from '../support/virtualTime';
import {
  IMAGE_SIZE,
  SECOND_MS,
  buildPackage,
  setUpUpdate,
} from './updateSupport';

const getChunkSizes = lock =>
  lock.getReceivedFrames('firmwareChunk').map(({fields}) => fields.byteCount);

test('an undisturbed update passes through its phases in order', async () => {
  const app = await setUpUpdate();

  const job = await app.update();

  expect([...new Set(app.progressReports.map(({phase}) => phase))]).toEqual([
    'transferring',
    'verifying',
    'rebooting',
  ]);
  expect(job).toMatchObject({phase: 'done', runningVersion: '2.4.0'});
});

test('the screen is kept awake while the job runs', async () => {
  const app = await setUpUpdate();

  await app.start();

  expect(app.adapters.keepAwake.isActive).toBe(true);
});

test('high priority is requested for each connection, and balanced afterwards', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(40);

  await app.update();

  expect(
    app.site.phone.calls
      .filter(({name}) => name === 'requestPriority')
      .map(({priority}) => priority),
  ).toEqual([1, 1, 0]);
});

test('an erase of 25 s completes and happens once', async () => {
  const app = await setUpUpdate({
    lock: {behavior: {eraseDurationMs: 25 * SECOND_MS}},
  });

  expect((await app.update()).phase).toBe('done');
  expect(app.lock.getEraseCount()).toBe(1);
});

test.each([1000, 100, 20])(
  'losing every %ith write is repaired and counted',
  async dropEveryNthWrite => {
    const app = await setUpUpdate({phone: {dropEveryNthWrite}});

    const job = await app.update(buildPackage({imageSize: 256 * 1024}));

    expect(job.phase).toBe('done');
    expect(app.progressReports.at(-1).retransmissionCount).toBeGreaterThan(0);
  },
);

test.each([
  ['drop', 2],
  ['drop', 7],
  ['duplicate', 1],
  ['corrupt', 5],
])('"%s" on every %ith acknowledgement is survived', async (action, every) => {
  const app = await setUpUpdate();
  const rule = app.lock.interceptFrames({
    direction: 'toPhone',
    name: 'firmwareChunk',
    action,
    every,
  });

  expect((await app.update()).phase).toBe('done');
  expect(rule.appliedCount).toBeGreaterThan(0);
});

test('one lost chunk causes one retransmission', async () => {
  const app = await setUpUpdate();
  app.lock.interceptFrames({
    direction: 'toLock',
    name: 'firmwareChunk',
    action: 'drop',
    skipCount: 50,
    count: 1,
  });

  await app.update();

  expect(app.progressReports.at(-1).retransmissionCount).toBe(1);
});

test('more than 256 retransmissions wrap the epoch', async () => {
  const app = await setUpUpdate({phone: {mtu: 33, dropEveryNthWrite: 20}});

  expect((await app.update()).phase).toBe('done');
  expect(app.progressReports.at(-1).retransmissionCount).toBeGreaterThan(256);
});

test('after an epoch without progress only one chunk is in flight', async () => {
  const app = await setUpUpdate({
    lock: {behavior: {isChunkStorageStalled: true}},
  });
  const rule = app.lock.interceptFrames({
    direction: 'toLock',
    name: 'firmwareChunk',
    when: ({fields}) => fields.epoch === 1,
  });

  await app.start();
  await app.advanceToActivity('paused');

  expect(rule.appliedCount).toBe(1);
});

test("no more chunks than the lock's window are unacknowledged", async () => {
  const app = await setUpUpdate({lock: {behavior: {windowSize: 4}}});
  app.lock.interceptFrames({
    direction: 'toPhone',
    name: 'firmwareChunk',
    action: 'drop',
  });

  await app.start();
  await app.advanceToActivity('sending');
  await advanceTimers(2 * SECOND_MS);

  expect(app.lock.getReceivedFrameCount('firmwareChunk')).toBe(4);
});

test.each([
  [23, 10],
  [185, 172],
  [247, 234],
  [517, 502],
])('MTU %i gives chunks of %i bytes', async (mtu, chunkSize) => {
  const app = await setUpUpdate({phone: {mtu}});

  const job = await app.update(buildPackage({imageSize: 4096}));

  expect(job.phase).toBe('done');
  expect(Math.max(...getChunkSizes(app.lock))).toBe(chunkSize);
  expect(app.site.phone.writeStats.maxLength).toBeLessThanOrEqual(512);
});

test('the chunk size follows an MTU that changes across a reconnect', async () => {
  const app = await setUpUpdate({phone: {mtu: 517}});
  app.site.phone.update({mtu: 185});
  app.lock.dropLinkAtPercent(40);

  expect((await app.update()).phase).toBe('done');
  expect(getChunkSizes(app.lock).at(0)).toBe(502);
  expect(getChunkSizes(app.lock).at(-2)).toBe(172);
});

test('a maxChunkSize below what the MTU allows is respected', async () => {
  const app = await setUpUpdate({lock: {behavior: {maxChunkSize: 128}}});

  expect((await app.update()).phase).toBe('done');
  expect(Math.max(...getChunkSizes(app.lock))).toBe(128);
});

test.each([{maxChunkSize: 0}, {windowSize: 0}])(
  'a Start response with %j fails the job instead of hanging it',
  async behavior => {
    const app = await setUpUpdate({lock: {behavior}});

    expect((await app.update()).error).toBe('firmwareProtocolError');
  },
);

describe.each([
  [
    'the voltage sags',
    'firmwareVoltageTooLow',
    lock => lock.setVoltage(19),
    lock => lock.setVoltage(24),
  ],
  [
    'the lock leaves standby',
    'firmwareLeftStandby',
    lock => lock.setLockInput(true),
    lock => lock.setLockInput(false),
  ],
])('when %s in the transfer', (_, error, applyFault, cureFault) => {
  const failAtHalf = async app => {
    await app.start();
    await app.advanceToPercent(50);
    applyFault(app.lock);
    return app.finish();
  };

  test(`the job fails as ${error} with the old image active`, async () => {
    const job = await failAtHalf(await setUpUpdate());

    expect(job).toMatchObject({
      error,
      failedPhase: 'transferring',
      runningVersion: '2.3.1',
    });
  });

  test('a retry within 5 minutes resumes', async () => {
    const app = await setUpUpdate();
    const failedJob = await failAtHalf(app);
    cureFault(app.lock);
    await advanceTimers(280 * SECOND_MS);

    await app.runThunk(repeatJob(failedJob));

    expect((await app.finish()).phase).toBe('done');
    expect(app.progressReports.at(-1).resume.offset).toBeGreaterThan(
      IMAGE_SIZE / 2,
    );
  });

  test('a retry waits for Install while the cause remains', async () => {
    const app = await setUpUpdate();
    const failedJob = await failAtHalf(app);
    await advanceTimers(SECOND_MS);

    await app.runThunk(repeatJob(failedJob));

    expect(app.getJob().phase).toBe('validating');
  });
});

test.each([
  [{firmwareChunk: STATUS.storageFailure}, 'firmwareStorageFailure'],
  [{startFirmwareTransfer: STATUS.imageTooLarge}, 'firmwareImageTooLarge'],
  [{firmwareChunk: 200}, 'firmwareRefused'],
])('the statuses %j fail the job as %s', async (forcedStatuses, error) => {
  const app = await setUpUpdate({lock: {behavior: {forcedStatuses}}});

  expect(await app.update()).toMatchObject({
    error,
    errorParams: {status: Object.values(forcedStatuses)[0]},
  });
});

test('package B starts from 0 after package A was interrupted', async () => {
  const app = await setUpUpdate();
  await app.start(buildPackage({version: '2.4.0'}));
  await app.advanceToPercent(50);
  const reopenedApp = await app.reopenApp();
  await reopenedApp.connect();

  const job = await reopenedApp.update(buildPackage({version: '2.5.0'}));

  expect(job.runningVersion).toBe('2.5.0');
  expect(reopenedApp.progressReports.at(-1).resume).toBeNull();
});
