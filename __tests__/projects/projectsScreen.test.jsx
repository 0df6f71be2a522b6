import {screen} from '@testing-library/react-native';

import {createFullLineProject} from '../../dev/sampleProjects';
import projectFile from '../fixtures/projectFile.v1.json';
import {buildNetworkProject} from '../support/projectBuilders';
import {renderApp, renderWithProjects} from '../support/renderApp';
import {
  buildPackage,
  getShownProgress,
  openUpdateScreen,
} from '../support/updateScreen';
import {importText, press} from '../support/userActions';

test('a card shows name, site, device count, sign-off count and modified date', async () => {
  await renderWithProjects(createFullLineProject());

  expect(
    screen.getByRole('button', {
      name: /^Press shop, Plant 2, 17 devices · 11 of 17 signed off, modified Today/,
    }),
  ).toBeOnTheScreen();
});

test('a duplicate is listed with a suffix', async () => {
  await renderWithProjects(buildNetworkProject());

  await press('Actions for Line 3');
  await press(/^Duplicate/);

  expect(screen.getByText('Line 3 (2)')).toBeOnTheScreen();
});

test('a project is deleted only after confirmation', async () => {
  await renderWithProjects(buildNetworkProject());

  await press('Actions for Line 3');
  await press(/Delete$/);
  expect(screen.getByText(/has 4 devices and no records/)).toBeOnTheScreen();
  await press('Delete');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('a failed export is reported', async () => {
  const {adapters} = await renderWithProjects(buildNetworkProject());
  adapters.share.outcome = 'failed';

  await press('Actions for Line 3');
  await press(/Export project file/);

  expect(screen.getByText('The file could not be shared')).toBeOnTheScreen();
});

test('an import with a taken name is added with a suffix', async () => {
  const {adapters} = await renderWithProjects(buildNetworkProject());

  await importText(adapters, JSON.stringify(projectFile));

  expect(
    screen.getByText('“Line 3 (2)” has 5 devices and 1 record.'),
  ).toBeOnTheScreen();
});

test('an import warns about the unknown fields by name', async () => {
  const {adapters} = await renderApp();

  await importText(adapters, JSON.stringify({...projectFile, customer: 'A'}));

  expect(screen.getByText('1 unknown field was ignored')).toBeOnTheScreen();
  expect(screen.getByText('customer')).toBeOnTheScreen();
});

test('a file over 1.5 MB is refused', async () => {
  const {adapters} = await renderApp();

  await importText(adapters, ' '.repeat(1500001));

  expect(screen.getByText('The file is too large')).toBeOnTheScreen();
});

test('the stored text of an unreadable project can be exported', async () => {
  const projectData = buildNetworkProject();
  const {adapters, restartApp} = await renderWithProjects(projectData);
  adapters.keyValueStore.entries.set(`project:${projectData.project.id}`, '{"');
  await restartApp();

  await press(/Cannot be opened/);
  await press(/Export stored data/);

  expect(adapters.share.sharedFiles).toMatchObject([
    {fileName: 'Line 3.json', text: '{"'},
  ]);
});

test('after a failed load, Try again lists the projects', async () => {
  const {adapters, restartApp} = await renderWithProjects(
    buildNetworkProject(),
  );
  adapters.keyValueStore.failsReads = true;
  await restartApp();
  adapters.keyValueStore.failsReads = false;

  await press('Try again');

  expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

test('"Connect device" opens an update that is running', async () => {
  const {install} = await openUpdateScreen();
  await install(buildPackage({imageSize: 1024 * 1024}));
  while (!screen.queryByRole('heading', {name: 'Projects'})) {
    await press('Go back');
  }

  await press('Connect device');

  expect(getShownProgress()).toBeGreaterThan(0);
});

describe('after a failed write', () => {
  const renderWithUnstoredProject = async () => {
    const {adapters} = await renderApp();
    adapters.keyValueStore.failsWrites = true;
    await importText(adapters, JSON.stringify(projectFile));
    await press('Close');
    return adapters;
  };

  test('the banner stays until a retry succeeds', async () => {
    const {keyValueStore} = await renderWithUnstoredProject();
    await press('Retry');
    await press('Close');
    expect(screen.getByText(/“Line 3” could not be saved/)).toBeOnTheScreen();

    keyValueStore.failsWrites = false;
    await press('Retry');

    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  test('the banner exports the copy in memory', async () => {
    const {share} = await renderWithUnstoredProject();

    await press('Export');

    expect(JSON.parse(share.sharedFiles[0].text).devices).toHaveLength(5);
  });

  test('with two projects, the banner asks which one to export', async () => {
    const adapters = await renderWithUnstoredProject();
    await importText(adapters, JSON.stringify(projectFile));
    await press('Close');

    await press('Export');
    await press(/^Line 3 \(2\)$/);

    expect(adapters.share.sharedFiles).toMatchObject([
      {fileName: 'Line 3 (2).json'},
    ]);
  });
});
