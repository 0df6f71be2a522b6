import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {APP_VERSION} from '../../src/domain/appVersion';
import {
  findMasterToCheck,
  findNextDevice,
} from '../../src/domain/commissioningProgress';
import {deriveDeviceStatuses} from '../../src/domain/deviceStatus';
import {updateDevice} from '../../src/domain/projectEdits';
import {
  selectHasTestPassed,
  selectNextDeviceId,
  selectRestartReason,
  selectWizardStep,
} from '../../src/redux/commissioning/commissioningSlice';
import {
  openTestStep,
  signOffDevice,
} from '../../src/redux/commissioning/wizardThunks';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {selectSettings} from '../../src/redux/settings/settingsSlice';
import {openGateWithStuckOutput, operateGate} from '../support/lockActions';
import {
  buildNetworkProject,
  buildProject,
  createMaster,
} from '../support/projectBuilders';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';
import {passTest, SIGN_OFF_FIELDS, startTestStep} from './wizardSupport';

describe('the sign-off', () => {
  test('the record holds the lock, its read-back settings and the results', async () => {
    const {signOff, getRecords, lock} = await passTest();

    await signOff();

    expect(getRecords()).toMatchObject([
      {
        ...SIGN_OFF_FIELDS,
        deviceConfigId: 'Robot cell',
        serial: lock.serial,
        model: 'SL-600',
        firmwareVersion: '2.3.1',
        appVersion: APP_VERSION,
        configSnapshot: lock.getConfig(),
        testResults: {gateOpen: true, gateClose: true, lock: true},
      },
    ]);
  });

  test('a device that was imported with its serial takes the model', async () => {
    const {signOff, getDevice} = await passTest();

    await signOff();

    expect(getDevice('Robot cell').model).toBe('SL-600');
  });

  test('the technician is remembered', async () => {
    const {signOff, select} = await passTest();

    await signOff();

    expect(select(selectSettings).technicianName).toBe('Sample technician');
  });

  test('the next device is remembered for the next connection', async () => {
    const {signOff, connect, select} = await passTest();
    await signOff();

    await connect();

    expect(select(selectNextDeviceId)).toBe('Infeed gate');
  });

  test('a double press stores one record', async () => {
    const {store, getRecords} = await passTest();
    const pressSignOff = () => store.dispatch(signOffDevice(SIGN_OFF_FIELDS));

    await advanceUntilSettled(Promise.all([pressSignOff(), pressSignOff()]));

    expect(getRecords()).toHaveLength(1);
  });

  test('an unfinished test cannot be signed off', async () => {
    const {signOff, getRecords} = await startTestStep();

    await signOff();

    expect(getRecords()).toEqual([]);
  });

  test.each([
    [
      'the settings of the lock',
      'settingsChanged',
      ({lock}) => lock.setConfig({releaseDelayMs: 900}),
    ],
    [
      'the planned settings',
      'settingsChanged',
      ({runThunk, getProject}) =>
        runThunk(
          saveProject(
            updateDevice(getProject(), 'Robot cell', {autoRelock: true}),
          ),
        ),
    ],
    [
      'the firmware image',
      'firmwareChanged',
      ({lock}) =>
        lock.update({
          slots: {A: {...lock.getRunningImage(), sha256: '0'.repeat(64)}},
        }),
    ],
  ])('a change of %s invalidates the test', async (_, reason, applyChange) => {
    const context = await passTest();
    await applyChange(context);

    await context.signOff();

    expect(context.getRecords()).toEqual([]);
    expect(context.select(selectWizardStep)).toBe('apply');
    expect(context.select(selectRestartReason)).toBe(reason);
  });

  test('a lock that cannot be read gives an error and keeps the test', async () => {
    const {signOff, lock, getRecords, select} = await passTest();
    lock.interceptFrames({
      direction: 'toPhone',
      name: 'readConfig',
      action: 'drop',
    });

    const error = await signOff();

    expect(error.code).toBe('requestTimeout');
    expect(getRecords()).toEqual([]);
    expect(select(selectHasTestPassed)).toBe(true);
  });

  test('a master without slaves cannot be signed off', async () => {
    const projectData = buildProject(
      createMaster('Main gate', {serial: MASTER_SERIAL, releaseDelayMs: 500}),
    );
    const {signOff, getRecords} = await passTest(projectData, MASTER_SERIAL);

    const error = await signOff();

    expect(error.code).toBe('signOffIncompleteNetwork');
    expect(getRecords()).toEqual([]);
  });
});

describe('a signed-off lock that fails a later test', () => {
  const failRetest = async () => {
    const context = await passTest();
    await context.signOff();
    context.store.dispatch(openTestStep());
    openGateWithStuckOutput(context.lock);
    await advanceTimers(2000);
    const getStatus = () =>
      deriveDeviceStatuses(context.getProject(), {})['Robot cell'];
    return {...context, getStatus};
  };

  test('it needs a retest', async () => {
    const {getStatus} = await failRetest();

    expect(getStatus()).toBe('retestNeeded');
  });

  test('a new sign-off restores its status', async () => {
    const {store, lock, signOff, getStatus} = await failRetest();
    lock.setBehavior({isOutputStuckOn: false});
    lock.setGate('closed');
    store.dispatch(openTestStep());
    await operateGate(lock);

    await signOff();

    expect(getStatus()).toBe('signedOff');
  });
});

describe('findNextDevice', () => {
  const DEVICES = ['A', 'B', 'C', 'D'].map(id => ({id}));

  test('it wraps around past devices that need or allow no sign-off', () => {
    const statuses = {
      A: 'incompleteNetwork',
      B: 'retestNeeded',
      D: 'signedOff',
    };

    expect(findNextDevice(DEVICES, statuses, 'C').id).toBe('B');
  });

  test('it returns null when every other device is signed off', () => {
    const statuses = {A: 'signedOff', B: 'signedOff', D: 'signedOff'};

    expect(findNextDevice(DEVICES, statuses, 'C')).toBeNull();
  });
});

describe('findMasterToCheck', () => {
  const {devices} = buildNetworkProject();
  const [master, slave, , standalone] = devices;
  const SIGNED_OFF = {A: 'signedOff', B: 'signedOff', Hatch: 'signedOff'};

  test('the last slave of a network names its master', () => {
    expect(findMasterToCheck(devices, SIGNED_OFF, slave)).toBe(master);
  });

  test('a slave names no master while another slave is open', () => {
    expect(
      findMasterToCheck(devices, {...SIGNED_OFF, B: 'notLinked'}, slave),
    ).toBeNull();
  });

  test('a standalone device names no master', () => {
    expect(findMasterToCheck(devices, SIGNED_OFF, standalone)).toBeNull();
  });
});
