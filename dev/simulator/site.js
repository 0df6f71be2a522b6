import {createFakeBleManager} from './ble/fakeBleManager';
import {createSimulatedLock} from './lock/simulatedLock';
import {createPhone} from './phone';

/**
 * A phone and the simulated locks in its range. Time comes only from Date.now
 * and timeouts, and an idle site has no timer.
 *
 * @param {Object} options
 * @param {Object[]} options.locks Overrides of the state in lock/lockState.js.
 * @param {Object} [options.phone] Overrides of the settings in phone.js.
 */
export const createSite = ({locks: lockOptions, phone: phoneSettings}) => {
  const listeners = new Set();
  const clients = new Set();
  const locks = [];

  const notifyChange = () => [...listeners].forEach(listener => listener());

  /** Reports every change except the progress of a transfer and of time. */
  const subscribe = listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  const phone = createPhone(phoneSettings, notifyChange);

  const addLock = options => {
    const deviceId = `C4:7F:51:0A:60:${String(locks.length + 1).padStart(2, '0')}`;
    const lock = createSimulatedLock({deviceId, options, locks, notifyChange});
    locks.push(lock);
    notifyChange();
    return lock;
  };

  const getLock = serial => {
    const lock = locks.find(candidate => candidate.serial === serial);
    if (!lock) {
      throw new Error(`no simulated lock: serial=${serial}`);
    }
    return lock;
  };

  const createBleManager = () => {
    const client = createFakeBleManager({phone, locks, subscribe});
    clients.add(client);
    return client.manager;
  };

  /**
   * Ends the app's process: its links drop, and its managers never call back
   * or settle again. A manager created afterwards works normally.
   */
  const closeApp = () => {
    clients.forEach(client => client.terminate());
    clients.clear();
  };

  /** What the app holds open: scans, connections, monitors and listeners. */
  const getOpenResourceCounts = () => {
    const totals = {scans: 0, connections: 0, monitors: 0, listeners: 0};
    for (const client of clients) {
      const counts = client.getOpenResourceCounts();
      Object.keys(totals).forEach(key => (totals[key] += counts[key]));
    }
    return totals;
  };

  const dispose = () => {
    closeApp();
    listeners.clear();
    locks.forEach(lock => lock.dispose());
  };

  lockOptions.forEach(addLock);

  return {
    locks,
    phone,
    getLock,
    addLock,
    createBleManager,
    subscribe,
    closeApp,
    getOpenResourceCounts,
    dispose,
  };
};
