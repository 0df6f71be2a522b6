/**
 * Edit operations. Each takes a ProjectData (projectSchema.js) and returns a
 * new one. None validates: a draft may break a rule until it is saved.
 */
import uuid from 'react-native-uuid';

import {DEFAULT_CONFIG, pickConfig} from './deviceConfig';
import {findNextFreeAddress} from './topology';
import {createNextDeviceName, getNameStem} from './uniqueNames';

const STANDALONE_FIELDS = {
  role: 'standalone',
  nodeAddress: null,
  masterId: null,
};

export const findDevice = ({devices}, deviceId) =>
  devices.find(device => device.id === deviceId);

/** Sets the device list and renumbers `sortIndex` to match its order. */
export const setDevices = (projectData, devices) => ({
  ...projectData,
  devices: devices.map((device, sortIndex) =>
    device.sortIndex === sortIndex ? device : {...device, sortIndex},
  ),
});

/** Clears the fields that the device's role does not have. */
const applyRole = device => {
  if (device.role === 'standalone') {
    return {...device, ...STANDALONE_FIELDS};
  }
  return device.role === 'master' ? {...device, masterId: null} : device;
};

const updateSlaves = (devices, masterId, changes) =>
  devices.map(device =>
    device.masterId === masterId ? {...device, ...changes} : device,
  );

/** @param {{name?: string, site?: string, notes?: string}} details */
export const updateDetails = (projectData, details) => ({
  ...projectData,
  project: {...projectData.project, ...details},
});

/**
 * Appends a device.
 *
 * @param {Object} fields Any PlannedDevice fields; the others take their
 *   defaults. Pass `id` to know it beforehand, or read `devices.at(-1)`.
 */
export const addDevice = (projectData, fields) =>
  setDevices(projectData, [
    ...projectData.devices,
    applyRole({
      id: uuid.v4(),
      projectId: projectData.project.id,
      serial: null,
      ...DEFAULT_CONFIG,
      masterId: null,
      model: null,
      voltageRange: null,
      syncState: 'unknown',
      testFailedAt: null,
      firmwareChangedAt: null,
      ...fields,
    }),
  ]);

/** Changes any fields. The slaves of a demoted master become standalone. */
export const updateDevice = (projectData, deviceId, changes) => {
  const devices = projectData.devices.map(device =>
    device.id === deviceId ? applyRole({...device, ...changes}) : device,
  );
  const isMaster = findDevice({devices}, deviceId)?.role === 'master';
  return setDevices(
    projectData,
    isMaster ? devices : updateSlaves(devices, deviceId, STANDALONE_FIELDS),
  );
};

/**
 * The fields that link a planned device to a connected lock, for `addDevice`
 * and `updateDevice`. Check for a model mismatch first. Without `voltageRange`
 * the project would reject thresholds that a wide-range model reports.
 */
export const getLinkFields = ({serial, model, minVoltageV, maxVoltageV}) => ({
  serial,
  model,
  voltageRange: {minVoltageV, maxVoltageV},
});

/** The slaves of a deleted master become standalone. Records stay. */
export const deleteDevice = (projectData, deviceId) =>
  setDevices(
    projectData,
    updateSlaves(
      projectData.devices.filter(device => device.id !== deviceId),
      deviceId,
      STANDALONE_FIELDS,
    ),
  );

/** @param {number} offset -1 moves the device up one row, 1 down. */
export const moveDevice = (projectData, deviceId, offset) => {
  const devices = [...projectData.devices];
  const index = devices.findIndex(device => device.id === deviceId);
  const [device] = devices.splice(index, 1);
  devices.splice(Math.max(index + offset, 0), 0, device);
  return setDevices(projectData, devices);
};

/**
 * Copies the settings, with the next name and address and no serial. The copy
 * follows the last device of its name series, so that "Gate 1" to "Gate 16"
 * end up in order whichever of them is duplicated.
 */
export const duplicateDevice = (projectData, deviceId, copyId = uuid.v4()) => {
  const {devices} = projectData;
  const source = findDevice(projectData, deviceId);
  const names = devices.map(device => device.name);
  const withCopy = addDevice(projectData, {
    ...pickConfig(source),
    id: copyId,
    name: createNextDeviceName(source.name, names),
    nodeAddress:
      source.role === 'slave'
        ? findNextFreeAddress(devices, source.masterId)
        : null,
    masterId: source.masterId,
    model: source.model,
    voltageRange: source.voltageRange,
  });
  const seriesEndIndex = names
    .map(getNameStem)
    .lastIndexOf(getNameStem(source.name));
  return moveDevice(withCopy, copyId, seriesEndIndex + 1 - devices.length);
};

/** Frees the entry for new hardware. Name, address, settings and records stay. */
export const replaceDevice = (projectData, deviceId) =>
  updateDevice(projectData, deviceId, {serial: null, syncState: 'unknown'});

/** Makes the device a slave of `masterId`, at the next free address. */
export const attachSlave = (projectData, deviceId, masterId) =>
  updateDevice(projectData, deviceId, {
    role: 'slave',
    masterId,
    nodeAddress: findNextFreeAddress(
      projectData.devices.filter(device => device.id !== deviceId),
      masterId,
    ),
  });

export const detachSlave = (projectData, deviceId) =>
  updateDevice(projectData, deviceId, STANDALONE_FIELDS);

/** @param {number|null} nodeAddress `findTopologyErrors` reports an invalid one. */
export const setNodeAddress = (projectData, deviceId, nodeAddress) =>
  updateDevice(projectData, deviceId, {nodeAddress});

/**
 * Makes the device a master: of a new network, or of the slaves of
 * `previousMasterId`. The previous master takes the device's address if the
 * device was one of its slaves, and otherwise becomes standalone.
 */
export const assignMaster = (
  projectData,
  deviceId,
  previousMasterId = null,
) => {
  const device = findDevice(projectData, deviceId);
  const promoted = updateDevice(projectData, deviceId, {
    role: 'master',
    nodeAddress: null,
  });
  if (previousMasterId === null || previousMasterId === deviceId) {
    return promoted;
  }
  return updateDevice(
    setDevices(
      promoted,
      updateSlaves(promoted.devices, previousMasterId, {masterId: deviceId}),
    ),
    previousMasterId,
    device.masterId === previousMasterId
      ? {role: 'slave', masterId: deviceId, nodeAddress: device.nodeAddress}
      : STANDALONE_FIELDS,
  );
};

/** @param {Object} fields A CommissioningRecord without `id`, `projectId` and `masterId`. */
export const addRecord = (projectData, fields) => ({
  ...projectData,
  commissioning: [
    ...projectData.commissioning,
    {
      id: uuid.v4(),
      projectId: projectData.project.id,
      masterId: findDevice(projectData, fields.deviceConfigId).masterId,
      ...fields,
    },
  ],
});
