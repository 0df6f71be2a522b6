import {
  disconnectDevice,
  submitPin,
} from '../../src/redux/connection/connectionThunks';
import {repeatJob} from '../../src/redux/firmware/jobThunks';
import {advanceTimers, advanceUntil} from '../support/virtualTime';
import {IMAGE_SIZE, MINUTE_MS, SECOND_MS, setUpUpdate} from './updateSupport';

const ALMOST_FIVE_MINUTES_MS = 290 * SECOND_MS;

const countStarts = lock => lock.getReceivedFrameCount('startFirmwareTransfer');

const getLastResume = app => app.progressReports.at(-1).resume;

describe.each([false, true])('with isAckLost=%s', isAckLost => {
  test.each([0, 40, 100])(
    "a link drop at %i percent resumes from the lock's offset",
    async percent => {
      const app = await setUpUpdate();
      app.lock.dropLinkAtPercent(percent, 5 * SECOND_MS, {isAckLost});
      await app.start();
      await app.advanceToActivity('paused');
      const {nextOffset} = app.lock.state.transfer;

      expect((await app.finish()).phase).toBe('done');
      expect(getLastResume(app)).toEqual({
        offset: nextOffset,
        lostByteCount: 0,
      });
    },
  );
});

describe.each([
  ['toLock', 'dropLink'],
  ['toLock', 'deliverThenDropLink'],
  ['toPhone', 'dropLink'],
  ['toLock', 'drop'],
  ['toPhone', 'drop'],
])('a frame %s with the fault "%s"', (direction, action) => {
  test.each(['startFirmwareTransfer', 'verifyFirmware', 'rebootDevice'])(
    'does not keep the job from completing when it is %s',
    async name => {
      const app = await setUpUpdate();
      const rule = app.lock.interceptFrames({
        direction,
        name,
        action,
        when: ({status}) => direction === 'toLock' || status === 0,
        count: 1,
      });

      expect((await app.update()).phase).toBe('done');
      expect(rule.appliedCount).toBe(1);
      expect(app.lock.getEraseCount()).toBe(1);
    },
  );
});

test('a link that is down for 4 min 50 s resumes', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(40, ALMOST_FIVE_MINUTES_MS);

  expect((await app.update()).phase).toBe('done');
  expect(getLastResume(app).offset).toBeGreaterThan(IMAGE_SIZE * 0.4);
});

test('Bluetooth that is off for 4 min 50 s resumes', async () => {
  const app = await setUpUpdate();
  await app.start();
  await app.advanceToPercent(40);

  app.site.phone.setAdapterState('PoweredOff');
  await advanceTimers(ALMOST_FIVE_MINUTES_MS);
  app.site.phone.setAdapterState('PoweredOn');

  expect((await app.finish()).phase).toBe('done');
  expect(getLastResume(app).offset).toBeGreaterThan(IMAGE_SIZE * 0.4);
});

test('a pause reports a deadline 5 minutes after the link was lost', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(40, MINUTE_MS);

  await app.start();
  await app.advanceToActivity('paused');

  const remainingMs = app.getProgress().deadlineAt - Date.now();
  expect(remainingMs / MINUTE_MS).toBeCloseTo(5, 1);
});

test('each lost link gets its own 5 minutes', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(20, 4 * MINUTE_MS);
  await app.start();
  await app.advanceToActivity('paused');

  app.lock.dropLinkAtPercent(70, 4 * MINUTE_MS);

  expect((await app.finish()).phase).toBe('done');
  expect(countStarts(app.lock)).toBe(3);
});

describe('a link that is down for more than 5 minutes', () => {
  test('fails the job at the deadline with the old image active', async () => {
    const app = await setUpUpdate();
    app.lock.dropLinkAtPercent(40, 6 * MINUTE_MS);
    await app.start();
    await app.advanceToActivity('paused');
    const {deadlineAt} = app.getProgress();

    expect(await app.finish()).toMatchObject({
      error: 'firmwareResumeExpired',
      failedPhase: 'transferring',
      runningVersion: '2.3.1',
    });
    expect(Date.now()).toBe(deadlineAt);
  });

  test('makes "Try again" reconnect and start from 0', async () => {
    const app = await setUpUpdate();
    app.lock.dropLinkAtPercent(40, 6 * MINUTE_MS);
    const failedJob = await app.update();
    await advanceTimers(MINUTE_MS);

    await app.runThunk(repeatJob(failedJob));
    await advanceTimers(5 * SECOND_MS);
    app.install();

    expect((await app.finish()).phase).toBe('done');
    expect(getLastResume(app)).toBeNull();
  });
});

test('a lock that connects but stays in boot fails the job after 5 minutes', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(40);
  await app.start();
  await app.advanceToActivity('paused');

  app.lock.setBehavior({telemetryOverrides: {status: 'boot'}});

  expect((await app.finish()).error).toBe('firmwareResumeExpired');
  expect(countStarts(app.lock)).toBe(1);
});

test('a lock that never stores a chunk fails the job after ten Starts', async () => {
  const app = await setUpUpdate({
    lock: {behavior: {isChunkStorageStalled: true}},
  });

  expect((await app.update()).error).toBe('firmwareNoProgress');
  expect(countStarts(app.lock)).toBe(10);
});

test('more than ten link drops are survived while each Start gets further', async () => {
  const app = await setUpUpdate();
  app.lock.interceptFrames({
    direction: 'toLock',
    name: 'firmwareChunk',
    action: 'dropLink',
    every: 15,
  });

  expect((await app.update()).phase).toBe('done');
  expect(countStarts(app.lock)).toBeGreaterThan(10);
});

test('a lower resumeOffset is followed and reported', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(60);
  await app.start();
  await app.advanceToActivity('paused');
  const {storedByteCount} = app.getProgress();

  app.lock.rewindTransfer(4096);

  expect((await app.finish()).phase).toBe('done');
  expect(getLastResume(app)).toEqual({
    offset: 4096,
    lostByteCount: storedByteCount - 4096,
  });
});

test('a lock that forgets data without a link drop is followed', async () => {
  const app = await setUpUpdate();
  await app.start();
  await app.advanceToPercent(60);

  app.lock.rewindTransfer(4096);

  expect((await app.finish()).phase).toBe('done');
});

test('a power loss restarts the transfer from 0 and is reported', async () => {
  const app = await setUpUpdate();
  await app.start();
  await app.advanceToPercent(60);

  app.lock.powerCycle();

  expect((await app.finish()).phase).toBe('done');
  expect(getLastResume(app).offset).toBe(0);
  expect(getLastResume(app).lostByteCount).toBeGreaterThan(IMAGE_SIZE / 2);
});

test('a write that never settles leads to a reconnect and a resume', async () => {
  const app = await setUpUpdate();
  app.site.phone.interceptCalls({
    name: 'writeWithoutResponse',
    action: 'hang',
    skipCount: 100,
    count: 1,
  });

  expect((await app.update()).phase).toBe('done');
  expect(getLastResume(app).offset).toBeGreaterThan(0);
});

test('a job that needs the PIN again resumes once the user has entered it', async () => {
  const app = await setUpUpdate();
  app.lock.update({pin: '9999'});
  app.lock.dropLinkAtPercent(40);
  await app.start();
  await advanceTimers(MINUTE_MS);

  await app.runThunk(submitPin('9999'));

  expect((await app.finish()).phase).toBe('done');
});

test('only the job reconnects, one attempt at a time', async () => {
  const app = await setUpUpdate();
  const countConnects = () =>
    app.site.phone.calls.filter(({name}) => name === 'connect').length;
  app.lock.dropLinkAtPercent(40);
  await app.start();
  await app.advanceToActivity('paused');
  const connectCount = countConnects();

  await advanceUntil(() => app.getJob().phase === 'verifying');

  expect(countConnects() - connectCount).toBe(1);
});

test('Disconnect is refused while the job runs', async () => {
  const app = await setUpUpdate();
  await app.start();
  await app.advanceToPercent(40);

  app.store.dispatch(disconnectDevice());

  expect((await app.finish()).phase).toBe('done');
  expect(countStarts(app.lock)).toBe(1);
});
