import {
  createConfigSchema,
  getPlannedVoltageRange,
  pickConfig,
} from './deviceConfig';
import {getValidationParams} from './limits';
import {ensureMaster} from './linking';
import {findDevice, getLinkFields, updateDevice} from './projectEdits';
import {findDeviceConflict, listSlaves} from './topology';

/** @typedef {Object<string, 'project'|'device'>} SyncChoices By field. */

/** @returns {SyncChoices} */
export const chooseForAll = (fields, source) =>
  Object.fromEntries(fields.map(field => [field, source]));

/** @returns {import('./deviceConfig').Config} */
const mergeConfigs = (device, deviceConfig, choices) => {
  const projectValues = Object.keys(choices)
    .filter(field => choices[field] === 'project')
    .map(field => [field, device[field]]);
  return {...pickConfig(deviceConfig), ...Object.fromEntries(projectValues)};
};

/**
 * Stores settings that the lock is known to hold in its planned device.
 *
 * @param {import('./linking').ConnectedLock} lock
 * @param {import('./linking').MasterChoice|null} master Required if the device
 *   becomes a slave.
 */
export const adoptLockConfig = (projectData, deviceId, lock, master) =>
  updateDevice(ensureMaster(projectData, master), deviceId, {
    ...pickConfig(lock.deviceConfig),
    ...getLinkFields(lock.deviceInfo),
    ...(master && {masterId: master.id}),
    syncState: 'synced',
  });

const findConfigProblem = (config, voltageRange) => {
  const issue =
    createConfigSchema(voltageRange).safeParse(config).error?.issues[0];
  return issue
    ? {
        field: issue.path[0],
        key: issue.message,
        params: getValidationParams(voltageRange),
      }
    : null;
};

const findTopologyProblem = ({devices}, deviceId) => {
  const conflict = findDeviceConflict(devices, deviceId);
  return (
    conflict && {
      field: conflict.field === 'nodeAddress' ? 'nodeAddress' : 'role',
      key: conflict.key,
      params: {...getValidationParams(), ...conflict.params},
    }
  );
};

/**
 * What applying `choices` would do.
 *
 * @typedef {Object} SyncPlan
 * @property {import('./deviceConfig').Config} config The merged settings.
 * @property {boolean} requiresWrite
 * @property {boolean} requiresMaster The device becomes a slave. Its network is
 *   checked by `listMasterOptions`.
 * @property {number} detachedSlaveCount Slaves that lose their master.
 * @property {{field: string, key: string, params: Object}|null} problem Blocks
 *   the sync. Translate with `t(key, params)`.
 */

/**
 * @param {import('./linking').ConnectedLock} lock
 * @param {SyncChoices} choices
 * @returns {SyncPlan}
 */
export const planSync = (projectData, deviceId, lock, choices) => {
  const {deviceInfo, deviceConfig} = lock;
  const device = findDevice(projectData, deviceId);
  const config = mergeConfigs(device, deviceConfig, choices);
  const requiresWrite = Object.values(choices).includes('project');
  const requiresMaster = config.role === 'slave' && device.role !== 'slave';
  const voltageRange = requiresWrite
    ? deviceInfo
    : getPlannedVoltageRange(getLinkFields(deviceInfo));
  const topologyProblem = requiresMaster
    ? null
    : findTopologyProblem(
        updateDevice(projectData, deviceId, config),
        deviceId,
      );

  return {
    config,
    requiresWrite,
    requiresMaster,
    detachedSlaveCount:
      config.role === 'master'
        ? 0
        : listSlaves(projectData.devices, deviceId).length,
    problem: findConfigProblem(config, voltageRange) ?? topologyProblem,
  };
};
