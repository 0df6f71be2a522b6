import {buildFirmwarePackage} from '../../dev/samplePackages';
import {createSite} from '../../dev/simulator/site';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {isJobFinished} from '../../src/domain/firmwareJob';
import {createI18n} from '../../src/i18n/createI18n';
import {
  selectFirmwareJob,
  selectUpdateProgress,
} from '../../src/redux/firmware/firmwareSlice';
import {installFirmware} from '../../src/redux/firmware/jobThunks';
import {choosePackage} from '../../src/redux/firmware/packageThunks';
import {startStore} from '../support/testStore';
import {advanceTimers, advanceUntil} from '../support/virtualTime';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const IMAGE_SIZE = 64 * 1024;

const FIRMWARE_FRAME_NAMES = [
  'startFirmwareTransfer',
  'firmwareChunk',
  'verifyFirmware',
  'rebootDevice',
];

const i18n = createI18n('en');

export const buildPackage = options =>
  buildFirmwarePackage({imageSize: IMAGE_SIZE, ...options});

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
  const {store, select, runThunk, connectLock} = await startStore({
    site,
    adapters,
  });

  const getJob = () => select(selectFirmwareJob);
  const getProgress = () => select(selectUpdateProgress);
  const progressReports = [];
  store.subscribe(() => {
    if (getProgress() && getProgress() !== progressReports.at(-1)) {
      progressReports.push(getProgress());
    }
  });

  const connect = async (lock = context.lock) => {
    await connectLock(lock);
    Object.assign(context, {lock});
  };

  const choose = async (file = buildPackage()) => {
    const {lock} = context;
    context.image = file.image;
    context.activeImage = {
      slot: lock.state.activeSlot,
      bytes: lock.getRunningImage().bytes.slice(),
    };
    adapters.files.queuePickedFile(file);
    await runThunk(choosePackage());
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
    runThunk,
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
      await advanceTimers(closedMs);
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
