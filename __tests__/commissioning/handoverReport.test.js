import {createFullLineProject, signOffDevice} from '../../dev/sampleProjects';
import {
  addRecord,
  deleteDevice,
  updateDetails,
  updateDevice,
} from '../../src/domain/projectEdits';
import {shareHandoverReport} from '../../src/redux/commissioning/reportThunks';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {updateSettings} from '../../src/redux/settings/settingsThunks';
import {
  buildProject,
  createMaster,
  createSlave,
} from '../support/projectBuilders';
import {startStore} from '../support/testStore';

const shareReport = async (projectData, settings = {}) => {
  const {store, adapters} = await startStore();
  await store.dispatch(updateSettings(settings));
  await store.dispatch(saveProject(projectData));
  await store.dispatch(shareHandoverReport(projectData.project.id));
  return adapters.share.sharedFiles[0];
};

/** The text under one heading, without tags. */
const getSectionText = (html, heading) =>
  html
    .split('<h2>')
    .find(section => section.startsWith(heading))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const buildSignedOffProject = () => {
  const projectData = buildProject({name: 'Hatch', serial: 'SL000001'});
  return signOffDevice(projectData, projectData.devices[0]);
};

test('the report is shared as an HTML file named after the project', async () => {
  expect(await shareReport(buildSignedOffProject())).toMatchObject({
    fileName: 'Handover Line 3.html',
    mimeType: 'text/html',
  });
});

test('the report loads nothing from outside', async () => {
  const {text} = await shareReport(createFullLineProject());

  expect(text).not.toMatch(/<script|<link|<img|url\(|@import|https?:/);
});

test('markup in any user text stays text', async () => {
  const input = '</style><x-y a="b">&';
  const plan = updateDetails(
    buildProject(
      createMaster(input, {serial: input, model: input}),
      createSlave('A', input, 1),
    ),
    {name: input, site: input, notes: input},
  );
  const [record] = signOffDevice(plan, plan.devices[0]).commissioning;
  const projectData = addRecord(plan, {
    ...record,
    technician: input,
    note: input,
    firmwareVersion: input,
  });

  const {text} = await shareReport(projectData);

  expect(text).not.toContain('<x-y');
  expect(text.match(/<\/style>/g)).toHaveLength(1);
  expect(text).toContain('&lt;/style&gt;&lt;x-y a=&quot;b&quot;&gt;&amp;');
});

test('open items list each device that is not signed off, with its status', async () => {
  const {text} = await shareReport(createFullLineProject());

  const openItems = getSectionText(text, 'Open items');
  expect(text).toContain('11 of 17 signed off');
  expect(
    openItems.match(/Press gate .+? (Retest needed|Unsynced|Not \w+)/g),
  ).toEqual([
    'Press gate 11 SL250211 Retest needed',
    'Press gate 12 SL250212 Unsynced',
    'Press gate 13 SL250213 Not tested',
    'Press gate 14 SL250214 Not tested',
    'Press gate 15 Not linked',
    'Press gate 16 Not linked',
  ]);
});

test('a failed test is an open item with its date', async () => {
  const {text} = await shareReport(
    updateDevice(buildSignedOffProject(), 'Hatch', {
      testFailedAt: new Date(2027, 0, 8, 12).toISOString(),
    }),
  );

  expect(getSectionText(text, 'Open items')).toContain(
    'A functional test at this gate failed on 8 Jan 2027',
  );
});

test('a record of changed settings is not listed as a sign-off', async () => {
  const {text} = await shareReport(createFullLineProject());

  expect(getSectionText(text, 'Functional tests')).not.toContain('gate 11');
  expect(getSectionText(text, 'Earlier records')).toContain('Press gate 11');
});

test('an earlier record has no tick that could pass for a sign-off', async () => {
  const {text} = await shareReport(createFullLineProject());

  expect(getSectionText(text, 'Earlier records')).not.toContain('✓');
});

test('the record of a deleted device stays in the report', async () => {
  const {text} = await shareReport(
    deleteDevice(buildSignedOffProject(), 'Hatch'),
  );

  expect(getSectionText(text, 'Earlier records')).toContain('Hatch SL000001');
});

test('settings that are not signed off are marked as planned', async () => {
  const {text} = await shareReport(buildProject({name: 'Hatch'}));

  expect(getSectionText(text, 'Settings')).toContain(
    'Hatch Planned values, not signed off',
  );
});

test('a project without devices is not reported as complete', async () => {
  const {text} = await shareReport(buildProject());

  expect(text).toContain('This project has no devices');
});

test('the report says that it does not replace validation', async () => {
  const {text} = await shareReport(buildSignedOffProject());

  expect(text).toContain('does not replace the validation of the machine');
});

test('the report follows the language and the delay unit', async () => {
  const {text} = await shareReport(createFullLineProject(), {
    language: 'de',
    delayUnit: 's',
  });

  expect(text).toContain('<html lang="de">');
  expect(getSectionText(text, 'Einstellungen')).toContain(
    'Press gate 1 SL250201 Ruhestromprinzip 2 s Zweikanalig 20,4 V',
  );
});

test('a failed share rejects with its error code', async () => {
  const projectData = buildSignedOffProject();
  const {store, adapters} = await startStore();
  await store.dispatch(saveProject(projectData));
  adapters.share.outcome = 'failed';

  await expect(
    store.dispatch(shareHandoverReport(projectData.project.id)),
  ).rejects.toMatchObject({code: 'shareFailed'});
});
