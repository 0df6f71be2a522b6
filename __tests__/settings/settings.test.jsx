import {act, screen} from '@testing-library/react-native';

import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {buildNetworkProject} from '../support/projectBuilders';
import {renderApp, renderWithProjects} from '../support/renderApp';
import {waitForText} from '../support/renderedTime';
import {buildPackage, openUpdateScreen} from '../support/updateScreen';
import {connectToLock, press} from '../support/userActions';

const renderSettings = async () => {
  const app = await renderApp();
  await press('Settings');
  return app;
};

const clearAllData = async () => {
  await press('Clear all local data');
  await press('Clear data');
};

test('a chosen language survives a restart', async () => {
  const {restartApp} = await renderSettings();

  await press('Deutsch', 'radio');
  await restartApp();

  expect(screen.getByRole('heading', {name: 'Projekte'})).toBeOnTheScreen();
});

test('the System language follows the phone on return from the background', async () => {
  const {adapters} = await renderSettings();

  adapters.locale.languageTags = ['fr-CH', 'de-CH'];
  await act(async () => adapters.appState.setActive(true));

  expect(screen.getByText('Sprache')).toBeOnTheScreen();
});

test('with the unit Seconds, Configure shows the release delay in seconds', async () => {
  const {site} = await renderSettings();

  await press('Seconds', 'radio');
  await press('Go back');
  await connectToLock(site.getLock(STANDALONE_SERIAL));
  await press('Configure');

  expect(screen.getByDisplayValue(/^1( s)?$/)).toBeOnTheScreen();
});

test('crash reports are off on a fresh install', async () => {
  const {adapters} = await renderSettings();

  expect(screen.getByRole('switch', {name: 'Crash reports'})).not.toBeChecked();
  expect(adapters.crashLog.hasConsent).toBe(false);
});

test('switching crash reports on gives the crash log consent', async () => {
  const {adapters} = await renderSettings();

  await press('Crash reports', 'switch');

  expect(adapters.crashLog.hasConsent).toBe(true);
});

test('a setting that cannot be stored is reported', async () => {
  const {adapters} = await renderSettings();
  adapters.keyValueStore.failsWrites = true;

  await press('Seconds', 'radio');

  expect(screen.getByText('Your settings were not saved')).toBeOnTheScreen();
});

test('clearing all data removes every key and stored file', async () => {
  const {adapters} = await renderWithProjects(buildNetworkProject());
  await adapters.files.writeStoredFile('firmware.zip', Uint8Array.of(1));
  await press('Settings');
  expect(adapters.keyValueStore.entries.size).toBeGreaterThan(0);

  await clearAllData();
  await press('Go back');

  expect(adapters.keyValueStore.entries.size).toBe(0);
  expect(adapters.files.storedFiles.size).toBe(0);
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('cancelling the confirmation clears nothing', async () => {
  const {adapters} = await renderSettings();
  await press('Seconds', 'radio');

  await press('Clear all local data');
  await press('Cancel');

  expect(adapters.keyValueStore.entries.size).toBe(1);
});

test('data that cannot be cleared is reported', async () => {
  const {adapters} = await renderSettings();
  adapters.keyValueStore.failsWrites = true;

  await clearAllData();

  expect(screen.getByText('Some data was not cleared')).toBeOnTheScreen();
});

test('clearing all data is unavailable during an update', async () => {
  const {install} = await openUpdateScreen();
  await install(buildPackage({imageSize: 1024 * 1024}));
  await waitForText('In progress');

  await press('Go back');
  await press('Go back');
  await press('Go back');
  await press('Settings');

  expect(
    screen.getByRole('button', {name: /Clear all local data/}),
  ).toBeDisabled();
});
