import {fireEvent, screen} from '@testing-library/react-native';

import {renderConnectedApp} from './renderApp';
import {waitUntil} from './renderedTime';
import {press} from './userActions';

const VIEWPORT = {width: 390, height: 900};
const SCROLL_STEP = 800;

/** Opens a tab of Diagnostics on the sample master, after `prepareLock(lock)`. */
export const openDiagnostics = async (tabName, prepareLock) => {
  const app = await renderConnectedApp({prepareLock});
  await press(/^Diagnostics/);
  await press(tabName, 'tab');
  return app;
};

/** Scrolls the history down until `text` is rendered, and returns its element. */
export const scrollHistoryTo = text => {
  let y = 0;
  return waitUntil(() => {
    y += SCROLL_STEP;
    fireEvent.scroll(screen.getByLabelText('Event history'), {
      nativeEvent: {
        contentOffset: {x: 0, y},
        contentSize: {...VIEWPORT, height: y + VIEWPORT.height},
        layoutMeasurement: VIEWPORT,
      },
    });
    return screen.queryByText(text);
  });
};
