import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {createSampleSite} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {createAppStore} from '../../src/redux/createAppStore';
import {startApp} from '../../src/redux/startApp';

test('a second start of the same store subscribes to nothing', async () => {
  const adapters = createMemoryAdapters();
  const deviceLink = createFakeDeviceLink(createSampleSite());
  const store = createAppStore({...adapters, deviceLink});
  await store.dispatch(startApp());
  const subscribe = jest.spyOn(adapters.appState, 'onChange');

  await store.dispatch(startApp());

  expect(subscribe).not.toHaveBeenCalled();
});

test('starting the app does not create the Bluetooth manager', async () => {
  const site = createSampleSite();
  const createBleManager = jest.spyOn(site, 'createBleManager');
  const deviceLink = createFakeDeviceLink(site);
  const store = createAppStore({...createMemoryAdapters(), deviceLink});

  await store.dispatch(startApp());

  expect(createBleManager).not.toHaveBeenCalled();
});
