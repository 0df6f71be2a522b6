import assert from 'node:assert/strict';

import {
  createLockCaller,
  hideSimulator,
} from '../scripts/browser/previewControls.mjs';
import {SECOND_SLAVE_SERIAL} from '../scripts/browser/sampleSerials.mjs';
import {waitUntilInView} from '../scripts/browser/scrolling.mjs';
import {testApp} from './previewFixture.mjs';

const SMALL_VIEWPORT = {width: 320, height: 568};

const openConfigure = async app => {
  await hideSimulator(app);
  await app.page.setViewportSize(SMALL_VIEWPORT);
  await app.connect(SECOND_SLAVE_SERIAL);
  await app.press('Configure');
};

testApp('a refused write scrolls its reason into view', async app => {
  await createLockCaller(app, SECOND_SLAVE_SERIAL)('setGate', 'open');
  await openConfigure(app);

  await app.press('Write');

  await waitUntilInView(app.getByText('Secure the gate before writing'));
  await waitUntilInView(app.getByText('Magnet locked'));
});

testApp('Write scrolls the first field error into view', async app => {
  await openConfigure(app);
  await app.fill('Device name', '');
  await app.fill('Over-voltage limit', '45');

  await app.press('Write');

  await waitUntilInView(app.getByText('Enter a name'));
});

testApp('a voltage typed key by key with a comma is written', async app => {
  await openConfigure(app);
  await app.fill('Under-voltage limit', '');
  await app
    .getByLabel('Under-voltage limit')
    .pressSequentially('21,05', {delay: 100});

  await app.press('Write');
  await waitUntilInView(app.getByText('Written and verified'));

  const config = await createLockCaller(app, SECOND_SLAVE_SERIAL)('getConfig');
  assert.equal(config.underVoltageV, 21.05);
});
