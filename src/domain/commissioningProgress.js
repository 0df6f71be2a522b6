import {findLatestRecords} from './deviceStatus';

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
