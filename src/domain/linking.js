import uuid from 'react-native-uuid';

import {AppError} from './appError';
import {findDifferingFields, pickConfig} from './deviceConfig';
import {listNetworks} from './networks';
import {
  addDevice,
  findDevice,
  getLinkFields,
  replaceDevice,
  updateDevice,
} from './projectEdits';
import {findDeviceConflict} from './topology';

/** @typedef {{deviceInfo: Object, deviceConfig: Object}} ConnectedLock */

/**
 * The master for a device that becomes a slave: one of the project, or a new
 * id and the name under which to add an unlinked one.
 *
 * @typedef {{id: string, name: string}} MasterChoice
 */

/** Strongest evidence first. */
const MATCH_REASONS = ['sameName', 'sameAddress', 'nextDevice'];

export const findDeviceBySerial = ({devices}, serial) =>
  devices.find(device => device.serial === serial);

/** A planned model is typed by hand, so its case is ignored. */
export const hasModelMismatch = (device, {model}) =>
  device.model !== null && device.model.toUpperCase() !== model.toUpperCase();

export const createModelMismatchError = (device, {model}) =>
  new AppError('plannedModelMismatch', 'planned model differs from the lock', {
    deviceName: device.name,
    plannedModel: device.model,
    lockModel: model,
  });

/** @param {ConnectedLock} lock */
export const deriveSyncState = (device, {deviceInfo, deviceConfig}) =>
  !hasModelMismatch(device, deviceInfo) &&
  findDifferingFields(device, deviceConfig).length === 0
    ? 'synced'
    : 'unsynced';

const findMatchReason = (device, deviceConfig, nextDeviceId) => {
  if (device.name === deviceConfig.name) {
    return 'sameName';
  }
  if (
    device.role === 'slave' &&
    deviceConfig.role === 'slave' &&
    device.nodeAddress === deviceConfig.nodeAddress
  ) {
    return 'sameAddress';
  }
  return device.id === nextDeviceId ? 'nextDevice' : null;
};

const getRank = ({isModelMismatch, matchReason}) => {
  if (isModelMismatch) {
    return MATCH_REASONS.length + 1;
  }
  return matchReason
    ? MATCH_REASONS.indexOf(matchReason)
    : MATCH_REASONS.length;
};

/**
 * The unlinked devices among `devices`, best candidate for the lock first.
 *
 * @param {ConnectedLock} lock
 * @param {string|null} nextDeviceId The device that the last sign-off named.
 * @returns {{device: Object, matchReason: string|null, isModelMismatch: boolean}[]}
 */
export const rankCandidates = (devices, lock, nextDeviceId) =>
  devices
    .filter(device => device.serial === null)
    .map(device => ({
      device,
      matchReason: findMatchReason(device, lock.deviceConfig, nextDeviceId),
      isModelMismatch: hasModelMismatch(device, lock.deviceInfo),
    }))
    .sort((first, second) => getRank(first) - getRank(second));

/**
 * The project to offer first: the one being commissioned, because a duplicated
 * line has the same names and addresses; otherwise the best candidate's.
 *
 * @param {import('./projectSchema').ProjectData[]} projects Most recent first.
 */
export const findLikelyProject = (projects, lock, nextDeviceId) => {
  const [bestCandidate] = rankCandidates(
    projects.flatMap(({devices}) => devices),
    lock,
    nextDeviceId,
  );
  return (
    projects.find(projectData => findDevice(projectData, nextDeviceId)) ??
    projects.find(projectData =>
      findDevice(projectData, bestCandidate?.device.id),
    ) ??
    projects[0]
  );
};

/** Frees the entry of this project that holds `serial`, if there is one. */
export const unlinkSerial = (projectData, serial) => {
  const device = findDeviceBySerial(projectData, serial);
  return device ? replaceDevice(projectData, device.id) : projectData;
};

/**
 * @param {ConnectedLock} lock Its serial must not be linked in this project.
 * @throws {AppError} `plannedModelMismatch`
 */
export const linkDevice = (projectData, deviceId, lock) => {
  const device = findDevice(projectData, deviceId);
  if (hasModelMismatch(device, lock.deviceInfo)) {
    throw createModelMismatchError(device, lock.deviceInfo);
  }
  return updateDevice(projectData, deviceId, {
    ...getLinkFields(lock.deviceInfo),
    syncState: deriveSyncState(device, lock),
  });
};

/** @returns {MasterChoice} For a master that is not in the project yet. */
export const createMasterChoice = name => ({id: uuid.v4(), name});

/** @param {MasterChoice|null} master */
export const ensureMaster = (projectData, master) =>
  master === null || findDevice(projectData, master.id)
    ? projectData
    : addDevice(projectData, {...master, role: 'master'});

/**
 * Appends a linked device with the lock's own settings.
 *
 * @param {ConnectedLock} lock Its serial must not be linked in this project.
 * @param {MasterChoice|null} master Required if the lock is a slave.
 */
export const addLinkedDevice = (projectData, lock, master) => {
  const withDevice = addDevice(ensureMaster(projectData, master), {
    ...pickConfig(lock.deviceConfig),
    masterId: master?.id ?? null,
  });
  const {devices} = withDevice;
  return linkDevice(withDevice, devices[devices.length - 1].id, lock);
};

/**
 * Each master of the project, and why it cannot take a slave at `nodeAddress`.
 *
 * @param {string|null} deviceId The entry that becomes the slave, if it exists.
 * @returns {{master: Object, conflict: import('./topology').TopologyError|null}[]}
 */
export const listMasterOptions = (devices, deviceId, nodeAddress) => {
  const otherDevices = devices.filter(device => device.id !== deviceId);
  const slave = {id: deviceId, role: 'slave', serial: null, nodeAddress};
  return listNetworks(otherDevices).map(({master, slaves}) => ({
    master,
    conflict: findDeviceConflict(
      [master, ...slaves, {...slave, masterId: master.id}],
      deviceId,
    ),
  }));
};
