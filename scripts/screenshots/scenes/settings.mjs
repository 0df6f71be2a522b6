import {failStorageCall} from '../../browser/previewControls.mjs';

export const scenes = {
  settings: async (app, capture) => {
    await app.press('Settings');
    await capture('settings');
    await app.press('Clear all local data');
    await capture('clear-confirmation');
    await app.press('Clear data');
    await app.waitForText('All local data cleared');
    await capture('cleared');
  },

  storageFailure: async (app, capture) => {
    await app.press('Settings');
    await failStorageCall(app, 'setItem');
    await app.press('Seconds', 'radio');
    await app.waitForText('Your settings were not saved');
    await capture('not-saved');
  },

  recovery: async (app, capture) => {
    // A project without a device list cannot be rendered.
    await app.evaluatePreview(({store}) => {
      const payload = {project: {id: 'broken', name: 'Broken'}};
      store.dispatch({type: 'projects/projectSaved', payload});
    });
    await app.waitForText('The app hit a problem');
    await capture('recovery');
    // React logs every error that a boundary catches.
    app.consoleErrors.length = 0;
  },
};
