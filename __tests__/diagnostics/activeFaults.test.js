import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {selectCurrentFaults} from '../../src/redux/diagnostics/monitorSelectors';
import {
  addInfoEvents,
  interceptEventFrame,
  refuseRequests,
} from '../support/lockActions';
import {startConnectedStore} from '../support/testStore';
import {advanceTimers} from '../support/virtualTime';

const selectFaultCodes = state =>
  selectCurrentFaults(state)?.map(event => event.code) ?? null;

test('a fault older than the newest page is active after connecting', async () => {
  const {select} = await startConnectedStore({
    prepareLock: lock => {
      lock.setFault('W204');
      addInfoEvents(lock, 60);
    },
  });

  expect(select(selectFaultCodes)).toEqual(['W204']);
});

test('a new fault becomes active without another read', async () => {
  const {lock, select} = await startConnectedStore();

  lock.setFault('E104');
  await advanceTimers(200);

  expect(select(selectFaultCodes)).toEqual(['E104']);
  expect(lock.getReceivedFrameCount('readEvents')).toBe(1);
});

test('a cleared fault leaves the list', async () => {
  const {lock, select} = await startConnectedStore({
    prepareLock: simulatedLock => simulatedLock.setFault('E104'),
  });

  lock.setFault('E104', false);
  await advanceTimers(200);

  expect(select(selectFaultCodes)).toEqual([]);
});

test('the list is unknown, not empty, while telemetry is stale', async () => {
  const {lock, select} = await startConnectedStore();

  lock.setBehavior({isTelemetryPaused: true});
  await advanceTimers(1200);

  expect(select(selectFaultCodes)).toBeNull();
});

test('the list is unknown, not empty, after its read failed', async () => {
  const {select} = await startConnectedStore({
    prepareLock: lock => refuseRequests(lock, 'readEvents'),
  });

  expect(select(selectFaultCodes)).toBeNull();
});

test('a fault raised while the link was down is never reported as no faults', async () => {
  const {lock, store} = await startConnectedStore();
  lock.dropLink(1000);
  lock.setFault('E104');
  await advanceTimers(1200);
  const observedLists = new Set();
  store.subscribe(() =>
    observedLists.add(JSON.stringify(selectFaultCodes(store.getState()))),
  );

  await advanceTimers(8000);

  expect([...observedLists]).toEqual(['null', '["E104"]']);
});

test('a fault whose frame was corrupted is found by reading again', async () => {
  const {lock, select} = await startConnectedStore();
  interceptEventFrame(lock, {action: 'corrupt'});

  lock.setFault('W203');
  await advanceTimers(3000);

  expect(select(selectFaultCodes)).toEqual(['W203']);
});

test('a fault that was missed during a silence is found when telemetry resumes', async () => {
  const {lock, select} = await startConnectedStore();
  const silence = lock.interceptFrames({direction: 'toPhone', action: 'drop'});
  lock.setFault('W203');
  await advanceTimers(2000);

  silence.remove();
  await advanceTimers(1000);

  expect(select(selectFaultCodes)).toEqual(['W203']);
});

test('a weak link causes at most one extra read every 2 s', async () => {
  const {lock} = await startConnectedStore();

  lock.setBehavior({corruptEveryNthTelemetry: 2});
  await advanceTimers(20000);

  expect(lock.getReceivedFrameCount('readEvents')).toBeLessThanOrEqual(11);
});

test('the faults of one lock are gone after connecting to another', async () => {
  const {site, select, connectLock} = await startConnectedStore({
    prepareLock: lock => lock.setFault('E104'),
  });

  await connectLock(site.getLock(STANDALONE_SERIAL));

  expect(select(selectFaultCodes)).toEqual([]);
});

test('a fault can be cleared after the simulator has replaced its log', async () => {
  const {lock, select} = await startConnectedStore({
    prepareLock: simulatedLock => simulatedLock.setFault('E104'),
  });
  lock.setEventCount(10);

  lock.setFault('E104', false);
  await advanceTimers(200);

  expect(select(selectFaultCodes)).toEqual([]);
});
