import assert from 'node:assert/strict';

import {testApp} from './previewFixture.mjs';

const START_TIME = new Date('2027-01-11T09:41:00Z');
const SECOND_TAP_DELAY_MS = 200;
// Longer than a dialog takes to open or to close.
const DIALOG_TRANSITION_MS = 2000;
// `pauseAt` rejects a time that has passed before the page receives it.
const PAUSE_MARGIN_MS = 60000;

/** Stops the clock, so that a slow machine cannot stretch the double tap. */
const pauseClock = async ({page}) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);

/** Unlike `app.press`, it does not wait until the button accepts touches. */
const tapSecondTime = async (app, name) => {
  await app.advanceTime(SECOND_TAP_DELAY_MS);
  await app.getByRole('button', name).click({force: true});
  await app.advanceTime(DIALOG_TRANSITION_MS);
};

testApp(
  'the second tap of a double tap does not confirm a dialog',
  async app => {
    await app.press('Settings');
    await pauseClock(app);
    await app.press('Clear all local data');
    await app.getByRole('button', 'Clear data').waitFor();

    await tapSecondTime(app, 'Clear data');

    assert.equal(await app.getByRole('button', 'Clear data').count(), 1);
  },
  {startTime: START_TIME},
);

testApp(
  'the second tap of a double tap does not reach the screen under a dialog',
  async app => {
    await app.press('Settings');
    await app.press('Clear all local data');
    await app.getByRole('button', 'Cancel').hover();
    await pauseClock(app);
    await app.press('Cancel');

    await tapSecondTime(app, 'Clear all local data');

    assert.equal(await app.getByRole('button', 'Clear data').count(), 0);
  },
  {startTime: START_TIME},
);
