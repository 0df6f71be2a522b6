import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {
  STANDALONE_PIN,
  STANDALONE_SERIAL,
  createSampleSite,
} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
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
import {createAppStore} from '../../src/redux/createAppStore';
import {startApp} from '../../src/redux/startApp';
import {advance, connectTestSession, settle} from './sessionSupport';

const LOCKED_TELEMETRY = {
  type: FRAME_TYPE.telemetry,
  payload: Uint8Array.of(1, 0, 0, 1, 0x24, 0x5e, 0, 0x1f, 0),
};

const connectTestStore = async () => {
  const site = createSampleSite();
  const [lock] = site.locks;
  const adapters = createMemoryAdapters({phone: site.phone});
  const store = createAppStore({
    ...adapters,
    deviceLink: createFakeDeviceLink(site),
  });
  await store.dispatch(startApp());
  await settle(
    store.dispatch(connectDevice({serial: lock.serial, pin: lock.pin})),
  );
  await advance(400);
  return {
    site,
    lock,
    adapters,
    store,
    select: selector => selector(store.getState()),
  };
};

const suspendTimers = durationMs => jest.setSystemTime(Date.now() + durationMs);

describe('telemetry', () => {
  test('a sample carries the serial and the values of the lock', async () => {
    const {lock, select} = await connectTestStore();

    lock.setGate('open');
    await advance(300);

    expect(select(selectLiveTelemetry)).toMatchObject({
      serial: lock.serial,
      gate: 'open',
    });
  });

  test('the store keeps the newest 600 samples', async () => {
    const {select} = await connectTestStore();

    await advance(130000);

    const samples = select(selectTelemetrySamples);
    expect(samples).toHaveLength(600);
    expect(samples.at(-1)).toBe(select(selectLiveTelemetry));
  });

  test('the live sample expires exactly 1 s after it arrived', async () => {
    const {lock, select} = await connectTestStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advance(100);

    await advance(select(selectLastSampleTime) + 999 - Date.now());
    expect(select(selectLiveTelemetry)).not.toBeNull();

    await advance(1);
    expect(select(selectLiveTelemetry)).toBeNull();
    expect(select(selectBannerState)).toBe('noData');
  });

  test('data is live again when telemetry resumes', async () => {
    const {lock, select} = await connectTestStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advance(3000);

    lock.setBehavior({isTelemetryPaused: false});
    await advance(500);

    expect(select(selectLiveTelemetry)).not.toBeNull();
  });

  test('a link drop ends the live data at once', async () => {
    const {lock, select} = await connectTestStore();

    lock.dropLink();
    await advance(0);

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
    const {adapters, select} = await connectTestStore();
    adapters.appState.setActive(false);
    await advance(400);
    suspendTimers(60000);

    adapters.appState.setActive(true);

    expect(select(selectLiveTelemetry)).toBeNull();
  });

  test('frames that queued up during a suspension never become live', async () => {
    const {lock, select} = await connectTestStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advance(100);
    const lastSampleTime = select(selectLastSampleTime);
    suspendTimers(60000);

    for (let frameCount = 0; frameCount < 30; frameCount += 1) {
      lock.sendFrame(LOCKED_TELEMETRY);
    }
    await advance(300);

    expect(select(selectLiveTelemetry)).toBeNull();
    expect(select(selectLastSampleTime)).toBe(lastSampleTime);
  });

  test('samples of one lock never appear under another', async () => {
    const {store, select} = await connectTestStore();

    await settle(
      store.dispatch(
        connectDevice({serial: STANDALONE_SERIAL, pin: STANDALONE_PIN}),
      ),
    );
    await advance(1000);

    const serials = select(selectTelemetrySamples).map(({serial}) => serial);
    expect(new Set(serials)).toEqual(new Set([STANDALONE_SERIAL]));
  });

  test('disconnecting removes the data of the lock', async () => {
    const {store, select} = await connectTestStore();

    store.dispatch(disconnectDevice());

    expect(select(selectTelemetrySamples)).toEqual([]);
    expect(select(selectDeviceName)).toBeNull();
  });
});

describe('link quality', () => {
  test('10% bad frames make the link weak', async () => {
    const {lock, select} = await connectTestStore();

    lock.setBehavior({corruptEveryNthTelemetry: 10});
    await advance(10000);

    expect(select(selectBannerState)).toBe('weakLink');
  });

  test('4% bad frames are counted but do not make the link weak', async () => {
    const {lock, select} = await connectTestStore();
    await advance(10000);

    lock.setBehavior({corruptEveryNthTelemetry: 25});
    await advance(20000);

    expect(select(selectBadFrameCount)).toBe(4);
    expect(select(selectIsLinkWeak)).toBe(false);
  });

  test('fewer than 20 frames never make the link weak', async () => {
    const {lock, select} = await connectTestStore();

    lock.setBehavior({corruptEveryNthTelemetry: 2});
    await advance(2000);

    expect(select(selectIsLinkWeak)).toBe(false);
  });

  test.each([
    ['good frames', {corruptEveryNthTelemetry: 0}],
    ['no frames', {isTelemetryPaused: true}],
  ])('a weak link clears after 10 s of %s', async (_, behavior) => {
    const {lock, select} = await connectTestStore();
    lock.setBehavior({corruptEveryNthTelemetry: 2});
    await advance(10000);

    lock.setBehavior(behavior);
    await advance(10000);

    expect(select(selectIsLinkWeak)).toBe(false);
  });

  test.each([
    ['an out-of-range enum', FRAME_TYPE.telemetry, 1],
    ['an unknown type', 0x7f, 0],
  ])('a frame with %s (type %i) counts as %i bad', async (_, type, count) => {
    const {lock, select} = await connectTestStore();

    lock.sendFrame({type, payload: new Uint8Array(9).fill(9)});
    await advance(100);

    expect(select(selectBadFrameCount)).toBe(count);
  });
});

test('identifyDevice makes the lock blink', async () => {
  const {lock, store} = await connectTestStore();

  expect(await settle(store.dispatch(identifyDevice()))).toBeNull();
  expect(lock.isIdentifying()).toBe(true);
});
