import {screen} from '@testing-library/react-native';

import {
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
} from '../../dev/simulator/sampleSite';
import {updateDetails} from '../../src/domain/projectEdits';
import {selectActiveLink} from '../../src/redux/commissioning/commissioningSlice';
import {buildProject, createMaster} from '../support/projectBuilders';
import {renderConnectedApp} from '../support/renderApp';
import {waitForText} from '../support/renderedTime';
import {fill, press} from '../support/userActions';
import {buildLinkedProject} from './commissioningSupport';

/** @param {Object} [options.lockChanges] Applied after the connection has read the lock. */
const openCompare = async (
  projects,
  {serial = FIRST_SLAVE_SERIAL, lockChanges = {}} = {},
) => {
  const {lock, store} = await renderConnectedApp({serial, projects});
  lock.setConfig(lockChanges);
  await press('Compare & sync');
  return {lock, getLink: () => selectActiveLink(store.getState())};
};

const getButton = name => screen.getByRole('button', {name});

test('a lock that matches its device shows no differences', async () => {
  await openCompare([buildLinkedProject()]);

  expect(screen.getByText('No differences')).toBeOnTheScreen();
});

test('a match is not claimed while the lock is out of reach', async () => {
  const {lock} = await openCompare([buildLinkedProject()]);

  lock.setInRange(false);

  await waitForText('Waiting for the lock');
  expect(screen.queryByText('No differences')).toBeNull();
});

test('Compare shows a change that was made after connecting', async () => {
  await openCompare([buildLinkedProject()], {lockChanges: {autoRelock: true}});

  expect(screen.getByText('1 difference')).toBeOnTheScreen();
});

test('Apply waits for every choice', async () => {
  await openCompare([buildLinkedProject()], {
    lockChanges: {autoRelock: true, releaseDelayMs: 100},
  });

  await press(/^Auto-relock, Use device/, 'radio');

  expect(screen.getByText('Choose a value for 1 setting')).toBeOnTheScreen();
  expect(getButton('Apply 2 choices')).toBeDisabled();
});

test('a choice that breaks the topology blocks Apply and names the other slave', async () => {
  await openCompare([buildLinkedProject()], {lockChanges: {nodeAddress: 2}});

  await press(/^Node address, Use device/, 'radio');

  expect(screen.getByText(/already used by Infeed gate/)).toBeOnTheScreen();
  expect(getButton('Apply 1 choice')).toBeDisabled();
});

test('a value that changes after the choice has to be chosen again', async () => {
  const {lock} = await openCompare([buildLinkedProject({releaseDelayMs: 500})]);
  await press(/^Release delay, Use project/, 'radio');
  lock.setConfig({releaseDelayMs: 700});

  await press('Apply 1 choice');

  expect(
    screen.getByText('The lock’s settings have changed'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
});

test('a change of lock mode is written only after its confirmation', async () => {
  const {lock} = await openCompare([
    buildLinkedProject({lockMode: 'failSafe'}),
  ]);
  await press(/^Lock mode, Use project/, 'radio');
  await press('Apply 1 choice');
  expect(lock.getConfig().lockMode).toBe('failSecure');

  await press('Change and write');

  expect(lock.getConfig().lockMode).toBe('failSafe');
});

test('a master that becomes a slave asks about its slaves and for its master', async () => {
  const {getLink} = await openCompare([buildLinkedProject()], {
    serial: MASTER_SERIAL,
    lockChanges: {role: 'slave', nodeAddress: 5},
  });
  await press(/^Role, Use device/, 'radio');
  await press(/^Node address, Use device/, 'radio');

  await press('Apply 2 choices');
  await press('Remove network');
  await press(/^Add a master/);

  await waitForText('Lock and project match');
  expect(getLink().projectData.devices.map(device => device.role)).toEqual([
    'slave',
    'standalone',
    'standalone',
    'master',
  ]);
});

test('a linked lock of another model is blocked with both model names', async () => {
  await openCompare([buildLinkedProject({model: 'SL-400'})]);

  expect(
    screen.getByText(/planned as SL-400, but this lock is SL-600/),
  ).toBeOnTheScreen();
});

test('a lock in two projects is compared with the chosen one', async () => {
  await openCompare([
    buildLinkedProject(),
    updateDetails(buildLinkedProject({autoRelock: true}), {name: 'Line 4'}),
  ]);

  await press(/^Line 4/);

  expect(screen.getByText('1 difference')).toBeOnTheScreen();
});

test('adding a slave to a project asks for its master', async () => {
  const {getLink} = await openCompare([buildProject(createMaster('Main'))]);

  await press('Add as a new device');
  await press('Main');

  expect(getLink().device).toMatchObject({
    name: 'Robot cell',
    masterId: 'Main',
  });
});

test('without a project, one is created from the lock', async () => {
  await openCompare([]);

  await press('New project');
  await fill('Name', 'Line 9');
  await press('Create');

  expect(await waitForText('Line 9 · Robot cell')).toBeOnTheScreen();
});

test('a wrong link is moved to a linked device after a confirmation', async () => {
  const {getLink} = await openCompare([buildLinkedProject()]);

  await press('Change link');
  await press('Link to another device');
  await press(/^Infeed gate, /);
  await press('Replace');

  expect(getLink().device.id).toBe('Infeed gate');
  expect(await waitForText('2 differences')).toBeOnTheScreen();
});
