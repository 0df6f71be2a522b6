import {signOffDevice} from '../../dev/sampleProjects';
import {
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {deriveDeviceStatuses} from '../../src/domain/deviceStatus';
import {findDevice} from '../../src/domain/projectEdits';
import {STATUS} from '../../src/protocol/constants';
import {
  openTestStep,
  signOffDevice as signOffConnectedLock,
} from '../../src/redux/commissioning/wizardThunks';
import {
  readDeviceConfig,
  readNodes,
} from '../../src/redux/deviceWrite/deviceReadThunks';
import {
  writeDeviceConfig,
  writeDeviceNodeTable,
} from '../../src/redux/deviceWrite/deviceWriteThunks';
import {selectProject} from '../../src/redux/projects/projectsSlice';
import {operateGate, SAMPLE_WAIT_MS} from '../support/lockActions';
import {startStore} from '../support/testStore';
import {advanceTimers} from '../support/virtualTime';
import {
  buildLinkedProject,
  startCommissioningStore,
} from './commissioningSupport';
import {SIGN_OFF_FIELDS} from './wizardSupport';

describe('syncState', () => {
  test('connecting updates it in every project that holds the lock', async () => {
    const projects = [
      buildLinkedProject(),
      buildLinkedProject({releaseDelayMs: 200}),
    ];

    const {getDevice} = await startCommissioningStore(projects);

    expect(getDevice('Robot cell', projects[0]).syncState).toBe('synced');
    expect(getDevice('Robot cell', projects[1]).syncState).toBe('unsynced');
  });

  test('a differing read makes it unsynced without modifying the project date', async () => {
    const {lock, runThunk, getProject, getDevice} =
      await startCommissioningStore([buildLinkedProject()]);
    const {updatedAt} = getProject().project;
    lock.setConfig({autoRelock: true});

    await runThunk(readDeviceConfig());

    expect(getDevice('Robot cell').syncState).toBe('unsynced');
    expect(getProject().project.updatedAt).toBe(updatedAt);
  });

  test('a refused write makes it unsynced although the read-back matches', async () => {
    const {lock, runThunk, getDevice} = await startCommissioningStore([
      buildLinkedProject(),
    ]);
    lock.setWriteAckStatus(STATUS.storageFailure);

    await runThunk(writeDeviceConfig(lock.getConfig()));

    expect(getDevice('Robot cell').syncState).toBe('unsynced');
  });

  test('it is stored as unsynced before a write is answered', async () => {
    const {store, adapters, lock, getProject} = await startCommissioningStore([
      buildLinkedProject(),
    ]);
    lock.setBehavior({requestDelaysMs: {writeConfig: 2000}});
    store.dispatch(writeDeviceConfig({...lock.getConfig(), autoRelock: true}));
    await advanceTimers(1000);

    const restarted = await startStore({adapters});

    expect(
      findDevice(
        selectProject(restarted.store.getState(), getProject().project.id),
        'Robot cell',
      ).syncState,
    ).toBe('unsynced');
  });

  test('a write that is never sent leaves it synced', async () => {
    const {lock, runThunk, getDevice} = await startCommissioningStore([
      buildLinkedProject(),
    ]);
    lock.setGate('open');
    await advanceTimers(SAMPLE_WAIT_MS);

    await runThunk(writeDeviceConfig({...lock.getConfig(), autoRelock: true}));

    expect(getDevice('Robot cell').syncState).toBe('synced');
  });
});

describe('a node table write', () => {
  const FIRST_NODE = {serial: FIRST_SLAVE_SERIAL, nodeAddress: 1};
  const SECOND_NODE = {serial: SECOND_SLAVE_SERIAL, nodeAddress: 2};

  /** The master's table is empty, and "Robot cell" holds its planned settings. */
  const getSyncStateAfterWrite = async table => {
    const {lock, runThunk, getDevice} = await startCommissioningStore(
      [buildLinkedProject({syncState: 'synced'})],
      MASTER_SERIAL,
    );
    lock.update({nodeTable: []});
    await runThunk(writeDeviceNodeTable(table, await runThunk(readNodes())));
    return getDevice('Robot cell').syncState;
  };

  test('a slave that is attached at its planned address stays synced', async () => {
    expect(await getSyncStateAfterWrite([FIRST_NODE])).toBe('synced');
  });

  test('a slave that is attached at another address becomes unsynced', async () => {
    expect(
      await getSyncStateAfterWrite([{...FIRST_NODE, nodeAddress: 9}]),
    ).toBe('unsynced');
  });

  test('a slave that the table leaves out becomes unsynced', async () => {
    expect(await getSyncStateAfterWrite([SECOND_NODE])).toBe('unsynced');
  });
});

describe('the firmware of a signed-off lock', () => {
  const startSignedOff = async recordChanges => {
    const plan = buildLinkedProject();
    const [record] = signOffDevice(
      plan,
      findDevice(plan, 'Robot cell'),
    ).commissioning;
    const context = await startCommissioningStore([
      {...plan, commissioning: [{...record, ...recordChanges}]},
    ]);
    const {lock, connect, getProject} = context;
    return {
      ...context,
      updateFirmware: () => {
        lock.update({
          slots: {A: {...lock.getRunningImage(), version: '2.4.0'}},
        });
        return connect();
      },
      getStatusOnOtherPhone: () =>
        deriveDeviceStatuses(getProject(), {})['Robot cell'],
    };
  };

  test('the tested version keeps the sign-off', async () => {
    const {getStatusOnOtherPhone} = await startSignedOff();

    expect(getStatusOnOtherPhone()).toBe('signedOff');
  });

  test('an update needs a retest on a phone that never saw the lock', async () => {
    const {updateFirmware, getStatusOnOtherPhone} = await startSignedOff();

    await updateFirmware();

    expect(getStatusOnOtherPhone()).toBe('retestNeeded');
  });

  test('an update needs a retest although the record has no version', async () => {
    const {updateFirmware, getStatusOnOtherPhone} = await startSignedOff({
      firmwareVersion: null,
    });

    await updateFirmware();

    expect(getStatusOnOtherPhone()).toBe('retestNeeded');
  });

  test('a new sign-off covers the update', async () => {
    const {store, lock, runThunk, updateFirmware, getStatusOnOtherPhone} =
      await startSignedOff();
    await updateFirmware();
    store.dispatch(openTestStep());
    await operateGate(lock);

    await runThunk(signOffConnectedLock(SIGN_OFF_FIELDS));

    expect(getStatusOnOtherPhone()).toBe('signedOff');
  });
});
