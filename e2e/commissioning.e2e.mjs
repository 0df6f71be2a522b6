import assert from 'node:assert/strict';

import {operateGate} from '../scripts/browser/commissioningDriver.mjs';
import {testApp} from './previewFixture.mjs';

const MASTER_SERIAL = 'SL240101';
const FIRST_SLAVE_SERIAL = 'SL240121';
const SECOND_SLAVE_SERIAL = 'SL240117';
const SPARE_SERIAL = 'SL240188';

const planDevice = async (app, name, role) => {
  await app.press('Add device');
  await app.fill('Device name', name);
  await app.press(role, 'radio');
  await app.press('Save');
  await app.getByRole('button', `Actions for ${name}`).waitFor();
};

/** Goes from Scan to the Sign-off form. Every lock differs from its plan. */
const testLock = async (app, serial, deviceName) => {
  await app.connectFromScan(serial);
  await app.press('Commission');
  await app.press(new RegExp(`^${deviceName}, `));
  await app.press('Yes, it blinks');
  await app.press('Write');
  await app.waitForText('Written and verified');
  await app.press('Continue');
  await operateGate(app, serial);
  await app.press('Continue');
};

const openProjectFromWizard = async app => {
  await app.press('Done');
  await app.getByRole('button', 'Device menu').waitFor();
  await app.press('Go back');
  await app.getByRole('button', new RegExp(SPARE_SERIAL)).waitFor();
  await app.press('Go back');
  await app.press(/^Line 3/);
};

const readLockConfig = (app, serial) =>
  app.evaluatePreview(
    ({site}, lockSerial) => site.getLock(lockSerial).getConfig(),
    serial,
  );

testApp(
  'a planned network is commissioned, one lock is replaced, and the report lists both',
  async app => {
    await app.press('Create');
    await app.fill('Name', 'Line 3');
    await planDevice(app, 'Operator door', 'Master');
    await planDevice(app, 'Left gate', 'Slave');
    await planDevice(app, 'Right gate', 'Slave');
    await app.press('Go back');

    await app.press('Connect device');
    await testLock(app, MASTER_SERIAL, 'Operator door');
    await app.fill('Technician', 'Shift <A> & B');
    await app.press('Sign off');
    await app.waitForText('1 of 3 signed off');
    await app.press('Connect next');
    await testLock(app, FIRST_SLAVE_SERIAL, 'Left gate');
    await app.press('Sign off');
    await app.waitForText('2 of 3 signed off');
    await app.press('Connect next');
    await testLock(app, SECOND_SLAVE_SERIAL, 'Right gate');
    await app.press('Sign off');
    await app.waitForText('3 of 3 signed off');

    await openProjectFromWizard(app);
    await app.press('Actions for Right gate');
    await app.press(/^Replace device/);
    await app.press('Replace');
    await app.waitForText(/^2 of 3 signed off/);
    await app.press('Save');
    await app.press('Go back');

    await app.press('Connect device');
    await testLock(app, SPARE_SERIAL, 'Right gate');
    await app.fill('Note (optional)', 'Replaced after a collision');
    await app.press('Sign off');
    await app.waitForText('3 of 3 signed off');
    const {name, role, nodeAddress} = await readLockConfig(app, SPARE_SERIAL);
    assert.deepEqual([name, role, nodeAddress], ['Right gate', 'slave', 2]);

    const {fileName, text} = await app.readSharedFile(() =>
      app.press('Share handover report'),
    );
    const reportPage = await app.page.context().newPage();
    await reportPage.setContent(text);
    const [currentPart, earlierPart] = (
      await reportPage.locator('body').innerText()
    ).split('Earlier records');
    assert.equal(fileName, 'Handover Line 3.html');
    assert.match(currentPart, /3 of 3 signed off/);
    assert.match(currentPart, /Shift <A> & B/);
    assert.match(currentPart, /Replaced after a collision/);
    assert.match(currentPart, new RegExp(SPARE_SERIAL));
    assert.doesNotMatch(currentPart, new RegExp(SECOND_SLAVE_SERIAL));
    assert.match(earlierPart, new RegExp(SECOND_SLAVE_SERIAL));
  },
);
