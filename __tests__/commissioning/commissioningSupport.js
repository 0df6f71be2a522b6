import {
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {DEFAULT_CONFIG} from '../../src/domain/deviceConfig';
import {findDevice} from '../../src/domain/projectEdits';
import {selectProject} from '../../src/redux/projects/projectsSlice';
import {
  buildProject,
  createMaster,
  createSlave,
} from '../support/projectBuilders';
import {startConnectedStore} from '../support/testStore';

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
export const startCommissioningStore = async (
  projects,
  serial = FIRST_SLAVE_SERIAL,
) => {
  const context = await startConnectedStore({serial, projects});
  const getProject = (projectData = projects[0]) =>
    selectProject(context.store.getState(), projectData.project.id);

  return {
    ...context,
    getProject,
    getDevice: (deviceId, projectData) =>
      findDevice(getProject(projectData), deviceId),
    connect: () => context.connectLock(context.lock),
  };
};
