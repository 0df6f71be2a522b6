import {createLockCaller} from '../../browser/previewControls.mjs';
import {
  SECOND_SLAVE_SERIAL,
  STANDALONE_SERIAL,
} from '../../browser/sampleSerials.mjs';
import {scrollListUntil} from '../../browser/scrolling.mjs';

const REFUSED_STATUS = 3;
const SLOW_READ_MS = 50000;

const openDiagnostics = async app => {
  await app.connect(SECOND_SLAVE_SERIAL);
  await app.press(/^Diagnostics/);
  return createLockCaller(app, SECOND_SLAVE_SERIAL);
};

const scrollHistoryTo = (app, text) =>
  scrollListUntil(app, 'Event history', async () => {
    const box = await app
      .getByText(text)
      .boundingBox({timeout: 100})
      .catch(() => null);
    return box !== null && box.y < app.page.viewportSize().height;
  });

export const scenes = {
  active: async (app, capture) => {
    const callLock = await openDiagnostics(app);
    await app.waitForText('No warnings or errors');
    await capture('active-empty');
    await callLock('setGate', 'open');
    await capture('active-gate-open');
    await callLock('setGate', 'closed');
    await callLock('setBehavior', {telemetryOverrides: {status: 'error'}});
    await capture('active-error-without-event');
    await callLock('setBehavior', {telemetryOverrides: {}});
    await callLock('setBehavior', {isTelemetryPaused: true});
    await app.waitForText('Faults unknown');
    await capture('active-unknown');
    await callLock('setBehavior', {
      isTelemetryPaused: false,
      forcedStatuses: {readEvents: REFUSED_STATUS},
    });
    await app.getByRole('button', 'Try again').waitFor();
    await capture('active-failed');
    await callLock('setBehavior', {forcedStatuses: {}});
    await app.press('Try again');
    await callLock('setVoltage', 19.2);
    await callLock('setFault', 'E104');
    await callLock('setFault', 'W917', true, {text: 'Heater current is low'});
    await app.waitForText('Active (3)');
    await capture('active');
    await callLock('setInRange', false);
    await app.waitForText('Not up to date');
    await capture('active-outdated');
    await app.press('History', 'tab');
    await capture('history-disconnected');
  },

  history: async (app, capture) => {
    const callLock = await openDiagnostics(app);
    await callLock('setVoltage', 19.2);
    await callLock('setFault', 'E104');
    await app.press('History', 'tab');
    await app.waitForText('Today');
    await capture('history');
    await app.press(/^Error E104, Gate did not lock, Active/);
    await capture('event');
    await app.press('Close');
    await callLock('setBehavior', {isTelemetryPaused: true});
    await app.waitForText('Not up to date');
    await capture('history-outdated');
    await callLock('setBehavior', {isTelemetryPaused: false});
    await app.waitForText('Active (2)');
    await app.advanceTime(2000);
    await callLock('setBehavior', {
      forcedStatuses: {readEvents: REFUSED_STATUS},
    });
    await scrollHistoryTo(app, 'Try again');
    await capture('history-page-failed');
    await callLock('setBehavior', {forcedStatuses: {}});
    await app.press('Try again');
    await app.press('Errors', 'radio');
    await capture('history-errors');
    await scrollHistoryTo(app, /^End of history/);
    await capture('history-end');
    await callLock('setBehavior', {
      requestDelaysMs: {readEvents: SLOW_READ_MS},
    });
    await app.press('Export history');
    await capture('exporting');
    await callLock('setInRange', false);
    await app.waitForText('The history was not exported.');
    await capture('export-failed');
  },

  emptyHistory: async (app, capture) => {
    const callLock = await openDiagnostics(app);
    await callLock('setEventCount', 0);
    await callLock('setBehavior', {
      requestDelaysMs: {readEvents: SLOW_READ_MS},
    });
    await app.press('History', 'tab');
    await capture('history-loading');
    await app.advanceTime(SLOW_READ_MS);
    await app.waitForText('No events recorded');
    await capture('history-empty');
    await app.press('Warnings', 'radio');
    await capture('history-no-matches');
  },

  updating: async (app, capture) => {
    await app.connect(STANDALONE_SERIAL);
    await app.press('Update');
    await app.press('Choose package');
    await app.chooseSampleFile(/^sl600-2.4.0.zip/);
    await app.press('Install');
    await app.press('Go back');
    await app.press('Device menu');
    await capture('menu-during-update');
    await app.press('Cancel');
    await app.press('Diagnostics');
    await capture('during-update');
  },

  usage: async (app, capture) => {
    const callLock = await openDiagnostics(app);
    await callLock('setCounters', {lockCycles: 842310});
    await app.press('Usage', 'tab');
    await app.waitForText('842,310');
    await capture('usage');
    await callLock('setCounters', {lockCycles: 1042310, ratedRelaySwitches: 0});
    await app.press('Refresh counters');
    await app.waitForText('Replace the lock');
    await capture('usage-exceeded');
    await callLock('setBehavior', {
      forcedStatuses: {readCounters: REFUSED_STATUS},
    });
    await app.press('Refresh counters');
    await app.getByRole('button', 'Try again').waitFor();
    await capture('usage-refresh-failed');
    await callLock('setInRange', false);
    await app.waitForText('Not up to date');
    await capture('usage-outdated');
  },
};
