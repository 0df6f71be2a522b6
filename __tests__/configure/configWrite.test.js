import {STATUS} from '../../src/protocol/constants';
import {selectIsLinkUp} from '../../src/redux/connection/connectionSlice';
import {identifyDevice} from '../../src/redux/connection/connectionThunks';
import {writeDeviceConfig} from '../../src/redux/deviceWrite/deviceWriteThunks';
import {refuseRequests, SAMPLE_WAIT_MS} from '../support/lockActions';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';
import {startWriteStore, NEW_DELAY_MS} from './writeSupport';

const OLD_DELAY_MS = 500;

describe('a config write', () => {
  test('to a secured lock is stored and verified by its read-back', async () => {
    const {lock, writeConfig} = await startWriteStore();

    const result = await writeConfig();

    expect(lock.getConfig().releaseDelayMs).toBe(NEW_DELAY_MS);
    expect(result).toMatchObject({
      status: 'verified',
      isAcknowledged: true,
      readBack: lock.getConfig(),
    });
  });

  test('sends an imported name as it is, so that the lock matches the plan', async () => {
    const {lock, writeConfig} = await startWriteStore();

    await writeConfig({name: 'Front gate '});

    expect(lock.getConfig().name).toBe('Front gate ');
  });

  test.each([
    ['an open gate', {gate: 'open'}],
    ['an unknown gate state', {gate: 'unknown'}],
    ['an unlocked magnet', {isLockInputOn: false}],
  ])('is not sent with %s', async (_, lockOptions) => {
    const {writeConfig, countWrites} = await startWriteStore(lockOptions);

    const result = await writeConfig();

    expect(result.error.code).toBe('gateNotSecured');
    expect(countWrites()).toBe(0);
  });

  test.each(['open', 'unknown'])(
    'is not sent with the gate %s although the magnet reports locked',
    async gate => {
      const {lock, writeConfig, countWrites} = await startWriteStore();
      lock.setBehavior({telemetryOverrides: {gate, magnet: 'locked'}});
      await advanceTimers(SAMPLE_WAIT_MS);

      const result = await writeConfig();

      expect(result.error.code).toBe('gateNotSecured');
      expect(countWrites()).toBe(0);
    },
  );

  test('is not sent when the last secured telemetry is stale', async () => {
    const {lock, writeConfig, countWrites} = await startWriteStore();
    lock.setBehavior({isTelemetryPaused: true});
    await advanceTimers(1200);

    const result = await writeConfig();

    expect(result.error.code).toBe('gateNotSecured');
    expect(countWrites()).toBe(0);
  });

  test('is not sent when the gate opens between the press and the send', async () => {
    const {lock, store, writeConfig, countWrites} = await startWriteStore();
    lock.setBehavior({requestDelaysMs: {identifyDevice: 2000}});
    store.dispatch(identifyDevice());
    setTimeout(() => lock.setGate('open'), 1000);

    const result = await writeConfig();

    expect(result).toMatchObject({
      status: 'refused',
      error: {code: 'gateNotSecured'},
    });
    expect(countWrites()).toBe(0);
  });

  test('that is refused before sending leaves the lock synced', async () => {
    const {writeConfig, isUnsynced} = await startWriteStore({gate: 'open'});

    await writeConfig();

    expect(isUnsynced()).toBe(false);
  });

  test('fails when the gate opens before telemetry reports it', async () => {
    const {lock, writeConfig} = await startWriteStore();
    lock.setGate('open');

    const result = await writeConfig();

    expect(result).toMatchObject({
      status: 'failed',
      error: {code: 'gateNotSecured'},
      readBack: {releaseDelayMs: OLD_DELAY_MS},
    });
  });

  test('whose acknowledgement is lost is verified by the read-back, not resent', async () => {
    const {lock, writeConfig, countWrites} = await startWriteStore();
    lock.setBehavior({writeResponseFault: 'drop'});

    const result = await writeConfig();

    expect(result).toMatchObject({status: 'verified', isAcknowledged: false});
    expect(countWrites()).toBe(1);
  });

  test('that is lost on its way reports the old values, and is not resent', async () => {
    const {lock, writeConfig} = await startWriteStore();
    const rule = lock.interceptFrames({
      direction: 'toLock',
      name: 'writeConfig',
      action: 'drop',
    });

    const result = await writeConfig();

    expect(result).toMatchObject({
      error: {code: 'writeNotApplied'},
      readBack: {releaseDelayMs: OLD_DELAY_MS},
    });
    expect(rule.appliedCount).toBe(1);
  });

  test('that is acknowledged but stored differently is unsynced', async () => {
    const {lock, writeConfig, isUnsynced} = await startWriteStore();
    lock.setBehavior({storedConfigOverrides: {lockMode: 'failSafe'}});

    const result = await writeConfig();

    expect(result).toMatchObject({
      error: {code: 'readBackMismatch'},
      differences: ['lockMode'],
    });
    expect(isUnsynced()).toBe(true);
  });

  test('during which the link drops is unsynced', async () => {
    const {lock, writeConfig, isUnsynced} = await startWriteStore();
    lock.setBehavior({writeResponseFault: 'dropLink'});

    const result = await writeConfig();

    expect(result).toMatchObject({
      error: {code: 'writeUnconfirmed'},
      readBack: null,
    });
    expect(isUnsynced()).toBe(true);
  });

  test('is not repeated after the reconnect', async () => {
    const {lock, select, writeConfig, countWrites} = await startWriteStore();
    lock.setBehavior({writeResponseFault: 'dropLink'});

    await writeConfig();

    expect(select(selectIsLinkUp)).toBe(true);
    expect(countWrites()).toBe(1);
  });

  test('that is acknowledged but cannot be read back is not verified', async () => {
    const {lock, writeConfig} = await startWriteStore();
    refuseRequests(lock, 'readConfig');

    const result = await writeConfig();

    expect(result.error.code).toBe('writeUnconfirmed');
  });

  test('is sent once for a double press', async () => {
    const {lock, store, countWrites} = await startWriteStore();
    const writeThunk = writeDeviceConfig(lock.getConfig());

    const results = await advanceUntilSettled(
      Promise.all([store.dispatch(writeThunk), store.dispatch(writeThunk)]),
    );

    expect(results.map(({status}) => status)).toEqual(['verified', 'ignored']);
    expect(countWrites()).toBe(1);
  });

  test.each([
    [STATUS.storageFailure, 'writeNotStored'],
    [200, 'writeRejected'],
  ])('with status %p fails although the values match', async (status, code) => {
    const {lock, writeConfig} = await startWriteStore();
    lock.setWriteAckStatus(status);

    const result = await writeConfig({});

    expect(result).toMatchObject({
      status: 'failed',
      error: {code, params: {status}},
    });
  });

  test('that is verified ends the unsynced state', async () => {
    const {lock, writeConfig, isUnsynced} = await startWriteStore();
    lock.setWriteAckStatus(STATUS.storageFailure);
    await writeConfig();
    lock.setWriteAckStatus(STATUS.ok);

    await writeConfig();

    expect(isUnsynced()).toBe(false);
  });

  test('is not sent with a limit outside the range of the lock', async () => {
    const {writeConfig, countWrites} = await startWriteStore({maxVoltageV: 29});

    const result = await writeConfig({overVoltageV: 29.5});

    expect(result.error.code).toBe('voltageOutsideDeviceRange');
    expect(countWrites()).toBe(0);
  });

  test('is refused while the link is down, and not sent after the reconnect', async () => {
    const {lock, writeConfig, countWrites} = await startWriteStore();
    lock.dropLink();
    await advanceTimers(500);

    const result = await writeConfig();

    expect(result.error.code).toBe('writeNeedsLink');
    expect(countWrites()).toBe(0);
  });
});
