import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFullLineProject} from '../../dev/sampleProjects';
import {selectDraft} from '../../src/redux/projects/draftSlice';
import {settingsChanged} from '../../src/redux/settings/settingsSlice';
import {openProject} from '../support/configureScreens';
import {fill, press} from '../support/userActions';

const openDevice = async name => {
  const context = await openProject();
  await press(new RegExp(`^${name}`));
  return context;
};

const openNewDevice = async projectData => {
  const context = await openProject(projectData);
  await press('Add device');
  return context;
};

test('Save stores every edited field', async () => {
  const {getSavedDevice} = await openDevice('Service hatch');

  await fill('Device name', 'Rear hatch ');
  await fill('Model (optional)', 'SL-800');
  await press('Master', 'radio');
  await fill('Node address', '9');
  await press(/^Fail-safe/, 'radio');
  await fill('Release delay', '1250');
  await press('OSSD', 'radio');
  await press('Auto-relock', 'switch');
  await fill('Under-voltage limit', '21,5');
  await fill('Over-voltage limit', '27.25');
  await press('Save');

  expect(getSavedDevice('Rear hatch')).toMatchObject({
    model: 'SL-800',
    role: 'master',
    nodeAddress: 9,
    lockMode: 'failSafe',
    releaseDelayMs: 1250,
    inputType: 'ossd',
    autoRelock: true,
    underVoltageV: 21.5,
    overVoltageV: 27.25,
  });
});

test('a new slave takes the only master and the next free address', async () => {
  const {getSavedDevice} = await openNewDevice();

  await fill('Device name', 'Rear gate');
  await press('Slave', 'radio');
  await press('Save');

  expect(getSavedDevice('Rear gate')).toMatchObject({
    masterId: getSavedDevice('Main gate').id,
    nodeAddress: 4,
  });
});

test('a new device shows no name error before Save', async () => {
  await openNewDevice();

  await press('Increase Release delay');

  expect(screen.queryByText('Enter a name')).toBeNull();
});

test('a new device without a name is not saved', async () => {
  await openNewDevice();

  await press('Save');

  expect(screen.getByText('Enter a name')).toBeVisible();
});

test('an address that a later slave uses blocks saving and names that slave', async () => {
  const {getSavedDevice} = await openDevice('Robot cell');

  await fill('Node address', '2');
  await press('Save');

  expect(
    screen.getByText('Address 2 is already used by Infeed gate'),
  ).toBeVisible();
  expect(getSavedDevice('Robot cell').nodeAddress).toBe(1);
});

test('raising the over-voltage limit clears the error of the under-voltage limit', async () => {
  await openDevice('Robot cell');
  await fill('Under-voltage limit', '29');
  expect(screen.getByText(/^Must be lower/)).toBeVisible();

  await fill('Over-voltage limit', '29.5');

  expect(screen.queryByText(/^Must be lower/)).toBeNull();
});

test('text that is no number stays in its field with an error', async () => {
  await openDevice('Robot cell');

  await fill('Release delay', '1.000');

  expect(screen.getByLabelText('Release delay')).toHaveDisplayValue('1.000');
  expect(screen.getByText(/^Enter a delay from 0/)).toBeVisible();
});

test('a stepper continues from the typed value', async () => {
  await openDevice('Robot cell');
  await fill('Under-voltage limit', '21,2');

  await press('Increase Under-voltage limit');

  expect(screen.getByLabelText('Under-voltage limit')).toHaveDisplayValue(
    '21.3',
  );
});

test('the slider sets the number entry', async () => {
  await openDevice('Robot cell');
  const slider = screen.getByLabelText('Over-voltage limit slider');

  await act(async () => fireEvent(slider, 'valueChange', Math.fround(27.3)));

  expect(screen.getByLabelText('Over-voltage limit')).toHaveDisplayValue(
    '27.3',
  );
});

test('a delay typed in seconds is stored in milliseconds', async () => {
  const {store, getSavedDevice} = await openDevice('Robot cell');
  await act(async () => store.dispatch(settingsChanged({delayUnit: 's'})));

  await fill('Release delay', '1,1');
  await press('Save');

  expect(getSavedDevice('Robot cell').releaseDelayMs).toBe(1100);
});

test('demoting a master frees its slaves only after a confirmation', async () => {
  const {getSavedDevice} = await openDevice('Main gate');
  await press('Standalone', 'radio');
  await press('Save');
  expect(getSavedDevice('Robot cell').role).toBe('slave');

  await press('Remove network');

  expect(getSavedDevice('Robot cell').role).toBe('standalone');
});

test('leaving with an unsaved edit asks first', async () => {
  await openDevice('Robot cell');
  await fill('Release delay', '700');

  await press('Go back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an edit that another device blocks from saving can be kept in the draft', async () => {
  const {store} = await openProject(createFullLineProject());
  await press('Actions for Press gate 1');
  await press(/^Duplicate device/);
  await press(/^Operator door/);
  await fill('Release delay', '700');
  await press('Save');
  expect(
    screen.getByText('Operator door already has 16 slaves'),
  ).toBeOnTheScreen();

  await press('Keep changes');

  expect(selectDraft(store.getState()).devices[0].releaseDelayMs).toBe(700);
});
