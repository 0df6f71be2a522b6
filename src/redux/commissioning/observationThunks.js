/**
 * Records what the app observes of a lock in every project that holds it. An
 * observation is no edit, so `updatedAt` and the project order stay.
 */
import {findDifferingFields} from '../../domain/deviceConfig';
import {findLatestRecords} from '../../domain/deviceStatus';
import {deriveSyncState, findDeviceBySerial} from '../../domain/linking';
import {updateDevice} from '../../domain/projectEdits';
import {selectSerial} from '../connection/connectionSlice';
import {storeValidProject} from '../projects/projectThunks';
import {selectProjects} from '../projects/projectsSlice';
import {selectConnectedLock} from './commissioningSlice';

/** @param {(device: Object, projectData: Object) => *} getValue The new value of `field`. */
const storeObservation = (serial, field, getValue) => (dispatch, getState) => {
  for (const projectData of selectProjects(getState())) {
    const device = findDeviceBySerial(projectData, serial);
    const value = device && getValue(device, projectData);
    if (device && value !== device[field]) {
      dispatch(
        storeValidProject(
          updateDevice(projectData, device.id, {[field]: value}),
        ),
      );
    }
  }
};

/** Compares the last read settings of the connected lock with its plan. */
export const refreshSyncStates = () => (dispatch, getState) => {
  const lock = selectConnectedLock(getState());
  dispatch(
    storeObservation(lock.deviceInfo.serial, 'syncState', device =>
      deriveSyncState(device, lock),
    ),
  );
};

export const markUnsynced = serial =>
  storeObservation(serial, 'syncState', () => 'unsynced');

/**
 * A master makes the listed nodes slaves and all others standalone. A node for
 * which that is the plan keeps its state, and with it its sign-off.
 *
 * @param {import('../../domain/nodeTable').Node[]} nodes Every lock on the bus.
 * @param {import('../../domain/nodeTable').NodeTable} table As it was sent.
 */
export const markChangedNodesUnsynced = (nodes, table) => dispatch => {
  for (const {serial} of nodes) {
    const entry = table.find(node => node.serial === serial);
    const writtenFields = entry
      ? {role: 'slave', nodeAddress: entry.nodeAddress}
      : {role: 'standalone', nodeAddress: null};
    dispatch(
      storeObservation(serial, 'syncState', device =>
        findDifferingFields(device, writtenFields).length > 0
          ? 'unsynced'
          : device.syncState,
      ),
    );
  }
};

/** Withdraws every earlier sign-off of the connected lock. */
export const markTestFailed = () => (dispatch, getState) => {
  const failedAt = new Date().toISOString();
  dispatch(
    storeObservation(selectSerial(getState()), 'testFailedAt', () => failedAt),
  );
};

/**
 * Withdraws a sign-off of other firmware. Known devices are not exported, so the
 * project itself has to hold the change.
 *
 * @param {import('../projects/knownDevicesSlice').KnownDevice} knownDevice
 * @param {string} [previousVersion] Applies to a record without a version.
 */
export const markFirmwareChanged = (knownDevice, previousVersion) => {
  const {serial, firmwareVersion, lastSeenAt} = knownDevice;
  return storeObservation(
    serial,
    'firmwareChangedAt',
    (device, projectData) => {
      const record = findLatestRecords(projectData).get(device.id);
      const testedVersion =
        record?.firmwareVersion ?? previousVersion ?? firmwareVersion;
      const hasChanged =
        record?.serial === serial && testedVersion !== firmwareVersion;
      return device.firmwareChangedAt ?? (hasChanged ? lastSeenAt : null);
    },
  );
};
