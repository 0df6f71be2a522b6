import {planSync} from '../../src/domain/configSync';
import {pickConfig} from '../../src/domain/deviceConfig';
import {findDevice} from '../../src/domain/projectEdits';
import {createMasterChoice} from '../../src/domain/linking';
import {applySync} from '../../src/redux/commissioning/syncThunks';
import {SAMPLE_WAIT_MS} from '../support/lockActions';
import {buildNetworkProject, buildProject} from '../support/projectBuilders';
import {advanceTimers} from '../support/virtualTime';
import {
  buildLinkedProject,
  buildLock,
  startCommissioningStore,
} from './commissioningSupport';

describe('planSync', () => {
  /** The lock equals the planned device except for `lockChanges`. */
  const planWith = (projectData, deviceId, lockChanges, choices, info) => {
    const config = pickConfig(findDevice(projectData, deviceId));
    const lock = buildLock({...config, ...lockChanges}, info);
    return planSync(projectData, deviceId, lock, choices);
  };

  test('limits from different sides that cross are a problem', () => {
    const {problem} = planWith(
      buildProject({name: 'A', underVoltageV: 25}),
      'A',
      {underVoltageV: 19, overVoltageV: 24},
      {underVoltageV: 'project', overVoltageV: 'device'},
    );

    expect(problem.key).toBe('validation.voltageOrder');
  });

  test('a planned limit outside the range of the lock is a problem', () => {
    const {problem} = planWith(
      buildProject({name: 'A'}),
      'A',
      {overVoltageV: 26},
      {overVoltageV: 'project'},
      {maxVoltageV: 26.4},
    );

    expect(problem).toMatchObject({
      field: 'overVoltageV',
      params: {maxVoltageV: 26.4},
    });
  });

  test('taking an address that another slave has names that slave', () => {
    const {problem} = planWith(
      buildNetworkProject(),
      'A',
      {nodeAddress: 2},
      {nodeAddress: 'device'},
    );

    expect(problem).toMatchObject({
      field: 'nodeAddress',
      params: {otherName: 'B'},
    });
  });

  test('a slave role without its address is a problem', () => {
    const {problem} = planWith(
      buildNetworkProject(),
      'A',
      {role: 'standalone', nodeAddress: null},
      {role: 'project', nodeAddress: 'device'},
    );

    expect(problem.field).toBe('nodeAddress');
  });

  test('demoting a master counts the slaves that it loses', () => {
    const plan = planWith(
      buildNetworkProject(),
      'Main',
      {role: 'standalone'},
      {role: 'device'},
    );

    expect(plan).toMatchObject({detachedSlaveCount: 2, problem: null});
  });
});

describe('applySync', () => {
  const startSync = async plannedChanges => {
    const context = await startCommissioningStore([
      buildLinkedProject(plannedChanges),
    ]);
    const seenConfig = context.lock.getConfig();
    return {
      ...context,
      applyChoices: (choices, master = null) =>
        context.runThunk(applySync({seenConfig, choices, master})),
      getWriteCount: () => context.lock.getReceivedFrameCount('writeConfig'),
    };
  };

  test('mixed choices leave the lock and the project with the merged settings', async () => {
    const {applyChoices, lock, getDevice} = await startSync({
      releaseDelayMs: 500,
      autoRelock: true,
    });

    await applyChoices({releaseDelayMs: 'project', autoRelock: 'device'});

    const expected = {releaseDelayMs: 500, autoRelock: false};
    expect(lock.getConfig()).toMatchObject(expected);
    expect(getDevice('Robot cell')).toMatchObject({
      ...expected,
      syncState: 'synced',
    });
  });

  test('the result lists the old and the read-back value of each side', async () => {
    const {applyChoices} = await startSync({
      releaseDelayMs: 500,
      autoRelock: true,
    });

    const {changes} = await applyChoices({
      releaseDelayMs: 'project',
      autoRelock: 'device',
    });

    expect(changes).toEqual([
      {field: 'releaseDelayMs', source: 'project', oldValue: 0, newValue: 500},
      {field: 'autoRelock', source: 'device', oldValue: true, newValue: false},
    ]);
  });

  test('choosing only device values writes nothing and works with the gate open', async () => {
    const {applyChoices, lock, getDevice, getWriteCount} = await startSync({
      releaseDelayMs: 500,
    });
    lock.setGate('open');
    await advanceTimers(SAMPLE_WAIT_MS);

    await applyChoices({releaseDelayMs: 'device'});

    expect(getDevice('Robot cell').releaseDelayMs).toBe(0);
    expect(getWriteCount()).toBe(0);
  });

  test('a change that the user has not seen is not overwritten', async () => {
    const {applyChoices, lock, getWriteCount} = await startSync({
      releaseDelayMs: 500,
    });
    lock.setConfig({inputType: 'ossd'});

    const {error} = await applyChoices({releaseDelayMs: 'project'});

    expect(error.code).toBe('lockConfigChanged');
    expect(getWriteCount()).toBe(0);
  });

  test('a failed write leaves the device choices out of the project', async () => {
    const {applyChoices, lock, getDevice} = await startSync({
      releaseDelayMs: 500,
      autoRelock: true,
    });
    lock.setBehavior({storedConfigOverrides: {releaseDelayMs: 700}});

    await applyChoices({releaseDelayMs: 'project', autoRelock: 'device'});

    expect(getDevice('Robot cell')).toMatchObject({
      autoRelock: true,
      syncState: 'unsynced',
    });
  });

  test('a model mismatch blocks the sync', async () => {
    const {applyChoices, getWriteCount} = await startSync({
      releaseDelayMs: 500,
      model: 'SL-400',
    });

    const {error} = await applyChoices({releaseDelayMs: 'project'});

    expect(error.code).toBe('plannedModelMismatch');
    expect(getWriteCount()).toBe(0);
  });

  describe('for a standalone device that becomes a slave', () => {
    const PLANNED = {role: 'standalone', releaseDelayMs: 500};
    const CHOICES = {
      role: 'device',
      nodeAddress: 'device',
      releaseDelayMs: 'project',
    };

    test('nothing is written without a master', async () => {
      const {applyChoices, getWriteCount} = await startSync(PLANNED);

      const {error} = await applyChoices(CHOICES);

      expect(error.params.problemKey).toBe('validation.masterRequired');
      expect(getWriteCount()).toBe(0);
    });

    test('a new master is added to the project', async () => {
      const {applyChoices, getDevice} = await startSync(PLANNED);
      const master = createMasterChoice('New master');

      await applyChoices(CHOICES, master);

      expect(getDevice('Robot cell').masterId).toBe(master.id);
      expect(getDevice(master.id).role).toBe('master');
    });
  });
});
