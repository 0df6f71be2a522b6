import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {createBleDeviceLink} from '../../src/adapters/bleDeviceLink';
import {createDeviceSession} from '../../src/device/deviceSession';
import {getSignalLevel, mergeScanResults} from '../../src/domain/scanResults';
import {countCalls, createTestSession} from '../support/testSession';
import {advanceTimers} from '../support/virtualTime';

const startScan = options => {
  const context = createTestSession(options);
  const results = [];
  const errors = [];
  const stopScan = context.deviceLink.scan(
    result => result.serial === MASTER_SERIAL && results.push(result),
    error => errors.push(error.code),
  );
  return {...context, results, errors, stopScan};
};

describe('the link', () => {
  test('creating the link and the session creates no BleManager', () => {
    const createBleManager = jest.fn();

    createDeviceSession({deviceLink: createBleDeviceLink({createBleManager})});

    expect(createBleManager).not.toHaveBeenCalled();
  });

  test('a scan reports serial, name, RSSI and firmware version', async () => {
    const {results} = startScan();

    await advanceTimers(200);

    expect(results).toEqual([
      {
        serial: MASTER_SERIAL,
        name: 'Main gate',
        rssi: -52,
        firmwareVersion: '2.3.1',
      },
    ]);
  });

  test('a lock whose first record has no manufacturer data is reported once it is known', async () => {
    const {lock, results} = startScan();
    lock.setBehavior({partialScanRecordCount: 1});

    await advanceTimers(1200);

    expect(results).toMatchObject([{serial: MASTER_SERIAL, name: 'Main gate'}]);
  });

  test('a later record without name or manufacturer data erases neither', async () => {
    const {lock, results} = startScan();
    await advanceTimers(200);

    lock.setBehavior({missingScanFields: ['name', 'manufacturerData']});
    await advanceTimers(1000);

    expect(results[1]).toMatchObject({
      name: 'Main gate',
      firmwareVersion: '2.3.1',
    });
  });

  test('a scan waits while the adapter state is Unknown, then starts', async () => {
    const {site, results} = startScan({phone: {adapterState: 'Unknown'}});
    await advanceTimers(2000);
    expect(countCalls(site, 'scan')).toBe(0);

    site.phone.setAdapterState('PoweredOn');
    await advanceTimers(200);

    expect(results).toHaveLength(1);
  });

  test.each([
    [600, 'scanThrottled'],
    [601, 'locationServicesOff'],
  ])('scan error %i is reported as %s', async (scanErrorCode, expectedCode) => {
    const {errors} = startScan({phone: {scanErrorCode}});

    await advanceTimers(200);

    expect(errors).toEqual([expectedCode]);
  });

  test('a sixth scan start waits until the first is more than 30 s old', async () => {
    const {site, deviceLink} = createTestSession();
    for (let startCount = 0; startCount < 5; startCount += 1) {
      const stopScan = deviceLink.scan(() => {});
      await advanceTimers(0);
      stopScan();
    }

    deviceLink.scan(() => {});
    await advanceTimers(30000);
    expect(countCalls(site, 'scan')).toBe(5);

    await advanceTimers(1000);
    expect(countCalls(site, 'scan')).toBe(6);
  });

  test('connecting stops the scan', async () => {
    const {site, connect} = startScan();
    await advanceTimers(200);

    await connect();

    expect(site.getOpenResourceCounts().scans).toBe(0);
  });
});

describe('the list', () => {
  const createRow = (serial, rssi, lastSeenAt = 0) => ({
    serial,
    rssi,
    lastSeenAt,
  });
  const mergeSerials = (rows, update) =>
    mergeScanResults(rows, {
      results: [],
      scanStartedAt: 0,
      now: 0,
      ...update,
    }).map(row => row.serial);

  test('known rows keep their order when their signals change', () => {
    const rows = [createRow('A', -50), createRow('B', -80)];
    const results = [createRow('B', -40), createRow('A', -90)];

    expect(mergeSerials(rows, {results})).toEqual(['A', 'B']);
  });

  test('new rows are appended strongest first', () => {
    const results = [createRow('B', -80), createRow('C', -40)];

    expect(mergeSerials([createRow('A', -90)], {results})).toEqual([
      'A',
      'C',
      'B',
    ]);
  });

  test('a row expires after 10 s of silence', () => {
    const rows = [createRow('A', -50, 0), createRow('B', -50, 1)];

    expect(mergeSerials(rows, {now: 10000})).toEqual(['B']);
  });

  test('time without a running scan does not count as silence', () => {
    const update = {scanStartedAt: 60000, now: 61000};

    expect(mergeSerials([createRow('A', -50)], update)).toEqual(['A']);
  });

  test.each([
    [-58, 3],
    [-71, 2],
    [-86, 1],
  ])('%i dBm is signal level %i', (rssi, expectedLevel) => {
    expect(getSignalLevel(rssi)).toBe(expectedLevel);
  });
});
