import assert from 'node:assert/strict';

import {createProject} from '../scripts/browser/userFlows.mjs';
import {testApp} from './previewFixture.mjs';

const THUMB_RADIUS = 12;

/** Drags a new device's delay slider, which is at its minimum, to 80%. */
const dragDelaySlider = async (app, startX) => {
  await createProject(app, 'Line 3');
  await app.press('Add device');
  const slider = app.getByLabel('Release delay slider');
  // Hovering waits until the thumb has stopped moving and accepts touches.
  await slider.hover({position: {x: THUMB_RADIUS, y: THUMB_RADIUS}});
  const {x, y, width, height} = await slider.boundingBox();

  const {mouse} = app.page;
  await mouse.move(x + startX, y + height / 2);
  await mouse.down();
  await mouse.move(x + 0.8 * width, y + height / 2, {steps: 5});
  await mouse.up();
};

const readDelay = app => app.getByLabel('Release delay').inputValue();

testApp('dragging the thumb of a slider changes its value', async app => {
  await dragDelaySlider(app, THUMB_RADIUS);

  assert.notEqual(await readDelay(app), '0');
});

testApp('a drag that starts on the track changes nothing', async app => {
  await dragDelaySlider(app, 150);

  assert.equal(await readDelay(app), '0');
});
