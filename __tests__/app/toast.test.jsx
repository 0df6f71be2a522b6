import {act, screen} from '@testing-library/react-native';

import {toastShown} from '../../src/redux/toast/toastSlice';
import {renderApp} from '../support/renderApp';
import {advanceTime} from '../support/renderedTime';
import {press} from '../support/userActions';

test('changing the screen does not prolong a toast', async () => {
  const {store} = await renderApp();
  act(() => {
    store.dispatch(toastShown('projects.saved'));
  });
  await advanceTime(2000);
  await press('Settings');
  expect(screen.getByText('Project saved')).toBeOnTheScreen();

  await advanceTime(600);

  expect(screen.queryByText('Project saved')).toBeNull();
});
