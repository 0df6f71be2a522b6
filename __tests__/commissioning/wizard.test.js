import {
  selectHasTestPassed,
  selectPassedStepCount,
  selectRestartReason,
  selectWizardStep,
  wizardClosed,
  wizardStepOpened,
} from '../../src/redux/commissioning/commissioningSlice';
import {openTestStep} from '../../src/redux/commissioning/wizardThunks';
import {
  openGateWithStuckOutput,
  operateGate,
  SAMPLE_WAIT_MS,
} from '../support/lockActions';
import {advanceTimers} from '../support/virtualTime';
import {
  buildLinkedProject,
  startCommissioningStore,
} from './commissioningSupport';
import {passTest, startTestStep} from './wizardSupport';

const RECONNECT_WAIT_MS = 5000;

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
    const {store, lock, select} = await startCommissioningStore([
      buildLinkedProject(),
    ]);
    await operateGate(lock);

    store.dispatch(openTestStep());
    await advanceTimers(SAMPLE_WAIT_MS);

    expect(select(selectPassedStepCount)).toBe(0);
  });

  test('a gate that opens right after the first prompt counts', async () => {
    const {store, lock, select} = await startCommissioningStore([
      buildLinkedProject(),
    ]);
    store.dispatch(openTestStep());

    lock.setGate('open');
    await advanceTimers(SAMPLE_WAIT_MS);

    expect(select(selectPassedStepCount)).toBe(1);
  });

  test('a gate that opens during a telemetry gap passes no step', async () => {
    const {lock, select} = await startTestStep();
    lock.setBehavior({isTelemetryPaused: true});
    lock.setGate('open');
    await advanceTimers(1500);

    lock.setBehavior({isTelemetryPaused: false});
    await advanceTimers(1000);

    expect(select(selectPassedStepCount)).toBe(0);
  });

  test('a link loss restarts a running test and says so', async () => {
    const {lock, select} = await startTestStep();
    lock.setGate('open');
    await advanceTimers(SAMPLE_WAIT_MS);

    lock.dropLink();
    await advanceTimers(RECONNECT_WAIT_MS);

    expect(select(selectPassedStepCount)).toBe(0);
    expect(select(selectRestartReason)).toBe('interrupted');
  });

  test('a passed test survives a reconnect to the unchanged lock', async () => {
    const {lock, select} = await passTest();

    lock.dropLink();
    await advanceTimers(RECONNECT_WAIT_MS);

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

  test('an error of the lock during Sign-off restarts the test and says so', async () => {
    const {store, lock, select} = await passTest();
    store.dispatch(wizardStepOpened('signOff'));

    lock.setFault('E102');
    await advanceTimers(SAMPLE_WAIT_MS);

    expect(select(selectWizardStep)).toBe('test');
    expect(select(selectRestartReason)).toBe('lockError');
  });

  test('a stuck output during Sign-off returns to the failed test', async () => {
    const {store, lock, select} = await passTest();
    store.dispatch(wizardStepOpened('signOff'));

    openGateWithStuckOutput(lock);
    await advanceTimers(2000);

    expect(select(selectWizardStep)).toBe('test');
    expect(select(selectHasTestPassed)).toBe(false);
  });
});
