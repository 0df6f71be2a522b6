import {screen} from '@testing-library/react-native';

import {openProject} from '../support/configureScreens';
import {fill, press} from '../support/userActions';

test('acceptance 3: two slaves at address 2 block saving, with an inline error on the second', async () => {
  const {getSavedDevice} = await openProject();
  await press('Network');

  await fill('Address of Outfeed gate', '2');
  await press('Save');

  expect(
    screen.getByText('Address 2 is already used by Infeed gate'),
  ).toBeVisible();
  expect(screen.getByLabelText('Address of Outfeed gate')).toHaveProp(
    'aria-invalid',
    true,
  );
  expect(screen.getByLabelText('Address of Infeed gate')).toHaveProp(
    'aria-invalid',
    false,
  );
  expect(getSavedDevice('Outfeed gate').nodeAddress).toBe(3);
});
