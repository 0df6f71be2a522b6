import {createLockCaller} from '../../browser/previewControls.mjs';
import {
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../browser/sampleSerials.mjs';

export const scenes = {
  dashboard: async (app, capture) => {
    const callLock = createLockCaller(app, SECOND_SLAVE_SERIAL);
    await app.connect(SECOND_SLAVE_SERIAL);
    await app.advanceTime(60000);
    await capture('running');
    await callLock('dipVoltage', 19, 200);
    await app.advanceTime(20000);
    await capture('after-dip');
    await callLock('setGate', 'open');
    await callLock('setVoltage', 17.5);
    await app.advanceTime(8000);
    await capture('gate-open-low-voltage');
    await callLock('setVoltage', 24.1);
    await app.advanceTime(2000);
    await capture('gate-open');
    await callLock('setBehavior', {isOutputStuckOn: true});
    await app.advanceTime(2000);
    await capture('output-stuck-on');
    await callLock('setBehavior', {isOutputStuckOn: false});
    await callLock('setGate', 'closed');
    await callLock('setFault', 'E104');
    await app.advanceTime(2000);
    await capture('error');
    await callLock('setInRange', false);
    await app.advanceTime(45000);
    await capture('no-live-data');
  },

  menu: async (app, capture) => {
    const callLock = createLockCaller(app, MASTER_SERIAL);
    await callLock('setConfig', {name: 'Palletiser 2 maintenance door NW'});
    await callLock('setVoltage', 28.83);
    await app.connect(MASTER_SERIAL);
    await app.advanceTime(5000);
    await app.getByRole('button', 'Network').scrollIntoViewIfNeeded();
    await capture('master-high-voltage');
    await app.press('Device menu');
    await capture('menu');
    await app.press('Device details');
    await app.waitForText('Firmware slot');
    await capture('details');
    await app.press('Close');
    await callLock('setBehavior', {forcedStatuses: {identifyDevice: 2}});
    await app.press('Device menu');
    await app.press(/^Identify/);
    await app.getByRole('button', 'Close').waitFor();
    await capture('identify-refused');
  },

  path: async (app, capture) => {
    const callLock = createLockCaller(app, SECOND_SLAVE_SERIAL);
    await app.connect(SECOND_SLAVE_SERIAL);
    await app.press('Electrical path');
    await capture('path-conducting');
    await callLock('setGate', 'open');
    await app.advanceTime(1000);
    await capture('path-gate-open');
    await callLock('setFault', 'E104');
    await callLock('setVoltage', 17.5);
    await app.advanceTime(1000);
    await capture('path-fault');
    await callLock('setBehavior', {isTelemetryPaused: true});
    await app.advanceTime(4000);
    await capture('path-no-data');
  },
};
