// Follows docs/simulator.md with the panel's own controls, in real time.
import assert from 'node:assert/strict';

import {
  MASTER_SERIAL,
  STANDALONE_SERIAL,
} from '../scripts/browser/sampleSerials.mjs';
import {
  importSample,
  installSamplePackage,
} from '../scripts/browser/userFlows.mjs';
import {testApp} from './previewFixture.mjs';

const WIDE_WINDOW = {viewport: {width: 1280, height: 900}};
const UPDATE_TIMEOUT_MS = 120000;

const getPanelItem = (app, label) =>
  app.page.getByLabel(`Simulator: ${label}`, {exact: true});

const pressInPanel = async (app, ...labels) => {
  for (const label of labels) {
    await getPanelItem(app, label).click();
  }
};

/** Starts an update whose link drops at 40% and stays down for `downLabel`. */
const installWithLinkDrop = async (app, downLabel) => {
  await app.connect(STANDALONE_SERIAL);
  await pressInPanel(
    app,
    'Update tab',
    'Drop link at: 40%',
    `Stay down for: ${downLabel}`,
  );
  await installSamplePackage(app);
};

testApp('the drawer switches Bluetooth off at phone width', async app => {
  await pressInPanel(app, 'open', 'Phone tab', 'Bluetooth: Off', 'close');

  await app.press('Connect device');

  await app.waitForText('Turn on Bluetooth');
});

testApp(
  'the panel opens the gate and lowers the voltage of the connected lock',
  async app => {
    await app.connect(STANDALONE_SERIAL);

    await pressInPanel(app, 'Gate: Open', 'Voltage: 17.5 V');

    await app.waitForText('Open');
    await app.waitForText(/^17\.5\sV$/);
  },
  WIDE_WINDOW,
);

testApp(
  'the panel shows the release delay that a sync has written',
  async app => {
    await importSample(app, 'Line 3.json');
    await app.connect(STANDALONE_SERIAL);
    await pressInPanel(app, 'Lock input: Lock', 'Stored tab');

    await app.press('Compare & sync');
    await app.press(/^Service hatch,/);
    await app.press(/Use project/, 'radio');
    await app.press('Apply 1 choice');

    await getPanelItem(app, 'Release delay: 500 ms').waitFor();
  },
  WIDE_WINDOW,
);

testApp(
  'the panel drops the link at 40% of an update, which then finishes',
  async app => {
    await installWithLinkDrop(app, '5 s');

    await app.waitForText(/^Resumed from 4\d%$/, {timeout: UPDATE_TIMEOUT_MS});
    await app.waitForText('Firmware updated', {timeout: UPDATE_TIMEOUT_MS});
  },
  WIDE_WINDOW,
);

testApp(
  'a lock keeps its unfinished transfer across a reload',
  async app => {
    await installWithLinkDrop(app, '6 min');
    await app.page
      .getByText(/^Link down/)
      .waitFor({timeout: UPDATE_TIMEOUT_MS});

    await app.page.reload();

    await app.page.getByRole('radio', {name: STANDALONE_SERIAL}).click();
    await pressInPanel(app, 'Stored tab');
    await getPanelItem(app, 'Slot B: 2.4.0, 40% stored').waitFor();
  },
  WIDE_WINDOW,
);

testApp(
  'the panel fills the event log with 120 events',
  async app => {
    await app.connect(MASTER_SERIAL);
    await pressInPanel(app, 'Event log: Empty', 'Event log: 120 events');

    await app.press('Diagnostics');
    await app.press('History', 'tab');
    const {text} = await app.readSharedFile(() => app.press('Export history'));

    assert.equal(text.trim().split('\r\n').length, 1 + 120);
  },
  WIDE_WINDOW,
);
