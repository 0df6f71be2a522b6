import {AppError} from '../domain/appError';
import {listActiveFaults, mergeEvents} from '../domain/events';
import {NEWEST_SEQ} from '../protocol/constants';

const PAGE_SIZE = 50;
const MAX_REQUESTS_WITHOUT_PROGRESS = 3;

/** @typedef {import('../domain/events').DiagnosticEvent} DiagnosticEvent */

/** @returns {DiagnosticEvent} The fields of an event frame, without its routing. */
export const createEvent = (
  serial,
  {seq, ts, severity, code, text, cleared},
) => ({serial, seq, ts, severity, code, text, cleared});

/**
 * Sends one request and keeps the events before the first missing `eventIndex`.
 * `isLast` is true only when the device confirmed that nothing older exists.
 */
const requestEvents = async (session, fields) => {
  const {serial} = session.getDeviceInfo();
  const events = [];
  const onEvent = frame => {
    const seqLimit = events[events.length - 1]?.seq ?? fields.beforeSeq;
    if (frame.eventIndex === events.length && frame.seq < seqLimit) {
      events.push(createEvent(serial, frame));
    }
  };

  try {
    const response = await session.request('readEvents', fields, {onEvent});
    const isComplete = events.length >= response.eventCount;
    return {events, isLast: isComplete && !response.hasMore};
  } catch (error) {
    // A corrupted response frame times out, but the events before it are valid.
    if (error.code === 'requestTimeout' && events.length > 0) {
      return {events, isLast: false};
    }
    throw error;
  }
};

const readPage = async (session, {beforeSeq, activeOnly}) => {
  const events = [];
  let nextBeforeSeq = beforeSeq;
  let requestsWithoutProgress = 0;

  while (events.length < PAGE_SIZE) {
    if (!session.isConnected()) {
      throw new AppError('linkLost', 'not connected', {nextBeforeSeq});
    }
    const result = await requestEvents(session, {
      beforeSeq: nextBeforeSeq,
      maxCount: PAGE_SIZE - events.length,
      activeOnly,
    });
    events.push(...result.events);
    if (result.isLast) {
      return {events, nextBeforeSeq: null};
    }
    if (result.events.length > 0) {
      nextBeforeSeq = events[events.length - 1].seq;
      requestsWithoutProgress = 0;
    } else if (++requestsWithoutProgress === MAX_REQUESTS_WITHOUT_PROGRESS) {
      throw new AppError('eventReadFailed', 'no new event received', {
        beforeSeq: nextBeforeSeq,
        requestCount: requestsWithoutProgress,
      });
    }
  }
  return {events, nextBeforeSeq};
};

/** Runs `read`, and collects the unsolicited events that arrive meanwhile. */
const readWithUpdates = async (session, read) => {
  const updates = [];
  const unsubscribe = session.on('event', frame =>
    updates.push(createEvent(session.getDeviceInfo().serial, frame)),
  );
  try {
    return {result: await read(), updates};
  } finally {
    unsubscribe();
  }
};

/**
 * Reads up to 50 events older than `beforeSeq`, newest first. An event that is
 * raised or cleared during the read is included if it belongs to this page.
 *
 * @returns {Promise<{events: DiagnosticEvent[], nextBeforeSeq: number|null}>}
 *   `nextBeforeSeq` is null after the oldest event.
 */
export const readEventPage = async (session, beforeSeq = NEWEST_SEQ) => {
  const {result, updates} = await readWithUpdates(session, () =>
    readPage(session, {beforeSeq, activeOnly: false}),
  );
  const {events, nextBeforeSeq} = result;
  const pageUpdates = updates.filter(
    ({seq}) => seq < beforeSeq && seq >= (nextBeforeSeq ?? 0),
  );
  return {events: mergeEvents(events, pageUpdates), nextBeforeSeq};
};

/**
 * Reads every page, newest first, or rejects: the result is never partial.
 *
 * @param {(eventCount: number) => void} [options.onProgress] Runs after each
 *   page; throwing cancels the read.
 * @returns {Promise<DiagnosticEvent[]>}
 */
export const readAllEvents = async (
  session,
  {activeOnly = false, onProgress} = {},
) => {
  const {result, updates} = await readWithUpdates(session, async () => {
    const events = [];
    let beforeSeq = NEWEST_SEQ;
    while (beforeSeq !== null) {
      const page = await readPage(session, {beforeSeq, activeOnly});
      events.push(...page.events);
      beforeSeq = page.nextBeforeSeq;
      onProgress?.(events.length);
    }
    return events;
  });
  return mergeEvents(result, updates);
};

/** Reads the active warnings and errors, however old they are. */
export const readActiveFaults = async session =>
  listActiveFaults(await readAllEvents(session, {activeOnly: true}));
