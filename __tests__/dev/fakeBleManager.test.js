import {BleError, BleErrorCode, BleManager} from 'react-native-ble-plx';

import {BLE_ERROR_CODE, createBleError} from '../../dev/simulator/ble/bleError';
import {createSite} from '../../dev/simulator/site';
import {SERVICE_UUID} from '../../src/protocol/constants';
import {encodeFrame} from '../../src/protocol/frame';
import {encodeRequest} from '../../src/protocol/messages';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';
import {connectRawClient} from './rawClient';

const READ_CONFIG_PACKET = encodeFrame(encodeRequest('readConfig', 1));

const createOneLockSite = ({lock, phone} = {}) => {
  const site = createSite({
    locks: [{behavior: {isTelemetryPaused: true}, ...lock}],
    phone,
  });
  return {site, lock: site.locks[0], manager: site.createBleManager()};
};

const connectOneLockSite = async options => {
  const {site, lock} = createOneLockSite(options);
  return {site, lock, client: await connectRawClient(site, lock)};
};

const scanOnce = async manager => {
  const listener = jest.fn();
  manager.startDeviceScan([SERVICE_UUID], {}, listener);
  await advanceTimers(500);
  return listener;
};

const findMethodsMissingFrom = (realClass, fake) =>
  Object.keys(fake).filter(
    name =>
      typeof fake[name] === 'function' &&
      typeof realClass.prototype[name] !== 'function',
  );

describe('the interface', () => {
  test('every manager method exists on the real BleManager', () => {
    expect(
      findMethodsMissingFrom(BleManager, createOneLockSite().manager),
    ).toEqual([]);
  });

  test('every error code equals the real one', () => {
    expect(BleErrorCode).toMatchObject(BLE_ERROR_CODE);
  });

  test('an error has the fields of the real BleError', () => {
    const realError = new BleError('reason', {});

    expect(realError).toMatchObject({...createBleError(0), reason: 'reason'});
  });
});

describe('scanning', () => {
  test('a record holds base64 manufacturer data and at most 14 bytes of the name', async () => {
    const {manager} = createOneLockSite({
      lock: {serial: 'SL240101', config: {name: 'Schutztür Süd 12'}},
    });

    const [, device] = (await scanOnce(manager)).mock.calls[0];

    expect(device).toMatchObject({
      localName: 'Schutztür Sü',
      manufacturerData: '//9TTDI0MDEwMQIDAQ==',
    });
  });

  test('a connected lock does not advertise', async () => {
    const {client} = await connectOneLockSite();

    expect(await scanOnce(client.manager)).not.toHaveBeenCalled();
  });

  test('a scan error goes to the listener', async () => {
    const {manager} = createOneLockSite({phone: {scanErrorCode: 601}});

    expect((await scanOnce(manager)).mock.calls).toEqual([
      [expect.objectContaining({errorCode: 601}), null],
    ]);
  });
});

describe('a connection', () => {
  test('has MTU 23 until the exchange', async () => {
    const {lock, manager} = createOneLockSite({phone: {mtu: 185}});

    const device = await advanceUntilSettled(
      manager.connectToDevice(lock.deviceId, {}),
    );
    const exchanged = await advanceUntilSettled(
      manager.requestMTUForDevice(lock.deviceId, 517),
    );

    expect([device.mtu, exchanged.mtu]).toEqual([23, 185]);
  });

  test('to an unreachable lock is cancelled at its timeout', async () => {
    const {lock, manager} = createOneLockSite({lock: {isInRange: false}});

    await expect(
      advanceUntilSettled(
        manager.connectToDevice(lock.deviceId, {timeout: 10000}),
      ),
    ).rejects.toMatchObject({errorCode: 2});
  });

  test('waits for a lock that returns within the timeout', async () => {
    const {lock, manager} = createOneLockSite();
    lock.dropLink(5000);

    await advanceUntilSettled(
      manager.connectToDevice(lock.deviceId, {timeout: 10000}),
    );

    expect(lock.isConnected()).toBe(true);
  });

  test('that drops fails the monitor and reports a disconnect without an error', async () => {
    const {lock, client} = await connectOneLockSite();
    const listener = jest.fn();
    client.manager.onDeviceDisconnected(lock.deviceId, listener);

    lock.dropLink();
    await advanceTimers(0);

    expect(client.errors).toMatchObject([{errorCode: 201, attErrorCode: 8}]);
    expect(listener.mock.calls).toMatchObject([[null, {id: lock.deviceId}]]);
  });

  test('cannot be cancelled twice', async () => {
    const {lock, client} = await connectOneLockSite();
    await client.manager.cancelDeviceConnection(lock.deviceId);

    await expect(
      client.manager.cancelDeviceConnection(lock.deviceId),
    ).rejects.toMatchObject({
      errorCode: 205,
    });
  });

  test('ends when Bluetooth is switched off', async () => {
    const {site, lock} = await connectOneLockSite();

    site.phone.setAdapterState('PoweredOff');

    expect(lock.isConnected()).toBe(false);
  });

  test('calls a removed monitor with error code 2', async () => {
    const {client} = await connectOneLockSite();

    client.monitor.remove();
    await advanceTimers(0);

    expect(client.errors).toMatchObject([{errorCode: 2}]);
  });

  test('ends without a callback or a timer when the app is closed', async () => {
    const {site, lock, client} = await connectOneLockSite();

    site.closeApp();
    await advanceTimers(0);

    expect([lock.isConnected(), client.errors, jest.getTimerCount()]).toEqual([
      false,
      [],
      0,
    ]);
  });
});

describe('the link model', () => {
  test('the 13th write waits for room in the transmit queue', async () => {
    const {client} = await connectOneLockSite();
    const onQueued = jest.fn();

    Array.from({length: 13}, () =>
      client.writePacket(READ_CONFIG_PACKET).then(onQueued),
    );
    await advanceTimers(0);

    expect(onQueued).toHaveBeenCalledTimes(12);
  });

  test('one connection event carries 6 packets, and their replies come in the next', async () => {
    const {lock, client} = await connectOneLockSite();
    Array.from({length: 12}, () => client.writePacket(READ_CONFIG_PACKET));
    const counts = [];

    for (let eventIndex = 0; eventIndex < 3; eventIndex += 1) {
      await advanceTimers(30);
      counts.push([
        lock.getReceivedFrameCount('readConfig'),
        client.messages.length,
      ]);
    }

    expect(counts).toEqual([
      [6, 0],
      [12, 6],
      [12, 12],
    ]);
  });

  test('every Nth write resolves and is lost', async () => {
    const {lock, client} = await connectOneLockSite({
      phone: {dropEveryNthWrite: 4},
    });

    await Promise.all(
      Array.from({length: 8}, () => client.writePacket(READ_CONFIG_PACKET)),
    );
    await advanceTimers(100);

    expect(lock.getReceivedFrameCount('readConfig')).toBe(6);
  });

  test('a write above 512 bytes is rejected', async () => {
    const {client} = await connectOneLockSite({phone: {mtu: 517}});

    await expect(client.writePacket(new Uint8Array(513))).rejects.toMatchObject(
      {errorCode: 401},
    );
  });
});

describe('an interceptor', () => {
  test.each([
    ['toLock', 'drop', 0, []],
    ['toLock', 'duplicate', 2, ['response', 'response']],
    ['toPhone', 'drop', 1, []],
    ['toPhone', 'corrupt', 1, ['bad']],
    ['toPhone', 'dropLink', 1, []],
    ['toPhone', 'deliverThenDropLink', 1, ['response']],
  ])(
    '%s with action %s lets the lock act %d times',
    async (direction, action, expectedCount, expectedKinds) => {
      const {lock, client} = await connectOneLockSite();
      lock.interceptFrames({direction, action, name: 'readConfig', count: 1});

      client.sendRequest('readConfig');
      await advanceTimers(200);

      expect(lock.getReceivedFrameCount('readConfig')).toBe(expectedCount);
      expect(client.messages.map(({kind}) => kind)).toEqual(expectedKinds);
    },
  );

  test('applies to the matches that skipCount, every and count select', async () => {
    const {lock, client} = await connectOneLockSite();
    lock.interceptFrames({
      direction: 'toLock',
      action: 'drop',
      skipCount: 1,
      every: 2,
      count: 2,
    });

    Array.from({length: 7}, () => client.sendRequest('readConfig'));
    await advanceTimers(200);

    expect(client.messages.map(({requestId}) => requestId)).toEqual([
      1, 2, 4, 6, 7,
    ]);
  });
});
