import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';

import {startPreview} from '../scripts/browser/startPreview.mjs';

const TEST_TIMEOUT_MS = 10 * 60 * 1000;

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.close());

/** Runs `useApp(app)` on a fresh install, and fails on any console error. */
export const testApp = (title, useApp, openOptions) =>
  test(title, {timeout: TEST_TIMEOUT_MS}, async () => {
    const app = await preview.openApp(openOptions);
    try {
      await useApp(app);
      assert.deepEqual(app.consoleErrors, []);
    } finally {
      await app.close();
    }
  });
