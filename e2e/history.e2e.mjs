import assert from 'node:assert/strict';
import Papa from 'papaparse';

import {createLockCaller} from '../scripts/browser/previewControls.mjs';
import {MASTER_SERIAL} from '../scripts/browser/sampleSerials.mjs';
import {
  scrollListUntil,
  waitUntilInView,
} from '../scripts/browser/scrolling.mjs';
import {testApp} from './previewFixture.mjs';

const SCROLL_DURATION_MS = 2000;
const EVENT_ROW = /^(Error|Warning|Info) \w+, /;
const DEVICE_TEXT = '=HYPERLINK("x"), then\na second line';

testApp(
  'a history of 120 events scrolls to its end and downloads as CSV',
  async app => {
    const callLock = createLockCaller(app, MASTER_SERIAL);
    await callLock('setEventCount', 119);
    await callLock('addEvent', {code: 'I999', text: DEVICE_TEXT});
    await app.connect(MASTER_SERIAL);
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
  await app.connect(MASTER_SERIAL);
  await app.press('Diagnostics');
  await app.press('History', 'tab');
  await app.getByRole('button', EVENT_ROW).first().waitFor();
  await app.page.waitForTimeout(SCROLL_DURATION_MS);

  await createLockCaller(app, MASTER_SERIAL)('addEvent', {code: 'I303'});
  // The list first scrolls to keep its previous rows in position.
  await app.page.waitForTimeout(SCROLL_DURATION_MS);

  await waitUntilInView(app.getByRole('button', /^Info I303/));
});
