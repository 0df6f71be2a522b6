import {reconnectDevice} from '../../src/redux/connection/connectionThunks';
import {selectInterruptedSerial} from '../../src/redux/firmware/firmwareSlice';
import {checkResult} from '../../src/redux/firmware/jobThunks';
import {advanceTimers, advanceUntil} from '../support/virtualTime';
import {SECOND_MS, buildPackage, setUpUpdate} from './updateSupport';

const setUpWithBehavior = behavior => setUpUpdate({lock: {behavior}});

test.each([
  [{isFlashCorrupt: true}, 'firmwareFlashCorrupted'],
  [{isImageRejected: true}, 'firmwareImageRejected'],
])('%j fails in verifying as %s, without a reboot', async (behavior, error) => {
  const app = await setUpWithBehavior(behavior);

  expect(await app.update()).toMatchObject({error, failedPhase: 'verifying'});
  expect(app.lock.getReceivedFrameCount('rebootDevice')).toBe(0);
});

test('a Verify that succeeds with another hash fails the job', async () => {
  const app = await setUpUpdate();
  app.lock.interceptFrames({
    direction: 'toLock',
    name: 'verifyFirmware',
    action: 'drop',
    onMatch: ({requestId}) =>
      app.lock.sendFrame({
        type: 0x12,
        payload: Uint8Array.of(requestId, 0, ...new Uint8Array(32)),
      }),
  });

  expect((await app.update()).error).toBe('firmwareFlashCorrupted');
  expect(app.lock.getReceivedFrameCount('rebootDevice')).toBe(0);
});

test('a refused Reboot fails in rebooting with the old version running', async () => {
  const app = await setUpUpdate();
  await app.start();
  await app.advanceToActivity('verifying');

  app.lock.setLockInput(true);

  expect(await app.finish()).toMatchObject({
    error: 'firmwareLeftStandby',
    failedPhase: 'rebooting',
    runningVersion: '2.3.1',
  });
});

test('a disconnect before the Reboot response and 30 s of silence stay in rebooting', async () => {
  const app = await setUpWithBehavior({
    rebootDelayMs: 0,
    rebootDurationMs: 30 * SECOND_MS,
  });

  const job = await app.update();

  const phases = app.progressReports.map(({phase}) => phase);
  expect(new Set(phases.slice(phases.indexOf('rebooting')))).toEqual(
    new Set(['rebooting']),
  );
  expect(job.phase).toBe('done');
});

test('the job is not done while the new image is on trial', async () => {
  const app = await setUpWithBehavior({selfTestDurationMs: 20 * SECOND_MS});
  await app.start();

  await app.advanceToActivity('selfTest');
  await advanceTimers(10 * SECOND_MS);

  expect(app.getJob().phase).toBe('rebooting');
});

test('a self-test that outlasts the wait is resolved by checking again', async () => {
  const app = await setUpWithBehavior({selfTestDurationMs: 150 * SECOND_MS});
  expect((await app.update()).error).toBe('firmwareResultUnknown');
  await advanceTimers(60 * SECOND_MS);

  await app.runThunk(checkResult());

  expect((await app.finish()).phase).toBe('done');
});

test.each(['2.4.0', '2.3.1'])(
  'version %s that fails its self-test is reported as reverted',
  async version => {
    const app = await setUpWithBehavior({isSelfTestFailing: true});

    const job = await app.update(buildPackage({version}), {isConfirmed: true});

    expect(job).toMatchObject({
      error: 'firmwareReverted',
      errorParams: {version: '2.3.1'},
      failedPhase: 'rebooting',
    });
  },
);

test('an earlier revert is not mistaken for the result of the next job', async () => {
  const app = await setUpUpdate({lock: {bootState: 'reverted'}});
  app.lock.interceptFrames({
    direction: 'toLock',
    name: 'rebootDevice',
    action: 'drop',
    count: 1,
  });

  expect((await app.update()).phase).toBe('done');
});

test('a lock that ignores every Reboot fails the job', async () => {
  const app = await setUpUpdate();
  app.lock.interceptFrames({
    direction: 'toLock',
    name: 'rebootDevice',
    action: 'drop',
  });

  expect((await app.update()).error).toBe('firmwareNoProgress');
});

describe('a lock that never returns after the reboot', () => {
  const reconnectLater = async app => {
    app.lock.setBehavior({staysOfflineAfterReboot: false});
    app.lock.setInRange(true);
    app.store.dispatch(reconnectDevice());
    await advanceUntil(() => app.select(selectInterruptedSerial) === null);
  };

  test('fails the job after 120 s with an unknown result', async () => {
    const app = await setUpWithBehavior({staysOfflineAfterReboot: true});
    await app.start();
    await app.advanceToActivity('restarting');
    const rebootedAt = Date.now();

    expect((await app.finish()).error).toBe('firmwareResultUnknown');
    expect(Math.round((Date.now() - rebootedAt) / SECOND_MS)).toBe(120);
  });

  test('resolves to done on the next connection', async () => {
    const app = await setUpWithBehavior({staysOfflineAfterReboot: true});
    await app.update();

    await reconnectLater(app);

    expect((await app.finish()).phase).toBe('done');
  });

  test('resolves to reverted on the next connection', async () => {
    const app = await setUpWithBehavior({
      staysOfflineAfterReboot: true,
      isSelfTestFailing: true,
    });
    await app.update();

    await reconnectLater(app);

    expect((await app.finish()).error).toBe('firmwareReverted');
  });

  test('resolves to not installed if it never got the Reboot', async () => {
    const app = await setUpUpdate();
    app.lock.interceptFrames({
      direction: 'toLock',
      name: 'rebootDevice',
      action: 'dropLink',
      downMs: 200 * SECOND_MS,
    });
    await app.update();

    await reconnectLater(app);

    expect((await app.finish()).error).toBe('firmwareNotInstalled');
  });
});
