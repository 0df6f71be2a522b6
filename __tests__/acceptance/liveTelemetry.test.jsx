import {screen} from '@testing-library/react-native';

import {renderConnectedApp} from '../support/renderApp';
import {press} from '../support/userActions';

test('acceptance 6: an open gate at 17.5 V shows on the tiles and on the electrical path', async () => {
  await renderConnectedApp({
    prepareLock: lock => {
      lock.setGate('open');
      lock.setVoltage(17.5);
    },
  });

  expect(screen.getByLabelText('Gate: Open')).toBeVisible();
  expect(screen.getByLabelText('Voltage: 17.5 V, Low')).toBeVisible();

  await press('Electrical path');

  expect(
    screen.getByLabelText('Safety input: Open, Gate is open'),
  ).toBeVisible();
});
