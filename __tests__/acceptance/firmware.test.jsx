import {screen} from '@testing-library/react-native';

import {advanceTime, waitForText} from '../support/renderedTime';
import {
  buildPackage,
  getShownProgress,
  openUpdateScreen,
} from '../support/updateScreen';

test('acceptance 9: a wrong sha256 stops the update in validating and leaves the version unchanged', async () => {
  const {choose, getJob, lock} = await openUpdateScreen();

  await choose(buildPackage({manifest: {sha256: 'ab'.repeat(32)}}));

  expect(screen.getByText('The package is damaged')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check package: Failed')).toBeOnTheScreen();
  expect(screen.getByText('The lock still runs 2.3.1')).toBeOnTheScreen();
  expect(getJob().failedPhase).toBe('validating');
  expect(lock.getReceivedFrameCount('startFirmwareTransfer')).toBe(0);
  expect(lock.getFirmwareVersion()).toBe('2.3.1');
});

test('acceptance 10: a link that is cut at 40% for 45 s resumes above 40% and ends in done', async () => {
  const {install, getJob, lock} = await openUpdateScreen();
  lock.dropLinkAtPercent(40, 45000);

  await install(buildPackage({imageSize: 512 * 1024}));
  await waitForText('Move closer to the lock');
  await advanceTime(40000);
  expect(getShownProgress()).toBe(40);
  await waitForText('Resumed from 40%');
  await advanceTime(400);
  expect(getShownProgress()).toBeGreaterThan(40);
  await waitForText('Firmware updated', 30000);

  expect(getJob().phase).toBe('done');
  expect(lock.getEraseCount()).toBe(1);
  expect(lock.getFirmwareVersion()).toBe('2.4.0');
});
