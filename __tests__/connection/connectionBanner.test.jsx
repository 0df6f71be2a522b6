import {act, screen} from '@testing-library/react-native';

import {renderConnectedApp} from '../support/renderApp';
import {waitForText} from '../support/renderedTime';
import {fill, press} from '../support/userActions';

test('a dropped link shows the retry count, then Connected again', async () => {
  const {lock} = await renderConnectedApp();

  await act(async () => lock.dropLink());

  expect(screen.getByText('Reconnecting 1 of 3')).toBeOnTheScreen();
  expect(await waitForText('Connected')).toBeOnTheScreen();
});

test('after three retries, "Connection lost" offers Reconnect', async () => {
  const {lock} = await renderConnectedApp();
  await act(async () => lock.setInRange(false));
  await waitForText('Connection lost', 40000);
  lock.setInRange(true);

  await press('Reconnect');

  expect(await waitForText('Connected')).toBeOnTheScreen();
});

test('bad frames show "Weak link"', async () => {
  const {lock} = await renderConnectedApp();

  lock.setBehavior({corruptEveryNthTelemetry: 4});

  expect(await waitForText(/^Weak link/)).toBeOnTheScreen();
});

test('switching Bluetooth off says so', async () => {
  const {site} = await renderConnectedApp();

  await act(async () => site.phone.setAdapterState('PoweredOff'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

test('a refused remembered PIN asks for the PIN and reconnects with it', async () => {
  const {lock} = await renderConnectedApp();
  lock.update({pin: '5555'});
  await act(async () => lock.dropLink());
  await waitForText(/needs its PIN again/);

  await fill('Device PIN', '5555');
  await press('Connect');

  expect(await waitForText('Connected')).toBeOnTheScreen();
});

test('a dismissed PIN dialog opens again from the banner', async () => {
  const {lock} = await renderConnectedApp();
  lock.update({pin: '5555'});
  await act(async () => lock.dropLink());
  await waitForText('Enter device PIN');
  await press('Cancel');

  await press('Enter PIN');

  expect(screen.getByLabelText('Device PIN')).toBeOnTheScreen();
});

test('a lost bond explains "Forget this device"', async () => {
  const {lock} = await renderConnectedApp();
  lock.setBehavior({pairing: 'bondLost'});

  await act(async () => lock.dropLink());

  expect(await waitForText(/Forget this device/)).toBeOnTheScreen();
});
