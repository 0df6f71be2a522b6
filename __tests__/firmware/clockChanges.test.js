import {advanceTimers, advanceUntil} from '../support/virtualTime';
import {MINUTE_MS, SECOND_MS, setUpUpdate} from './updateSupport';

const DAY_MS = 24 * 60 * MINUTE_MS;

const setClockBack = () => jest.setSystemTime(Date.now() - DAY_MS);

const startAndReachHalf = async () => {
  const app = await setUpUpdate();
  await app.start();
  await app.advanceToPercent(50);
  return app;
};

describe('after the clock is set back by a day', () => {
  test('progress is still reported', async () => {
    const app = await startAndReachHalf();

    setClockBack();
    await app.advanceToPercent(60);

    expect(app.getJob().phase).toBe('transferring');
  });

  test('lost chunks are still sent again after 3 s', async () => {
    const app = await startAndReachHalf();
    app.lock.interceptFrames({
      direction: 'toLock',
      name: 'firmwareChunk',
      action: 'drop',
      count: 12,
    });
    await advanceTimers(SECOND_MS);

    setClockBack();
    await advanceUntil(() => app.getJob().progress > 90, MINUTE_MS);

    expect((await app.finish()).phase).toBe('done');
  });

  test('a pause still ends after 5 minutes', async () => {
    const app = await startAndReachHalf();
    app.lock.setInRange(false);
    await app.advanceToActivity('paused');

    setClockBack();
    await advanceTimers(5.5 * MINUTE_MS);

    expect(app.getJob().error).toBe('firmwareResumeExpired');
  });

  test('the wait for the reboot result still ends after 120 s', async () => {
    const app = await startAndReachHalf();
    app.lock.setBehavior({staysOfflineAfterReboot: true});
    await app.advanceToActivity('restarting');
    await advanceTimers(5 * SECOND_MS);

    setClockBack();
    await advanceTimers(2.5 * MINUTE_MS);

    expect(app.getJob().error).toBe('firmwareResultUnknown');
  });
});
