import {LIMITS} from './limits';

/**
 * Translate with `t(key, {...getValidationParams(), ...params})`.
 *
 * @typedef {Object} TopologyError
 * @property {'nodeAddress'|'masterId'|'serial'} field
 * @property {string} key A translation key under `validation`.
 * @property {Object} params Names the other device, where there is one.
 */

/** The slaves of one master, in list order. */
export const listSlaves = (devices, masterId) =>
  devices.filter(
    device => device.role === 'slave' && device.masterId === masterId,
  );

export const listMasters = devices =>
  devices.filter(device => device.role === 'master');

/** A master without slaves can be saved, but not signed off. */
export const isIncompleteNetwork = (devices, device) =>
  device.role === 'master' && listSlaves(devices, device.id).length === 0;

/** @returns {number|null} The lowest unused address in the network of `masterId`. */
export const findNextFreeAddress = (devices, masterId) => {
  const usedAddresses = new Set(
    devices
      .filter(
        device =>
          device.id === masterId ||
          (device.role === 'slave' && device.masterId === masterId),
      )
      .map(device => device.nodeAddress),
  );
  for (
    let address = LIMITS.minNodeAddress;
    address <= LIMITS.maxNodeAddress;
    address += 1
  ) {
    if (!usedAddresses.has(address)) {
      return address;
    }
  }
  return null;
};

/**
 * What a new slave starts with: the only master, if there is exactly one, and
 * the next free address.
 *
 * @param {Object[]} otherDevices The project's devices without the new slave.
 * @returns {{masterId: string|null, nodeAddress: number|null}}
 */
export const getSlaveDefaults = otherDevices => {
  const masters = listMasters(otherDevices);
  const masterId = masters.length === 1 ? masters[0].id : null;
  return {masterId, nodeAddress: findNextFreeAddress(otherDevices, masterId)};
};

const createError = (field, name, params = {}) => ({
  field,
  key: `validation.${name}`,
  params,
});

const isAddressInRange = address =>
  Number.isInteger(address) &&
  address >= LIMITS.minNodeAddress &&
  address <= LIMITS.maxNodeAddress;

/** Adds `device` to the tallies of its `network`, and returns its error or null. */
const registerNode = (device, network) => {
  const {role, nodeAddress} = device;
  if (role === 'slave') {
    if (!network) {
      return createError('masterId', 'masterRequired');
    }
    network.slaveCount += 1;
    if (network.slaveCount > LIMITS.maxSlaveCount) {
      return createError('masterId', 'tooManySlaves', {
        otherName: network.master.name,
      });
    }
  } else if (device.masterId !== null) {
    return createError('masterId', 'masterNotAllowed');
  } else if (role === 'standalone' || nodeAddress === null) {
    return null;
  }

  if (!isAddressInRange(nodeAddress)) {
    return createError('nodeAddress', 'nodeAddressRange');
  }
  const otherDevice = network.devicesByAddress.get(nodeAddress);
  if (otherDevice) {
    return createError('nodeAddress', 'duplicateAddress', {
      nodeAddress,
      otherName: otherDevice.name,
    });
  }
  network.devicesByAddress.set(nodeAddress, device);
  return null;
};

const registerSerial = (device, devicesBySerial) => {
  const {serial} = device;
  if (serial === null) {
    return null;
  }
  const otherDevice = devicesBySerial.get(serial);
  if (otherDevice) {
    return createError('serial', 'duplicateSerial', {
      serial,
      otherName: otherDevice.name,
    });
  }
  devicesBySerial.set(serial, device);
  return null;
};

/**
 * Checks every rule between devices. A conflict is reported on the later entry
 * and names the earlier one. Any error blocks saving.
 *
 * @returns {Object<string, TopologyError>} By device id; empty when valid.
 */
export const findTopologyErrors = devices => {
  const networksByMasterId = new Map(
    listMasters(devices).map(master => [
      master.id,
      {master, slaveCount: 0, devicesByAddress: new Map()},
    ]),
  );
  const devicesBySerial = new Map();
  const entries = [];
  for (const device of devices) {
    const network = networksByMasterId.get(
      device.role === 'master' ? device.id : device.masterId,
    );
    const error =
      registerNode(device, network) ?? registerSerial(device, devicesBySerial);
    if (error) {
      entries.push([device.id, error]);
    }
  }
  return Object.fromEntries(entries);
};

/**
 * For a form that shows one device: its error, also where the list would
 * report the conflict on a later entry.
 *
 * @param {Object[]} devices The project's devices with the edit applied.
 * @returns {TopologyError|null}
 */
export const findDeviceConflict = (devices, deviceId) =>
  findTopologyErrors([
    ...devices.filter(device => device.id !== deviceId),
    ...devices.filter(device => device.id === deviceId),
  ])[deviceId] ?? null;
