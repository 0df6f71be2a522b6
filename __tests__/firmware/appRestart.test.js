import {isResumable} from '../../src/domain/firmwareJob';
import {
  selectHasStorageFailed,
  selectInterruptedSerial,
  selectLastPackage,
  selectUnresolvedJob,
} from '../../src/redux/firmware/firmwareSlice';
import {
  discardUnresolvedJob,
  repeatJob,
} from '../../src/redux/firmware/jobThunks';
import {reusePackage} from '../../src/redux/firmware/packageThunks';
import {advanceTimers} from '../support/virtualTime';
import {
  MINUTE_MS,
  SECOND_MS,
  buildPackage,
  countFirmwareFrames,
  setUpUpdate,
} from './updateSupport';

const IMAGE_SIZE = 256 * 1024;

const closeAt60Percent = async closedMs => {
  const app = await setUpUpdate();
  await app.start(buildPackage({imageSize: IMAGE_SIZE}));
  await app.advanceToPercent(60);
  return app.reopenApp(closedMs);
};

const closeInReboot = async (behavior, closedMs) => {
  const app = await setUpUpdate({lock: {behavior}});
  await app.start();
  await app.advanceToActivity('restarting');
  await advanceTimers(500);
  return app.reopenApp(closedMs);
};

const continueJob = async app => {
  await app.connect();
  await app.runThunk(repeatJob(app.select(selectUnresolvedJob)));
  return app.finish();
};

describe('an app that was closed at 60%', () => {
  test('offers the job again within 5 minutes', async () => {
    const app = await closeAt60Percent(4 * MINUTE_MS);

    expect(app.select(selectInterruptedSerial)).toBe(app.lock.serial);
    expect(isResumable(app.select(selectUnresolvedJob), Date.now())).toBe(true);
  });

  test("resumes from the lock's offset without a file pick", async () => {
    const app = await closeAt60Percent(4 * MINUTE_MS);
    const {nextOffset} = app.lock.state.transfer;

    expect((await continueJob(app)).phase).toBe('done');
    expect(app.progressReports.at(-1).resume.offset).toBe(nextOffset);
  });

  test('starts from 0 after more than 5 minutes', async () => {
    const app = await closeAt60Percent(6 * MINUTE_MS);

    expect((await continueJob(app)).phase).toBe('done');
    expect(app.progressReports.at(-1).resume).toBeNull();
  });

  test('sends nothing until the user continues', async () => {
    const app = await closeAt60Percent(SECOND_MS);
    const frameCount = countFirmwareFrames(app.lock);

    await app.connect();
    await advanceTimers(10 * SECOND_MS);

    expect(countFirmwareFrames(app.lock)).toBe(frameCount);
  });

  test('does not offer the job to another lock', async () => {
    const app = await closeAt60Percent(SECOND_MS);

    await app.connect(app.site.addLock({serial: 'SL000002'}));

    expect(app.select(selectUnresolvedJob)).toBeNull();
  });

  test('asks for the file if its copy is damaged', async () => {
    const app = await closeAt60Percent(SECOND_MS);
    app.adapters.files.storedFiles.forEach(bytes => bytes.fill(0, 500, 600));

    expect((await continueJob(app)).error).toBe('firmwareCopyMissing');
  });

  test('forgets a discarded job for good', async () => {
    const app = await closeAt60Percent(SECOND_MS);
    await app.runThunk(discardUnresolvedJob(app.lock.serial));

    const reopenedApp = await app.reopenApp();

    expect(reopenedApp.select(selectInterruptedSerial)).toBeNull();
  });
});

describe('an app that was closed during the reboot', () => {
  test('reports an unknown result until it connects', async () => {
    const app = await closeInReboot({}, MINUTE_MS);

    expect(app.select(selectUnresolvedJob).error).toBe('firmwareResultUnknown');
  });

  test('shows done on the next connection', async () => {
    const app = await closeInReboot({}, MINUTE_MS);

    await app.connect();

    expect((await app.finish()).phase).toBe('done');
  });

  test('shows a revert on the next connection', async () => {
    const app = await closeInReboot({isSelfTestFailing: true}, MINUTE_MS);

    await app.connect();

    expect((await app.finish()).error).toBe('firmwareReverted');
  });

  test('waits for a self-test that is still running', async () => {
    const app = await closeInReboot(
      {selfTestDurationMs: 30 * SECOND_MS},
      5 * SECOND_MS,
    );

    await app.connect();

    expect(app.getJob().phase).toBe('rebooting');
    expect((await app.finish()).phase).toBe('done');
  });
});

test('a finished job is not offered after a restart', async () => {
  const app = await setUpUpdate();
  await app.update();

  const reopenedApp = await app.reopenApp();

  expect(reopenedApp.select(selectInterruptedSerial)).toBeNull();
});

test('the last package is validated for the next lock after a restart', async () => {
  const app = await setUpUpdate();
  await app.update();
  const reopenedApp = await app.reopenApp();
  await reopenedApp.connect(app.site.addLock({serial: 'SL000002'}));

  await reopenedApp.runThunk(
    reusePackage(reopenedApp.select(selectLastPackage)),
  );

  expect(reopenedApp.getJob()).toMatchObject({
    phase: 'validating',
    serial: 'SL000002',
    toVersion: '2.4.0',
  });
});

test('unreadable stored records do not keep the app from updating', async () => {
  const app = await setUpUpdate();
  await app.adapters.keyValueStore.setMany({
    firmwareJobs: '[{"phase":',
    firmwarePackage: '7',
  });
  const reopenedApp = await app.reopenApp();
  await reopenedApp.connect();

  expect((await reopenedApp.update()).phase).toBe('done');
});

test('a full phone is reported and does not stop the update', async () => {
  const app = await setUpUpdate();
  app.adapters.files.failsWrites = true;
  app.adapters.keyValueStore.failsWrites = true;

  expect((await app.update()).phase).toBe('done');
  expect(app.select(selectHasStorageFailed)).toBe(true);
});
