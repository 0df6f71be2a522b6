import {createFakeDeviceLink} from '../../../dev/fakeDeviceLink';
import {buildFirmwarePackage} from '../../../dev/samplePackages';
import {createSite} from '../../../dev/simulator/site';
import {createMemoryAdapters} from '../../../dev/standIns/createMemoryAdapters';
import {isJobFinished} from '../../../src/domain/firmwareJob';
import {createI18n} from '../../../src/i18n/createI18n';
import {connectDevice} from '../../../src/redux/connection/connectionThunks';
import {createAppStore} from '../../../src/redux/createAppStore';
import {
  selectFirmwareJob,
  selectUpdateProgress,
} from '../../../src/redux/firmware/firmwareSlice';
import {installFirmware} from '../../../src/redux/firmware/jobThunks';
import {choosePackage} from '../../../src/redux/firmware/packageThunks';
import {startApp} from '../../../src/redux/startApp';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const IMAGE_SIZE = 64 * 1024;

const MAX_JOB_DURATION_MS = 60 * MINUTE_MS;
const FIRMWARE_FRAME_NAMES = [
  'startFirmwareTransfer',
  'firmwareChunk',
  'verifyFirmware',
  'rebootDevice',
];

const i18n = createI18n('en');

export const buildPackage = options =>
  buildFirmwarePackage({imageSize: IMAGE_SIZE, ...options});

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Fires one timer after the other until `isMet` returns true. */
export const advanceUntil = async (isMet, timeoutMs = MAX_JOB_DURATION_MS) => {
  const deadline = Date.now() + timeoutMs;
  await advanceTime(0);
  while (!isMet()) {
    if (Date.now() > deadline || jest.getTimerCount() === 0) {
      throw new Error(`condition not met: ${isMet} timeoutMs=${timeoutMs}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
};

export const advanceUntilSettled = async promise => {
  let isSettled = false;
  const settledPromise = promise.finally(() => {
    isSettled = true;
  });
  await advanceUntil(() => isSettled);
  return settledPromise;
};

export const countFirmwareFrames = lock =>
  FIRMWARE_FRAME_NAMES.reduce(
    (sum, name) => sum + lock.getReceivedFrameCount(name),
    0,
  );

const isEqualBytes = (left, right) => Buffer.compare(left, right) === 0;

/** Asserts what must hold after every job, whatever went wrong in it. */
const expectInvariants = ({job, lock, adapters, activeImage, image}) => {
  const runningImage = lock.getRunningImage();
  if (job.phase === 'done') {
    expect(isEqualBytes(runningImage.bytes, image)).toBe(true);
    expect(lock.state.bootState).toBe('confirmed');
  } else {
    expect(job.phase).toBe('failed');
    expect(job.failedPhase).not.toBeNull();
    expect(job.error).not.toBe('unexpected');
    expect(i18n.exists(`errors.${job.error}.message`)).toBe(true);
  }
  if (job.error === 'firmwareResultUnknown') {
    expect(job.runningVersion).toBeNull();
  } else {
    expect(job.runningVersion).toBe(runningImage.version);
  }
  expect(
    isEqualBytes(lock.state.slots[activeImage.slot].bytes, activeImage.bytes),
  ).toBe(true);
  expect(adapters.keepAwake.isActive).toBe(false);
};

/** Starts the app's store without a screen and without a connection. */
const openApp = async context => {
  const {site, adapters} = context;
  const store = createAppStore({
    ...adapters,
    deviceLink: createFakeDeviceLink(site),
  });
  await store.dispatch(startApp());

  const select = selector => selector(store.getState());
  const getJob = () => select(selectFirmwareJob);
  const getProgress = () => select(selectUpdateProgress);
  const progressReports = [];
  store.subscribe(() => {
    if (getProgress() && getProgress() !== progressReports.at(-1)) {
      progressReports.push(getProgress());
    }
  });

  const run = thunk => advanceUntilSettled(store.dispatch(thunk));

  const connect = async (lock = context.lock) => {
    await run(connectDevice({serial: lock.serial, pin: lock.pin}));
    Object.assign(context, {lock});
    await advanceTime(400);
  };

  const choose = async (file = buildPackage()) => {
    const {lock} = context;
    context.image = file.image;
    context.activeImage = {
      slot: lock.state.activeSlot,
      bytes: lock.getRunningImage().bytes.slice(),
    };
    adapters.files.queuePickedFile(file);
    await run(choosePackage());
    return getJob();
  };

  const install = options => {
    store.dispatch(installFirmware(options));
  };

  /** Runs the job to its end, checks the invariants and returns the job. */
  const finish = async () => {
    await advanceUntil(() => isJobFinished(getJob()));
    expectInvariants({...context, job: getJob()});
    return getJob();
  };

  const start = async (file, options) => {
    await choose(file);
    install(options);
  };

  return {
    ...context,
    store,
    progressReports,
    select,
    run,
    getJob,
    getProgress,
    connect,
    choose,
    install,
    start,
    finish,
    update: async (file, options) => {
      await start(file, options);
      return finish();
    },
    advanceToPercent: percent =>
      advanceUntil(() => getJob().progress >= percent),
    advanceToActivity: activity =>
      advanceUntil(() => getProgress()?.activity === activity),
    /** Ends the process, and starts the app again on the same storage. */
    reopenApp: async (closedMs = 0) => {
      site.closeApp();
      // The old store's timers live on here, so it loses its storage instead.
      const storageCopy = createMemoryAdapters({phone: site.phone});
      await storageCopy.keyValueStore.setMany(
        Object.fromEntries(adapters.keyValueStore.entries),
      );
      storageCopy.files.storedFiles = new Map(adapters.files.storedFiles);
      await advanceTime(closedMs);
      return openApp({...context, adapters: storageCopy});
    },
  };
};

/** An app that is connected to one lock in standby, which runs 2.3.1. */
export const setUpUpdate = async ({lock: lockOptions, phone} = {}) => {
  const site = createSite({
    locks: [{isLockInputOn: false, ...lockOptions}],
    phone,
  });
  const app = await openApp({
    site,
    lock: site.locks[0],
    adapters: createMemoryAdapters({phone: site.phone}),
  });
  await app.connect();
  return app;
};
