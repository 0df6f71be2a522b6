import {createSampleSite} from '../../dev/simulator/sampleSite';
import {startApp} from '../../src/redux/startApp';
import {startStore} from '../support/testStore';

test('a second start of the same store subscribes to nothing', async () => {
  const {store, adapters} = await startStore();
  const subscribe = jest.spyOn(adapters.appState, 'onChange');

  await store.dispatch(startApp());

  expect(subscribe).not.toHaveBeenCalled();
});

test('starting the app does not create the Bluetooth manager', async () => {
  const site = createSampleSite();
  const createBleManager = jest.spyOn(site, 'createBleManager');

  await startStore({site});

  expect(createBleManager).not.toHaveBeenCalled();
});
