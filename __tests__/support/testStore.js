import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {createSampleSite, MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {connectDevice} from '../../src/redux/connection/connectionThunks';
import {createAppStore} from '../../src/redux/createAppStore';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {startApp} from '../../src/redux/startApp';
import {SAMPLE_WAIT_MS} from './lockActions';
import {advanceTimers, advanceUntilSettled} from './virtualTime';

/**
 * The shipped store over simulated locks and in-memory adapters, not yet
 * started. Pass the `adapters` of an earlier one to restart the app.
 */
export const createTestStore = ({
  site = createSampleSite(),
  adapters = createMemoryAdapters({phone: site.phone}),
} = {}) => {
  const store = createAppStore({
    ...adapters,
    deviceLink: createFakeDeviceLink(site),
  });
  const runThunk = thunk => advanceUntilSettled(store.dispatch(thunk));

  return {
    site,
    adapters,
    store,
    runThunk,
    select: selector => selector(store.getState()),
    /** Resolves once telemetry has arrived. */
    connectLock: async ({serial, pin}) => {
      await runThunk(connectDevice({serial, pin}));
      await advanceTimers(SAMPLE_WAIT_MS);
    },
  };
};

export const startStore = async options => {
  const context = createTestStore(options);
  await context.store.dispatch(startApp());
  return context;
};

/** A store that holds `projects` and connects after `prepareLock(lock)`. */
export const startConnectedStore = async ({
  serial = MASTER_SERIAL,
  projects = [],
  prepareLock,
} = {}) => {
  const context = await startStore();
  for (const projectData of projects) {
    await context.runThunk(saveProject(projectData));
  }
  const lock = context.site.getLock(serial);
  prepareLock?.(lock);
  await context.connectLock(lock);
  return {...context, lock};
};
