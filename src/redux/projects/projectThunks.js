import {AppError, serializeError} from '../../domain/appError';
import {copyProjectPlan} from '../../domain/project';
import {updateDetails} from '../../domain/projectEdits';
import {
  serializeProjectData,
  validateProjectData,
} from '../../domain/projectValidation';
import {createUniqueProjectName} from '../../domain/uniqueNames';
import {toastShown} from '../toast/toastSlice';
import {
  projectDeleted,
  projectSaved,
  projectsLoaded,
  projectsLoadFailed,
  projectWriteFailed,
  projectWriteSucceeded,
  selectProject,
  selectProjectNames,
} from './projectsSlice';

/**
 * - `stored`: in memory and in storage.
 * - `notStored`: in memory only. StorageFailureBanner says so and offers Retry.
 * - `rejected`: it breaks a rule or limit that `error` names; nothing changed.
 *
 * @typedef {Object} SaveResult
 * @property {'stored'|'notStored'|'rejected'} status
 * @property {import('../../domain/appError').SerializedError} [error]
 */

export const loadProjects =
  () =>
  async (dispatch, getState, {projectRepository}) => {
    try {
      dispatch(projectsLoaded(await projectRepository.readAllProjects()));
    } catch {
      dispatch(projectsLoadFailed());
    }
  };

/**
 * Puts an already validated project into memory, synchronously, then stores it.
 *
 * @returns {Promise<SaveResult>}
 */
export const storeValidProject =
  projectData =>
  async (dispatch, getState, {projectRepository}) => {
    const {project} = projectData;
    let text;
    try {
      text = serializeProjectData(projectData);
    } catch (error) {
      return {status: 'rejected', error: serializeError(error)};
    }
    dispatch(projectSaved(projectData));
    try {
      await projectRepository.writeProject(project, text);
    } catch {
      dispatch(projectWriteFailed(project.id));
      return {status: 'notStored'};
    }
    dispatch(projectWriteSucceeded(project.id));
    return {status: 'stored'};
  };

/**
 * Saves a new or changed project and sets its `updatedAt`. Derive
 * `projectData` from `selectProject` with no `await` in between, so that a
 * concurrent change is not overwritten. An open draft follows the change.
 *
 * @example
 * dispatch(saveProject(addRecord(selectProject(getState(), projectId), record)))
 * @returns {Promise<SaveResult>} Never rejects.
 */
export const saveProject = projectData => async dispatch => {
  let validData;
  try {
    validData = validateProjectData(
      updateDetails(projectData, {updatedAt: new Date().toISOString()}),
    );
  } catch (error) {
    return {status: 'rejected', error: serializeError(error)};
  }
  return dispatch(storeValidProject(validData));
};

/** @throws {AppError} `projectSizeLimit` */
export const duplicateProject = projectId => async (dispatch, getState) => {
  const source = selectProject(getState(), projectId);
  const name = createUniqueProjectName(
    source.project.name,
    selectProjectNames(getState()),
  );
  const {status, error} = await dispatch(
    saveProject(copyProjectPlan(source, name)),
  );
  if (error) {
    throw new AppError(error.code, 'copy rejected', error.params);
  }
  if (status === 'stored') {
    dispatch(toastShown('projects.duplicated', {name}));
  }
};

/**
 * Deletes a readable or unreadable project with its devices and records.
 *
 * @throws {AppError} `projectDeleteFailed`
 */
export const deleteProject =
  projectId =>
  async (dispatch, getState, {projectRepository}) => {
    try {
      await projectRepository.removeProject(projectId);
    } catch {
      throw new AppError('projectDeleteFailed', 'removeItem failed', {
        projectId,
      });
    }
    dispatch(projectDeleted(projectId));
    dispatch(toastShown('projects.deleted'));
  };
