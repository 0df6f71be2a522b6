import {repeatJob} from '../../src/redux/firmware/jobThunks';
import {advanceTimers, advanceUntil} from '../support/virtualTime';
import {MINUTE_MS, SECOND_MS, buildPackage, setUpUpdate} from './updateSupport';

test.each([
  ['a window of 1', {windowSize: 1}],
  ['a window of 255', {windowSize: 255}],
  ['an odd chunk size', {maxChunkSize: 37}],
  ['a reboot of 0.2 s', {rebootDurationMs: 200}],
  ['a reboot of 100 s', {rebootDurationMs: 100 * SECOND_MS}],
  ['a disconnect 20 s after Reboot', {rebootDelayMs: 20 * SECOND_MS}],
  ['no visible trial', {selfTestDurationMs: 0}],
])('a lock with %s is updated', async (_, behavior) => {
  const app = await setUpUpdate({lock: {behavior}});

  const job = await app.update(buildPackage({imageSize: 6001}));

  expect(job.phase).toBe('done');
});

test('a lock that keeps losing acknowledged data fails the job', async () => {
  const app = await setUpUpdate();
  await app.start(buildPackage({imageSize: 16 * 1024}));
  app.lock.interceptFrames({
    direction: 'toLock',
    name: 'firmwareChunk',
    every: 20,
    onMatch: () => app.lock.rewindTransfer(0),
  });

  await advanceUntil(() => app.getJob().error !== null, 2 * MINUTE_MS);

  expect((await app.finish()).error).toBe('firmwareNoProgress');
});

test('a link drop after 5 minutes of transfer without telemetry resumes', async () => {
  const app = await setUpUpdate({
    lock: {behavior: {windowSize: 1, maxChunkSize: 1}},
  });
  await app.start(buildPackage({imageSize: 16 * 1024}));
  await app.advanceToActivity('sending');
  app.lock.setBehavior({isTelemetryPaused: true});
  await advanceTimers(5.1 * MINUTE_MS);

  app.lock.dropLink();
  app.lock.setBehavior({isTelemetryPaused: false, maxChunkSize: 200});

  expect((await app.finish()).phase).toBe('done');
});

describe('a lock that someone else updated meanwhile', () => {
  const replaceRunningImage = lock => {
    const {image: bytes, sha256} = buildPackage({version: '3.0.0'});
    Object.assign(lock.getRunningImage(), {version: '3.0.0', bytes, sha256});
  };

  test('is not said to still run the old version', async () => {
    const app = await setUpUpdate({lock: {behavior: {isFlashCorrupt: true}}});
    await app.update();

    replaceRunningImage(app.lock);
    app.lock.dropLink();
    await advanceTimers(10 * SECOND_MS);

    expect(app.getJob()).toBeNull();
  });

  test('is not downgraded by "Try again" without a confirmation', async () => {
    const app = await setUpUpdate({lock: {behavior: {isFlashCorrupt: true}}});
    const failedJob = await app.update();
    replaceRunningImage(app.lock);
    await app.connect();

    await app.runThunk(repeatJob(failedJob));

    expect(app.getJob().phase).toBe('validating');
  });
});

test('an Authentication read that hangs on a reconnect is tried again', async () => {
  const app = await setUpUpdate();
  app.site.phone.interceptCalls({name: 'read', action: 'hang', count: 1});
  app.lock.dropLinkAtPercent(40, 0);

  expect((await app.update()).phase).toBe('done');
});
