import {
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {DEFAULT_CONFIG} from '../../src/domain/deviceConfig';
import {findDevice} from '../../src/domain/projectEdits';
import {connectDevice} from '../../src/redux/connection/connectionThunks';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {selectProject} from '../../src/redux/projects/projectsSlice';
import {advance, settle} from '../connection/sessionSupport';
import {
  buildProject,
  createMaster,
  createSlave,
  startStore,
} from '../projects/projectTestData';

/** Three telemetry periods, so that at least two samples arrive. */
export const SAMPLE_WAIT_MS = 600;

/** A ConnectedLock for the domain functions. */
export const buildLock = (config, info) => ({
  deviceConfig: {...DEFAULT_CONFIG, name: 'SL-600', ...config},
  deviceInfo: {
    serial: 'SL999999',
    model: 'SL-600',
    minVoltageV: 18,
    maxVoltageV: 30,
    ...info,
  },
});

/** Matches the sample site's network. `robotCell` overrides the first slave. */
export const buildLinkedProject = robotCell =>
  buildProject(
    createMaster('Main gate', {serial: MASTER_SERIAL, releaseDelayMs: 500}),
    createSlave('Robot cell', 'Main gate', 1, {
      serial: FIRST_SLAVE_SERIAL,
      ...robotCell,
    }),
    createSlave('Infeed gate', 'Main gate', 2, {serial: SECOND_SLAVE_SERIAL}),
  );

/** A store that holds `projects` and is connected to the lock `serial`. */
export const startConnectedStore = async (
  projects,
  serial = FIRST_SLAVE_SERIAL,
) => {
  const {store, adapters, site} = await startStore();
  const lock = site.getLock(serial);
  const runThunk = thunk => settle(Promise.resolve(store.dispatch(thunk)));
  const connect = async () => {
    await runThunk(connectDevice({serial, pin: lock.pin}));
    await advance(SAMPLE_WAIT_MS);
  };
  const getProject = (projectData = projects[0]) =>
    selectProject(store.getState(), projectData.project.id);

  for (const projectData of projects) {
    await runThunk(saveProject(projectData));
  }
  await connect();

  return {
    store,
    adapters,
    lock,
    runThunk,
    connect,
    getProject,
    getDevice: (deviceId, projectData) =>
      findDevice(getProject(projectData), deviceId),
    select: selector => selector(store.getState()),
  };
};

/** Opens, closes and locks the gate. `wait` lets telemetry report each. */
export const operateGate = async (lock, wait = advance) => {
  await wait(SAMPLE_WAIT_MS);
  lock.setLockInput(false);
  lock.setGate('open');
  await wait(SAMPLE_WAIT_MS);
  lock.setGate('closed');
  await wait(SAMPLE_WAIT_MS);
  lock.setLockInput(true);
  await wait(SAMPLE_WAIT_MS);
};
