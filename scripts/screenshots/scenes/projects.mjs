import {
  failStorageCall,
  hideSimulator,
} from '../../browser/previewControls.mjs';
import {importSample} from '../../browser/userFlows.mjs';
import {
  createLongDocument,
  importDocument,
  LONG_NAME,
  readFixture,
} from '../projectFiles.mjs';

const scrollDown = async (app, distance) => {
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, distance);
};

export const scenes = {
  list: async (app, capture) => {
    await app.waitForText('No projects yet');
    await capture('empty');
    await importSample(app, 'Line 3.json');
    await importSample(app, 'Press shop.json');
    const document = await readFixture();
    document.project.name = LONG_NAME;
    await importDocument(app, document);
    await app.press('Close');
    await capture('list');
    await app.press('Actions for Press shop');
    await capture('project-menu');
    await app.press('Delete');
    await app.waitForText('Delete “Press shop”?');
    await capture('delete-confirmation');
  },

  import: async (app, capture) => {
    await app.press('Import');
    await app.chooseSampleFile('Line 3.json');
    await app.waitForText('Project imported');
    await capture('imported');
    await app.press('Close');
    const document = await readFixture();
    document.project.customer = 'Example';
    document.devices[1].cableLengthM = 12;
    await importDocument(app, document);
    await app.waitForText('Project imported');
    await capture('imported-with-warning');
    await app.press('Close');
    document.devices[2].nodeAddress = 1;
    await importDocument(app, document);
    await app.waitForText('Nothing was imported.');
    await capture('import-invalid');
    await app.press('Close');
    await app.press('Import');
    await app.chooseSampleFile('Newer format.json');
    await app.waitForText('This file needs a newer app');
    await capture('import-newer');
  },

  newProject: async (app, capture) => {
    await app.press('Create');
    await capture('editor-new');
    await app.press('Save');
    await capture('editor-name-missing');
    await app.fill('Name', 'Line 4');
    await app.press('Go back');
    await capture('editor-discard');
  },

  editor: async (app, capture) => {
    await importSample(app, 'Line 3.json', 'Open');
    await capture('editor');
    await app.press('Share');
    await capture('editor-share');
    await app.press('Cancel');
    await app.press('Reorder');
    await scrollDown(app, 2000);
    await capture('editor-reorder');
    await app.press('Done');
    await app.press('Actions for Main gate');
    await capture('device-menu');
    await app.press(/^Replace device/);
    await app.waitForText('Replace “Main gate”?');
    await capture('device-replace');
    await app.press('Cancel');
    await app.press('Actions for Main gate');
    await app.press('Delete device');
    await app.waitForText('Delete “Main gate”?');
    await capture('device-delete');
  },

  fullLine: async (app, capture) => {
    await importSample(app, 'Press shop.json', 'Open');
    await app.waitForText('Operator door');
    await scrollDown(app, 2000);
    await capture('editor-statuses');
    await scrollDown(app, 2000);
    await app.press('Actions for Press gate 16');
    await app.press(/^Duplicate device/);
    await app.waitForText(/^To save/);
    await scrollDown(app, 2000);
    await capture('editor-too-many-slaves');
  },

  longList: async (app, capture) => {
    await importDocument(app, await createLongDocument());
    await app.press('Open');
    await app.fill('Search by name or serial', 'strecke 49');
    await scrollDown(app, 380);
    await capture('editor-search');
    await app.fill('Search by name or serial', 'Robot 9');
    await capture('editor-no-matches');
  },

  storageFailures: async (app, capture) => {
    await importSample(app, 'Line 3.json');
    await importSample(app, 'Press shop.json');
    await app.evaluatePreview(async ({adapters: {keyValueStore}}) => {
      const [{id}] = JSON.parse(await keyValueStore.getItem('projectIndex'));
      await keyValueStore.setItem(`project:${id}`, '{"schemaVersion": 1, "pro');
    });
    await app.page.reload();
    await hideSimulator(app);
    await app.waitForText(/^Cannot be opened/);
    await capture('unreadable');
    await app.press(/^Line 3/);
    await capture('unreadable-menu');
    await app.press('Cancel');
    await failStorageCall(app, 'setItem');
    await app.press('Actions for Press shop');
    await app.press(/^Duplicate/);
    await app.waitForText(/could not be saved/);
    await capture('not-stored');
    await app.press('Retry');
    await app.waitForText('Still not saved');
    await capture('retry-failed');
    await app.press('Close');
    await importSample(app, 'Line 3.json');
    await app.press('Export');
    await capture('export-choice');
  },

  loadFailure: async (app, capture) => {
    await app.waitForText('No projects yet');
    await app.evaluatePreview(({store}) => {
      store.dispatch({type: 'projects/projectsLoadFailed'});
    });
    await capture('load-failed');
  },
};
