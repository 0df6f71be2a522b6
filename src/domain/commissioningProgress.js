import {findLatestRecords} from './deviceStatus';
import {listNetworks} from './networks';

/** An imported record can lack the device name. */
export const getRecordName = record =>
  record.configSnapshot.name ?? record.serial;

/**
 * @param {import('./projectSchema').ProjectData} projectData
 * @param {Object<string, import('./deviceStatus').DeviceStatus>} statuses
 * @returns {import('./projectSchema').CommissioningRecord[]} The record of
 *   each signed-off device, in device order.
 */
export const listCurrentRecords = (projectData, statuses) => {
  const latestRecords = findLatestRecords(projectData);
  return projectData.devices
    .filter(device => statuses[device.id] === 'signedOff')
    .map(device => latestRecords.get(device.id));
};

/**
 * The first device after `deviceId`, wrapping around, that still needs a
 * sign-off and can get one.
 *
 * @returns {import('./projectSchema').PlannedDevice|null}
 */
export const findNextDevice = (devices, statuses, deviceId) => {
  const index = devices.findIndex(device => device.id === deviceId);
  return (
    [...devices.slice(index + 1), ...devices.slice(0, index)].find(
      ({id}) => !['signedOff', 'incompleteNetwork'].includes(statuses[id]),
    ) ?? null
  );
};

/**
 * The wizard never writes a node table, so that is due after a master and after
 * the last open slave of a network.
 *
 * @returns {import('./projectSchema').PlannedDevice|null} The master to check
 *   after the sign-off of `device`.
 */
export const findMasterToCheck = (devices, statuses, device) => {
  if (device.role === 'master') {
    return device;
  }
  const network = listNetworks(devices).find(
    ({master}) => master.id === device.masterId,
  );
  return network?.slaves.every(({id}) => statuses[id] === 'signedOff')
    ? network.master
    : null;
};
