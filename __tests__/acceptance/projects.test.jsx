import {screen} from '@testing-library/react-native';

import projectFile from '../fixtures/projectFile.v1.json';
import {buildNetworkProject} from '../support/projectBuilders';
import {renderApp, renderWithProjects} from '../support/renderApp';
import {fill, importText, press} from '../support/userActions';

const addDevice = async (name, role) => {
  await press(/Add device/);
  await fill('Device name', name);
  await press(role, 'radio');
  await press('Save');
};

test('acceptance 1: a fresh install shows the empty state with Create and Import', async () => {
  await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Import'})).toBeEnabled();
});

test('acceptance 2: a master and two slaves are present after a restart', async () => {
  const {restartApp} = await renderApp();
  await press('Create');
  await fill('Name', 'Line 3');
  await addDevice('Main gate', 'Master');
  await addDevice('Robot cell', 'Slave');
  await addDevice('Infeed gate', 'Slave');
  await press('Save');

  await restartApp();
  await press(/^Line 3, 3 devices/);

  for (const name of [
    /^Main gate, Master/,
    /^Robot cell, Slave, Node address 1/,
    /^Infeed gate, Slave, Node address 2/,
  ]) {
    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  }
});

test('acceptance 11: a higher schemaVersion is rejected and the list is unchanged', async () => {
  const {adapters} = await renderWithProjects(buildNetworkProject());
  const entriesBeforeImport = [...adapters.keyValueStore.entries];

  await importText(
    adapters,
    JSON.stringify({...projectFile, schemaVersion: 2}),
  );

  expect(screen.getByText('This file needs a newer app')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getAllByRole('button', {name: /^Actions for/})).toHaveLength(1);
  expect([...adapters.keyValueStore.entries]).toEqual(entriesBeforeImport);
});
