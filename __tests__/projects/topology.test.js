import {
  findDeviceConflict,
  findNextFreeAddress,
  findTopologyErrors,
  getSlaveDefaults,
} from '../../src/domain/topology';
import {
  buildProject,
  createMaster,
  createSlave,
} from '../support/projectBuilders';

const buildDevices = (...devices) => buildProject(...devices).devices;

const buildDuplicateAddress = () =>
  buildDevices(
    createMaster('Main'),
    createSlave('A', 'Main', 2),
    createSlave('B', 'Main', 2),
  );

test('a duplicate address is reported on the later slave and names the earlier one', () => {
  expect(findTopologyErrors(buildDuplicateAddress())).toEqual({
    B: {
      field: 'nodeAddress',
      key: 'validation.duplicateAddress',
      params: {nodeAddress: 2, otherName: 'A'},
    },
  });
});

test('a form for the earlier slave sees the conflict too', () => {
  const conflict = findDeviceConflict(buildDuplicateAddress(), 'A');

  expect(conflict.params.otherName).toBe('B');
});

test('two networks can use the same address', () => {
  const devices = buildDevices(
    createMaster('North'),
    createMaster('South'),
    createSlave('A', 'North', 1),
    createSlave('B', 'South', 1),
  );

  expect(findTopologyErrors(devices)).toEqual({});
});

test("a master's own address is taken within its network", () => {
  const devices = buildDevices(
    createMaster('Main', {nodeAddress: 1}),
    createSlave('A', 'Main', 1),
  );

  expect(findTopologyErrors(devices).A.params.otherName).toBe('Main');
});

test('only the 17th slave of a network is an error', () => {
  const slaves = Array.from({length: 17}, (_, index) =>
    createSlave(`Gate ${index + 1}`, 'Main', index + 1),
  );

  expect(
    findTopologyErrors(buildDevices(createMaster('Main'), ...slaves)),
  ).toEqual({
    'Gate 17': expect.objectContaining({key: 'validation.tooManySlaves'}),
  });
});

test.each([null, 'Deleted', 'Hatch'])(
  'a slave whose masterId is %p has no master',
  masterId => {
    const devices = buildDevices(
      {name: 'Hatch'},
      createSlave('A', masterId, 1),
    );

    expect(findTopologyErrors(devices).A.key).toBe('validation.masterRequired');
  },
);

test('a master without slaves is no error', () => {
  expect(findTopologyErrors(buildDevices(createMaster('Main')))).toEqual({});
});

test('a serial can be linked to one device only', () => {
  const devices = buildDevices(
    {name: 'A', serial: 'SL000001'},
    {name: 'B', serial: 'SL000001'},
  );

  expect(findTopologyErrors(devices).B.key).toBe('validation.duplicateSerial');
});

test('the next free address fills a gap', () => {
  const devices = buildDevices(
    createMaster('Main'),
    createSlave('A', 'Main', 1),
    createSlave('B', 'Main', 3),
  );

  expect(findNextFreeAddress(devices, 'Main')).toBe(2);
});

test('a new slave joins the only master', () => {
  const devices = buildDevices(
    createMaster('Main'),
    createSlave('A', 'Main', 1),
  );

  expect(getSlaveDefaults(devices)).toEqual({masterId: 'Main', nodeAddress: 2});
});

test('a new slave has no master when there are two', () => {
  const devices = buildDevices(createMaster('North'), createMaster('South'));

  expect(getSlaveDefaults(devices).masterId).toBeNull();
});
