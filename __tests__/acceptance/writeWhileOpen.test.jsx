import {screen} from '@testing-library/react-native';

import {openOnMaster} from '../support/configureScreens';
import {fill, press} from '../support/userActions';

test('acceptance 7: with the gate open, Write is refused with the "secure the gate" message', async () => {
  const {lock} = await openOnMaster('Configure', {state: {gate: 'open'}});
  await fill('Release delay', '1500');

  await press('Write');

  expect(screen.getByText('Secure the gate before writing')).toBeVisible();
  expect(screen.getByLabelText('Gate closed: Not met, Open')).toBeVisible();
  expect(lock.getReceivedFrameCount('writeConfig')).toBe(0);
});
