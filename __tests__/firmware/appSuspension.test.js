import {MINUTE_MS, setUpUpdate} from './updateSupport';

/** Moves the clock without firing a timer, as a suspended app experiences it. */
const suspendApp = durationMs => jest.setSystemTime(Date.now() + durationMs);

describe.each([
  ['stays up', () => {}],
  ['drops', lock => lock.dropLink()],
])('a suspended app whose link %s', (_, affectLink) => {
  const suspendAtHalf = async durationMs => {
    const app = await setUpUpdate();
    await app.start();
    await app.advanceToPercent(50);
    suspendApp(durationMs);
    affectLink(app.lock);
    return app;
  };

  test('continues after 60 s', async () => {
    const app = await suspendAtHalf(MINUTE_MS);

    expect((await app.finish()).phase).toBe('done');
    expect(app.lock.getEraseCount()).toBe(1);
  });

  test('reports expiry after 6 minutes', async () => {
    const app = await suspendAtHalf(6 * MINUTE_MS);

    expect((await app.finish()).error).toBe('firmwareResumeExpired');
  });
});

test('the 5 minutes also pass while the app is suspended in a pause', async () => {
  const app = await setUpUpdate();
  app.lock.dropLinkAtPercent(40, MINUTE_MS);
  await app.start();
  await app.advanceToActivity('paused');

  suspendApp(6 * MINUTE_MS);

  expect((await app.finish()).error).toBe('firmwareResumeExpired');
});
