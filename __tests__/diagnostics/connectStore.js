import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {MASTER_SERIAL, createSampleSite} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {connectDevice} from '../../src/redux/connection/connectionThunks';
import {createAppStore} from '../../src/redux/createAppStore';
import {startApp} from '../../src/redux/startApp';
import {settle} from '../connection/sessionSupport';

/** A store that is connected to the sample master, after `prepareLock(lock)`. */
export const connectStore = async prepareLock => {
  const site = createSampleSite();
  const lock = site.getLock(MASTER_SERIAL);
  prepareLock?.(lock);
  const adapters = createMemoryAdapters({phone: site.phone});
  const store = createAppStore({
    ...adapters,
    deviceLink: createFakeDeviceLink(site),
  });
  const runThunk = thunk => settle(store.dispatch(thunk));
  const connectLock = async ({serial, pin}) => {
    await runThunk(connectDevice({serial, pin}));
    await jest.advanceTimersByTimeAsync(1000);
  };
  await runThunk(startApp());
  await connectLock(lock);

  return {
    site,
    lock,
    adapters,
    store,
    runThunk,
    connectLock,
    select: selector => selector(store.getState()),
  };
};
