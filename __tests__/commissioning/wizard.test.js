import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {APP_VERSION} from '../../src/domain/appVersion';
import {findNextDevice} from '../../src/domain/commissioningProgress';
import {deriveDeviceStatuses} from '../../src/domain/deviceStatus';
import {updateDevice} from '../../src/domain/projectEdits';
import {
  selectHasTestPassed,
  selectNextDeviceId,
  selectPassedStepCount,
  selectRestartReason,
  selectWizardStep,
  wizardClosed,
  wizardStepOpened,
} from '../../src/redux/commissioning/commissioningSlice';
import {
  openTestStep,
  signOffDevice,
} from '../../src/redux/commissioning/wizardThunks';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {selectSettings} from '../../src/redux/settings/settingsSlice';
import {advance, settle} from '../connection/sessionSupport';
import {buildProject, createMaster} from '../projects/projectTestData';
import {
  buildLinkedProject,
  operateGate,
  SAMPLE_WAIT_MS,
  startConnectedStore,
} from './commissioningSupport';

const SIGN_OFF_FIELDS = {technician: 'Sample technician', note: 'Realigned'};
const RECONNECT_WAIT_MS = 5000;

const startTestStep = async (projectData = buildLinkedProject(), serial) => {
  const context = await startConnectedStore([projectData], serial);
  context.store.dispatch(openTestStep());
  await advance(SAMPLE_WAIT_MS);
  return {
    ...context,
    signOff: () => context.runThunk(signOffDevice(SIGN_OFF_FIELDS)),
    getRecords: () => context.getProject().commissioning,
  };
};

const passTest = async (...args) => {
  const context = await startTestStep(...args);
  await operateGate(context.lock);
  return context;
};

describe('the functional test', () => {
  test('the phone vibrates once for each step', async () => {
    const {adapters} = await passTest();

    expect(adapters.vibration.vibrationCount).toBe(3);
  });

  test('the screen stays awake until the wizard closes', async () => {
    const {adapters, store} = await startTestStep();
    expect(adapters.keepAwake.isActive).toBe(true);

    store.dispatch(wizardClosed());

    expect(adapters.keepAwake.isActive).toBe(false);
  });

  test('transitions before the first prompt do not count', async () => {
    const {store, lock, select} = await startConnectedStore([
      buildLinkedProject(),
    ]);
    await operateGate(lock);

    store.dispatch(openTestStep());
    await advance(SAMPLE_WAIT_MS);

    expect(select(selectPassedStepCount)).toBe(0);
  });

  test('a gate that opens right after the first prompt counts', async () => {
    const {store, lock, select} = await startConnectedStore([
      buildLinkedProject(),
    ]);
    store.dispatch(openTestStep());

    lock.setGate('open');
    await advance(SAMPLE_WAIT_MS);

    expect(select(selectPassedStepCount)).toBe(1);
  });

  test('a gate that opens during a telemetry gap passes no step', async () => {
    const {lock, select} = await startTestStep();
    lock.setBehavior({isTelemetryPaused: true});
    lock.setGate('open');
    await advance(1500);

    lock.setBehavior({isTelemetryPaused: false});
    await advance(1000);

    expect(select(selectPassedStepCount)).toBe(0);
  });

  test('a link loss restarts a running test and says so', async () => {
    const {lock, select} = await startTestStep();
    lock.setGate('open');
    await advance(SAMPLE_WAIT_MS);

    lock.dropLink();
    await advance(RECONNECT_WAIT_MS);

    expect(select(selectPassedStepCount)).toBe(0);
    expect(select(selectRestartReason)).toBe('interrupted');
  });

  test('a passed test survives a reconnect to the unchanged lock', async () => {
    const {lock, select} = await passTest();

    lock.dropLink();
    await advance(RECONNECT_WAIT_MS);

    expect(select(selectHasTestPassed)).toBe(true);
  });

  test('a passed test survives going back one step', async () => {
    const {store, select} = await passTest();

    store.dispatch(wizardStepOpened('apply'));
    store.dispatch(openTestStep());

    expect(select(selectHasTestPassed)).toBe(true);
  });

  test('a passed test ends with its connection', async () => {
    const {connect, select} = await passTest();

    await connect();

    expect(select(selectHasTestPassed)).toBe(false);
  });

  test('a stuck output during Sign-off returns to the failed test', async () => {
    const {store, lock, select} = await passTest();
    store.dispatch(wizardStepOpened('signOff'));

    lock.setBehavior({isOutputStuckOn: true});
    lock.setGate('open');
    await advance(2000);

    expect(select(selectWizardStep)).toBe('test');
    expect(select(selectHasTestPassed)).toBe(false);
  });
});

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

    await settle(Promise.all([pressSignOff(), pressSignOff()]));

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
  ])('a change of %s voids the test', async (_, reason, applyChange) => {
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
    context.lock.setBehavior({isOutputStuckOn: true});
    context.lock.setGate('open');
    await advance(2000);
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
