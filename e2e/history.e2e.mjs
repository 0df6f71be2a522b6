import assert from 'node:assert/strict';
import Papa from 'papaparse';

import {
  createLockCaller,
  scrollListUntil,
} from '../scripts/browser/lockControls.mjs';
import {testApp} from './previewFixture.mjs';

const SERIAL = 'SL240101';
const SCROLL_DURATION_MS = 2000;
const DEVICE_TEXT = '=HYPERLINK("x"), then\na second line';

testApp(
  'a history of 120 events scrolls to its end and downloads as CSV',
  async app => {
    const callLock = createLockCaller(app, SERIAL);
    await callLock('setEventCount', 119);
    await callLock('addEvent', {code: 'I999', text: DEVICE_TEXT});
    await app.connect(SERIAL);
    await app.press('Diagnostics');
    await app.press('History', 'tab');
    await scrollListUntil(app, 'Event history', () =>
      app.getByText('End of history · 120 events').isVisible(),
    );

    const {fileName, text} = await app.readSharedFile(() =>
      app.press('Export history'),
    );

    const rows = Papa.parse(text, {header: true}).data;
    assert.match(fileName, /^History SL240101 .*\.csv$/);
    assert.equal(rows.length, 120);
    assert.equal(rows[0]['Device text'], `'${DEVICE_TEXT}`);
  },
);

testApp('a new event comes into view at the top of the history', async app => {
  await app.connect(SERIAL);
  await app.press('Diagnostics');
  await app.press('History', 'tab');
  await app.getByLabel('Event history').waitFor();
  await app.page.waitForTimeout(SCROLL_DURATION_MS);

  await createLockCaller(app, SERIAL)('addEvent', {code: 'I303'});
  await app.page.waitForTimeout(SCROLL_DURATION_MS);

  const listBox = await app.getByLabel('Event history').boundingBox();
  const rowBox = await app.getByRole('button', /^Info I303/).boundingBox();
  assert.ok(rowBox.y >= listBox.y, `rowY=${rowBox.y} listY=${listBox.y}`);
});
