import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as DocumentPicker from '@react-native-documents/picker';
import * as KeepAwake from '@sayem314/react-native-keep-awake';
import {Fragment, createElement} from 'react';
import {AppRegistry} from 'react-native';
import FileSystem from 'react-native-fs';
import * as Localize from 'react-native-localize';
import Permissions from 'react-native-permissions';
import QuickCrypto from 'react-native-quick-crypto';
import Share from 'react-native-share';

import App from '../App';
import {name as appName} from '../app.json';
import {createPhoneAdapters} from '../src/adapters/createPhoneAdapters';
import {createAppStore} from '../src/redux/createAppStore';
import {createFakeDeviceLink} from './fakeDeviceLink';
import SimulatorDrawer from './panel/SimulatorDrawer';
import {createSampleFileControl} from './panel/sampleFileControl';
import {createSampleSite} from './simulator/sampleSite';
import {createMemoryPermissions} from './standIns/memoryPermissions';

const site = createSampleSite();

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
  deviceLink: createFakeDeviceLink(site),
  // The Bluetooth permission belongs to the simulated radio, so the panel sets it.
  permissions: createMemoryPermissions(site.phone),
});

const phoneControls = [createSampleFileControl({DocumentPicker, FileSystem})];

const Root = () =>
  createElement(
    Fragment,
    null,
    createElement(App, {store}),
    createElement(SimulatorDrawer, {site, phoneControls}),
  );

AppRegistry.registerComponent(appName, () => Root);
