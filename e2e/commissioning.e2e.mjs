import assert from 'node:assert/strict';

import {createLockCaller} from '../scripts/browser/previewControls.mjs';
import {
  FACTORY_NEW_SERIAL,
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../scripts/browser/sampleSerials.mjs';
import {
  addDevice,
  createProject,
  operateGate,
} from '../scripts/browser/userFlows.mjs';
import {testApp} from './previewFixture.mjs';

/** Goes from Scan to the Sign-off form. Every lock differs from its plan. */
const runWizardToSignOff = async (app, serial, deviceName) => {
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
  await app.getByRole('button', new RegExp(FACTORY_NEW_SERIAL)).waitFor();
  await app.press('Go back');
  await app.press(/^Line 3/);
};

testApp(
  'a planned network is commissioned, one lock is replaced, and the report lists both',
  async app => {
    await createProject(app, 'Line 3');
    await addDevice(app, 'Operator door', 'Master');
    await addDevice(app, 'Left gate', 'Slave');
    await addDevice(app, 'Right gate', 'Slave');
    await app.press('Go back');

    await app.press('Connect device');
    await runWizardToSignOff(app, MASTER_SERIAL, 'Operator door');
    await app.fill('Technician', 'Shift <A> & B');
    await app.press('Sign off');
    await app.waitForText('1 of 3 signed off');
    await app.press('Connect next');
    await runWizardToSignOff(app, FIRST_SLAVE_SERIAL, 'Left gate');
    await app.press('Sign off');
    await app.waitForText('2 of 3 signed off');
    await app.press('Connect next');
    await runWizardToSignOff(app, SECOND_SLAVE_SERIAL, 'Right gate');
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
    await runWizardToSignOff(app, FACTORY_NEW_SERIAL, 'Right gate');
    await app.fill('Note (optional)', 'Replaced after a collision');
    await app.press('Sign off');
    await app.waitForText('3 of 3 signed off');
    const {name, role, nodeAddress} = await createLockCaller(
      app,
      FACTORY_NEW_SERIAL,
    )('getConfig');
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
    assert.match(currentPart, new RegExp(FACTORY_NEW_SERIAL));
    assert.doesNotMatch(currentPart, new RegExp(SECOND_SLAVE_SERIAL));
    assert.match(earlierPart, new RegExp(SECOND_SLAVE_SERIAL));
  },
);
