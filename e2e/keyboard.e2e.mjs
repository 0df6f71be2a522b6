import {PHONE_VIEWPORT} from '../scripts/browser/startPreview.mjs';
import {createProject} from '../scripts/browser/userFlows.mjs';
import {testApp} from './previewFixture.mjs';

const KEYBOARD_HEIGHT = 460;

/** On a phone the keyboard shortens the screen, as this resize does. */
const openKeyboard = app =>
  app.page.setViewportSize({
    ...PHONE_VIEWPORT,
    height: PHONE_VIEWPORT.height - KEYBOARD_HEIGHT,
  });

const waitUntilFocusedFieldIsUncovered = app =>
  app.page.waitForFunction(() => {
    const field = document.activeElement;
    const {left, width, bottom} = field.getBoundingClientRect();
    return document.elementFromPoint(left + width / 2, bottom - 4) === field;
  });

testApp('the keyboard does not cover the focused field', async app => {
  await createProject(app, 'Line 3');
  await app.press('Add device');
  await app.getByLabel('Release delay').click();

  await openKeyboard(app);

  await waitUntilFocusedFieldIsUncovered(app);
});

testApp('the keyboard does not cover the notes of a project', async app => {
  await createProject(app, 'Body shop, side panel line');
  await app.getByLabel('Notes').click();

  await openKeyboard(app);

  await waitUntilFocusedFieldIsUncovered(app);
});
