import {strToU8, zipSync} from 'fflate';

import {disconnectDevice} from '../../src/redux/connection/connectionThunks';
import {
  jobClosed,
  selectLastPackage,
} from '../../src/redux/firmware/firmwareSlice';
import {
  choosePackage,
  reusePackage,
} from '../../src/redux/firmware/packageThunks';
import {advanceTimers} from '../support/virtualTime';
import {
  IMAGE_SIZE,
  SECOND_MS,
  buildPackage,
  countFirmwareFrames,
  setUpUpdate,
} from './updateSupport';

const OVER_LIMIT_BYTE_COUNT = 16 * 1024 * 1024 + 1;

const createFile = bytes => ({name: 'package.zip', bytes});

describe('a defective package', () => {
  test.each([
    [
      'a wrong sha256',
      'firmwareChecksumMismatch',
      () => buildPackage({manifest: {sha256: '0'.repeat(64)}}),
    ],
    ['a wrong model', 'firmwareWrongModel', () => buildPackage({model: 'X-1'})],
    [
      'a raw .bin',
      'firmwareNotArchive',
      () => createFile(buildPackage().image),
    ],
    ['an empty archive', 'firmwareArchiveEmpty', () => createFile(zipSync({}))],
    [
      'a truncated archive',
      'firmwareArchiveDamaged',
      () => createFile(buildPackage().bytes.slice(0, 30000)),
    ],
    [
      'a missing manifest field',
      'firmwareFieldMissing',
      () => buildPackage({manifest: {model: undefined}}),
    ],
    [
      'a newer formatVersion',
      'firmwareFormatTooNew',
      () => buildPackage({manifest: {formatVersion: 2}}),
    ],
    [
      'an archive over the limit',
      'fileTooLarge',
      () => createFile(new Uint8Array(OVER_LIMIT_BYTE_COUNT)),
    ],
    [
      'an image over slotSize',
      'firmwareImageExceedsSlot',
      () => buildPackage({imageSize: IMAGE_SIZE + 1}),
    ],
  ])(
    'with %s fails in validating as %s, and no firmware frame is sent',
    async (_, error, buildFile) => {
      const app = await setUpUpdate({lock: {slotSize: IMAGE_SIZE}});

      const job = await app.update(buildFile());

      expect(job).toMatchObject({failedPhase: 'validating', error});
      expect(countFirmwareFrames(app.lock)).toBe(0);
    },
  );

  test('does not replace the last valid package', async () => {
    const app = await setUpUpdate();
    await app.choose(buildPackage());

    await app.choose(buildPackage({model: 'X-1'}));

    expect(app.select(selectLastPackage).model).toBe('SL-600');
  });
});

test('an image that exactly fills the slot is installed', async () => {
  const app = await setUpUpdate({lock: {slotSize: IMAGE_SIZE}});

  expect((await app.update()).phase).toBe('done');
});

test('a package made by macOS or Windows installs like a clean one', async () => {
  const app = await setUpUpdate();

  const job = await app.update(
    buildPackage({
      directory: 'release/',
      manifestPrefix: '\uFEFF',
      manifest: {sha256: buildPackage().sha256.toUpperCase()},
      extraEntries: {'__MACOSX/release/._manifest.json': strToU8('metadata')},
    }),
  );

  expect(job.phase).toBe('done');
});

describe('a missing precondition', () => {
  const PRECONDITIONS = [
    ['19.9 V', lock => lock.setVoltage(19.9), lock => lock.setVoltage(20)],
    [
      'a lock that is not in standby',
      lock => lock.setLockInput(true),
      lock => lock.setLockInput(false),
    ],
    [
      'stale telemetry',
      lock => lock.setBehavior({isTelemetryPaused: true}),
      lock => lock.setBehavior({isTelemetryPaused: false}),
    ],
  ];

  test.each(PRECONDITIONS)('%s blocks Install', async (_, applyFault) => {
    const app = await setUpUpdate();
    applyFault(app.lock);
    await advanceTimers(2 * SECOND_MS);

    await app.start();
    await advanceTimers(5 * SECOND_MS);

    expect(app.getJob().phase).toBe('validating');
    expect(countFirmwareFrames(app.lock)).toBe(0);
  });

  test.each(PRECONDITIONS)(
    '%s stops blocking Install once it is cured',
    async (_, applyFault, cureFault) => {
      const app = await setUpUpdate();
      applyFault(app.lock);
      await advanceTimers(2 * SECOND_MS);
      await app.choose();

      cureFault(app.lock);
      await advanceTimers(SECOND_MS);
      app.install();

      expect((await app.finish()).phase).toBe('done');
    },
  );
});

describe.each([
  ['an older version', '2.10.0', '2.9.0'],
  ['the same version with another hash', '2.3.1', '2.3.1'],
])('%s', (_, firmwareVersion, version) => {
  test('is not installed without confirmation', async () => {
    const app = await setUpUpdate({lock: {firmwareVersion}});

    await app.start(buildPackage({version}));
    await advanceTimers(5 * SECOND_MS);

    expect(countFirmwareFrames(app.lock)).toBe(0);
  });

  test('is installed after confirmation', async () => {
    const app = await setUpUpdate({lock: {firmwareVersion}});

    const job = await app.update(buildPackage({version}), {isConfirmed: true});

    expect(job.phase).toBe('done');
  });
});

test('2.10.0 replaces 2.9.0 without confirmation', async () => {
  const app = await setUpUpdate({lock: {firmwareVersion: '2.9.0'}});

  const job = await app.update(buildPackage({version: '2.10.0'}));

  expect(job.phase).toBe('done');
});

test('the running image is never sent again', async () => {
  const file = buildPackage();
  const app = await setUpUpdate({lock: {image: file.image}});

  await app.start(file, {isConfirmed: true});
  await advanceTimers(5 * SECOND_MS);

  expect(countFirmwareFrames(app.lock)).toBe(0);
});

test('a job that was cancelled sends nothing after a reconnect', async () => {
  const app = await setUpUpdate();
  await app.choose();

  app.store.dispatch(jobClosed());
  app.lock.dropLink();
  await advanceTimers(10 * SECOND_MS);
  app.install();
  await advanceTimers(10 * SECOND_MS);

  expect(app.lock.isAuthenticated()).toBe(true);
  expect(countFirmwareFrames(app.lock)).toBe(0);
});

test('Cancel while the package is being read leaves no job', async () => {
  const app = await setUpUpdate();
  app.adapters.files.queuePickedFile(buildPackage());
  app.store.dispatch(choosePackage());
  await advanceTimers(1);

  app.store.dispatch(jobClosed());
  await advanceTimers(SECOND_MS);

  expect(app.getJob()).toBeNull();
});

test('Cancel has no effect once the transfer has begun', async () => {
  const app = await setUpUpdate();
  await app.start();

  app.store.dispatch(jobClosed());

  expect((await app.finish()).phase).toBe('done');
});

test('Install pressed twice runs one job', async () => {
  const app = await setUpUpdate();

  await app.start();
  app.install();
  await app.finish();

  expect(app.lock.getReceivedFrameCount('startFirmwareTransfer')).toBe(1);
});

describe('with a second lock', () => {
  const switchToOtherLock = async (app, options) => {
    const lock = app.site.addLock({
      serial: 'SL000002',
      isLockInputOn: false,
      ...options,
    });
    app.store.dispatch(disconnectDevice());
    await app.connect(lock);
    return lock;
  };

  test('a job that was validated for the first lock is not installed', async () => {
    const app = await setUpUpdate();
    await app.choose();
    const otherLock = await switchToOtherLock(app);

    app.install();
    await advanceTimers(5 * SECOND_MS);

    expect(countFirmwareFrames(otherLock)).toBe(0);
  });

  test('the last package is validated again', async () => {
    const app = await setUpUpdate();
    await app.choose();
    await switchToOtherLock(app, {model: 'SL-400'});

    await app.runThunk(reusePackage(app.select(selectLastPackage)));

    expect(app.getJob().error).toBe('firmwareWrongModel');
  });
});
