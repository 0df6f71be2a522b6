import assert from 'node:assert/strict';

import {createLockCaller} from '../scripts/browser/lockControls.mjs';
import {testApp} from './previewFixture.mjs';

const SERIAL = 'SL240150';
const SECOND_SERIAL = 'SL240188';
const UPDATE_TIMEOUT = {timeout: 180000};

const installSamplePackage = async app => {
  await app.connect(SERIAL);
  await app.press('Update');
  await app.waitForText('Version 2.3.1 is installed');
  await app.press('Choose package');
  await app.chooseSampleFile('sl600-2.4.0.zip');
  await app.press('Install');
};

const readLock = (app, lockSerial) =>
  app.evaluatePreview(({site}, serial) => {
    const lock = site.getLock(serial);
    return {
      version: lock.getFirmwareVersion(),
      eraseCount: lock.getEraseCount(),
    };
  }, lockSerial);

testApp('a lock is updated from 2.3.1 to 2.4.0', async app => {
  await installSamplePackage(app);

  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);

  assert.equal((await readLock(app, SERIAL)).version, '2.4.0');
});

testApp('an update continues after the app is reloaded', async app => {
  await installSamplePackage(app);
  await app.waitForText(/^[4-6]\d%$/, UPDATE_TIMEOUT);

  await app.page.reload();
  await app.connect(SERIAL);
  await app.press('Continue');
  await app.press('Continue update');
  await app.waitForText(/^Resumed from [3-9]\d%$/);
  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);

  assert.deepEqual(await readLock(app, SERIAL), {
    version: '2.4.0',
    eraseCount: 1,
  });
});

testApp('a second lock is updated without another file pick', async app => {
  await installSamplePackage(app);
  await app.press('Go back');
  await app.press('Go back');
  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);
  await app.press('Close');
  await createLockCaller(app, SECOND_SERIAL)('setLockInput', false);

  await app.connectFromScan(SECOND_SERIAL);
  await app.press('Update');
  await app.press('Use sl600-2.4.0.zip');
  await app.press('Install');

  await app.waitForText('The lock now runs 2.4.0', UPDATE_TIMEOUT);
  assert.equal((await readLock(app, SECOND_SERIAL)).version, '2.4.0');
});
