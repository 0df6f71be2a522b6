import {screen} from '@testing-library/react-native';

import {
  createFullLineProject,
  createLargeProject,
} from '../../dev/sampleProjects';
import {selectProjects} from '../../src/redux/projects/projectsSlice';
import {openProject} from '../support/configureScreens';
import {buildNetworkProject} from '../support/projectBuilders';
import {renderApp} from '../support/renderApp';
import {fill, press} from '../support/userActions';

const openEditor = async (projectData = buildNetworkProject()) => {
  const app = await openProject(projectData);
  return {...app, getSaved: () => selectProjects(app.store.getState())[0]};
};

const getRow = name => screen.getByRole('button', {name});

test('a project without a name is not saved', async () => {
  const {store} = await renderApp();
  await press('Create');

  await press('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(selectProjects(store.getState())).toEqual([]);
});

test('details are saved without surrounding spaces', async () => {
  const {getSaved} = await openEditor();

  await fill('Site', ' Hall B ');
  await press('Save');

  expect(getSaved().project.site).toBe('Hall B');
});

test('leaving with unsaved edits asks first, and Discard drops them', async () => {
  await openEditor();
  await fill('Site', 'Hall B');

  await press('Go back');
  await press('Discard');
  await press(/^Line 3,/);

  expect(screen.getByLabelText('Site')).toHaveDisplayValue('');
});

test('the reorder buttons change the saved order', async () => {
  const {getSaved} = await openEditor();

  await press('Reorder');
  await press('Move Main down');
  await press('Save');

  expect(getSaved().devices.map(device => device.name)).toEqual([
    'A',
    'Main',
    'B',
    'Hatch',
  ]);
});

test('deleting a master warns that its slaves become standalone', async () => {
  await openEditor();

  await press('Actions for Main');
  await press(/Delete device/);
  expect(screen.getByText(/^Its 2 slaves become standalone/)).toBeOnTheScreen();
  await press('Delete');

  expect(getRow(/^A, Standalone/)).toBeOnTheScreen();
});

test('a replaced device is no longer linked or counted as signed off', async () => {
  await openEditor(createFullLineProject());

  await press('Actions for Press gate 1');
  await press(/Replace device/);
  await press('Replace');

  expect(
    getRow('Press gate 1, Slave, Node address 1, Not linked'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^10 of 17 signed off/)).toBeOnTheScreen();
});

test('a 17th slave blocks saving and is named', async () => {
  await openEditor(createFullLineProject());

  await press('Actions for Press gate 1');
  await press(/Duplicate device/);

  expect(getRow('Save')).toBeDisabled();
  expect(
    screen.getByText('To save, fix the error on Press gate 17'),
  ).toBeOnTheScreen();
});

test('the search finds one of 500 devices by its serial', async () => {
  await openEditor(createLargeProject(500));

  await fill('Search by name or serial', 'sl260500');

  expect(getRow(/^Gate 500, Slave of Gate 494/)).toBeOnTheScreen();
});

test('an export includes the unsaved edits', async () => {
  const {adapters} = await openEditor();
  await fill('Notes', 'Shutdown on Saturday');

  await press('Share');
  await press(/Export project file/);

  const [{text}] = adapters.share.sharedFiles;
  expect(JSON.parse(text).project.notes).toBe('Shutdown on Saturday');
});

test('the share action offers the handover report', async () => {
  const {adapters} = await openEditor();

  await press('Share');
  await press(/Share handover report/);

  expect(adapters.share.sharedFiles).toMatchObject([{mimeType: 'text/html'}]);
});
