import {createLockCaller} from '../../browser/previewControls.mjs';
import {
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../browser/sampleSerials.mjs';
import {createProject, importSample} from '../../browser/userFlows.mjs';
import {createLongDocument, importDocument} from '../projectFiles.mjs';

const scrollToText = (app, text) =>
  app
    .getByText(text)
    .evaluate(element => element.scrollIntoView({block: 'center'}));

/** Keeps the screen scrolled to its end while the viewport and language change. */
const captureEnd = async (app, capture, name) => {
  const timerId = await app.page.evaluate(() =>
    setInterval(() => {
      for (const element of document.querySelectorAll('#phone div')) {
        if (getComputedStyle(element).overflowY === 'auto') {
          element.scrollTop = element.scrollHeight;
        }
      }
    }, 100),
  );
  await capture(name);
  await app.page.evaluate(id => clearInterval(id), timerId);
};

const openConfigure = async app => {
  await app.connect(SECOND_SLAVE_SERIAL);
  await app.press('Configure');
  await app.waitForText('Supply voltage');
};

const openNetwork = async app => {
  await app.connect(MASTER_SERIAL);
  await app.press('Network');
};

const writeAndWait = async (app, text) => {
  await app.press('Write');
  await app.waitForText(text);
};

export const scenes = {
  plannedForm: async (app, capture) => {
    await importSample(app, 'Line 3.json', 'Open');
    await app.press(/^Infeed gate/);
    await app.waitForText('Supply voltage');
    await capture('planned-device');
    await scrollToText(app, 'Release delay');
    await capture('planned-locking');
    await app.fill('Under-voltage limit', '29,5');
    await app.fill('Over-voltage limit', '28');
    await captureEnd(app, capture, 'planned-voltage-error');
    await app.fill('Node address', '1');
    await app.press('Save');
    await capture('planned-duplicate-address');
    await app.press('Go back');
    await app.press('Discard');
    await app.press(/^Main gate/);
    await app.press('Standalone', 'radio');
    await app.press('Save');
    await capture('planned-demote');
  },

  newDevice: async (app, capture) => {
    await createProject(app, 'Line 4');
    await app.press('Network');
    await app.waitForText('No devices yet');
    await capture('plan-no-devices');
    await app.press('Add device');
    await app.waitForText('Supply voltage');
    await capture('new-device');
    await app.press('Slave', 'radio');
    await app.press('Save');
    await capture('new-device-errors');
    await app.press('Standalone', 'radio');
    await app.fill('Device name', 'Wartungsklappe Förderstrecke 123');
    await app.press('Save');
    await app.waitForText('Project saved');
    await app.press('Network');
    await app.waitForText('No network yet');
    await capture('plan-no-network');
    await app.press(/^Make .* the master$/);
    await capture('plan-incomplete');
  },

  plannedNetwork: async (app, capture) => {
    await importSample(app, 'Line 3.json', 'Open');
    await app.press('Network');
    await app.fill('Address of Outfeed gate', '2');
    await capture('plan-duplicate-address');
    await app.press('Change master Main gate');
    await capture('plan-change-master');
    await app.press('Cancel');
    await app.press('Detach Outfeed gate');
    await app.press('New network');
    await app.press('Service hatch');
    await app.waitForText('Service hatch network');
    await capture('plan-two-networks');
    await app.press('Attach Outfeed gate');
    await capture('plan-choose-network');
    await app.press('Cancel');
    await app.press('Detach Robot cell');
    for (const name of ['Outfeed gate', 'Robot cell']) {
      await app.press('New network');
      await app.press(name);
      await app.waitForText(`${name} network`);
    }
    await capture('plan-many-networks');
  },

  fullNetwork: async (app, capture) => {
    await importSample(app, 'Press shop.json', 'Open');
    await app.press('Actions for Press gate 1');
    await app.press(/^Duplicate device/);
    await app.waitForText(/^To save/);
    await app.press('Network');
    await app.waitForText('Operator door network');
    await capture('plan-full');
    await app.press('Save');
    await captureEnd(app, capture, 'plan-too-many-slaves');
    await app.press('Go back');
    await app.press(/^Operator door/);
    await app.fill('Release delay', '700');
    await app.press('Save');
    await app.waitForText('Keep changes');
    await capture('planned-save-blocked');
  },

  manyStandalones: async (app, capture) => {
    await importDocument(app, await createLongDocument());
    await app.press('Open');
    await app.press('Network');
    await app.fill('Search by name or serial', 'strecke 4');
    await capture('plan-search');
    await captureEnd(app, capture, 'plan-more-devices');
    await app.fill('Search by name or serial', 'Robot 9');
    await captureEnd(app, capture, 'plan-no-matches');
  },

  write: async (app, capture) => {
    await openConfigure(app);
    await capture('online');
    await app.fill('Release delay', '500');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setLockInput', false);
    await writeAndWait(app, 'Secure the gate before writing');
    await captureEnd(app, capture, 'write-refused');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setLockInput', true);
    await app.waitForText('Nothing was written');
    await captureEnd(app, capture, 'write-gate-secured');
    await app.press(/^Fail-safe/, 'radio');
    await app.press('Single', 'radio');
    await scrollToText(app, 'Release delay');
    await capture('online-edited');
    await app.press('Write');
    await capture('write-critical-change');
    await app.press('Change and write');
    await app.waitForText('Written and verified');
    await captureEnd(app, capture, 'write-verified');
  },

  writeFailures: async (app, capture) => {
    await openConfigure(app);
    await app.fill('Release delay', '500');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setBehavior', {
      storedConfigOverrides: {releaseDelayMs: 400},
    });
    await writeAndWait(app, 'The lock holds different values');
    await captureEnd(app, capture, 'write-mismatch');
    await scrollToText(app, 'Unsynced');
    await capture('online-unsynced');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setBehavior', {
      storedConfigOverrides: {},
      requestDelaysMs: {writeConfig: 40000},
    });
    await writeAndWait(app, 'Writing…');
    await capture('writing');
    await app.press('Go back');
    await capture('leave-while-writing');
    await app.press('Stay here');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setInRange', false);
    await app.waitForText('The write could not be verified');
    await captureEnd(app, capture, 'write-unconfirmed');
  },

  lostResponses: async (app, capture) => {
    await openConfigure(app);
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setBehavior', {
      writeResponseFault: 'drop',
    });
    await writeAndWait(app, 'Written and verified');
    await captureEnd(app, capture, 'write-unacknowledged');
    await app.fill('Release delay', '500');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setBehavior', {
      writeResponseFault: null,
      forcedStatuses: {readConfig: 3},
    });
    await writeAndWait(app, 'Read the lock again');
    await captureEnd(app, capture, 'write-no-read-back');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setBehavior', {
      forcedStatuses: {},
    });
    await app.press('Read the lock again');
    await app.waitForText('The lock was read again');
    await captureEnd(app, capture, 'write-read-again');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setBehavior', {
      isTelemetryPaused: true,
    });
    await app.getByText('Connected').waitFor({state: 'hidden'});
    await writeAndWait(app, 'Secure the gate before writing');
    await captureEnd(app, capture, 'write-no-telemetry');
  },

  unattachedNetwork: async (app, capture) => {
    await importSample(app, 'Line 3.json');
    await createLockCaller(app, MASTER_SERIAL)('update', {nodeTable: []});
    await openNetwork(app);
    await app.waitForText('Attach as planned');
    await capture('live-unattached');
  },

  liveNetwork: async (app, capture) => {
    await importSample(app, 'Line 3.json', 'Close');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setGate', 'open');
    await openNetwork(app);
    await app.waitForText('Not secured');
    await capture('live');
    await app.press('Attach SL240188');
    await app.press('Detach Infeed gate');
    await capture('live-detach');
    await app.press('Detach');
    await capture('live-edited');
    await writeAndWait(app, 'Secure the gate before writing');
    await captureEnd(app, capture, 'live-refused');
    await createLockCaller(app, SECOND_SLAVE_SERIAL)('setGate', 'closed');
    await writeAndWait(app, 'Written and verified');
    await captureEnd(app, capture, 'live-verified');
    await scrollToText(app, 'Main gate network');
    await createLockCaller(app, MASTER_SERIAL)('setInRange', false);
    await app.waitForText('No data');
    await capture('live-no-data');
  },

  notConnected: async (app, capture) => {
    await app.connect(MASTER_SERIAL);
    await createLockCaller(app, MASTER_SERIAL)('setInRange', false);
    await app.waitForText(/^Reconnecting/);
    await app.press('Network');
    await capture('live-not-connected');
    await app.evaluatePreview(({store}) => {
      store.dispatch({type: 'connection/sessionEnded'});
    });
    await app.waitForText('No lock is connected');
    await capture('no-device');
  },

  liveNetworkUnavailable: async (app, capture) => {
    await createLockCaller(app, MASTER_SERIAL)('setBehavior', {
      forcedStatuses: {readNetwork: 2},
      requestDelaysMs: {readNetwork: 8000},
    });
    await openNetwork(app);
    await capture('live-loading');
    await app.waitForText('The network could not be read');
    await capture('live-read-failed');
    await createLockCaller(app, MASTER_SERIAL)('update', {
      busId: null,
      nodeTable: [],
    });
    await createLockCaller(app, MASTER_SERIAL)('setBehavior', {
      forcedStatuses: {},
      requestDelaysMs: {},
    });
    await app.waitForText('No other lock on the bus');
    await capture('live-empty-bus');
    await createLockCaller(app, MASTER_SERIAL)('setConfig', {
      role: 'standalone',
    });
    await createLockCaller(app, MASTER_SERIAL)('dropLink');
    await app.waitForText('This lock is not a master');
    await capture('live-not-master');
  },
};
