import {
  createLockCaller,
  failStorageCall,
} from '../../browser/previewControls.mjs';
import {
  FACTORY_NEW_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
  STANDALONE_SERIAL,
} from '../../browser/sampleSerials.mjs';
import {importSample, operateGate} from '../../browser/userFlows.mjs';

const openWithSample = async (app, serial, screenName) => {
  await importSample(app, 'Line 3.json');
  await app.connect(serial);
  await app.press(screenName);
};

const createProjectFromLock = async (app, name) => {
  await app.press('New project');
  await app.fill('Name', name);
  await app.press('Create');
};

export const scenes = {
  linking: async (app, capture) => {
    await importSample(app, 'Press shop.json');
    await openWithSample(app, STANDALONE_SERIAL, 'Compare & sync');
    await capture('link-picker');
    await app.press('Other project');
    await capture('link-projects');
    await app.press('Cancel');
    await app.press(/^Main gate, /);
    await capture('link-replace');
    await app.press('Cancel');
    await app.press(/^Service hatch, /);
    await app.press('Change link');
    await capture('link-menu');
  },
  linkingWithoutProject: async (app, capture) => {
    await app.connect(MASTER_SERIAL);
    await app.press('Commission');
    await capture('link-no-project');
    await app.press('New project');
    await app.press('Create');
    await capture('link-new-project');
    await app.fill('Name', 'Line 3');
    await app.press('Create');
    await app.waitForText('The network is incomplete');
    await capture('incomplete-network');
  },
  linkingSlave: async (app, capture) => {
    const callLock = createLockCaller(app, FACTORY_NEW_SERIAL);
    await callLock('setModel', 'SL-400');
    await callLock('setConfig', {
      role: 'slave',
      nodeAddress: 1,
    });
    await openWithSample(app, FACTORY_NEW_SERIAL, 'Commission');
    await capture('link-other-model');
    await app.press(/^Outfeed gate, /);
    await capture('link-model-refused');
    await app.press('Close');
    await app.press('Add as a new device');
    await capture('link-master');
  },
  linkedTwice: async (app, capture) => {
    const callLock = createLockCaller(app, SECOND_SLAVE_SERIAL);
    await callLock('setModel', 'SL-400');
    await importSample(app, 'Line 3.json');
    await openWithSample(app, SECOND_SLAVE_SERIAL, 'Compare & sync');
    await capture('project-choice');
    await app.press(/^Line 3 \(2\)/);
    await capture('model-mismatch');
  },
  compare: async (app, capture) => {
    const callLock = createLockCaller(app, SECOND_SLAVE_SERIAL);
    await callLock('setConfig', {
      lockMode: 'failSafe',
      releaseDelayMs: 1000,
      underVoltageV: 21,
      nodeAddress: 1,
    });
    await openWithSample(app, SECOND_SLAVE_SERIAL, 'Compare & sync');
    await app.waitForText('4 differences');
    await capture('compare-differences');
    await app.press('Use project for all');
    await app.press(/^Node address, Use device/, 'radio');
    await capture('compare-conflict');
    await app.press(/^Node address, Use project/, 'radio');
    await app.press(/^Under-voltage limit, Use device/, 'radio');
    await capture('compare-chosen');
    await callLock('setLockInput', false);
    await app.press('Apply 4 choices');
    await app.press('Change and write');
    await app.waitForText('Secure the gate before writing');
    await capture('compare-gate-refusal');
    await callLock('setLockInput', true);
    await callLock('setConfig', {releaseDelayMs: 750});
    await app.press('Apply 4 choices');
    await app.press('Change and write');
    await app.waitForText('The lock’s settings have changed');
    await capture('compare-lock-changed');
    await app.press(/^Release delay, Use project/, 'radio');
    await app.press('Apply 4 choices');
    await app.press('Change and write');
    await app.waitForText('Lock and project match');
    await capture('compare-confirmation');
  },
  compareRead: async (app, capture) => {
    const callLock = createLockCaller(app, SECOND_SLAVE_SERIAL);
    await importSample(app, 'Line 3.json');
    await app.connect(SECOND_SLAVE_SERIAL);
    await callLock('setBehavior', {
      requestDelaysMs: {readConfig: 20000},
      forcedStatuses: {readConfig: 3},
    });
    await app.press('Compare & sync');
    await capture('compare-reading');
    await app.waitForText('The lock could not be read');
    await capture('compare-read-failed');
    await callLock('setInRange', false);
    await app.waitForText('Waiting for the lock');
    await capture('compare-disconnected');
  },
  compareMatch: async (app, capture) => {
    await openWithSample(app, SECOND_SLAVE_SERIAL, 'Compare & sync');
    await app.waitForText('No differences');
    await capture('compare-no-differences');
  },
  wizard: async (app, capture) => {
    const serial = FACTORY_NEW_SERIAL;
    const callLock = createLockCaller(app, serial);
    await openWithSample(app, serial, 'Commission');
    await app.press(/^Outfeed gate, /);
    await app.advanceTime(3500);
    await capture('identify');
    await app.press('No');
    await capture('identify-denied');
    await app.press('Cancel');
    await app.press('Yes, it blinks');
    await app.waitForText('Write the planned settings');
    await capture('apply');
    await callLock('setBehavior', {
      storedConfigOverrides: {nodeAddress: 9},
    });
    await app.press('Write');
    await app.waitForText('The lock holds different values');
    await capture('apply-failed');
    await callLock('setBehavior', {storedConfigOverrides: {}});
    await app.press('Write');
    await app.waitForText('Written and verified');
    await capture('apply-written');
    await app.press('Continue');
    await operateGate(app, serial, prompt => capture(`test-${prompt}`));
    await capture('test-passed');
    await app.press('Continue');
    await app.press('Sign off');
    await capture('sign-off-invalid');
    await app.fill('Technician', 'Sample technician');
    await capture('sign-off');
    await app.press('Go back');
    await capture('leave');
    await app.press('Stay here');
    await app.press('Sign off');
    await app.waitForText('1 of 5 signed off');
    await capture('done');
  },
  wizardMaster: async (app, capture) => {
    const callLock = createLockCaller(app, MASTER_SERIAL);
    await importSample(app, 'Line 3.json');
    await app.connect(MASTER_SERIAL);
    await callLock('setBehavior', {
      forcedStatuses: {identifyDevice: 2},
    });
    await app.press('Commission');
    await app.waitForText('Make the lock blink first');
    await capture('identify-failed');
    await callLock('setBehavior', {forcedStatuses: {}});
    await app.press('Blink again');
    await app.press('Yes, it blinks');
    await app.waitForText('Nothing to write');
    await capture('apply-matches');
    await app.press('Continue');
    await operateGate(app, MASTER_SERIAL);
    await app.press('Continue');
    await app.fill('Technician', 'Sample technician');
    await callLock('setInRange', false);
    await app.waitForText('Reconnect to continue');
    await capture('sign-off-disconnected');
    await callLock('setInRange', true);
    await app.press('Sign off');
    await app.waitForText('1 of 5 signed off');
    await capture('done-master');
  },
  wizardProblems: async (app, capture) => {
    const serial = STANDALONE_SERIAL;
    const callLock = createLockCaller(app, serial);
    await app.connect(serial);
    await app.press('Commission');
    await createProjectFromLock(app, 'Palletiser');
    await app.press('Yes, it blinks');
    await app.waitForText('Nothing to write');
    await app.press('Continue');
    await app.advanceTime(3500);
    await callLock('setGate', 'open');
    await app.waitForText('Now close the gate');
    await callLock('setBehavior', {isTelemetryPaused: true});
    await app.waitForText('No data from the lock');
    await capture('test-no-data');
    await callLock('setBehavior', {isTelemetryPaused: false});
    await app.waitForText('Close the gate to begin');
    await capture('test-restarted');
    await callLock('setFault', 'E102');
    await app.waitForText('The lock reports an error');
    await capture('test-lock-error');
    await callLock('setFault', 'E102', false);
    await callLock('setBehavior', {isOutputStuckOn: true});
    await app.waitForText('Test failed');
    await capture('test-failed');
    await callLock('setBehavior', {isOutputStuckOn: false});
    await callLock('setGate', 'closed');
    await app.press('Repeat test');
    await operateGate(app, serial);
    await app.press('Continue');
    await app.fill('Technician', 'Sample technician');
    await callLock('setConfig', {autoRelock: true});
    await app.press('Sign off');
    await app.waitForText('Write the planned settings');
    await capture('test-invalidated');
    await app.press('Write');
    await app.waitForText('Written and verified');
    await app.press('Continue');
    await operateGate(app, serial);
    await app.press('Continue');
    await failStorageCall(app, 'setItem');
    await app.press('Sign off');
    await app.waitForText('The record is not stored yet');
    await capture('done-not-stored');
  },
  longNames: async (app, capture) => {
    const serial = SECOND_SLAVE_SERIAL;
    const callLock = createLockCaller(app, serial);
    await callLock('setConfig', {
      name: 'Scrap conveyor east access hatch',
    });
    await app.connect(serial);
    await app.press('Compare & sync');
    await createProjectFromLock(
      app,
      'Press shop line 4 tandem transfer retrofit, phase two (2027)',
    );
    await app.waitForText('No differences');
    await app.press('Change link');
    await app.press('Link to another device');
    await capture('long-link-picker');
    await app.press(/^New master, /);
    await app.waitForText('3 differences');
    await capture('long-differences');
  },
  records: async (app, capture) => {
    await importSample(app, 'Line 3.json');
    await importSample(app, 'Press shop.json');
    await app.press(/^Press shop/);
    await app.press(/^Commissioning records/);
    await capture('records');
    await app.press(/^Press gate 11, /);
    await app.waitForText('Functional test');
    await capture('record-details');
    await app.press('Go back');
    await app.getByRole('button', 'Share handover report').waitFor();
    await app.press('Go back');
    await app.getByRole('button', 'Network').waitFor();
    await app.press('Go back');
    await app.press(/^Line 3/);
    await app.press(/^Commissioning records/);
    await capture('records-empty');
  },
};
