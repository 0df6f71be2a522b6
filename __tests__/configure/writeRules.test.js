import {DEFAULT_CONFIG} from '../../src/domain/deviceConfig';
import {GATE_STATES, MAGNET_STATES} from '../../src/domain/enums';
import {findCriticalChanges, isGateSecured} from '../../src/domain/writeRules';

test('only a closed gate with a locked magnet is secured', () => {
  const samples = GATE_STATES.flatMap(gate =>
    MAGNET_STATES.map(magnet => ({gate, magnet})),
  );

  expect(samples.filter(isGateSecured)).toEqual([
    {gate: 'closed', magnet: 'locked'},
  ]);
});

test.each([
  [{lockMode: 'failSecure'}, {lockMode: 'failSafe'}, ['lockMode']],
  [{lockMode: 'failSafe'}, {lockMode: 'failSecure'}, ['lockMode']],
  [{inputType: 'ossd'}, {inputType: 'singleChannel'}, ['inputType']],
  [{inputType: 'singleChannel'}, {inputType: 'singleChannel'}, []],
  [{inputType: 'singleChannel'}, {inputType: 'dualChannel'}, []],
  [{role: 'master'}, {role: 'standalone'}, ['role']],
  [{role: 'standalone'}, {role: 'master'}, []],
  [{releaseDelayMs: 0}, {releaseDelayMs: 500}, []],
])('a change from %j to %j needs confirming for %j', (from, to, expected) => {
  expect(
    findCriticalChanges(
      {...DEFAULT_CONFIG, ...from},
      {...DEFAULT_CONFIG, ...to},
    ),
  ).toEqual(expected);
});
