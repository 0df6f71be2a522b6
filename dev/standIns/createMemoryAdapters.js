import {createMemoryAppState} from './memoryAppState';
import {createMemoryCrashLog} from './memoryCrashLog';
import {createMemoryFiles} from './memoryFiles';
import {createMemoryKeepAwake} from './memoryKeepAwake';
import {createMemoryKeyValueStore} from './memoryKeyValueStore';
import {createMemoryLocale} from './memoryLocale';
import {createMemoryPermissions} from './memoryPermissions';
import {createMemoryShare} from './memoryShare';
import {createMemoryVibration} from './memoryVibration';
import {createPortableCrypto} from './portableCrypto';

/**
 * Every adapter except `deviceLink`, held in memory. Each one also carries the
 * test controls that its factory documents. Pass the same object to a second
 * store to simulate a restart of the app.
 *
 * @param {Object} [options]
 * @param {{permission: string}} [options.phone] The simulator's phone.
 */
export const createMemoryAdapters = ({
  phone = {permission: 'granted'},
} = {}) => ({
  appState: createMemoryAppState(),
  crashLog: createMemoryCrashLog(),
  crypto: createPortableCrypto(),
  files: createMemoryFiles(),
  keepAwake: createMemoryKeepAwake(),
  keyValueStore: createMemoryKeyValueStore(),
  locale: createMemoryLocale(),
  permissions: createMemoryPermissions(phone),
  share: createMemoryShare(),
  vibration: createMemoryVibration(),
});
