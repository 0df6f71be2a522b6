import assert from 'node:assert/strict';

import {createLockCaller} from '../scripts/browser/previewControls.mjs';
import {
  FACTORY_NEW_SERIAL,
  STANDALONE_SERIAL,
} from '../scripts/browser/sampleSerials.mjs';
import {installSamplePackage} from '../scripts/browser/userFlows.mjs';
import {testApp} from './previewFixture.mjs';

const UPDATE_TIMEOUT = {timeout: 180000};

const readVersion = (app, serial) =>
  createLockCaller(app, serial)('getFirmwareVersion');

testApp('a lock is updated from 2.3.1 to 2.4.0', async app => {
  await app.connect(STANDALONE_SERIAL);
  await installSamplePackage(app);

  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);

  assert.equal(await readVersion(app, STANDALONE_SERIAL), '2.4.0');
});

testApp('an update continues after the app is reloaded', async app => {
  await app.connect(STANDALONE_SERIAL);
  await installSamplePackage(app);
  await app.waitForText(/^[4-6]\d%$/, UPDATE_TIMEOUT);

  await app.page.reload();
  await app.connect(STANDALONE_SERIAL);
  await app.press('Continue');
  await app.press('Continue update');
  await app.waitForText(/^Resumed from [3-9]\d%$/);
  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);

  assert.equal(await readVersion(app, STANDALONE_SERIAL), '2.4.0');
  assert.equal(
    await createLockCaller(app, STANDALONE_SERIAL)('getEraseCount'),
    1,
  );
});

testApp('a second lock is updated without another file pick', async app => {
  await app.connect(STANDALONE_SERIAL);
  await installSamplePackage(app);
  await app.press('Go back');
  await app.press('Go back');
  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);
  await app.press('Close');
  await createLockCaller(app, FACTORY_NEW_SERIAL)('setLockInput', false);

  await app.connectFromScan(FACTORY_NEW_SERIAL);
  await app.press('Update');
  await app.press('Use sl600-2.4.0.zip');
  await app.press('Install');

  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);
  assert.equal(await readVersion(app, FACTORY_NEW_SERIAL), '2.4.0');
});
