import {
  FIRST_SLAVE_SERIAL,
  STANDALONE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {createMasterChoice} from '../../src/domain/linking';
import {
  projectChosen,
  selectActiveLink,
} from '../../src/redux/commissioning/commissioningSlice';
import {
  addLockToProject,
  createProjectFromLock,
  linkToPlannedDevice,
  unlinkLock,
} from '../../src/redux/commissioning/linkThunks';
import {
  buildProject,
  createMaster,
  createSlave,
} from '../support/projectBuilders';
import {advanceTimers} from '../support/virtualTime';
import {
  buildLinkedProject,
  startCommissioningStore,
} from './commissioningSupport';

/** Connects to the standalone lock with one project of `devices`. */
const startWithDevices = async (...devices) => {
  const projectData = buildProject(...devices);
  const projectId = projectData.project.id;
  const context = await startCommissioningStore(
    [projectData],
    STANDALONE_SERIAL,
  );
  const linkTo = deviceId =>
    context.runThunk(linkToPlannedDevice({projectId, deviceId}));
  return {...context, projectId, linkTo};
};

describe('linking', () => {
  test('a linked device takes the serial and model and keeps its settings', async () => {
    const {linkTo, getDevice} = await startWithDevices({name: 'A'});

    await linkTo('A');

    expect(getDevice('A')).toMatchObject({
      serial: STANDALONE_SERIAL,
      model: 'SL-600',
      releaseDelayMs: 0,
      syncState: 'unsynced',
    });
  });

  test('a model mismatch blocks the link and names both models', async () => {
    const {linkTo, getDevice} = await startWithDevices({
      name: 'A',
      model: 'SL-400',
    });

    const error = await linkTo('A');

    expect(error.params).toMatchObject({
      plannedModel: 'SL-400',
      lockModel: 'SL-600',
    });
    expect(getDevice('A').serial).toBeNull();
  });

  test('linking to another device leaves the first as it was planned', async () => {
    const {linkTo, getDevice} = await startWithDevices(
      {name: 'A'},
      {name: 'B'},
    );
    await linkTo('A');

    await linkTo('B');

    expect(getDevice('A')).toMatchObject({
      serial: null,
      model: null,
      syncState: 'unknown',
    });
    expect(getDevice('B').serial).toBe(STANDALONE_SERIAL);
  });

  test('a failed test follows the lock to another device', async () => {
    const testFailedAt = '2027-01-08T12:00:00.000Z';
    const {linkTo, getDevice} = await startWithDevices(
      {name: 'A', serial: STANDALONE_SERIAL, testFailedAt},
      {name: 'B'},
    );

    await linkTo('B');

    expect(getDevice('B').testFailedAt).toBe(testFailedAt);
  });

  test('unlinking keeps a model that the planner entered', async () => {
    const {linkTo, runThunk, getDevice} = await startWithDevices({
      name: 'A',
      model: 'SL-600',
    });
    await linkTo('A');

    await runThunk(unlinkLock());

    expect(getDevice('A')).toMatchObject({serial: null, model: 'SL-600'});
  });

  test('an added lock brings its own settings and is synced', async () => {
    const {runThunk, projectId, getProject, lock} = await startWithDevices();

    await runThunk(addLockToProject({projectId, master: null}));

    expect(getProject().devices).toMatchObject([
      {...lock.getConfig(), serial: lock.serial, syncState: 'synced'},
    ]);
  });

  test('a slave whose address is taken is not added', async () => {
    const projectData = buildProject(
      createMaster('Main'),
      createSlave('A', 'Main', 1),
    );
    const {runThunk, getProject} = await startCommissioningStore([projectData]);

    const error = await runThunk(
      addLockToProject({
        projectId: projectData.project.id,
        master: projectData.devices[0],
      }),
    );

    expect(error.params.problemKey).toBe('validation.duplicateAddress');
    expect(getProject().devices).toHaveLength(2);
  });

  test('a project made from a slave gets an unlinked master', async () => {
    const {runThunk, select} = await startCommissioningStore([]);
    const master = createMasterChoice('New master');

    await runThunk(createProjectFromLock({name: 'Line 9', site: '', master}));

    expect(select(selectActiveLink).projectData.devices).toMatchObject([
      {id: master.id, role: 'master', serial: null},
      {masterId: master.id, nodeAddress: 1, serial: FIRST_SLAVE_SERIAL},
    ]);
  });
});

describe('several projects that hold the serial', () => {
  const startWithTwoProjects = async () => {
    const projects = [buildLinkedProject(), buildLinkedProject()];
    const context = await startCommissioningStore(projects);
    return {...context, projectId: projects[1].project.id};
  };

  test('there is no link until the user chooses', async () => {
    const {select} = await startWithTwoProjects();

    expect(select(selectActiveLink)).toBeNull();
  });

  test('the choice survives a reconnect', async () => {
    const {store, select, lock, projectId} = await startWithTwoProjects();
    store.dispatch(projectChosen(projectId));

    lock.dropLink();
    await advanceTimers(5000);

    expect(select(selectActiveLink).projectData.project.id).toBe(projectId);
  });

  test('a new connection asks again', async () => {
    const {store, select, connect, projectId} = await startWithTwoProjects();
    store.dispatch(projectChosen(projectId));

    await connect();

    expect(select(selectActiveLink)).toBeNull();
  });
});
