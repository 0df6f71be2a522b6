import {act, fireEvent, screen} from '@testing-library/react-native';

import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {connectDevice} from '../../src/redux/connection/connectionThunks';
import {renderConnectedApp} from '../support/renderApp';
import {advanceTime, waitForText, waitUntil} from '../support/renderedTime';
import {press} from '../support/userActions';

const TILE_LABEL = /^(Gate|Magnet|Safety input|Safety output|Voltage|Status): /;

const listTileLabels = () =>
  screen.getAllByLabelText(TILE_LABEL).map(tile => tile.props['aria-label']);

const pauseTelemetry = async (lock, durationMs) => {
  lock.setBehavior({isTelemetryPaused: true});
  await advanceTime(durationMs);
};

test('the six tiles show the state of a running lock', async () => {
  await renderConnectedApp();

  expect(listTileLabels()).toEqual([
    'Gate: Closed',
    'Magnet: Locked',
    'Safety input: OK',
    'Safety output: ON',
    'Voltage: 24.1 V',
    'Status: Run',
  ]);
});

test('after 1 s without telemetry every tile reads "No data"', async () => {
  const {lock} = await renderConnectedApp();

  await pauseTelemetry(lock, 1200);

  expect(screen.getAllByLabelText(/: No data$/)).toHaveLength(6);
});

test('the age of the last reading counts up while data is stale', async () => {
  const {lock} = await renderConnectedApp();

  await pauseTelemetry(lock, 5000);

  expect(await waitForText('The last reading arrived 12 s ago.')).toBeVisible();
});

test('a voltage just under the limit shows the digits that explain its badge', async () => {
  await renderConnectedApp({prepareLock: lock => lock.setVoltage(20.38)});

  expect(screen.getByLabelText('Voltage: 20.38 V, Low')).toBeVisible();
  expect(screen.getByText('20.38 V is below the 20.4 V limit.')).toBeVisible();
});

test('the chart keeps a dip of one frame', async () => {
  const {lock} = await renderConnectedApp();

  lock.dipVoltage(21.5, 200);
  await advanceTime(2000);

  expect(screen.getByLabelText(/^Voltage chart: lowest 21.5 V/)).toBeVisible();
});

test('a dip under the limit is stated in figures after it has ended', async () => {
  const {lock} = await renderConnectedApp();

  lock.dipVoltage(17.5, 200);
  await advanceTime(2000);

  expect(screen.getByText('Lowest 17.5 V, limit 20.4 V')).toBeVisible();
});

test('a covered chart holds no old readings for a swipe back to reveal', async () => {
  await renderConnectedApp();

  await press('Electrical path');
  await advanceTime(1000);

  expect(
    screen.getByLabelText('Voltage chart: no readings', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test('the chart scrolls on without telemetry until it is empty', async () => {
  const {lock} = await renderConnectedApp();

  await pauseTelemetry(lock, 62000);

  expect(screen.getByLabelText('Voltage chart: no readings')).toBeVisible();
});

test('the Diagnostics link counts the active faults', async () => {
  const {lock} = await renderConnectedApp();

  lock.setFault('E104');
  lock.setFault('W203');
  await advanceTime(400);

  expect(
    screen.getByRole('button', {name: 'Diagnostics, 2 active faults'}),
  ).toBeVisible();
});

test('a master links to Network', async () => {
  await renderConnectedApp();

  expect(screen.getByRole('button', {name: 'Network'})).toBeVisible();
});

test('a standalone lock does not link to Network', async () => {
  await renderConnectedApp({serial: STANDALONE_SERIAL});

  expect(screen.queryByRole('button', {name: 'Network'})).toBeNull();
});

test('Identify makes the lock blink and confirms it', async () => {
  const {lock} = await renderConnectedApp();

  await press('Device menu');
  await press(/Identify/);

  expect(await waitForText('The lock’s LED is blinking')).toBeOnTheScreen();
  expect(lock.isIdentifying()).toBe(true);
});

test('Device details shows what the lock reports about itself', async () => {
  await renderConnectedApp();

  await press('Device menu');
  await press(/Device details/);

  expect(
    await waitUntil(() => screen.queryByLabelText('Serial number: SL240101')),
  ).toBeOnTheScreen();
});

test('Disconnect closes the Dashboard and the link', async () => {
  const {lock} = await renderConnectedApp();

  await press('Device menu');
  await press(/Disconnect/);
  await advanceTime(1000);

  expect(screen.queryByLabelText(TILE_LABEL)).toBeNull();
  expect(lock.isConnected()).toBe(false);
});

test('going back keeps the tiles live until the screen is gone, then disconnects', async () => {
  const {lock} = await renderConnectedApp();

  fireEvent.press(screen.getByRole('button', {name: 'Go back'}));
  await act(async () => {});

  expect(
    screen.getByLabelText('Gate: Closed', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  await advanceTime(1000);
  expect(lock.isConnected()).toBe(false);
});

test('a closing Dashboard does not cancel the connection to the next lock', async () => {
  const {site, store} = await renderConnectedApp();
  const nextLock = site.getLock(STANDALONE_SERIAL);

  fireEvent.press(screen.getByRole('button', {name: 'Go back'}));
  await act(async () => {
    store.dispatch(connectDevice(nextLock));
  });
  await advanceTime(3000);

  expect(nextLock.isAuthenticated()).toBe(true);
});

test('the Electrical Path says why the output is off', async () => {
  await renderConnectedApp({prepareLock: lock => lock.setFault('E104')});

  await press('Electrical path');

  expect(screen.getByLabelText('Magnet: Fault, Magnet fault')).toBeVisible();
  expect(
    screen.getByLabelText('Output is off because: Gate did not lock'),
  ).toBeVisible();
});

test('the Electrical Path marks a supply that conducts but is low', async () => {
  await renderConnectedApp({prepareLock: lock => lock.setVoltage(17.5)});

  await press('Electrical path');

  expect(screen.getByText('17.5 V · Low')).toBeVisible();
});

test('the Electrical Path turns neutral when data is stale', async () => {
  const {lock} = await renderConnectedApp();
  await press('Electrical path');

  await pauseTelemetry(lock, 1200);

  expect(
    screen.getAllByLabelText(
      /^(Supply|Safety input|Controller|Safety output|Magnet): No data$/,
    ),
  ).toHaveLength(5);
});
