/**
 * @typedef {Object} DiagnosticEvent
 * @property {string} serial
 * @property {number} seq
 * @property {string|null} ts ISO 8601, or null when the device had no clock.
 * @property {'info'|'warning'|'error'} severity
 * @property {string} code
 * @property {string} text
 * @property {boolean} cleared
 */

// prettier-ignore
export const CATALOGUE_CODES = [
  'E101', 'E102', 'E103', 'E104', 'E105', 'E106', 'E107', 'E108',
  'W201', 'W202', 'W203', 'W204', 'W205',
  'I301', 'I302', 'I303',
];

const isCatalogueCode = code => CATALOGUE_CODES.includes(code);

/** The catalogue's text for a known code, otherwise the device's own. */
export const getEventTitle = ({code, text}, translate) => {
  if (isCatalogueCode(code)) {
    return translate(`eventCatalogue.${code}.text`);
  }
  return text.trim() ? text : translate('eventCatalogue.unknown.text');
};

export const getSuggestedAction = ({code}, translate) =>
  isCatalogueCode(code)
    ? translate(`eventCatalogue.${code}.action`)
    : translate('eventCatalogue.unknown.action', {code});

/** @returns {'active'|'cleared'|null} Null for an info event, which has no duration. */
export const getFaultState = ({severity, cleared}) => {
  if (severity === 'info') {
    return null;
  }
  return cleared ? 'cleared' : 'active';
};

const isActiveFault = event => getFaultState(event) === 'active';

/** Newest first. An entry of `updates` replaces the event with its `seq`. */
export const mergeEvents = (events, updates) => {
  const eventsBySeq = new Map(
    [...events, ...updates].map(event => [event.seq, event]),
  );
  return [...eventsBySeq.values()].sort(
    (first, second) => second.seq - first.seq,
  );
};

/** Errors before warnings, each in the order of `events`. */
export const listActiveFaults = events => {
  const faults = events.filter(isActiveFault);
  return [
    ...faults.filter(fault => fault.severity === 'error'),
    ...faults.filter(fault => fault.severity === 'warning'),
  ];
};

/** @param {'all'|'info'|'warning'|'error'} filter */
export const filterEvents = (events, filter) =>
  filter === 'all' ? events : events.filter(event => event.severity === filter);

/**
 * Adds the position of each event within its run of events from one local day.
 * The order stays that of `seq`, so a day repeats if the device's clock was set.
 *
 * @returns {{event: DiagnosticEvent, isFirstOfDay: boolean, isLastOfDay: boolean}[]}
 */
export const markDayBoundaries = events => {
  const days = events.map(({ts}) => ts && new Date(ts).toDateString());
  return events.map((event, index) => ({
    event,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
};
