import {
  STANDALONE_PIN,
  STANDALONE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {FRAME_TYPE} from '../../src/protocol/constants';
import {
  selectBadFrameCount,
  selectDeviceName,
  selectIsLinkWeak,
} from '../../src/redux/connection/connectionSlice';
import {
  connectDevice,
  disconnectDevice,
  identifyDevice,
} from '../../src/redux/connection/connectionThunks';
import {selectBannerState} from '../../src/redux/connection/selectBannerState';
import {
  selectLastSampleTime,
  selectLiveTelemetry,
  selectTelemetrySamples,
} from '../../src/redux/connection/telemetrySlice';
import {connectTestSession} from '../support/testSession';
import {startConnectedStore} from '../support/testStore';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';

const LOCKED_TELEMETRY = {
  type: FRAME_TYPE.telemetry,
  payload: Uint8Array.of(1, 0, 0, 1, 0x24, 0x5e, 0, 0x1f, 0),
};

const suspendTimers = durationMs => jest.setSystemTime(Date.now() + durationMs);

describe('telemetry', () => {
  test('a sample carries the serial and the values of the lock', async () => {
    const {lock, select} = await startConnectedStore();

    lock.setGate('open');
    await advanceTimers(300);

    expect(select(selectLiveTelemetry)).toMatchObject({
      serial: lock.serial,
      gate: 'open',
    });
  });

  test('the store keeps the newest 600 samples', async () => {
    const {select} = await startConnectedStore();

    await advanceTimers(130000);

    const samples = select(selectTelemetrySamples);
    expect(samples).toHaveLength(600);
    expect(samples.at(-1)).toBe(select(selectLiveTelemetry));
  });

  test('the live sample expires exactly 1 s after it arrived', async () => {
    const {lock, select} = await startConnectedStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advanceTimers(100);

    await advanceTimers(select(selectLastSampleTime) + 999 - Date.now());
    expect(select(selectLiveTelemetry)).not.toBeNull();

    await advanceTimers(1);
    expect(select(selectLiveTelemetry)).toBeNull();
    expect(select(selectBannerState)).toBe('noData');
  });

  test('data is live again when telemetry resumes', async () => {
    const {lock, select} = await startConnectedStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advanceTimers(3000);

    lock.setBehavior({isTelemetryPaused: false});
    await advanceTimers(500);

    expect(select(selectLiveTelemetry)).not.toBeNull();
  });

  test('a link drop ends the live data at once', async () => {
    const {lock, select} = await startConnectedStore();

    lock.dropLink();
    await advanceTimers(0);

    expect(select(selectLiveTelemetry)).toBeNull();
  });

  test('a sample from before a suspension is not fresh although no timer fired', async () => {
    const {session} = await connectTestSession();

    suspendTimers(60000);

    expect(session.getFreshTelemetry()).toBeNull();
  });

  test('a sample from before the clock was set back is not fresh', async () => {
    const {session} = await connectTestSession();

    jest.setSystemTime(Date.now() - 60000);

    expect(session.getFreshTelemetry()).toBeNull();
  });

  test('returning from the background shows no sample from before', async () => {
    const {adapters, select} = await startConnectedStore();
    adapters.appState.setActive(false);
    await advanceTimers(400);
    suspendTimers(60000);

    adapters.appState.setActive(true);

    expect(select(selectLiveTelemetry)).toBeNull();
  });

  test('frames that queued up during a suspension never become live', async () => {
    const {lock, select} = await startConnectedStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advanceTimers(100);
    const lastSampleTime = select(selectLastSampleTime);
    suspendTimers(60000);

    for (let frameCount = 0; frameCount < 30; frameCount += 1) {
      lock.sendFrame(LOCKED_TELEMETRY);
    }
    await advanceTimers(300);

    expect(select(selectLiveTelemetry)).toBeNull();
    expect(select(selectLastSampleTime)).toBe(lastSampleTime);
  });

  test('samples of one lock never appear under another', async () => {
    const {store, select} = await startConnectedStore();

    await advanceUntilSettled(
      store.dispatch(
        connectDevice({serial: STANDALONE_SERIAL, pin: STANDALONE_PIN}),
      ),
    );
    await advanceTimers(1000);

    const serials = select(selectTelemetrySamples).map(({serial}) => serial);
    expect(new Set(serials)).toEqual(new Set([STANDALONE_SERIAL]));
  });

  test('disconnecting removes the data of the lock', async () => {
    const {store, select} = await startConnectedStore();

    store.dispatch(disconnectDevice());

    expect(select(selectTelemetrySamples)).toEqual([]);
    expect(select(selectDeviceName)).toBeNull();
  });
});

describe('link quality', () => {
  test('10% bad frames make the link weak', async () => {
    const {lock, select} = await startConnectedStore();

    lock.setBehavior({corruptEveryNthTelemetry: 10});
    await advanceTimers(10000);

    expect(select(selectBannerState)).toBe('weakLink');
  });

  test('4% bad frames are counted but do not make the link weak', async () => {
    const {lock, select} = await startConnectedStore();
    await advanceTimers(10000);

    lock.setBehavior({corruptEveryNthTelemetry: 25});
    await advanceTimers(20000);

    expect(select(selectBadFrameCount)).toBe(4);
    expect(select(selectIsLinkWeak)).toBe(false);
  });

  test('fewer than 20 frames never make the link weak', async () => {
    const {lock, select} = await startConnectedStore();

    lock.setBehavior({corruptEveryNthTelemetry: 2});
    await advanceTimers(2000);

    expect(select(selectIsLinkWeak)).toBe(false);
  });

  test.each([
    ['good frames', {corruptEveryNthTelemetry: 0}],
    ['no frames', {isTelemetryPaused: true}],
  ])('a weak link clears after 10 s of %s', async (_, behavior) => {
    const {lock, select} = await startConnectedStore();
    lock.setBehavior({corruptEveryNthTelemetry: 2});
    await advanceTimers(10000);

    lock.setBehavior(behavior);
    await advanceTimers(10000);

    expect(select(selectIsLinkWeak)).toBe(false);
  });

  test.each([
    ['an out-of-range enum', FRAME_TYPE.telemetry, 1],
    ['an unknown type', 0x7f, 0],
  ])('a frame with %s (type %i) counts as %i bad', async (_, type, count) => {
    const {lock, select} = await startConnectedStore();

    lock.sendFrame({type, payload: new Uint8Array(9).fill(9)});
    await advanceTimers(100);

    expect(select(selectBadFrameCount)).toBe(count);
  });
});

test('identifyDevice makes the lock blink', async () => {
  const {lock, store} = await startConnectedStore();

  expect(
    await advanceUntilSettled(store.dispatch(identifyDevice())),
  ).toBeNull();
  expect(lock.isIdentifying()).toBe(true);
});
