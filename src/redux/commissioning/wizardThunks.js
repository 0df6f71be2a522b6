import {AppError, serializeError} from '../../domain/appError';
import {APP_VERSION} from '../../domain/appVersion';
import {findNextDevice} from '../../domain/commissioningProgress';
import {pickConfig} from '../../domain/deviceConfig';
import {deriveDeviceStatuses} from '../../domain/deviceStatus';
import {getTestResults} from '../../domain/functionalTest';
import {deriveSyncState} from '../../domain/linking';
import {
  addRecord,
  getLinkFields,
  updateDevice,
} from '../../domain/projectEdits';
import {isIncompleteNetwork} from '../../domain/topology';
import {selectLiveTelemetry} from '../connection/telemetrySlice';
import {selectKnownDevices} from '../projects/knownDevicesSlice';
import {saveProject} from '../projects/projectThunks';
import {updateSettings} from '../settings/settingsThunks';
import {
  deviceSignedOff,
  selectActiveLink,
  selectConnectedLock,
  selectHasTestPassed,
  selectIsSigning,
  selectTest,
  signingEnded,
  signingStarted,
  testStarted,
  testInvalidated,
  wizardStepOpened,
} from './commissioningSlice';

/** Starts a new test of the lock as last read. */
export const startTest = () => (dispatch, getState) =>
  dispatch(
    testStarted({
      testedLock: selectConnectedLock(getState()),
      sample: selectLiveTelemetry(getState()),
    }),
  );

/** Keeps a passed test, so that an accidental press on Back does not discard it. */
export const openTestStep = () => (dispatch, getState) =>
  dispatch(
    selectHasTestPassed(getState()) ? wizardStepOpened('test') : startTest(),
  );

const createRecordFields = (state, {technician, note}) => {
  const {deviceInfo, deviceConfig} = selectConnectedLock(state);
  return {
    deviceConfigId: selectActiveLink(state).device.id,
    serial: deviceInfo.serial,
    model: deviceInfo.model,
    firmwareVersion: deviceInfo.firmwareVersion,
    appVersion: APP_VERSION,
    configSnapshot: pickConfig(deviceConfig),
    testResults: getTestResults(selectTest(state)),
    technician,
    note,
    signedAt: new Date().toISOString(),
  };
};

const storeRecord = fields => async (dispatch, getState) => {
  const {projectData, device} = selectActiveLink(getState());
  if (isIncompleteNetwork(projectData.devices, device)) {
    throw new AppError('signOffIncompleteNetwork', 'master has no slaves', {
      deviceName: device.name,
    });
  }
  const signed = addRecord(
    updateDevice(projectData, device.id, {
      ...getLinkFields(selectConnectedLock(getState()).deviceInfo),
      testFailedAt: null,
      firmwareChangedAt: null,
    }),
    createRecordFields(getState(), fields),
  );
  const {status, error} = await dispatch(saveProject(signed));
  if (status === 'rejected') {
    throw new AppError(error.code, 'project rejected', error.params);
  }
  const statuses = deriveDeviceStatuses(signed, selectKnownDevices(getState()));
  const nextDevice = findNextDevice(signed.devices, statuses, device.id);
  dispatch(deviceSignedOff({nextDeviceId: nextDevice?.id ?? null}));
  await dispatch(updateSettings({technicianName: fields.technician}));
};

/**
 * Reads the lock once more and stores a CommissioningRecord. If the lock or
 * the plan has changed since the test, the wizard returns to Apply instead.
 *
 * @param {{technician: string, note: string}} fields From `signOffSchema`.
 * @returns {Promise<import('../../domain/appError').SerializedError|null>}
 */
export const signOffDevice =
  fields =>
  async (dispatch, getState, {session}) => {
    if (selectIsSigning(getState())) {
      return null;
    }
    dispatch(signingStarted());
    try {
      // The slice invalidates the test when either read shows a change.
      await session.request('readDeviceInfo');
      await session.request('readConfig');
      if (!selectHasTestPassed(getState())) {
        return null;
      }
      const {device} = selectActiveLink(getState());
      const lock = selectConnectedLock(getState());
      if (deriveSyncState(device, lock) === 'synced') {
        await dispatch(storeRecord(fields));
      } else {
        dispatch(testInvalidated('settingsChanged'));
      }
      return null;
    } catch (error) {
      return serializeError(error);
    } finally {
      dispatch(signingEnded());
    }
  };
