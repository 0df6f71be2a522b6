import {screen} from '@testing-library/react-native';

import {createSampleSiteProject} from '../../dev/sampleProjects';
import {STATUS} from '../../src/protocol/constants';
import {disconnectDevice} from '../../src/redux/connection/connectionThunks';
import {selectProjects} from '../../src/redux/projects/projectsSlice';
import {openOnMaster, writeAndWait} from '../support/configureScreens';
import {refuseRequests} from '../support/lockActions';
import {advanceTime, changeSite, waitForText} from '../support/renderedTime';
import {fill, press} from '../support/userActions';

const RECONNECT_MS = 5000;
const VERIFIED_TEXT = 'Written and verified';

const openWithEdit = async options => {
  const context = await openOnMaster('Configure', options);
  await fill('Release delay', '1500');
  return context;
};

const getDelayInput = () => screen.getByLabelText('Release delay');

test('Write stores the edit on the lock and confirms it', async () => {
  const {lock} = await openWithEdit();

  await writeAndWait(VERIFIED_TEXT);

  expect(lock.getConfig().releaseDelayMs).toBe(1500);
});

test('a write leaves the planned settings unchanged', async () => {
  const {store} = await openWithEdit({projects: [createSampleSiteProject()]});

  await writeAndWait(VERIFIED_TEXT);

  const [{devices}] = selectProjects(store.getState());
  expect(devices[0].releaseDelayMs).toBe(500);
});

test('an edited field shows the value that the lock holds', async () => {
  await openWithEdit();

  expect(screen.getByText('On the lock: 500 ms')).toBeVisible();
});

test('the voltage limits use the range of the lock', async () => {
  await openOnMaster('Configure', {state: {minVoltageV: 10, maxVoltageV: 29}});

  await fill('Over-voltage limit', '29.5');

  expect(screen.getByText(/from 10(\.0)? to 29(\.0)? V/)).toBeVisible();
});

test('the hint to stop the machine shows only while the output is ON', async () => {
  const {lock} = await openOnMaster('Configure');
  expect(screen.getByText('Stop the machine before writing')).toBeVisible();

  await changeSite(() => lock.setSafetyInput('tripped'));

  expect(screen.queryByText('Stop the machine before writing')).toBeNull();
});

test('securing the gate after a refusal updates the rows and writes nothing', async () => {
  const {lock} = await openWithEdit({state: {gate: 'open'}});
  await writeAndWait('Secure the gate before writing');

  await changeSite(() => lock.setGate('closed'));

  expect(screen.getByLabelText('Magnet locked: Done')).toBeVisible();
  expect(lock.getReceivedFrameCount('writeConfig')).toBe(0);
});

test('a change of lock mode is written only after a confirmation', async () => {
  const {lock} = await openOnMaster('Configure');
  await press(/^Fail-safe/, 'radio');
  await writeAndWait('Fail-secure to Fail-safe');
  expect(lock.getConfig().lockMode).toBe('failSecure');

  await press('Change and write');

  expect(lock.getConfig().lockMode).toBe('failSafe');
});

test('a read-back mismatch lists the held and the sent value', async () => {
  const {lock} = await openWithEdit();
  lock.setBehavior({storedConfigOverrides: {releaseDelayMs: 400}});

  await writeAndWait('The lock holds different values');

  expect(screen.getByText('On the lock: 400 ms Sent: 1500 ms')).toBeVisible();
});

test('a value that the lock stored wrongly does not enter the form', async () => {
  const {lock} = await openOnMaster('Configure');
  lock.setBehavior({storedConfigOverrides: {releaseDelayMs: 400}});

  await writeAndWait('The lock holds different values');

  expect(getDelayInput()).toHaveDisplayValue('500');
});

test('the unsynced state outlasts the screen', async () => {
  const {lock} = await openOnMaster('Configure');
  lock.setWriteAckStatus(STATUS.storageFailure);
  await writeAndWait('The lock could not store the values');

  await press('Go back');
  await press('Configure');

  expect(screen.getByText('Unsynced')).toBeVisible();
});

test('edits survive a link drop', async () => {
  const {lock} = await openWithEdit();

  await changeSite(() => lock.dropLink());
  expect(screen.getByRole('button', {name: 'Write'})).toBeDisabled();
  await advanceTime(RECONNECT_MS);

  expect(screen.getByRole('button', {name: 'Write'})).toBeEnabled();
  expect(getDelayInput()).toHaveDisplayValue('1500');
});

test('a form without edits follows settings that changed during a link drop', async () => {
  const {lock} = await openOnMaster('Configure');

  await changeSite(() => lock.dropLink());
  lock.setConfig({releaseDelayMs: 900});
  await advanceTime(RECONNECT_MS);

  expect(getDelayInput()).toHaveDisplayValue('900');
});

test('after a link drop during a write, the reconnect reports what the lock holds', async () => {
  const {lock} = await openWithEdit();
  lock.setBehavior({writeResponseFault: 'dropLink'});

  await writeAndWait('The write could not be verified');

  expect(
    await waitForText('It holds the settings that were sent.'),
  ).toBeVisible();
});

test('without a read-back, no field claims a value for the lock', async () => {
  const {lock} = await openWithEdit();
  refuseRequests(lock, 'readConfig');

  await writeAndWait('Read the lock again');

  expect(screen.queryByText(/^On the lock/)).toBeNull();
});

test('reading the lock again reports a failed read', async () => {
  const {lock} = await openWithEdit();
  refuseRequests(lock, 'readConfig');
  await writeAndWait('Read the lock again');

  await press('Read the lock again');

  expect(screen.getByText(/^The lock could not be read\./)).toBeVisible();
});

test('leaving with an unwritten edit asks first', async () => {
  await openWithEdit();

  await press('Go back');

  expect(screen.getByText(/have not been written/)).toBeOnTheScreen();
});

test('leaving after a verified write does not ask', async () => {
  await openOnMaster('Configure');
  await fill('Device name', 'Front gate ');
  await writeAndWait(VERIFIED_TEXT);

  await press('Go back');

  expect(screen.getByRole('button', {name: 'Configure'})).toBeVisible();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('an unedited field is written as the lock holds it after a link drop', async () => {
  const {lock} = await openWithEdit();
  await changeSite(() => lock.dropLink());
  lock.setConfig({underVoltageV: 22});
  await advanceTime(RECONNECT_MS);

  await writeAndWait(VERIFIED_TEXT);

  expect(lock.getConfig()).toMatchObject({
    releaseDelayMs: 1500,
    underVoltageV: 22,
  });
});

test('a confirmed write has the values that were read while its dialog was open', async () => {
  const {lock} = await openOnMaster('Configure');
  await press(/^Fail-safe/, 'radio');
  await writeAndWait('Fail-secure to Fail-safe');
  await changeSite(() => lock.dropLink());
  lock.setConfig({underVoltageV: 22});
  await advanceTime(RECONNECT_MS);

  await press('Change and write');

  expect(lock.getConfig()).toMatchObject({
    lockMode: 'failSafe',
    underVoltageV: 22,
  });
});

test('the form follows settings that the lock reports as changed', async () => {
  const {lock} = await openOnMaster('Configure');

  await changeSite(() => {
    lock.setConfig({releaseDelayMs: 900});
    lock.addEvent({code: 'I302'});
  });

  expect(getDelayInput()).toHaveDisplayValue('900');
});

test('a verified write is no longer confirmed once the lock holds other settings', async () => {
  const {lock} = await openWithEdit();
  await writeAndWait(VERIFIED_TEXT);

  await changeSite(() => lock.dropLink());
  lock.setConfig({releaseDelayMs: 900});
  await advanceTime(RECONNECT_MS);

  expect(getDelayInput()).toHaveDisplayValue('900');
  expect(screen.queryByText(VERIFIED_TEXT)).toBeNull();
});

test('leaving during a write asks first, and the write still completes', async () => {
  const {lock} = await openWithEdit();
  lock.setBehavior({requestDelaysMs: {writeConfig: 4000}});
  await writeAndWait('Writing…');

  await press('Go back');
  await press('Leave');
  await advanceTime(4000);

  expect(screen.getByRole('button', {name: 'Configure'})).toBeVisible();
  expect(lock.getConfig().releaseDelayMs).toBe(1500);
});

test('the form is replaced once the session has ended', async () => {
  const {store} = await openOnMaster('Configure');

  await changeSite(() => store.dispatch(disconnectDevice()));

  expect(screen.getByText('No lock is connected')).toBeVisible();
});
