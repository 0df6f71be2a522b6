import {CONFIG_FIELDS, findDifferingFields} from './deviceConfig';
import {hasModelMismatch} from './linking';

/**
 * `incompleteNetwork` is a master without slaves, which cannot be signed off.
 *
 * @typedef {'incompleteNetwork'|'notLinked'|'unsynced'|'notTested'|
 *   'retestNeeded'|'signedOff'} DeviceStatus
 */

/**
 * A record belongs to the device that it names. An imported record can lack
 * `deviceConfigId`, and then belongs to the device with its serial.
 *
 * @returns {Map<string, import('./projectSchema').CommissioningRecord>} By
 *   device id; a device without a record has no entry.
 */
export const findLatestRecords = ({devices, commissioning}) => {
  const deviceIdsBySerial = new Map(
    devices.map(device => [device.serial, device.id]),
  );
  return new Map(
    commissioning.map(record => [
      record.deviceConfigId ?? deviceIdsBySerial.get(record.serial),
      record,
    ]),
  );
};

/** A version that this phone saw before the sign-off is older than the record's. */
const hasFirmwareChanged = (record, knownDevice) =>
  knownDevice !== undefined &&
  record.firmwareVersion !== null &&
  knownDevice.firmwareVersion !== record.firmwareVersion &&
  Date.parse(knownDevice.lastSeenAt) >= Date.parse(record.signedAt);

/** A partial snapshot does not show which settings were tested. */
const hasTestedSettings = ({configSnapshot}, device) =>
  CONFIG_FIELDS.every(field => field in configSnapshot) &&
  findDifferingFields(configSnapshot, device).length === 0;

const isRecordCurrent = (record, device, knownDevice) =>
  Object.values(record.testResults).every(Boolean) &&
  device.firmwareChangedAt === null &&
  record.serial === device.serial &&
  (record.model === null || !hasModelMismatch(device, record)) &&
  (record.masterId === null || record.masterId === device.masterId) &&
  hasTestedSettings(record, device) &&
  !hasFirmwareChanged(record, knownDevice);

/**
 * @param {import('./projectSchema').ProjectData} projectData
 * @param {Object<string, Object>} knownDevices By serial: `selectKnownDevices`.
 * @returns {Object<string, DeviceStatus>} By device id.
 */
export const deriveDeviceStatuses = (projectData, knownDevices) => {
  const {devices} = projectData;
  const latestRecords = findLatestRecords(projectData);
  const referencedMasterIds = new Set(devices.map(device => device.masterId));

  const deriveStatus = device => {
    if (device.role === 'master' && !referencedMasterIds.has(device.id)) {
      return 'incompleteNetwork';
    }
    if (device.serial === null) {
      return 'notLinked';
    }
    const record = latestRecords.get(device.id);
    if (
      device.testFailedAt !== null ||
      (record && !isRecordCurrent(record, device, knownDevices[device.serial]))
    ) {
      return 'retestNeeded';
    }
    if (device.syncState === 'unsynced') {
      return 'unsynced';
    }
    return record ? 'signedOff' : 'notTested';
  };

  return Object.fromEntries(
    devices.map(device => [device.id, deriveStatus(device)]),
  );
};

/** @param {Object<string, DeviceStatus>} statuses From `deriveDeviceStatuses`. */
export const countSignedOff = statuses =>
  Object.values(statuses).filter(status => status === 'signedOff').length;
