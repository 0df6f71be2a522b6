import {screen} from '@testing-library/react-native';

import {createFullLineProject} from '../../dev/sampleProjects';
import {FIRST_SLAVE_SERIAL} from '../../dev/simulator/sampleSite';
import {findDevice} from '../../src/domain/projectEdits';
import {STATUS} from '../../src/protocol/constants';
import {selectProjects} from '../../src/redux/projects/projectsSlice';
import {openGateWithStuckOutput, operateGate} from '../support/lockActions';
import {renderConnectedApp, renderWithProjects} from '../support/renderApp';
import {advanceTime, waitForText, waitUntil} from '../support/renderedTime';
import {fill, press} from '../support/userActions';
import {buildLinkedProject} from './commissioningSupport';

const openWizard = async plannedChanges => {
  const app = await renderConnectedApp({
    serial: FIRST_SLAVE_SERIAL,
    projects: [buildLinkedProject(plannedChanges)],
  });
  await press('Commission');
  return app;
};

const runTestStep = async lock => {
  await press('Continue');
  await operateGate(lock, advanceTime);
  await press('Continue');
};

const openSignOff = async () => {
  const context = await openWizard();
  await press('Yes, it blinks');
  await runTestStep(context.lock);
  await fill('Technician', 'Sample technician');
  return context;
};

describe('the wizard', () => {
  test('Identify makes the lock blink', async () => {
    const {lock} = await openWizard();

    expect(lock.isIdentifying()).toBe(true);
  });

  test('connecting to another lock from Identify frees the planned device', async () => {
    const {store} = await openWizard();

    await press('No');
    await press(/^Connect to another lock/);

    await waitUntil(() => screen.queryByRole('button', {name: /SL240117/}));
    const [projectData] = selectProjects(store.getState());
    expect(findDevice(projectData, 'Robot cell').serial).toBeNull();
  });

  test('a lock that already matches is signed off without a write', async () => {
    const {lock} = await openSignOff();

    await press('Sign off');

    expect(screen.getByText('1 of 3 signed off')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Infeed gate, /)).toBeOnTheScreen();
    expect(lock.getReceivedFrameCount('writeConfig')).toBe(0);
  });

  test('a refused write does not lead on to the test', async () => {
    const {lock} = await openWizard({releaseDelayMs: 500});
    lock.setWriteAckStatus(STATUS.storageFailure);
    await press('Yes, it blinks');

    await press('Write');

    expect(screen.getByText(/could not store the values/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
  });

  test('a failed test offers only to be repeated', async () => {
    const {lock} = await openWizard();
    await press('Yes, it blinks');
    await press('Continue');

    openGateWithStuckOutput(lock);
    await waitForText('Test failed');

    expect(screen.getByRole('button', {name: 'Repeat test'})).toBeEnabled();
    expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
  });

  test('an error of the lock leads from the test to Diagnostics', async () => {
    const {lock} = await openWizard();
    await press('Yes, it blinks');
    await press('Continue');
    lock.setFault('E102');
    await waitForText('The lock reports an error');

    await press('Open Diagnostics');

    expect(
      await waitForText('Short circuit between the safety outputs'),
    ).toBeOnTheScreen();
  });

  test('Sign-off needs the name of a technician', async () => {
    await openSignOff();
    await fill('Technician', ' ');

    await press('Sign off');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('the note survives a test that has to be repeated', async () => {
    const {lock} = await openSignOff();
    await fill('Note (optional)', 'Actuator realigned');
    lock.setConfig({autoRelock: true});
    await press('Sign off');

    await press('Write');
    await runTestStep(lock);

    expect(screen.getByDisplayValue('Actuator realigned')).toBeOnTheScreen();
  });

  test('leaving with a passed test asks first', async () => {
    await openSignOff();

    await press('Go back');

    expect(screen.getByText('Leave without signing off?')).toBeOnTheScreen();
  });

  test('a record that could not be stored is said to be so until a retry', async () => {
    const {adapters} = await openSignOff();
    adapters.keyValueStore.failsWrites = true;
    await press('Sign off');
    expect(screen.getByText('The record is not stored yet')).toBeOnTheScreen();

    adapters.keyValueStore.failsWrites = false;
    await press('Retry');

    expect(screen.getByText('Robot cell is signed off')).toBeOnTheScreen();
  });

  test('"Connect next" disconnects and returns to Scan', async () => {
    const {lock} = await openSignOff();
    await press('Sign off');

    await press('Connect next');

    await waitUntil(() => screen.queryByRole('button', {name: /SL240117/}));
    expect(lock.isConnected()).toBe(false);
  });
});

describe('the records list', () => {
  test('a record opens with the settings that were signed off', async () => {
    await renderWithProjects(createFullLineProject());
    await press(/^Press shop/);
    await press(/^Commissioning records/);

    await press(/^Press gate 11, Earlier record/);

    expect(screen.getByLabelText('Release delay: 1500 ms')).toBeOnTheScreen();
  });

  test('an imported record without settings opens under its serial', async () => {
    const projectData = createFullLineProject();
    const record = {...projectData.commissioning[0], configSnapshot: {}};
    await renderWithProjects({...projectData, commissioning: [record]});
    await press(/^Press shop/);
    await press(/^Commissioning records/);

    await press(/^SL250200, Earlier record/);

    expect(screen.getByLabelText('Serial number: SL250200')).toBeOnTheScreen();
    expect(screen.queryByText('Settings at sign-off')).toBeNull();
  });
});
