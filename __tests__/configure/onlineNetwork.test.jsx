import {screen} from '@testing-library/react-native';

import {createSampleSiteProject} from '../../dev/sampleProjects';
import {
  FACTORY_NEW_SERIAL,
  FIRST_SLAVE_SERIAL,
  SECOND_SLAVE_SERIAL,
} from '../../dev/simulator/sampleSite';
import {selectProjects} from '../../src/redux/projects/projectsSlice';
import {openOnMaster, writeAndWait} from '../support/configureScreens';
import {refuseRequests} from '../support/lockActions';
import {advanceTime, changeSite, waitForText} from '../support/renderedTime';
import {fill, press} from '../support/userActions';

const VERIFIED_TEXT = 'Written and verified';

const openNetwork = () =>
  openOnMaster('Network', {projects: [createSampleSiteProject()]});

test('the state of a slave follows its gate', async () => {
  const {site} = await openNetwork();
  expect(screen.queryByText('Not secured')).toBeNull();

  await changeSite(() => site.getLock(FIRST_SLAVE_SERIAL).setGate('open'));

  expect(screen.getByText('Not secured')).toBeVisible();
});

test('node states read "No data" when the master stops answering the poll', async () => {
  const {lock} = await openNetwork();

  await changeSite(() => refuseRequests(lock, 'readNetwork'));
  await advanceTime(400);

  expect(screen.getAllByText('No data')).toHaveLength(3);
});

test('nothing reads "Secured" after a link drop', async () => {
  const {lock} = await openNetwork();
  expect(screen.queryAllByText('Secured')).not.toHaveLength(0);

  await changeSite(() => lock.dropLink());

  expect(screen.queryByText('Secured')).toBeNull();
});

test('polling stops when the screen is left', async () => {
  const {lock} = await openNetwork();
  await press('Go back');
  const readCount = lock.getReceivedFrameCount('readNetwork');

  await advanceTime(3000);

  expect(lock.getReceivedFrameCount('readNetwork')).toBe(readCount);
});

test('a planned slave that the master lacks is listed as a difference', async () => {
  await openNetwork();

  expect(screen.getByText('Planned at address 3, but not found')).toBeVisible();
});

test('attaching and writing adds the node to the master', async () => {
  const {lock} = await openNetwork();

  await press(`Attach ${FACTORY_NEW_SERIAL}`);
  await writeAndWait(VERIFIED_TEXT);

  expect(lock.getNodeTable()).toEqual([
    {serial: FIRST_SLAVE_SERIAL, nodeAddress: 1},
    {serial: SECOND_SLAVE_SERIAL, nodeAddress: 2},
    {serial: FACTORY_NEW_SERIAL, nodeAddress: 3},
  ]);
});

test('a detach takes effect only after its confirmation', async () => {
  const {lock} = await openNetwork();
  await press('Detach Robot cell');
  expect(screen.getByText('2 of 16 slaves')).toBeOnTheScreen();

  await press('Detach');
  await writeAndWait(VERIFIED_TEXT);

  expect(lock.getNodeTable()).toEqual([
    {serial: SECOND_SLAVE_SERIAL, nodeAddress: 2},
  ]);
});

test('a duplicate address has an inline error and is not written', async () => {
  const {lock} = await openNetwork();

  await fill('Address of Infeed gate', '1');
  await press('Write');

  expect(
    screen.getByText('Address 1 is already used by Robot cell'),
  ).toBeVisible();
  expect(lock.getReceivedFrameCount('writeNetwork')).toBe(0);
});

test('a changed address makes only that planned slave unsynced', async () => {
  const {store} = await openNetwork();

  await fill('Address of Infeed gate', '7');
  await writeAndWait(VERIFIED_TEXT);

  const [{devices}] = selectProjects(store.getState());
  expect(devices.filter(device => device.syncState === 'unsynced')).toEqual([
    expect.objectContaining({serial: SECOND_SLAVE_SERIAL}),
  ]);
});

test('a read-back mismatch lists the held and the sent address', async () => {
  const {lock} = await openNetwork();
  lock.setBehavior({isNetworkWriteIgnored: true});
  await fill('Address of Infeed gate', '7');

  await writeAndWait('The lock holds different values');

  expect(
    screen.getByText('On the lock: Address 2 Sent: Address 7'),
  ).toBeVisible();
});

test('a table is not written while the master cannot be read', async () => {
  const {lock} = await openNetwork();
  await fill('Address of Robot cell', '5');
  await changeSite(() => refuseRequests(lock, 'readNetwork'));

  await press('Write');

  expect(screen.getByText('The network could not be read')).toBeVisible();
  expect(lock.getReceivedFrameCount('writeNetwork')).toBe(0);
});

test("a write that a slave's open gate blocks leaves that slave's sync state", async () => {
  const {site, store} = await openNetwork();
  await fill('Address of Robot cell', '5');
  await changeSite(() => site.getLock(FIRST_SLAVE_SERIAL).setGate('open'));

  await writeAndWait('Secure the gate before writing');

  const [{devices}] = selectProjects(store.getState());
  expect(devices[1].syncState).toBe('unknown');
});

test('a link drop before the first read shows that the master is not connected', async () => {
  const {lock} = await openOnMaster('Configure');
  await press('Go back');
  await changeSite(() => lock.setInRange(false));
  await waitForText(/^Reconnecting/);

  await press('Network');

  expect(screen.getByText('Not connected')).toBeVisible();
});

test('after a link drop during a write, the reconnect reports what the master holds', async () => {
  const {lock} = await openNetwork();
  await fill('Address of Robot cell', '5');
  lock.setBehavior({writeResponseFault: 'dropLink'});

  await writeAndWait('The write could not be verified');

  expect(
    await waitForText('It holds the network that was sent.'),
  ).toBeVisible();
});

test('"Attach as planned" attaches the planned slaves and no other node', async () => {
  const {lock} = await openOnMaster('Network', {
    projects: [createSampleSiteProject()],
    state: {nodeTable: []},
  });

  await press('Attach as planned');
  await writeAndWait(VERIFIED_TEXT);

  expect(lock.getNodeTable()).toEqual([
    {serial: SECOND_SLAVE_SERIAL, nodeAddress: 2},
    {serial: FIRST_SLAVE_SERIAL, nodeAddress: 1},
  ]);
});
