import {createFullLineProject, signOffDevice} from '../../dev/sampleProjects';
import {
  countSignedOff,
  deriveDeviceStatuses,
} from '../../src/domain/deviceStatus';
import {
  assignMaster,
  findDevice,
  updateDevice,
} from '../../src/domain/projectEdits';
import {
  buildNetworkProject,
  buildProject,
  createMaster,
} from '../support/projectBuilders';

const signOff = (projectData, deviceId = 'A') =>
  signOffDevice(projectData, findDevice(projectData, deviceId));

const getStatus = (projectData, knownDevices = {}) =>
  deriveDeviceStatuses(projectData, knownDevices).A;

const updateRecord = (projectData, changes) => ({
  ...projectData,
  commissioning: [{...projectData.commissioning[0], ...changes}],
});

test.each([
  [{}, 'notTested'],
  [{serial: null}, 'notLinked'],
  [{syncState: 'unsynced'}, 'unsynced'],
  [{testFailedAt: '2027-01-11T09:41:00Z'}, 'retestNeeded'],
])('without a record, a device with %j is %s', (changes, status) => {
  const projectData = updateDevice(buildNetworkProject(), 'A', changes);

  expect(getStatus(projectData)).toBe(status);
});

test.each([
  [{}, 'signedOff'],
  [{serial: null}, 'notLinked'],
  [{serial: 'SL000002'}, 'retestNeeded'],
  [{testFailedAt: '2027-01-11T09:41:00Z'}, 'retestNeeded'],
  [{firmwareChangedAt: '2027-01-11T09:41:00Z'}, 'retestNeeded'],
  [{model: 'SL-400'}, 'retestNeeded'],
  [{model: 'sl-600'}, 'signedOff'],
  [{releaseDelayMs: 500, syncState: 'unsynced'}, 'retestNeeded'],
  [{syncState: 'unsynced'}, 'unsynced'],
])('after sign-off, a device with %j is %s', (changes, status) => {
  const projectData = updateDevice(
    signOff(buildNetworkProject()),
    'A',
    changes,
  );

  expect(getStatus(projectData)).toBe(status);
});

test.each([
  ['after', '2027-01-01T00:00:00Z', 'retestNeeded'],
  ['before', '2026-01-01T00:00:00Z', 'signedOff'],
])(
  'other firmware seen %s the sign-off (%s) gives %s',
  (_order, lastSeenAt, status) => {
    const knownDevices = {SL000001: {firmwareVersion: '2.4.0', lastSeenAt}};

    expect(getStatus(signOff(buildNetworkProject()), knownDevices)).toBe(
      status,
    );
  },
);

test('only the latest record counts', () => {
  const changed = updateDevice(signOff(buildNetworkProject()), 'A', {
    releaseDelayMs: 500,
  });
  const reverted = updateDevice(signOff(changed), 'A', {releaseDelayMs: 0});

  expect(getStatus(reverted)).toBe('retestNeeded');
});

test('a record without a device id belongs to the device with its serial', () => {
  const projectData = updateRecord(signOff(buildNetworkProject()), {
    deviceConfigId: null,
  });

  expect(getStatus(projectData)).toBe('signedOff');
});

test('a slave that moves to another master at the same address needs a retest', () => {
  const signedOff = signOff(buildNetworkProject());

  const moved = assignMaster(signedOff, 'Hatch', 'Main');

  expect(getStatus(moved)).toBe('retestNeeded');
});

test('a record whose snapshot lacks a setting is no sign-off', () => {
  const projectData = updateRecord(signOff(buildNetworkProject()), {
    configSnapshot: {name: 'A'},
  });

  expect(getStatus(projectData)).toBe('retestNeeded');
});

test('a record of a failed test is no sign-off', () => {
  const projectData = updateRecord(signOff(buildNetworkProject()), {
    testResults: {gateOpen: true, gateClose: true, lock: false},
  });

  expect(getStatus(projectData)).toBe('retestNeeded');
});

test('a master without slaves is not signed off, even with a record', () => {
  const projectData = buildProject(createMaster('A', {serial: 'SL000001'}));

  expect(getStatus(signOff(projectData))).toBe('incompleteNetwork');
});

test('the count leaves out every open status', () => {
  const statuses = deriveDeviceStatuses(createFullLineProject(), {});

  expect(countSignedOff(statuses)).toBe(11);
});
