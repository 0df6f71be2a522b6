import {
  createConfigSchema,
  createPlannedConfigSchema,
  DEFAULT_CONFIG,
  findDifferingFields,
} from '../../src/domain/deviceConfig';

const CONFIG = {...DEFAULT_CONFIG, name: 'Main gate'};

const listIssues = (changes, voltageRange) =>
  createConfigSchema(voltageRange)
    .safeParse({...CONFIG, ...changes})
    .error?.issues.map(({path, message}) => `${path} ${message}`) ?? [];

test.each([
  [{}],
  [{name: '🔒'.repeat(32)}],
  [{role: 'slave', nodeAddress: 31}],
  [{role: 'master', nodeAddress: null}],
  [{releaseDelayMs: 10000}],
  [{underVoltageV: 18, overVoltageV: 30}],
])('a config with %j is valid', changes => {
  expect(listIssues(changes)).toEqual([]);
});

test.each([
  [{name: '  '}, 'name validation.nameRequired'],
  [{name: 'x'.repeat(33)}, 'name validation.deviceNameTooLong'],
  [{role: 'slave'}, 'nodeAddress validation.nodeAddressRange'],
  [{role: 'slave', nodeAddress: 0}, 'nodeAddress validation.nodeAddressRange'],
  [{role: 'slave', nodeAddress: 32}, 'nodeAddress validation.nodeAddressRange'],
  [{nodeAddress: 1}, 'nodeAddress validation.nodeAddressNotAllowed'],
  [{releaseDelayMs: -1}, 'releaseDelayMs validation.releaseDelayRange'],
  [{releaseDelayMs: 10001}, 'releaseDelayMs validation.releaseDelayRange'],
  [{releaseDelayMs: 0.5}, 'releaseDelayMs validation.releaseDelayRange'],
  [{underVoltageV: 17.9}, 'underVoltageV validation.voltageRange'],
  [{overVoltageV: 30.1}, 'overVoltageV validation.voltageRange'],
  [{overVoltageV: NaN}, 'overVoltageV validation.voltageRange'],
  [{overVoltageV: 20.4001}, 'underVoltageV validation.voltageOrder'],
])('a config with %j has the issue "%s"', (changes, issue) => {
  expect(listIssues(changes)).toEqual([issue]);
});

test("the device's own range replaces the default range", () => {
  const voltageRange = {minVoltageV: 10, maxVoltageV: 26};

  expect(listIssues({underVoltageV: 11}, voltageRange)).toEqual([
    'overVoltageV validation.voltageRange',
  ]);
});

test('a blank model becomes null', () => {
  const values = {...CONFIG, model: ' ', masterId: null};

  expect(createPlannedConfigSchema().parse(values).model).toBeNull();
});

test('voltages that round to the same millivolt do not differ', () => {
  const other = {...CONFIG, underVoltageV: 20.400000001};

  expect(findDifferingFields(CONFIG, other)).toEqual([]);
});

test('a null address differs from a set one', () => {
  const other = {...CONFIG, nodeAddress: 1};

  expect(findDifferingFields(CONFIG, other)).toEqual(['nodeAddress']);
});

test('a field that one side lacks is not compared', () => {
  expect(findDifferingFields(CONFIG, {name: 'Hatch'})).toEqual(['name']);
});
