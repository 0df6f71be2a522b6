import {screen} from '@testing-library/react-native';

import {
  createFullLineProject,
  createLargeProject,
} from '../../dev/sampleProjects';
import {createProject} from '../../src/domain/project';
import {addDevice} from '../../src/domain/projectEdits';
import {selectHasDraftEdits} from '../../src/redux/projects/draftSlice';
import {openProject} from '../support/configureScreens';
import {buildProject, createMaster} from '../support/projectBuilders';
import {fill, press} from '../support/userActions';

const openNetwork = async projectData => {
  const context = await openProject(projectData);
  await press('Network');
  return context;
};

test('a project without devices offers to add one', async () => {
  await openNetwork(createProject({name: 'Line 4'}));

  await press('Add device');

  expect(screen.getByRole('heading', {name: 'New device'})).toBeVisible();
});

test('a master without slaves is marked as an incomplete network', async () => {
  await openNetwork(addDevice(createProject({name: 'Line 4'}), {name: 'Door'}));

  await press('Make Door the master');

  expect(screen.getByText('Incomplete network')).toBeVisible();
});

test('an attached device is saved at the next free address', async () => {
  const {getSavedDevice} = await openNetwork();

  await press('Attach Service hatch');
  await press('Save');

  expect(getSavedDevice('Service hatch')).toMatchObject({
    role: 'slave',
    nodeAddress: 4,
  });
});

test('a detached slave is saved as standalone', async () => {
  const {getSavedDevice} = await openNetwork();

  await press('Detach Robot cell');
  await press('Save');

  expect(getSavedDevice('Robot cell').role).toBe('standalone');
});

test('assigning another master moves the slaves to it', async () => {
  const {getSavedDevice} = await openNetwork();

  await press('Change master Main gate');
  await press(/^Service hatch/);
  await press('Save');

  expect(getSavedDevice('Robot cell').masterId).toBe(
    getSavedDevice('Service hatch').id,
  );
});

test('removing a network asks first', async () => {
  await openNetwork();

  await press('Change master Main gate');
  await press(/^Remove network/);

  expect(screen.getByText(/Its 3 slaves become standalone/)).toBeOnTheScreen();
});

test('with two networks, Attach asks for the master', async () => {
  const {getSavedDevice} = await openNetwork();
  await press('New network');
  await press('Service hatch');
  await press('Detach Outfeed gate');

  await press('Attach Outfeed gate');
  await press(/^Service hatch/);
  await press('Save');

  expect(getSavedDevice('Outfeed gate')).toMatchObject({
    masterId: getSavedDevice('Service hatch').id,
    nodeAddress: 1,
  });
});

test.each(['', '32'])('the address "%s" has an inline error', async text => {
  await openNetwork();

  await fill('Address of Robot cell', text);

  expect(screen.getByText('Enter an address from 1 to 31')).toBeVisible();
});

test('a 17th slave has an inline error', async () => {
  await openNetwork(addDevice(createFullLineProject(), {name: 'Spare gate'}));

  await press('Attach Spare gate');

  expect(screen.getByText('Operator door already has 16 slaves')).toBeVisible();
});

test('a project with many networks shows only the chosen one', async () => {
  await openNetwork(createLargeProject(55));

  await press(/Network 1 of 4/);
  await press(/^Gate 52/);

  expect(screen.getAllByText(/ network$/)).toHaveLength(1);
  expect(screen.getByText('Gate 52 network')).toBeVisible();
});

test('a blocked Save opens the network that has the error', async () => {
  await openNetwork(createLargeProject(55));
  await fill('Address of Gate 3', '1');
  await press(/Network 1 of 4/);
  await press(/^Gate 52/);

  await press('Save');

  expect(screen.getByText('Address 1 is already used by Gate 2')).toBeVisible();
});

test('discarding on leaving restores the draft', async () => {
  const {store} = await openNetwork();
  await press('Detach Robot cell');

  await press('Go back');
  await press('Discard');

  expect(selectHasDraftEdits(store.getState())).toBe(false);
});

test("a master's own address is shown", async () => {
  await openNetwork(buildProject(createMaster('Main', {nodeAddress: 5})));

  expect(screen.getByText('Master · Address 5')).toBeVisible();
});

test('a detach is confirmed by name', async () => {
  await openNetwork();

  await press('Detach Robot cell');

  expect(screen.getByText('Robot cell detached')).toBeOnTheScreen();
});

describe('with 300 standalone devices', () => {
  const openLargeNetwork = () =>
    openNetwork(
      buildProject(
        createMaster('Main'),
        ...Array.from({length: 300}, (_, index) => ({
          name: `Hatch ${index + 1}`,
        })),
      ),
    );

  test('only the first are listed, and the rest are counted', async () => {
    await openLargeNetwork();

    expect(screen.getByText(/^280 more devices/)).toBeVisible();
  });

  test('the search finds the last one to attach it', async () => {
    await openLargeNetwork();

    await fill('Search by name or serial', 'hatch 300');
    await press('Attach Hatch 300');

    expect(screen.getByLabelText('Address of Hatch 300')).toHaveDisplayValue(
      '1',
    );
  });
});
