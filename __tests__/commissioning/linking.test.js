import {
  findLikelyProject,
  hasModelMismatch,
  listMasterOptions,
  rankCandidates,
} from '../../src/domain/linking';
import {
  buildNetworkProject,
  buildProject,
  createMaster,
  createSlave,
} from '../support/projectBuilders';
import {buildLock} from './commissioningSupport';

const listRankedNames = ({devices}, lock, nextDeviceId = null) =>
  rankCandidates(devices, lock, nextDeviceId).map(({device}) => device.name);

test('candidates rank by name, then address, then the next device, then order', () => {
  const projectData = buildProject(
    createMaster('Main'),
    {name: 'Next'},
    createSlave('Same address', 'Main', 4),
    {name: 'Same name'},
  );
  const lock = buildLock({name: 'Same name', role: 'slave', nodeAddress: 4});

  expect(listRankedNames(projectData, lock, 'Next')).toEqual([
    'Same name',
    'Same address',
    'Next',
    'Main',
  ]);
});

test('a device of another model ranks last even with the same name', () => {
  const projectData = buildProject({name: 'A', model: 'SL-400'}, {name: 'B'});

  expect(listRankedNames(projectData, buildLock({name: 'A'}))).toEqual([
    'B',
    'A',
  ]);
});

test('a linked device is no candidate', () => {
  expect(listRankedNames(buildNetworkProject(), buildLock())).not.toContain(
    'A',
  );
});

test('the case of a planned model does not matter', () => {
  expect(hasModelMismatch({model: 'sl-600'}, {model: 'SL-600'})).toBe(false);
});

test('the project with the best candidate is offered first', () => {
  const projects = [buildProject({name: 'A'}), buildProject({name: 'B'})];

  expect(findLikelyProject(projects, buildLock({name: 'B'}), null)).toBe(
    projects[1],
  );
});

test('the project being commissioned is offered before one with a matching name', () => {
  const projects = [buildProject({name: 'A'}), buildProject({name: 'B'})];

  expect(findLikelyProject(projects, buildLock({name: 'A'}), 'B')).toBe(
    projects[1],
  );
});

test('a master whose network uses the address names the other slave', () => {
  const {devices} = buildProject(
    createMaster('First'),
    createSlave('A', 'First', 1),
    createMaster('Second'),
  );

  const [first, second] = listMasterOptions(devices, null, 1);

  expect(first.conflict.params).toEqual({nodeAddress: 1, otherName: 'A'});
  expect(second.conflict).toBeNull();
});
