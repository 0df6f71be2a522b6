import {screen} from '@testing-library/react-native';

import {advanceTime} from '../support/renderedTime';
import {buildPackage, openUpdateScreen} from '../support/updateScreen';
import {press} from '../support/userActions';

const openDashboardDuringUpdate = async () => {
  const app = await openUpdateScreen();
  await app.install(buildPackage({imageSize: 1024 * 1024}));
  await press('Go back');
  return app;
};

test('Disconnect is unavailable during an update', async () => {
  await openDashboardDuringUpdate();

  await press('Device menu');

  expect(screen.getByRole('button', {name: /Disconnect/})).toBeDisabled();
});

test('leaving the Dashboard during an update keeps the link', async () => {
  const {lock} = await openDashboardDuringUpdate();

  await press('Go back');
  await advanceTime(1000);

  expect(lock.isConnected()).toBe(true);
});

test('Diagnostics sends no request during an update, and says why', async () => {
  const {lock} = await openDashboardDuringUpdate();

  await press('Diagnostics');
  await press('Usage', 'tab');

  expect(screen.getByText('Update in progress')).toBeVisible();
  expect(lock.getReceivedFrameCount('readCounters')).toBe(0);
});

test('the Dashboard does not advise leaving standby during an update', async () => {
  await openDashboardDuringUpdate();

  expect(screen.getByLabelText('Status: Standby')).toBeVisible();
  expect(screen.queryByText(/^Output is off/)).toBeNull();
});
