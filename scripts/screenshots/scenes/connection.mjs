import {createLockCaller, updatePhone} from '../../browser/previewControls.mjs';
import {MASTER_SERIAL} from '../../browser/sampleSerials.mjs';
import {importSample} from '../../browser/userFlows.mjs';

const submitPin = async (app, pin) => {
  await app.fill('Device PIN', pin);
  await app.press('Connect');
};

const SCAN_FAILURES = [
  ['pending', {adapterState: 'Unknown'}, 'Starting Bluetooth…'],
  ['bluetooth-off', {adapterState: 'PoweredOff'}, 'Turn on Bluetooth'],
  ['unsupported', {adapterState: 'Unsupported'}, 'Bluetooth is not available'],
  ['denied', {permission: 'denied'}, 'Bluetooth access is needed'],
  ['blocked', {permission: 'blocked'}, 'Bluetooth access is blocked'],
  ['throttled', {scanErrorCode: 600}, 'The phone paused the search'],
  ['location-off', {scanErrorCode: 601}, 'Turn on Location'],
];

export const scenes = {
  scan: async (app, capture) => {
    await app.evaluatePreview(({site}) =>
      site.locks.forEach(lock => lock.setInRange(false)),
    );
    await app.press('Connect device');
    await app.waitForText('Searching for locks…');
    await capture('searching');
    await app.waitForText('No devices found');
    await capture('none-found');
    await app.evaluatePreview(({site}) =>
      site.locks.forEach(lock => lock.setInRange(true)),
    );
    await app.waitForText('5 found');
    await capture('list');
  },

  annotatedRows: async (app, capture) => {
    await importSample(app, 'Line 3.json');
    await app.evaluatePreview(({store}, serial) => {
      const job = {serial, deviceName: 'Main gate', progress: 60};
      store.dispatch({type: 'firmware/storedJobsLoaded', payload: [job]});
    }, MASTER_SERIAL);
    await app.press('Connect device');
    await app.waitForText('Update interrupted');
    await capture('list-linked');
  },

  delayedScan: async (app, capture) => {
    for (let startCount = 0; startCount < 5; startCount += 1) {
      await app.press('Connect device');
      await app.waitForText('Searching for locks…');
      await app.press('Go back');
    }
    await app.press('Connect device');
    await app.waitForText(/continues by itself/);
    await capture('delayed');
  },

  scanFailures: async (app, capture) => {
    for (const [name, phone, title] of SCAN_FAILURES) {
      await app.evaluatePreview(({site}) => site.phone.reset());
      await updatePhone(app, phone);
      await app.press('Connect device');
      await app.waitForText(title);
      await capture(name);
      await app.press('Go back');
    }
  },

  pin: async (app, capture) => {
    await app.press('Connect device');
    await app.press(new RegExp(MASTER_SERIAL));
    await app.fill('Device PIN', '9999');
    await capture('pin');
    await app.press('Connect');
    await app.waitForText('Wrong PIN. 2 attempts left.');
    await submitPin(app, '9999');
    await app.waitForText(/1 attempt left/);
    await capture('wrong-pin');
    await submitPin(app, '9999');
    await app.waitForText('Too many wrong PINs');
    await capture('lockout');
    await app.press('Close');
    await capture('list-lockout');
  },

  connectFailures: async (app, capture) => {
    const callLock = createLockCaller(app, MASTER_SERIAL);
    await callLock('setBehavior', {pairingDurationMs: 60000});
    await app.press('Connect device');
    await app.press(new RegExp(MASTER_SERIAL));
    await submitPin(app, '9999');
    await app.waitForText('Pairing…');
    await capture('pairing');
    await app.advanceTime(30000);
    await app.waitForText('Pairing was not confirmed');
    await callLock('setBehavior', {
      pairingDurationMs: 0,
      pairing: 'refused',
    });
    await app.press('Try again');
    await app.waitForText('Pairing was refused');
    await capture('pairing-refused');
    await callLock('setInRange', false);
    await app.press('Try again');
    await app.advanceTime(10000);
    await app.waitForText('Could not connect');
    await capture('connect-failed');
  },

  banner: async (app, capture) => {
    const callLock = createLockCaller(app, MASTER_SERIAL);
    await app.connect(MASTER_SERIAL);
    await callLock('setBehavior', {isTelemetryPaused: true});
    await app.waitForText('Connected · no live data');
    await capture('no-data');
    await callLock('setBehavior', {
      isTelemetryPaused: false,
      corruptEveryNthTelemetry: 4,
    });
    await app.waitForText(/^Weak link/);
    await capture('weak-link');
    await callLock('setInRange', false);
    await app.waitForText('Reconnecting 1 of 3');
    await capture('reconnecting');
    await app.advanceTime(36000);
    await app.waitForText('Connection lost');
    await capture('lost');
    await updatePhone(app, {adapterState: 'PoweredOff'});
    await app.waitForText('Bluetooth is off');
    await capture('banner-bluetooth-off');
  },

  reconnectDialogs: async (app, capture) => {
    const callLock = createLockCaller(app, MASTER_SERIAL);
    await app.connect(MASTER_SERIAL);
    await callLock('update', {pin: '5555'});
    await callLock('dropLink');
    await app.waitForText('Enter device PIN');
    await capture('pin-again');
    await callLock('setBehavior', {pairing: 'bondLost'});
    await submitPin(app, '5555');
    await app.waitForText('The lock needs pairing again');
    await capture('bond-lost');
    await app.press('Close');
    await capture('pin-needed');
  },
};
