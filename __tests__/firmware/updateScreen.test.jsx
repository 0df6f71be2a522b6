import {act, screen} from '@testing-library/react-native';

import {selectSerial} from '../../src/redux/connection/connectionSlice';
import {advanceTime, changeSite, waitForText} from '../support/renderedTime';
import {buildPackage, openUpdateScreen} from '../support/updateScreen';
import {connectFromScan, connectToLock, press} from '../support/userActions';

const JOB_TIMEOUT_MS = 30000;

const getInstallButton = () => screen.getByRole('button', {name: 'Install'});

test('a checked package shows both versions and its checksum', async () => {
  const file = buildPackage();
  const {choose} = await openUpdateScreen();

  await choose(file);

  expect(screen.getByLabelText('Installed: 2.3.1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Package: 2.4.0')).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(file.sha256.slice(0, 8))),
  ).toBeOnTheScreen();
});

test('a checked package warns about the restart', async () => {
  const {choose} = await openUpdateScreen();

  await choose();

  expect(screen.getByText(/fail-safe lock cannot hold/)).toBeOnTheScreen();
});

test('Install follows the supply voltage live and gives its reason', async () => {
  const {choose, lock} = await openUpdateScreen();
  await choose();

  await changeSite(() => lock.setVoltage(19.96));
  expect(getInstallButton()).toBeDisabled();
  expect(screen.getByLabelText(/Supply.*Not met, 19.96 V/)).toBeOnTheScreen();

  await changeSite(() => lock.setVoltage(20));
  expect(getInstallButton()).toBeEnabled();
});

test('stale telemetry disables Install and shows no reading', async () => {
  const {choose, lock} = await openUpdateScreen();
  await choose();

  await changeSite(() => lock.setBehavior({isTelemetryPaused: true}));

  expect(getInstallButton()).toBeDisabled();
  expect(screen.getByLabelText('Lock in standby: No data')).toBeOnTheScreen();
});

test('a downgrade starts only after its confirmation', async () => {
  const {install, getJob} = await openUpdateScreen();

  await install(buildPackage({version: '2.2.0'}));
  expect(getJob().phase).toBe('validating');

  await press('Downgrade');
  expect(getJob().phase).toBe('transferring');
});

test('the running image reads "Already installed" and has no Install', async () => {
  const {choose, lock} = await openUpdateScreen();

  await choose(buildPackage({image: lock.getRunningImage().bytes}));

  expect(screen.getByText('Already installed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Install'})).toBeNull();
});

test('after Cancel the last package is offered again', async () => {
  const {choose} = await openUpdateScreen();
  await choose();

  await press('Cancel');
  await press('Use sl600-2.4.0.zip');

  expect(getInstallButton()).toBeEnabled();
});

test('a transfer shows speed, time left and both slots', async () => {
  const {install, waitForPercent} = await openUpdateScreen();

  await install();
  await waitForPercent(50);

  expect(screen.getByText(/of 131 kB · \d+ kB\/s/)).toBeOnTheScreen();
  expect(screen.getByText(/About \d s left/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Slot A: 2.3.1, Active')).toBeOnTheScreen();
  expect(screen.getByLabelText('Slot B: 2.4.0, Receiving')).toBeOnTheScreen();
});

test('a transfer offers no Cancel', async () => {
  const {install, waitForPercent} = await openUpdateScreen();

  await install();
  await waitForPercent(1);

  expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
});

test('a pause counts down', async () => {
  const {install, lock} = await openUpdateScreen();
  lock.dropLinkAtPercent(40, 120000);
  await install();
  await waitForText('Move closer to the lock');

  await advanceTime(35000);

  expect(screen.getByText(/returns within 4:2\d/)).toBeOnTheScreen();
});

test('a restart from 0 after a power loss is explained', async () => {
  const {install, lock, waitForPercent} = await openUpdateScreen();
  await install();
  await waitForPercent(50);

  await act(async () => lock.powerCycle());

  expect(await waitForText('Continuing from 0%')).toBeOnTheScreen();
});

test('"Try again" completes a job that failed on low voltage', async () => {
  const {install, lock, waitForPercent} = await openUpdateScreen();
  await install();
  await waitForPercent(30);
  await changeSite(() => lock.setVoltage(19));
  await changeSite(() => lock.setVoltage(24));

  await press('Try again');

  expect(
    await waitForText('Firmware updated', JOB_TIMEOUT_MS),
  ).toBeOnTheScreen();
});

test('"Try again" has the restart warning beside it', async () => {
  const {install, lock, waitForPercent} = await openUpdateScreen();
  await install();
  await waitForPercent(30);

  await changeSite(() => lock.setVoltage(19));

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  expect(screen.getByText(/cannot hold the gate/)).toBeOnTheScreen();
});

test('the Dashboard shows one banner for a running job', async () => {
  const {install} = await openUpdateScreen();
  await install();

  await press('Go back');

  expect(screen.getAllByText(/^Updating/)).toHaveLength(1);
});

test('a job continues off its screen, and the banner leads back', async () => {
  const {install, lock} = await openUpdateScreen();
  await install();

  await press('Go back');
  expect(screen.getByText(/Updating Service hatch/)).toBeOnTheScreen();
  await press('Show');
  await waitForText('Firmware updated', JOB_TIMEOUT_MS);

  expect(lock.getReceivedFrameCount('startFirmwareTransfer')).toBe(1);
});

test('a job that ends on the Dashboard shows its result and stays connected', async () => {
  const {install, lock} = await openUpdateScreen();
  await install();
  await press('Go back');

  await waitForText('Firmware updated', JOB_TIMEOUT_MS);
  await press('Close');

  expect(screen.queryByText('Firmware updated')).toBeNull();
  expect(lock.isConnected()).toBe(true);
});

test('a job that ends with the Dashboard closed shows its result and disconnects', async () => {
  const {install, lock} = await openUpdateScreen();
  await install();
  await press('Go back');
  await press('Go back');

  await waitForText('The lock now runs 2.4.0', JOB_TIMEOUT_MS);
  await advanceTime(1000);

  expect(lock.isConnected()).toBe(false);
});

test('leaving a finished job without the Dashboard beneath it disconnects', async () => {
  const {install, store} = await openUpdateScreen();
  await install();
  await press('Go back');
  await press('Go back');
  await press('Show');
  await waitForText('Firmware updated', JOB_TIMEOUT_MS);
  expect(selectSerial(store.getState())).not.toBeNull();

  await press('Done');

  expect(selectSerial(store.getState())).toBeNull();
});

test('a job that the app was closed in continues after the PIN', async () => {
  const {install, lock, restartApp, waitForPercent} = await openUpdateScreen();
  await install(buildPackage({imageSize: 256 * 1024}));
  await waitForPercent(60);
  await restartApp();

  await press('Continue');
  await press('Connect to the lock');
  await connectFromScan(lock);
  await press('Continue');
  await press('Continue update');

  expect(await waitForText(/Resumed from 6\d%/)).toBeOnTheScreen();
});

test('a result that the app missed is shown on the next connection', async () => {
  const {install, lock, restartApp} = await openUpdateScreen();
  await install();
  await waitForText('Restarting', JOB_TIMEOUT_MS);
  await advanceTime(200);
  await restartApp();
  expect(screen.getByText(/Update result of .* unknown/)).toBeOnTheScreen();
  await advanceTime(10000);

  await connectToLock(lock);

  expect(screen.getByText('The lock now runs 2.4.0')).toBeOnTheScreen();
});

test('an interrupted job is discarded only after asking', async () => {
  const {install, restartApp, waitForPercent} = await openUpdateScreen();
  await install();
  await waitForPercent(30);
  await restartApp();
  await press('Continue');

  await press('Discard this update');
  await press('Discard');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.queryByText(/interrupted/)).toBeNull();
});
