import Papa from 'papaparse';

import {createHistoryCsv} from '../../src/formats/historyCsv';
import {createI18n} from '../../src/i18n/createI18n';
import {createEvent} from './createEvent';

const {t} = createI18n('en');

const exportRow = overrides =>
  Papa.parse(createHistoryCsv([createEvent(overrides)], t), {header: true})
    .data[0];

test('the file is a byte order mark, a header and one CRLF-separated row per event', () => {
  const events = [
    createEvent({seq: 7}),
    createEvent({seq: 5, severity: 'info', code: 'I301', text: 'Boot'}),
  ];

  expect(createHistoryCsv(events, t).split('\r\n')).toEqual([
    '\ufeffSerial number,Sequence,Time (UTC),Severity,Code,Event,Device text,State',
    'SL240101,7,2027-01-11T09:12:40.000Z,Error,E104,Gate did not lock,Gate did not lock,Active',
    'SL240101,5,2027-01-11T09:12:40.000Z,Info,I301,Device started,Boot,',
  ]);
});

test('an empty log gives the header alone', () => {
  expect(Papa.parse(createHistoryCsv([], t)).data).toHaveLength(1);
});

test('an unknown time is an empty field', () => {
  expect(exportRow({ts: null})['Time (UTC)']).toBe('');
});

test.each(['a, b', 'say "stop"', 'one\ntwo', 'one\r\ntwo', 'Tür 🔒'])(
  'the device text %j survives a round trip',
  text => {
    expect(exportRow({text})['Device text']).toBe(text);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'the formula %j is escaped in every column that the device fills',
  text => {
    expect(exportRow({code: text, text})).toMatchObject({
      Code: `'${text}`,
      Event: `'${text}`,
      'Device text': `'${text}`,
    });
  },
);
