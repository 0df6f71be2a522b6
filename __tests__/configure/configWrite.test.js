import {STATUS} from '../../src/protocol/constants';
import {selectIsLinkUp} from '../../src/redux/connection/connectionSlice';
import {identifyDevice} from '../../src/redux/connection/connectionThunks';
import {writeDeviceConfig} from '../../src/redux/deviceWrite/deviceWriteThunks';
import {connectToMaster, NEW_DELAY_MS, settlePromise} from './writeSupport';

const OLD_DELAY_MS = 500;

describe('a config write', () => {
  test('to a secured lock is stored and verified by its read-back', async () => {
    const {lock, writeConfig} = await connectToMaster();

    const result = await writeConfig();

    expect(lock.getConfig().releaseDelayMs).toBe(NEW_DELAY_MS);
    expect(result).toMatchObject({
      status: 'verified',
      isAcknowledged: true,
      readBack: lock.getConfig(),
    });
  });

  test('sends an imported name as it is, so that the lock matches the plan', async () => {
    const {lock, writeConfig} = await connectToMaster();

    await writeConfig({name: 'Front gate '});

    expect(lock.getConfig().name).toBe('Front gate ');
  });

  test.each([
    ['an open gate', {gate: 'open'}],
    ['an unknown gate state', {gate: 'unknown'}],
    ['an unlocked magnet', {isLockInputOn: false}],
  ])('is not sent with %s', async (_, lockOptions) => {
    const {writeConfig, countWrites} = await connectToMaster(lockOptions);

    const result = await writeConfig();

    expect(result.error.code).toBe('gateNotSecured');
    expect(countWrites()).toBe(0);
  });

  test('is not sent when the last secured telemetry is stale', async () => {
    const {lock, writeConfig, countWrites} = await connectToMaster();
    lock.setBehavior({isTelemetryPaused: true});
    await jest.advanceTimersByTimeAsync(1200);

    const result = await writeConfig();

    expect(result.error.code).toBe('gateNotSecured');
    expect(countWrites()).toBe(0);
  });

  test('is not sent when the gate opens between the press and the send', async () => {
    const {lock, dispatch, writeConfig, countWrites} = await connectToMaster();
    lock.setBehavior({requestDelaysMs: {identifyDevice: 2000}});
    dispatch(identifyDevice());
    setTimeout(() => lock.setGate('open'), 1000);

    const result = await writeConfig();

    expect(result).toMatchObject({
      status: 'refused',
      error: {code: 'gateNotSecured'},
    });
    expect(countWrites()).toBe(0);
  });

  test('that is refused before sending leaves the lock synced', async () => {
    const {writeConfig, isUnsynced} = await connectToMaster({gate: 'open'});

    await writeConfig();

    expect(isUnsynced()).toBe(false);
  });

  test('fails when the gate opens before telemetry reports it', async () => {
    const {lock, writeConfig} = await connectToMaster();
    lock.setGate('open');

    const result = await writeConfig();

    expect(result).toMatchObject({
      status: 'failed',
      error: {code: 'gateNotSecured'},
      readBack: {releaseDelayMs: OLD_DELAY_MS},
    });
  });

  test('whose acknowledgement is lost is verified by the read-back, not resent', async () => {
    const {lock, writeConfig, countWrites} = await connectToMaster();
    lock.setBehavior({writeResponseFault: 'drop'});

    const result = await writeConfig();

    expect(result).toMatchObject({status: 'verified', isAcknowledged: false});
    expect(countWrites()).toBe(1);
  });

  test('that is lost on its way reports the old values, and is not resent', async () => {
    const {lock, writeConfig} = await connectToMaster();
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
    const {lock, writeConfig, isUnsynced} = await connectToMaster();
    lock.setBehavior({storedConfigOverrides: {lockMode: 'failSafe'}});

    const result = await writeConfig();

    expect(result).toMatchObject({
      error: {code: 'readBackMismatch'},
      differences: ['lockMode'],
    });
    expect(isUnsynced()).toBe(true);
  });

  test('during which the link drops is unsynced', async () => {
    const {lock, writeConfig, isUnsynced} = await connectToMaster();
    lock.setBehavior({writeResponseFault: 'dropLink'});

    const result = await writeConfig();

    expect(result).toMatchObject({
      error: {code: 'writeUnconfirmed'},
      readBack: null,
    });
    expect(isUnsynced()).toBe(true);
  });

  test('is not repeated after the reconnect', async () => {
    const {lock, getState, writeConfig, countWrites} = await connectToMaster();
    lock.setBehavior({writeResponseFault: 'dropLink'});

    await writeConfig();

    expect(selectIsLinkUp(getState())).toBe(true);
    expect(countWrites()).toBe(1);
  });

  test('that is acknowledged but cannot be read back is not verified', async () => {
    const {lock, writeConfig} = await connectToMaster();
    lock.setBehavior({forcedStatuses: {readConfig: STATUS.storageFailure}});

    const result = await writeConfig();

    expect(result.error.code).toBe('writeUnconfirmed');
  });

  test('is sent once for a double press', async () => {
    const {lock, dispatch, countWrites} = await connectToMaster();
    const writeThunk = writeDeviceConfig(lock.getConfig());

    const results = await settlePromise(
      Promise.all([dispatch(writeThunk), dispatch(writeThunk)]),
    );

    expect(results.map(({status}) => status)).toEqual(['verified', 'ignored']);
    expect(countWrites()).toBe(1);
  });

  test.each([
    [STATUS.storageFailure, 'writeNotStored'],
    [200, 'writeRejected'],
  ])('with status %p fails although the values match', async (status, code) => {
    const {lock, writeConfig} = await connectToMaster();
    lock.setWriteAckStatus(status);

    const result = await writeConfig({});

    expect(result).toMatchObject({
      status: 'failed',
      error: {code, params: {status}},
    });
  });

  test('that is verified ends the unsynced state', async () => {
    const {lock, writeConfig, isUnsynced} = await connectToMaster();
    lock.setWriteAckStatus(STATUS.storageFailure);
    await writeConfig();
    lock.setWriteAckStatus(STATUS.ok);

    await writeConfig();

    expect(isUnsynced()).toBe(false);
  });

  test('is not sent with a limit outside the range of the lock', async () => {
    const {writeConfig, countWrites} = await connectToMaster({maxVoltageV: 29});

    const result = await writeConfig({overVoltageV: 29.5});

    expect(result.error.code).toBe('voltageOutsideDeviceRange');
    expect(countWrites()).toBe(0);
  });

  test('is refused while the link is down, and not sent after the reconnect', async () => {
    const {lock, writeConfig, countWrites} = await connectToMaster();
    lock.dropLink();
    await jest.advanceTimersByTimeAsync(500);

    const result = await writeConfig();

    expect(result.error.code).toBe('writeNeedsLink');
    expect(countWrites()).toBe(0);
  });
});
