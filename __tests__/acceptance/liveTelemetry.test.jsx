import {screen} from '@testing-library/react-native';

import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {connectToLock, press, renderApp} from '../support/renderApp';

test('acceptance 6: an open gate at 17.5 V shows on the tiles and on the electrical path', async () => {
  const {site} = await renderApp();
  const lock = site.getLock(MASTER_SERIAL);
  lock.setGate('open');
  lock.setVoltage(17.5);

  await connectToLock(lock);

  expect(screen.getByLabelText('Gate: Open')).toBeVisible();
  expect(screen.getByLabelText('Voltage: 17.5 V, Low')).toBeVisible();

  await press('Electrical path');

  expect(
    screen.getByLabelText('Safety input: Open, Gate is open'),
  ).toBeVisible();
});
