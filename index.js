import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as DocumentPicker from '@react-native-documents/picker';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import FileSystem from 'react-native-fs';
import * as Localize from 'react-native-localize';
import Permissions from 'react-native-permissions';
import QuickCrypto from 'react-native-quick-crypto';
import Share from 'react-native-share';

import App from './App';
import {name as appName} from './app.json';
import {createBleDeviceLink} from './src/adapters/bleDeviceLink';
import {createPhoneAdapters} from './src/adapters/createPhoneAdapters';
import {createAppStore} from './src/redux/createAppStore';

const store = createAppStore({
  ...createPhoneAdapters({
    createAsyncStorage,
    DocumentPicker,
    FileSystem,
    KeepAwake,
    Localize,
    Permissions,
    QuickCrypto,
    Share,
  }),
  // Creating the manager shows the Bluetooth prompt on iOS, so it waits for the first scan.
  deviceLink: createBleDeviceLink({createBleManager: () => new BleManager()}),
});

const Root = () => createElement(App, {store});

AppRegistry.registerComponent(appName, () => Root);
