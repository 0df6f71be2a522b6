import {createI18n} from '../../src/i18n/createI18n';
import {createFormatters} from '../../src/i18n/formatters';

const getFormatters = (language, delayUnit = 'ms') =>
  createFormatters({t: createI18n(language).t, language, delayUnit});

test('a German voltage has a decimal comma', () => {
  expect(getFormatters('de').formatVoltage(24.1)).toBe('24,1 V');
});

test('a voltage limit keeps its millivolts', () => {
  expect(getFormatters('en').formatConfigValue('underVoltageV', 20.405)).toBe(
    '20.405 V',
  );
});

test('a German delay in milliseconds has no thousands separator', () => {
  expect(getFormatters('de').formatDelay(1500)).toBe('1500 ms');
});

test('a delay in seconds keeps its milliseconds', () => {
  expect(getFormatters('en', 's').formatDelay(1255)).toBe('1.255 s');
});

test('a countdown rounds up to the next second', () => {
  expect(getFormatters('en').formatCountdown(271100)).toBe('4:32');
});

test.each([
  ['en', '8 Jan 2027, 14:05'],
  ['de', '8. Jan. 2027, 14:05'],
])('a date in %s reads %s', (language, expected) => {
  const time = new Date(2027, 0, 8, 14, 5).getTime();

  expect(getFormatters(language).formatDateTime(time)).toBe(expected);
});

test.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [524288, '524 kB'],
  [999600, '1 MB'],
  [4194304, '4.2 MB'],
])('%d bytes read %s', (byteCount, expected) => {
  expect(getFormatters('en').formatByteCount(byteCount)).toBe(expected);
});
