import {
  createLockCaller,
  hideSimulator,
  updatePhone,
} from '../../browser/previewControls.mjs';
import {STANDALONE_SERIAL} from '../../browser/sampleSerials.mjs';

const VALID_FILE = 'sl600-2.4.0.zip';
const JOB_TIMEOUT = {timeout: 180000};
const MINUTE_MS = 60000;

const reloadApp = async app => {
  await app.page.reload();
  await hideSimulator(app);
};

const openScreen = async (app, behavior = {}) => {
  await app.connect(STANDALONE_SERIAL);
  await createLockCaller(app, STANDALONE_SERIAL)('setBehavior', behavior);
  await app.press('Update');
};

const chooseFile = async (app, fileName, buttonName = 'Choose package') => {
  await app.press(buttonName);
  await app.chooseSampleFile(new RegExp(`^${fileName}`));
};

const install = async (app, behavior) => {
  await openScreen(app, behavior);
  await chooseFile(app, VALID_FILE);
  await app.press('Install');
};

/** Installs at about ten times the usual speed, for the states that follow. */
const installQuickly = async (app, behavior) => {
  await updatePhone(app, {mtu: 517, connectionIntervalMs: 8});
  await install(app, behavior);
};

const waitForPercent = (app, pattern) =>
  app.waitForText(new RegExp(`^${pattern}%$`), JOB_TIMEOUT);

export const scenes = {
  validation: async (app, capture) => {
    const callLock = createLockCaller(app, STANDALONE_SERIAL);
    await openScreen(app);
    await capture('idle');
    await chooseFile(app, VALID_FILE);
    await app.waitForText('Before installing');
    await capture('ready');
    await callLock('setLockInput', true);
    await callLock('setVoltage', 19.9);
    await app.waitForText('Put the lock in standby');
    await capture('blocked');
    await callLock('setLockInput', false);
    await callLock('setVoltage', 24.1);
    await callLock('setBehavior', {isTelemetryPaused: true});
    await app.waitForText('No live data from the lock');
    await capture('no-data');
    await callLock('setBehavior', {isTelemetryPaused: false});
    await app.press('Cancel');
    await app.waitForText('Connected');
    await capture('last-package');
    await chooseFile(app, 'sl600-2.2.0.zip');
    await app.waitForText('Before installing');
    await capture('downgrade');
    await app.press('Install');
    await capture('downgrade-confirmation');
    await app.press('Cancel');
    await chooseFile(app, 'sl600-2.4.0-wrong-checksum.zip', 'Change package');
    await app.waitForText('The package is damaged');
    await capture('wrong-checksum');
    await chooseFile(app, 'sl400-2.4.0.zip', 'Choose another package');
    await app.waitForText('The package is for another model');
    await capture('wrong-model');
  },

  reading: async (app, capture) => {
    await openScreen(app);
    await chooseFile(app, VALID_FILE);
    await app.waitForText('Before installing');
    await app.page.waitForFunction(() =>
      Object.keys(localStorage).some(key => key.endsWith('firmwarePackage')),
    );
    await reloadApp(app);
    await app.evaluatePreview(({adapters}) => {
      adapters.files.readStoredFile = () => new Promise(() => {});
    });
    await openScreen(app);
    await app.press(`Use ${VALID_FILE}`);
    await capture('reading');
  },

  transfer: async (app, capture) => {
    const callLock = createLockCaller(app, STANDALONE_SERIAL);
    await updatePhone(app, {packetsPerEvent: 2, dropEveryNthWrite: 150});
    await install(app, {
      eraseDurationMs: 10000,
      hashDurationMs: 10000,
      rebootDurationMs: 10000,
      selfTestDurationMs: 20000,
    });
    await capture('erasing');
    await waitForPercent(app, '1\\d');
    await capture('transferring');
    await callLock('setInRange', false);
    await app.waitForText('Move closer to the lock');
    await capture('paused');
    await app.press('Go back');
    await capture('banner');
    await app.press('Go back');
    await app.waitForText('An update is running');
    await capture('scan-during-update');
    await app.press('Show');
    await callLock('setInRange', true);
    await app.waitForText(/^Resumed from/);
    await capture('resumed');
    await callLock('setBehavior', {selfTestDurationMs: 0});
    await callLock('powerCycle');
    await app.waitForText('Continuing from 0%', JOB_TIMEOUT);
    await capture('resumed-lower');
    await callLock('setBehavior', {selfTestDurationMs: 20000});
    await updatePhone(app, {packetsPerEvent: 6, connectionIntervalMs: 8});
    await app.waitForText(/checking the new firmware/, JOB_TIMEOUT);
    await capture('verifying');
    await app.waitForText('Restarting');
    await capture('restarting');
    await app.waitForText('Self-test');
    await capture('self-test');
    await app.waitForText('Firmware updated', JOB_TIMEOUT);
    await capture('done');
    await app.press('Done');
    await app.connectFromScan(STANDALONE_SERIAL);
    await app.press('Update');
    await app.press(`Use ${VALID_FILE}`);
    await app.waitForText('Already installed');
    await capture('already-installed');
  },

  failures: async (app, capture) => {
    const callLock = createLockCaller(app, STANDALONE_SERIAL);
    await install(app, {isFlashCorrupt: true});
    await waitForPercent(app, '[1-5]\\d');
    await callLock('setVoltage', 19);
    await app.waitForText('The supply fell below 20 V');
    await capture('voltage-sag');
    await callLock('setVoltage', 24.1);
    await updatePhone(app, {connectionIntervalMs: 8});
    await app.advanceTime(1000);
    await app.press('Try again');
    await app.waitForText('The stored firmware is damaged', JOB_TIMEOUT);
    await capture('flash-corrupted');
    await callLock('setBehavior', {
      isFlashCorrupt: false,
      isSelfTestFailing: true,
    });
    await app.press('Try again');
    await app.waitForText('The lock went back to 2.3.1', JOB_TIMEOUT);
    await capture('reverted');
  },

  expired: async (app, capture) => {
    const callLock = createLockCaller(app, STANDALONE_SERIAL);
    await callLock('dropLinkAtPercent', 5, 10 * MINUTE_MS);
    await install(app);
    await app.waitForText('Move closer to the lock', JOB_TIMEOUT);
    await app.page.clock.fastForward(5 * MINUTE_MS);
    await app.waitForText('The update was paused for too long');
    await capture('expired');
  },

  unknown: async (app, capture) => {
    const callLock = createLockCaller(app, STANDALONE_SERIAL);
    await installQuickly(app, {staysOfflineAfterReboot: true});
    await app.waitForText('Restarting', JOB_TIMEOUT);
    await app.advanceTime(6000);
    await app.page.clock.fastForward(2 * MINUTE_MS);
    await app.waitForText('The result is unknown');
    await capture('result-unknown');
    await reloadApp(app);
    await capture('result-unknown-banner');
    await callLock('setInRange', true);
    await app.press('Connect device');
    await app.press(new RegExp(STANDALONE_SERIAL));
    await app.fill(
      'Device PIN',
      await app.evaluatePreview(
        ({site}, serial) => site.getLock(serial).pin,
        STANDALONE_SERIAL,
      ),
    );
    await app.press('Connect');
    await app.waitForText('Firmware updated');
    await capture('result-dialog');
  },

  rareStates: async (app, capture) => {
    await app.evaluatePreview(({site, adapters}, serial) => {
      site.getLock(serial).getRunningImage().version = '2.4.0';
      adapters.files.writeStoredFile = () => Promise.reject(new Error('full'));
    }, STANDALONE_SERIAL);
    await install(app);
    await capture('same-version-confirmation');
    await app.press('Replace');
    await waitForPercent(app, '[1-5]\\d');
    await updatePhone(app, {adapterState: 'PoweredOff'});
    await app.waitForText('Turn on Bluetooth');
    await capture('bluetooth-off-and-storage-full');
    await updatePhone(app, {adapterState: 'PoweredOn'});
    await reloadApp(app);
    await app.press('Continue');
    await app.page.clock.fastForward(6 * MINUTE_MS);
    await app.waitForText(/more than 5 minutes ago/);
    await capture('interrupted-expired');
  },

  interrupted: async (app, capture) => {
    await install(app);
    await waitForPercent(app, '[4-7]\\d');
    await reloadApp(app);
    await app.press('Continue');
    await capture('interrupted');
    await app.press('Connect to the lock');
    await app.connectFromScan(STANDALONE_SERIAL);
    await app.press('Continue');
    await capture('interrupted-connected');
    await app.press('Discard this update');
    await capture('discard-confirmation');
  },
};
