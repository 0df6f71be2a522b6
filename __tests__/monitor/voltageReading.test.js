import fc from 'fast-check';

import {getVoltageLevel, roundVoltage} from '../../src/domain/voltageReading';

const LIMITS = {underVoltageV: 20.4, overVoltageV: 28.8};

test.each([
  [20.399, 'low'],
  [20.4, 'normal'],
  [28.8, 'normal'],
  [28.801, 'high'],
])('%f V is %s between 20.4 V and 28.8 V', (voltageV, expectedLevel) => {
  expect(getVoltageLevel(voltageV, LIMITS)).toBe(expectedLevel);
});

test.each([
  [24.137, 24.1],
  [20.38, 20.38],
  [20.399, 20.399],
  [28.834, 28.83],
])('%f V is displayed as %f V', (voltageV, expectedV) => {
  expect(roundVoltage(voltageV, LIMITS)).toBe(expectedV);
});

test('rounding never moves a voltage across a limit', () => {
  const volts = (min, max) => fc.integer({min, max}).map(mv => mv / 1000);

  fc.assert(
    fc.property(
      volts(20000, 20600),
      volts(20100, 20290),
      volts(20300, 20500),
      (voltageV, underVoltageV, overVoltageV) => {
        const limits = {underVoltageV, overVoltageV};
        expect(getVoltageLevel(roundVoltage(voltageV, limits), limits)).toBe(
          getVoltageLevel(voltageV, limits),
        );
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
