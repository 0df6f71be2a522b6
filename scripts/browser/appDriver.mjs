import {readFile} from 'node:fs/promises';

/**
 * What a technician does in the preview. A `name` or `text` is an exact string
 * or a RegExp, and matches only on the visible screen or the open dialog.
 *
 * @param {import('playwright-core').Page} page
 */
export const createAppDriver = page => {
  const consoleErrors = [];
  page.on('pageerror', error =>
    consoleErrors.push(error.stack || error.message),
  );
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  // The open dialog if there is one, otherwise the phone's screen.
  const topLayer = page.locator('#phone, [aria-modal="true"]').last();
  const uncovered = page.locator(':not([aria-hidden="true"] *):visible');

  const getByRole = (role, name) =>
    topLayer.getByRole(role, {name, exact: true});
  const getByText = text =>
    topLayer.getByText(text, {exact: true}).and(uncovered).first();
  const getByLabel = label =>
    topLayer.getByLabel(label, {exact: true}).and(uncovered).first();

  const press = (name, role = 'button') => getByRole(role, name).click();
  const fill = (label, text) => getByLabel(label).fill(text);

  /**
   * Runs `callback({site, adapters, store}, argument)` in the page, so it
   * cannot use variables of the calling file.
   */
  const evaluatePreview = async (callback, argument) =>
    (await page.evaluateHandle(() => window.preview)).evaluate(
      callback,
      argument,
    );

  /** Goes from Scan to the Dashboard of `serial`. */
  const connectFromScan = async serial => {
    const pin = await evaluatePreview(
      ({site}, lockSerial) => site.getLock(lockSerial).pin,
      serial,
    );
    await press(new RegExp(serial));
    await fill('Device PIN', pin);
    await press('Connect');
    await getByText('Connected').waitFor();
  };

  const fileChooser = page.locator('#fileChooser');

  return {
    page,
    consoleErrors,
    getByRole,
    getByText,
    getByLabel,
    press,
    fill,
    evaluatePreview,
    connectFromScan,
    /** Goes from Projects to the Dashboard of `serial`. */
    connect: async serial => {
      await press('Connect device');
      await connectFromScan(serial);
    },
    waitForText: (text, options) => getByText(text).waitFor(options),
    /** Needs `startTime`. Fires every timer that is due on the way. */
    advanceTime: durationMs => page.clock.runFor(durationMs),
    /** Answers the open file picker with one of its sample files. */
    chooseSampleFile: name => fileChooser.getByRole('button', {name}).click(),
    /** Answers the open file picker with `content`, a string or bytes. */
    chooseFile: (name, content) =>
      fileChooser.locator('input').setInputFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      }),
    /** Runs `share` and resolves with the file that it shared. */
    readSharedFile: async share => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        share(),
      ]);
      return {
        fileName: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
    close: () => page.context().close(),
  };
};
