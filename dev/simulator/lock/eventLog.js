import {createSeededRandom} from '../seededRandom';

export const EVENT_TEXTS = {
  E101: 'Safety input channels disagree',
  E102: 'Short circuit between the safety outputs',
  E103: 'Voltage on an output that should be off',
  E104: 'Gate did not lock',
  E105: 'Gate opened while locked',
  E106: 'Actuator not recognised',
  E107: 'Slave is not responding',
  E108: 'Internal self-test failed',
  W201: 'Supply voltage is low',
  W202: 'Supply voltage is high',
  W203: 'Device is too hot',
  W204: 'Gate alignment is near its limit',
  W205: 'Lock is nearing its rated cycles',
  I301: 'Device started',
  I302: 'Settings were changed',
  I303: 'Firmware was updated',
};

const SEVERITY_BY_PREFIX = {E: 'error', W: 'warning', I: 'info'};
const HISTORY_CODES = [
  ...['I301', 'W204', 'I302', 'E104', 'W201', 'I301', 'W204'],
  ...['E101', 'I301', 'W203', 'W201', 'E106', 'I301'],
];
const HISTORY_SPACING_MS = 7 * 60 * 60 * 1000;

const createEvent = ({code, ...overrides}) => ({
  ts: new Date().toISOString(),
  severity: SEVERITY_BY_PREFIX[code[0]] ?? 'warning',
  cleared: false,
  code,
  text: EVENT_TEXTS[code] ?? `Device fault ${code}`,
  ...overrides,
});

const isEventActive = event => event.severity !== 'info' && !event.cleared;

/** Past events, oldest first, none of them active. */
export const createEventHistory = (eventCount, seqStep = 1) => {
  const getRandom = createSeededRandom('events');
  return Array.from({length: eventCount}, (_, index) => {
    const code = HISTORY_CODES[index % HISTORY_CODES.length];
    const ageMs = (eventCount - index - getRandom() * 0.9) * HISTORY_SPACING_MS;
    return createEvent({
      code,
      seq: 1 + index * seqStep,
      ts: new Date(Math.max(0, Date.now() - ageMs)).toISOString(),
      cleared: !code.startsWith('I'),
    });
  });
};

/** @returns {number} How many of `events` have a `seq` below `beforeSeq`. */
const countEventsBefore = (events, beforeSeq) => {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (events[middle].seq < beforeSeq) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/**
 * The operations on `state.events`, which is ordered by `seq`.
 *
 * @param {(event: Object) => void} onEventChanged
 */
export const createEventLog = (state, onEventChanged) => {
  // Cached because every telemetry frame and every chunk needs it.
  let activeEvents = state.events.filter(isEventActive);

  const replaceEvents = events => {
    state.events = events;
    activeEvents = events.filter(isEventActive);
  };

  const addEvent = fields => {
    const lastSeq = state.events[state.events.length - 1]?.seq ?? 0;
    const event = createEvent({seq: lastSeq + 1, ...fields});
    replaceEvents([...state.events, event]);
    onEventChanged(event);
    return event;
  };

  const setFault = (code, isActive, fields) => {
    const activeEvent = activeEvents.find(event => event.code === code);
    if (isActive && !activeEvent) {
      addEvent({code, ...fields});
    } else if (!isActive && activeEvent) {
      const clearedEvent = {...activeEvent, cleared: true};
      replaceEvents(
        state.events.map(event =>
          event === activeEvent ? clearedEvent : event,
        ),
      );
      onEventChanged(clearedEvent);
    }
  };

  const setEventCount = (eventCount, seqStep = 1) => {
    const historyCount = Math.max(0, eventCount - activeEvents.length);
    // Active events get a new `seq`, which a connected phone has to learn.
    activeEvents.forEach(event => onEventChanged({...event, cleared: true}));
    replaceEvents([
      ...createEventHistory(historyCount, seqStep),
      ...activeEvents.map((event, index) => ({
        ...event,
        seq: 1 + (historyCount + index) * seqStep,
      })),
    ]);
    activeEvents.forEach(onEventChanged);
  };

  const readPage = ({beforeSeq, maxCount, activeOnly}) => {
    const events = activeOnly ? activeEvents : state.events;
    const endIndex = countEventsBefore(events, beforeSeq);
    const startIndex = Math.max(0, endIndex - maxCount);
    return {
      events: events.slice(startIndex, endIndex).reverse(),
      hasMore: startIndex > 0,
    };
  };

  return {
    addEvent,
    setFault,
    setEventCount,
    replaceEvents,
    readPage,
    getActiveEvents: () => activeEvents,
  };
};
