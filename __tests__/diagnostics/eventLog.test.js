import {
  readActiveFaults,
  readAllEvents,
  readEventPage,
} from '../../src/device/eventLog';
import {interceptEventFrame} from '../support/lockActions';
import {connectTestSession} from '../support/testSession';
import {advanceUntilSettled} from '../support/virtualTime';

const connectSession = async (eventCount, options) => {
  const {lock, session} = await connectTestSession();
  lock.setEventCount(eventCount, options);
  return {lock, session};
};

const listSeqs = events => events.map(event => event.seq);
const listLockSeqs = lock => listSeqs(lock.getEvents()).reverse();

test.each([
  [0, 1],
  [50, 1],
  [51, 2],
  [100, 2],
  [120, 3],
])('a log of %i events is read in %i requests', async (count, requestCount) => {
  const {lock, session} = await connectSession(count);

  const events = await advanceUntilSettled(readAllEvents(session));

  expect(listSeqs(events)).toEqual(listLockSeqs(lock));
  expect(lock.getReceivedFrameCount('readEvents')).toBe(requestCount);
});

test('a page has the 50 newest events and points to the next page', async () => {
  const {lock, session} = await connectSession(120);

  const page = await advanceUntilSettled(readEventPage(session));

  expect(listSeqs(page.events)).toEqual(listLockSeqs(lock).slice(0, 50));
  expect(page.nextBeforeSeq).toBe(71);
});

test('gaps in seq lose no event', async () => {
  const {lock, session} = await connectSession(120, {seqStep: 7});

  const events = await advanceUntilSettled(readAllEvents(session));

  expect(listSeqs(events)).toEqual(listLockSeqs(lock));
});

test('the lowest and the highest readable seq are both read', async () => {
  const {lock, session} = await connectSession(0);
  lock.addEvent({code: 'I301', seq: 0});
  lock.addEvent({code: 'I301', seq: 0xfffffffe});

  const events = await advanceUntilSettled(readAllEvents(session));

  expect(listSeqs(events)).toEqual([0xfffffffe, 0]);
});

test('a lock that sends fewer events than requested still fills the page', async () => {
  const {lock, session} = await connectSession(120);
  lock.interceptFrames({
    direction: 'toLock',
    name: 'readEvents',
    onMatch: ({fields}) => {
      fields.maxCount = Math.min(fields.maxCount, 8);
    },
  });

  const page = await advanceUntilSettled(readEventPage(session));

  expect(listSeqs(page.events)).toEqual(listLockSeqs(lock).slice(0, 50));
  expect(lock.getReceivedFrameCount('readEvents')).toBe(7);
});

test.each([0, 20, 49])(
  'a corrupted frame at eventIndex %i is requested again with the remainder',
  async eventIndex => {
    const {lock, session} = await connectSession(50);
    interceptEventFrame(lock, {action: 'corrupt', skipCount: eventIndex});

    const page = await advanceUntilSettled(readEventPage(session));

    expect(listSeqs(page.events)).toEqual(listLockSeqs(lock));
    expect(lock.getReceivedFrames('readEvents')[1].fields.maxCount).toBe(
      50 - eventIndex,
    );
  },
);

test('a duplicated frame adds no event', async () => {
  const {lock, session} = await connectSession(30);
  interceptEventFrame(lock, {action: 'duplicate', skipCount: 10});

  const page = await advanceUntilSettled(readEventPage(session));

  expect(listSeqs(page.events)).toEqual(listLockSeqs(lock));
});

test('a corrupted response keeps the events that came before it', async () => {
  const {lock, session} = await connectSession(70);
  interceptEventFrame(lock, {name: 'readEvents', action: 'corrupt'});

  const events = await advanceUntilSettled(readAllEvents(session));

  expect(listSeqs(events)).toEqual(listLockSeqs(lock));
});

test('three requests without a new event fail the read', async () => {
  const {lock, session} = await connectSession(10);
  interceptEventFrame(lock, {action: 'drop', count: undefined});

  await expect(
    advanceUntilSettled(readEventPage(session)),
  ).rejects.toMatchObject({
    code: 'eventReadFailed',
  });
  expect(lock.getReceivedFrameCount('readEvents')).toBe(3);
});

test('a lock that does not answer fails the read at the first timeout', async () => {
  const {lock, session} = await connectSession(10);
  lock.interceptFrames({
    direction: 'toLock',
    name: 'readEvents',
    action: 'drop',
  });

  await expect(
    advanceUntilSettled(readEventPage(session)),
  ).rejects.toMatchObject({
    code: 'requestTimeout',
  });
});

test('a link drop on a later page rejects the whole read', async () => {
  const {lock, session} = await connectSession(120);
  interceptEventFrame(lock, {action: 'dropLink', skipCount: 70});

  await expect(
    advanceUntilSettled(readAllEvents(session)),
  ).rejects.toMatchObject({
    code: 'linkLost',
  });
});

test('an event that is raised during the read appears once', async () => {
  const {lock, session} = await connectSession(120);
  interceptEventFrame(lock, {
    skipCount: 20,
    onMatch: () => lock.setFault('W203'),
  });

  const events = await advanceUntilSettled(readAllEvents(session));

  expect(events).toHaveLength(121);
  expect(listSeqs(events)).toEqual(listLockSeqs(lock));
});

test('a fault that is cleared after its frame was sent is read as cleared', async () => {
  const {lock, session} = await connectSession(30);
  lock.setFault('W203');
  interceptEventFrame(lock, {
    skipCount: 20,
    onMatch: () => lock.setFault('W203', false),
  });

  const page = await advanceUntilSettled(readEventPage(session));

  expect(page.events[0]).toMatchObject({code: 'W203', cleared: true});
});

test('a fault that is cleared while the active faults are read is not active', async () => {
  const {lock, session} = await connectSession(0);
  lock.setFault('W203');
  lock.setFault('W204');
  interceptEventFrame(lock, {
    skipCount: 1,
    onMatch: () => lock.setFault('W204', false),
  });

  expect(await advanceUntilSettled(readActiveFaults(session))).toMatchObject([
    {code: 'W203'},
  ]);
});

test('more than one page of active faults is read completely', async () => {
  const {lock, session} = await connectSession(0);
  for (let index = 0; index < 60; index += 1) {
    lock.addEvent({code: `W${500 + index}`});
  }

  expect(await advanceUntilSettled(readActiveFaults(session))).toHaveLength(60);
});
