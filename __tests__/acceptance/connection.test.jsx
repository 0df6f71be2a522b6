import {screen} from '@testing-library/react-native';

import {MASTER_SERIAL, createSampleSite} from '../../dev/simulator/sampleSite';
import {renderApp} from '../support/renderApp';
import {advanceTime, waitForText} from '../support/renderedTime';
import {fill, press} from '../support/userActions';

const submitWrongPin = async () => {
  await fill('Device PIN', '9999');
  await press('Connect');
};

test('acceptance 4: with Bluetooth off, Scan asks to turn it on and lists no devices', async () => {
  await renderApp({
    site: createSampleSite({phone: {adapterState: 'PoweredOff'}}),
  });

  await press('Connect device');
  await advanceTime(3000);

  expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /SL240/})).toBeNull();
});

test('acceptance 5: three wrong PINs show a 60 s lockout countdown', async () => {
  await renderApp();
  await press('Connect device');
  await waitForText('Main gate');
  await press(new RegExp(MASTER_SERIAL));

  await submitWrongPin();
  await waitForText('Wrong PIN. 2 attempts left.');
  await submitWrongPin();
  await waitForText(/1 attempt left/);
  await submitWrongPin();
  await waitForText('Too many wrong PINs');

  expect(screen.getByText('60 s')).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText('57 s')).toBeOnTheScreen();
});
