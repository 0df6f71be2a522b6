import assert from 'node:assert/strict';

import {testApp} from './previewFixture.mjs';

const SERIAL = 'SL240117';
const SMALL_VIEWPORT = {width: 320, height: 568};
const SCROLL_TIMEOUT_MS = 10000;

/** Resolves once all of `text` is inside the visible part of its scroll view. */
const waitUntilInView = (app, text) =>
  app.getByText(text).evaluate(
    (element, timeoutMs) =>
      new Promise((resolve, reject) => {
        new IntersectionObserver(
          entries => entries.at(-1).intersectionRatio > 0.99 && resolve(),
          {threshold: [0.995]},
        ).observe(element);
        setTimeout(
          () => reject(new Error(`not in view: timeoutMs=${timeoutMs}`)),
          timeoutMs,
        );
      }),
    SCROLL_TIMEOUT_MS,
  );

const openConfigure = async app => {
  await app.page.addStyleTag({content: '#simulator {display: none}'});
  await app.page.setViewportSize(SMALL_VIEWPORT);
  await app.connect(SERIAL);
  await app.press('Configure');
};

testApp('a refused write scrolls its reason into view', async app => {
  await openConfigure(app);
  await app.evaluatePreview(
    ({site}, serial) => site.getLock(serial).setGate('open'),
    SERIAL,
  );

  await app.press('Write');

  await waitUntilInView(app, 'Secure the gate before writing');
  await waitUntilInView(app, 'Magnet locked');
});

testApp('Write scrolls the first field error into view', async app => {
  await openConfigure(app);
  await app.fill('Device name', '');
  await app.fill('Over-voltage limit', '45');

  await app.press('Write');

  await waitUntilInView(app, 'Enter a name');
});

testApp('a voltage typed key by key with a comma is written', async app => {
  await openConfigure(app);
  await app.fill('Under-voltage limit', '');
  await app
    .getByLabel('Under-voltage limit')
    .pressSequentially('21,05', {delay: 100});

  await app.press('Write');
  await waitUntilInView(app, 'Written and verified');

  const config = await app.evaluatePreview(
    ({site}, serial) => site.getLock(serial).getConfig(),
    SERIAL,
  );
  assert.equal(config.underVoltageV, 21.05);
});
