import {AppState, Linking, Platform, Vibration} from 'react-native';

import {createAppState} from './appState';
import {createCrashLog} from './crashLog';
import {createCrypto} from './crypto';
import {createFiles} from './files/files';
import {createKeepAwake} from './keepAwake';
import {createLocale} from './locale';
import {createPermissions} from './permissions';
import {createShare} from './share';
import {createVibration} from './vibration';

const DATABASE_NAME = 'safetyLockManager';

/**
 * Every adapter except `deviceLink`, over the native packages that an entry
 * point imports. Call it once: the crash log installs global handlers.
 */
export const createPhoneAdapters = ({
  createAsyncStorage,
  DocumentPicker,
  FileSystem,
  KeepAwake,
  Localize,
  Permissions,
  QuickCrypto,
  Share,
}) => ({
  appState: createAppState(AppState),
  crashLog: createCrashLog({
    ErrorUtils,
    systemConsole: console,
    isDebugBuild: __DEV__,
  }),
  crypto: createCrypto(QuickCrypto),
  files: createFiles({DocumentPicker, FileSystem}),
  keepAwake: createKeepAwake(KeepAwake),
  keyValueStore: createAsyncStorage(DATABASE_NAME),
  locale: createLocale(Localize),
  permissions: createPermissions({Linking, Permissions, Platform}),
  share: createShare({FileSystem, Share}),
  vibration: createVibration(Vibration),
});
