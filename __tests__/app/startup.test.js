import {startApp} from '../../src/redux/startApp';
import {startStore} from '../support/testStore';

test('a second start of the same store subscribes to nothing', async () => {
  const {store, adapters} = await startStore();
  const subscribe = jest.spyOn(adapters.appState, 'onChange');

  await store.dispatch(startApp());

  expect(subscribe).not.toHaveBeenCalled();
});
