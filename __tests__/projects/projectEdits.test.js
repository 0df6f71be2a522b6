import {createFullLineProject} from '../../dev/sampleProjects';
import {copyProjectPlan} from '../../src/domain/project';
import {
  assignMaster,
  attachSlave,
  deleteDevice,
  detachSlave,
  duplicateDevice,
  findDevice,
  moveDevice,
  replaceDevice,
  updateDevice,
} from '../../src/domain/projectEdits';
import {
  createNextDeviceName,
  createUniqueProjectName,
} from '../../src/domain/uniqueNames';
import {buildNetworkProject, buildProject} from '../support/projectBuilders';

const listTopology = ({devices}) =>
  devices.map(({name, role, masterId, nodeAddress}) =>
    [name, role, masterId, nodeAddress].filter(Boolean).join(' '),
  );

test('deleting a master makes its slaves standalone', () => {
  expect(listTopology(deleteDevice(buildNetworkProject(), 'Main'))).toEqual([
    'A standalone',
    'B standalone',
    'Hatch standalone',
  ]);
});

test('demoting a master makes its slaves standalone', () => {
  const edited = updateDevice(buildNetworkProject(), 'Main', {
    role: 'standalone',
  });

  expect(listTopology(edited)).toContain('A standalone');
});

test('renaming a master keeps its slaves', () => {
  const edited = updateDevice(buildNetworkProject(), 'Main', {name: 'Front'});

  expect(listTopology(edited)).toContain('A slave Main 1');
});

test('a standalone device that becomes the master takes over the slaves', () => {
  const edited = assignMaster(buildNetworkProject(), 'Hatch', 'Main');

  expect(listTopology(edited)).toEqual([
    'Main standalone',
    'A slave Hatch 1',
    'B slave Hatch 2',
    'Hatch master',
  ]);
});

test('a slave that becomes the master gives its address to the previous one', () => {
  const edited = assignMaster(buildNetworkProject(), 'B', 'Main');

  expect(listTopology(edited).slice(0, 3)).toEqual([
    'Main slave B 2',
    'A slave B 1',
    'B master',
  ]);
});

test('an attached device takes the next free address', () => {
  const edited = attachSlave(buildNetworkProject(), 'Hatch', 'Main');

  expect(listTopology(edited)).toContain('Hatch slave Main 3');
});

test('a detached slave has no address and no master', () => {
  expect(listTopology(detachSlave(buildNetworkProject(), 'A'))).toContain(
    'A standalone',
  );
});

test('a duplicate has the settings, the next name and address, and no link', () => {
  const source = updateDevice(buildNetworkProject(), 'A', {
    releaseDelayMs: 750,
  });

  expect(
    findDevice(duplicateDevice(source, 'A', 'copy'), 'copy'),
  ).toMatchObject({
    name: 'A 2',
    releaseDelayMs: 750,
    masterId: 'Main',
    nodeAddress: 3,
    serial: null,
    syncState: 'unknown',
  });
});

test('a duplicate follows the last device of its name series', () => {
  const source = buildProject(
    {name: 'Gate 1'},
    {name: 'Gate 2'},
    {name: 'Hatch'},
  );

  const {devices} = duplicateDevice(source, 'Gate 1');

  expect(devices.map(device => device.name)).toEqual([
    'Gate 1',
    'Gate 2',
    'Gate 3',
    'Hatch',
  ]);
});

test('replacing a device clears only its serial and sync state', () => {
  const source = buildNetworkProject();

  expect(findDevice(replaceDevice(source, 'A'), 'A')).toEqual({
    ...findDevice(source, 'A'),
    serial: null,
    syncState: 'unknown',
  });
});

test('moving a device renumbers sortIndex', () => {
  const {devices} = moveDevice(buildNetworkProject(), 'Hatch', -1);

  expect(devices.map(({sortIndex, name}) => `${sortIndex} ${name}`)).toEqual([
    '0 Main',
    '1 A',
    '2 Hatch',
    '3 B',
  ]);
});

test("a copied project's slaves refer to its own master", () => {
  const source = createFullLineProject();

  const [master, slave] = copyProjectPlan(source, 'Copy').devices;

  expect(master.id).not.toBe(source.devices[0].id);
  expect(slave.masterId).toBe(master.id);
});

test('a copied project has no serials, sync states or records', () => {
  const {devices, commissioning} = copyProjectPlan(
    createFullLineProject(),
    'Copy',
  );

  expect(commissioning).toEqual([]);
  expect(devices.map(({serial, syncState}) => [serial, syncState])).toEqual(
    Array(17).fill([null, 'unknown']),
  );
});

test.each([
  ['Line 3', [], 'Line 3'],
  ['Line 3', ['Line 3'], 'Line 3 (2)'],
  ['Line 3', ['Line 3', 'Line 3 (2)'], 'Line 3 (3)'],
  ['Line 3 (2)', ['Line 3', 'Line 3 (2)'], 'Line 3 (3)'],
  ['Line (2026)', ['Line (2026)'], 'Line (2026) (2)'],
  ['🔒'.repeat(60), ['🔒'.repeat(60)], `${'🔒'.repeat(56)} (2)`],
])('project name %p among %p becomes %p', (name, usedNames, expectedName) => {
  expect(createUniqueProjectName(name, usedNames)).toBe(expectedName);
});

test.each([
  ['Gate', 'Gate 2'],
  ['Gate 09', 'Gate 10'],
  ['G001', 'G002'],
  ['x'.repeat(32), `${'x'.repeat(30)} 2`],
])('the device name after %p is %p', (name, expectedName) => {
  expect(createNextDeviceName(name, [name])).toBe(expectedName);
});
