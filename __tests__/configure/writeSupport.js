import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {createSampleSite, MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {connectDevice} from '../../src/redux/connection/connectionThunks';
import {createAppStore} from '../../src/redux/createAppStore';
import {selectIsUnsynced} from '../../src/redux/deviceWrite/deviceWriteSlice';
import {
  writeDeviceConfig,
  writeDeviceNodeTable,
} from '../../src/redux/deviceWrite/deviceWriteThunks';
import {startApp} from '../../src/redux/startApp';

// Longer than a request timeout, its read-back and a reconnect.
const SETTLE_MS = 15000;
export const NEW_DELAY_MS = 1500;

export const settlePromise = async promise => {
  await jest.advanceTimersByTimeAsync(SETTLE_MS);
  return promise;
};

export const connectToMaster = async lockOptions => {
  const site = createSampleSite({locks: {[MASTER_SERIAL]: lockOptions}});
  const lock = site.getLock(MASTER_SERIAL);
  const {dispatch, getState} = createAppStore({
    ...createMemoryAdapters({phone: site.phone}),
    deviceLink: createFakeDeviceLink(site),
  });
  await settlePromise(dispatch(startApp()));
  await settlePromise(dispatch(connectDevice(lock)));

  return {
    site,
    lock,
    dispatch,
    getState,
    writeConfig: (changes = {releaseDelayMs: NEW_DELAY_MS}) =>
      settlePromise(
        dispatch(writeDeviceConfig({...lock.getConfig(), ...changes})),
      ),
    writeTable: table =>
      settlePromise(dispatch(writeDeviceNodeTable(table, lock.getNodeTable()))),
    countWrites: (name = 'writeConfig') => lock.getReceivedFrameCount(name),
    isUnsynced: (target = 'config') =>
      selectIsUnsynced(getState(), MASTER_SERIAL, target),
  };
};
