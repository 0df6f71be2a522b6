import {
  applyNodeEdits,
  chooseNodeAddress,
  createNodeTable,
  deriveNodeState,
  findDifferingSerials,
  findNodeErrors,
  findPlanDifferences,
  isNodeTableValid,
} from '../../src/domain/nodeTable';

const MASTER = {name: 'Main gate', nodeAddress: null};

const createNodes = addressesBySerial =>
  Object.entries(addressesBySerial).map(([serial, nodeAddress]) => ({
    serial,
    nodeAddress,
  }));

const createTable = slaveCount =>
  Array.from({length: slaveCount}, (_, index) => ({
    serial: `S${index}`,
    nodeAddress: index + 1,
  }));

test('a table has the edits and the unedited addresses of the latest read', () => {
  const table = createNodeTable(createNodes({A: 1, B: 2, C: null, D: null}), {
    B: {isAttached: false, nodeAddress: null},
    C: {isAttached: true, nodeAddress: 7},
  });

  expect(table).toEqual(createNodes({A: 1, C: 7}));
});

test('an edited address does not move its row', () => {
  const rows = applyNodeEdits(createNodes({B: 2, A: 1}), {
    A: {isAttached: true, nodeAddress: 9},
  });

  expect(rows.map(row => row.serial)).toEqual(['A', 'B']);
});

test('tables differ in changed, missing and added serials, not in order', () => {
  expect(
    findDifferingSerials(
      createNodes({A: 1, B: 2, C: 3}),
      createNodes({D: 4, B: 5, A: 1}),
    ),
  ).toEqual(['B', 'C', 'D']);
});

test('a duplicate address is an error of the later node', () => {
  const errors = findNodeErrors(MASTER, createNodes({A: 2, B: 2}));

  expect(errors).toEqual({
    B: expect.objectContaining({params: {nodeAddress: 2, otherName: 'A'}}),
  });
});

test('a slave cannot take the address of its master', () => {
  const errors = findNodeErrors(
    {...MASTER, nodeAddress: 1},
    createNodes({A: 1}),
  );

  expect(errors.A.key).toBe('validation.duplicateAddress');
});

test.each([
  [0, false],
  [1, true],
  [16, true],
  [17, false],
])('the validity of a table of %p slaves is %p', (slaveCount, expected) => {
  expect(isNodeTableValid(MASTER, createTable(slaveCount))).toBe(expected);
});

test.each([
  [7, 7],
  [2, 3],
  [undefined, 3],
])('beside addresses 1 and 2, preferring %p gives %p', (address, expected) => {
  expect(chooseNodeAddress(MASTER, createTable(2), address)).toBe(expected);
});

test('an error status outranks a secured gate in the state of the master', () => {
  expect(
    deriveNodeState({gate: 'closed', magnet: 'locked', status: 'error'}),
  ).toBe('error');
});

test.each([
  ['otherAddress', {A: 2}, {A: 1}],
  ['notAttached', {A: null}, {A: 1}],
  ['notFound', {}, {A: 1}],
  ['notPlanned', {A: 1}, {}],
])('the plan comparison reports %s for %j against %j', (kind, held, plan) => {
  expect(findPlanDifferences(createNodes(held), createNodes(plan))).toEqual([
    expect.objectContaining({kind, serial: 'A'}),
  ]);
});

test('an unlinked planned slave matches the unplanned node at its address', () => {
  const plannedSlaves = [{serial: null, nodeAddress: 3}];

  expect(findPlanDifferences(createNodes({A: 3}), plannedSlaves)).toEqual([]);
});

test('an unattached node that is not planned is no difference', () => {
  expect(findPlanDifferences(createNodes({A: null}), [])).toEqual([]);
});
