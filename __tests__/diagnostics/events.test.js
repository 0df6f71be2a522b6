import {
  CATALOGUE_CODES,
  getEventTitle,
  getSuggestedAction,
  listActiveFaults,
  markDayBoundaries,
} from '../../src/domain/events';
import {getWear} from '../../src/domain/usage';
import {createI18n} from '../../src/i18n/createI18n';
import {createEvent} from './createEvent';

const {t} = createI18n('en');

test('every catalogue code has a text and a suggested action', () => {
  const i18n = createI18n('en');
  const keys = CATALOGUE_CODES.flatMap(code => [
    `eventCatalogue.${code}.text`,
    `eventCatalogue.${code}.action`,
  ]);

  expect(keys.filter(key => !i18n.exists(key))).toEqual([]);
});

test('a known code uses the translated catalogue text', () => {
  expect(getEventTitle(createEvent(), createI18n('de').t)).toBe(
    'Schutztür wurde nicht zugehalten',
  );
});

test('an unknown code shows the device text and refers to the manual', () => {
  const event = createEvent({code: 'X9', text: 'Heater open'});

  expect([getEventTitle(event, t), getSuggestedAction(event, t)]).toEqual([
    'Heater open',
    'Look up code X9 in the device’s manual.',
  ]);
});

test('an unknown code without a text still has a title', () => {
  expect(getEventTitle(createEvent({code: 'X9', text: ' '}), t)).toBe(
    'Unknown event',
  );
});

test('the active faults are the uncleared errors, then the uncleared warnings', () => {
  const events = [
    createEvent({seq: 4, severity: 'warning'}),
    createEvent({seq: 3, severity: 'info'}),
    createEvent({seq: 2, cleared: true}),
    createEvent({seq: 1}),
  ];

  expect(listActiveFaults(events).map(event => event.seq)).toEqual([1, 4]);
});

test('events without a time form a day of their own', () => {
  const events = [{ts: null}, {ts: null}, {}].map(createEvent);

  expect(
    markDayBoundaries(events).map(row => [row.isFirstOfDay, row.isLastOfDay]),
  ).toEqual([
    [true, false],
    [false, true],
    [true, true],
  ]);
});

test.each([
  [799999, {percent: 79, level: 'normal'}],
  [800000, {percent: 80, level: 'high'}],
  [999999, {percent: 99, level: 'high'}],
  [1200000, {percent: 120, level: 'exceeded'}],
])('%i of 1,000,000 rated cycles is %j', (count, expectedWear) => {
  expect(getWear(count, 1000000)).toEqual(expectedWear);
});

test('a counter without a rating has no wear', () => {
  expect(getWear(500, 0)).toBeNull();
});
