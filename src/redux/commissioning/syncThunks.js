import {createRefusal} from '../../device/verifiedWrite';
import {AppError} from '../../domain/appError';
import {adoptLockConfig, planSync} from '../../domain/configSync';
import {findDifferingFields} from '../../domain/deviceConfig';
import {createModelMismatchError, hasModelMismatch} from '../../domain/linking';
import {validateProjectData} from '../../domain/projectValidation';
import {writeDeviceConfig} from '../deviceWrite/deviceWriteThunks';
import {saveProject} from '../projects/projectThunks';
import {selectProject} from '../projects/projectsSlice';
import {selectActiveLink, selectConnectedLock} from './commissioningSlice';

/**
 * @typedef {Object} SyncRequest
 * @property {import('../../domain/deviceConfig').Config} seenConfig The lock's
 *   settings as they were on screen when the user chose.
 * @property {import('../../domain/configSync').SyncChoices} choices
 * @property {import('../../domain/linking').MasterChoice|null} master
 */

/**
 * @typedef {Object} AppliedSync
 * @property {'applied'} status
 * @property {{field: string, source: 'project'|'device', oldValue: *, newValue: *}[]} changes
 *   `newValue` was read from the lock.
 * @property {boolean} wasWritten
 * @property {import('../../domain/appError').SerializedError|null} saveError
 */

/** Throws unless the lock is as the user saw it and the result is a valid project. */
const prepareSync = (state, {seenConfig, choices, master}) => {
  const {projectData, device} = selectActiveLink(state);
  const lock = selectConnectedLock(state);
  if (hasModelMismatch(device, lock.deviceInfo)) {
    throw createModelMismatchError(device, lock.deviceInfo);
  }
  const unseenFields = findDifferingFields(seenConfig, lock.deviceConfig);
  if (unseenFields.length > 0) {
    throw new AppError(
      'lockConfigChanged',
      'config changed since it was shown',
      {
        fields: unseenFields.join(','),
      },
    );
  }
  const plan = planSync(projectData, device.id, lock, choices);
  const mergedLock = {...lock, deviceConfig: plan.config};
  validateProjectData(
    adoptLockConfig(projectData, device.id, mergedLock, master),
  );
  return {plan, lock, device, projectId: projectData.project.id};
};

const listChanges = (device, {seenConfig, choices}, readBack) =>
  findDifferingFields(device, seenConfig).map(field => ({
    field,
    source: choices[field],
    oldValue: choices[field] === 'project' ? seenConfig[field] : device[field],
    newValue: readBack[field],
  }));

/**
 * Reads the lock, writes the merged settings if any choice is the project's,
 * and saves what the lock then holds in the linked project.
 *
 * @param {SyncRequest} request
 * @returns {Promise<AppliedSync|Object>} Or the result of a `writeDeviceConfig`
 *   that was not verified; the project's settings are then unchanged.
 */
export const applySync =
  request =>
  async (dispatch, getState, {session}) => {
    let prepared;
    try {
      await session.request('readConfig');
      prepared = prepareSync(getState(), request);
    } catch (error) {
      return createRefusal(error);
    }
    const {plan, lock, device, projectId} = prepared;

    let readBack = lock.deviceConfig;
    if (plan.requiresWrite) {
      const writeResult = await dispatch(writeDeviceConfig(plan.config));
      if (writeResult.status !== 'verified') {
        return writeResult;
      }
      readBack = writeResult.readBack;
    }

    const saveResult = await dispatch(
      saveProject(
        adoptLockConfig(
          selectProject(getState(), projectId),
          device.id,
          {...lock, deviceConfig: readBack},
          request.master,
        ),
      ),
    );
    return {
      status: 'applied',
      changes: listChanges(device, request, readBack),
      wasWritten: plan.requiresWrite,
      saveError: saveResult.error ?? null,
    };
  };
