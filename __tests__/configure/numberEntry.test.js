import {
  clampToRange,
  parseDecimal,
  parseInteger,
  roundToStep,
} from '../../src/domain/numberEntry';

test.each([
  ['20.4', 20.4],
  ['20,4', 20.4],
  [' 21 ', 21],
  ['21,', 21],
  [',5', 0.5],
])('the decimal entry "%s" reads as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['abc', '1e3', '-5', '0x10', '1.2.3', '1,000.5', '2 0', ','])(
  'the decimal entry "%s" is invalid',
  text => {
    expect(parseDecimal(text)).toBeNaN();
  },
);

test('a blank entry is null, not zero', () => {
  expect(parseDecimal('  ')).toBeNull();
});

test('every delay typed in seconds converts to exact milliseconds', () => {
  const delaysMs = Array.from({length: 10001}, (_, delayMs) => delayMs);

  const parsed = delaysMs.map(delayMs =>
    parseDecimal((delayMs / 1000).toFixed(3), 1000),
  );

  expect(parsed).toEqual(delaysMs);
});

test.each(['1.000', '1,000'])(
  'the integer entry "%s" is invalid instead of reading as 1',
  text => {
    expect(parseInteger(text)).toBeNaN();
  },
);

test.each([
  [20.4 + 0.2, 20.6],
  [35, 30],
  [2, 18],
  [NaN, 18],
  [null, 18],
])('%p clamps to %p in the range 18 to 30', (value, expected) => {
  expect(clampToRange(value, {min: 18, max: 30})).toBe(expected);
});

test('a float32 slider position rounds to its step', () => {
  expect(roundToStep(Math.fround(28.8), 0.1)).toBe(28.8);
});
