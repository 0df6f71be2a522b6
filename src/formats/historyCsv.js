import Papa from 'papaparse';

import {getEventTitle, getFaultState} from '../domain/events';

const COLUMNS = [
  'serial',
  'seq',
  'time',
  'severity',
  'code',
  'title',
  'deviceText',
  'state',
];

// Papa Parse's default pattern does not match a formula that has a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

const createRow = (event, translate) => {
  const faultState = getFaultState(event);
  return [
    event.serial,
    event.seq,
    event.ts,
    translate(`diagnostics.severity.${event.severity}`),
    event.code,
    getEventTitle(event, translate),
    event.text,
    faultState && translate(`diagnostics.faultState.${faultState}`),
  ];
};

/**
 * RFC 4180 text: a header, then one row per event. The byte order mark makes
 * spreadsheets read it as UTF-8.
 *
 * @param {import('../domain/events').DiagnosticEvent[]} events
 */
export const createHistoryCsv = (events, translate) => {
  const header = COLUMNS.map(column => translate(`diagnostics.csv.${column}`));
  const rows = events.map(event => createRow(event, translate));
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], {escapeFormulae: FORMULA_START})
  );
};
