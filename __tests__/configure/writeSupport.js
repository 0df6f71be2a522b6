import {selectIsUnsynced} from '../../src/redux/deviceWrite/deviceWriteSlice';
import {
  writeDeviceConfig,
  writeDeviceNodeTable,
} from '../../src/redux/deviceWrite/deviceWriteThunks';
import {startConnectedStore} from '../support/testStore';
import {advanceTimers} from '../support/virtualTime';

// Longer than a reconnect, after which a repeated write would be sent.
const RESEND_WAIT_MS = 15000;
export const NEW_DELAY_MS = 1500;

/** A store that is connected to the sample master, which has `lockState`. */
export const startWriteStore = async lockState => {
  const context = await startConnectedStore({
    prepareLock: lock => lock.update(lockState),
  });
  const {lock, store, runThunk} = context;
  const runWrite = async thunk => {
    const result = await runThunk(thunk);
    await advanceTimers(RESEND_WAIT_MS);
    return result;
  };

  return {
    ...context,
    writeConfig: (changes = {releaseDelayMs: NEW_DELAY_MS}) =>
      runWrite(writeDeviceConfig({...lock.getConfig(), ...changes})),
    writeTable: table =>
      runWrite(writeDeviceNodeTable(table, lock.getNodeTable())),
    countWrites: (name = 'writeConfig') => lock.getReceivedFrameCount(name),
    isUnsynced: (target = 'config') =>
      selectIsUnsynced(store.getState(), lock.serial, target),
  };
};
