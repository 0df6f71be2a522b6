import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {chromium} from 'playwright-core';
import {createServer} from 'vite';

import {createAppDriver} from './appDriver.mjs';

const CONFIG_FILE = fileURLToPath(
  new URL('../../dev/preview/vite.config.mjs', import.meta.url),
);
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 30000;

export const PHONE_VIEWPORT = {width: 390, height: 844};

export const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium not found on PATH: set CHROMIUM_PATH');
  }
  return executablePath;
};

/** Starts the server of `npm run dev` on a free port, and Chromium. */
export const startPreview = async () => {
  const server = await createServer({
    configFile: CONFIG_FILE,
    logLevel: 'warn',
    server: {host: '127.0.0.1', port: 0, watch: null, forwardConsole: false},
  });
  await server.listen();
  const browser = await chromium.launch({executablePath: findChromium()});

  /**
   * Opens the app as a fresh install, with its own storage and locks.
   *
   * @param {Date} [options.startTime] Installs a clock that runs from this
   *   time and that `advanceTime` can move.
   */
  const openApp = async ({
    viewport = PHONE_VIEWPORT,
    startTime,
    deviceScaleFactor,
  } = {}) => {
    const context = await browser.newContext({
      viewport,
      deviceScaleFactor,
      locale: 'en-GB',
      timezoneId: 'UTC',
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    if (startTime) {
      await context.clock.install({time: startTime});
    }
    const app = createAppDriver(await context.newPage());
    await app.page.goto(server.resolvedUrls.local[0], {timeout: 120000});
    try {
      await app.page.locator('#phone').getByRole('heading').first().waitFor();
    } catch (cause) {
      throw new Error(`app did not start: consoleErrors=${app.consoleErrors}`, {
        cause,
      });
    }
    return app;
  };

  const close = async () => {
    await browser.close();
    await server.close();
  };

  return {browser, openApp, close};
};
