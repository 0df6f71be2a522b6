import assert from 'node:assert/strict';

import {addDevice, createProject} from '../scripts/browser/userFlows.mjs';
import {testApp} from './previewFixture.mjs';

const SLAVE_COUNT = 16;

const exportProject = async app => {
  await app.press('Actions for Linie Süd');
  return app.readSharedFile(() => app.press('Export project file'));
};

/** Everything in a project file that an import keeps; it replaces the ids. */
const listContent = ({project, devices}) => ({
  project: {...project, id: null},
  devices: devices.map(device => ({
    ...device,
    id: null,
    projectId: null,
    masterId: devices.findIndex(({id}) => id === device.masterId),
  })),
});

testApp(
  'a 17-device project survives export, deletion, import and a restart',
  async app => {
    await createProject(app, 'Linie Süd');
    await app.fill('Site', 'Assembly hall B');
    await addDevice(app, 'Main gate', 'Master');
    await addDevice(app, 'Gate 1', 'Slave');
    for (let number = 1; number < SLAVE_COUNT; number += 1) {
      await app.press(`Actions for Gate ${number}`);
      await app.press(/^Duplicate device/);
    }
    await app.waitForText(/^0 of 17 signed off/);
    await app.press('Save');
    await app.press('Go back');

    const {fileName, text} = await exportProject(app);
    const exported = JSON.parse(text);
    assert.equal(fileName, 'Linie Süd.json');
    assert.deepEqual(
      exported.devices.map(device => device.nodeAddress),
      [null, ...Array.from({length: SLAVE_COUNT}, (_, index) => index + 1)],
    );

    await app.press('Actions for Linie Süd');
    await app.press('Delete');
    await app.waitForText('Delete “Linie Süd”?');
    await app.press('Delete');
    await app.waitForText('No projects yet');

    await app.press('Import');
    await app.chooseFile(fileName, text);
    await app.waitForText('“Linie Süd” has 17 devices and no records.');
    await app.page.reload();

    const reimported = JSON.parse((await exportProject(app)).text);
    assert.deepEqual(listContent(reimported), listContent(exported));
  },
);
