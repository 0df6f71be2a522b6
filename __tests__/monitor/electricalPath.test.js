import {PATH_ELEMENTS, getPathState} from '../../src/domain/electricalPath';
import {createSample} from './createSample';

const getStates = sample =>
  PATH_ELEMENTS.map(element => getPathState(sample, element));

test('bits 0 to 4 mark the elements from the supply to the magnet as conducting', () => {
  expect(getStates(createSample({pathSegments: 0b00011}))).toEqual([
    'conducting',
    'conducting',
    'open',
    'open',
    'open',
  ]);
});

test.each(PATH_ELEMENTS.map((element, index) => [8 + index, element]))(
  'fault bit %i overrides the conducting bit of %s',
  (bitIndex, element) => {
    const sample = createSample({pathSegments: 0b11111 | (1 << bitIndex)});

    expect(
      PATH_ELEMENTS.filter(name => getPathState(sample, name) === 'fault'),
    ).toEqual([element]);
  },
);

test.each([{gate: 'open'}, {gate: 'unknown'}, {safetyInput: 'tripped'}])(
  'the safety input is open with %j, although its conducting bit is set',
  overrides => {
    expect(getPathState(createSample(overrides), 'safetyInput')).toBe('open');
  },
);

test('without live telemetry no element has a state', () => {
  expect(new Set(getStates(null))).toEqual(new Set(['noData']));
});
