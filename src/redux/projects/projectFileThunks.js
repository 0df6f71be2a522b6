import {AppError, serializeError} from '../../domain/appError';
import {LIMITS} from '../../domain/limits';
import {updateDetails} from '../../domain/projectEdits';
import {createUniqueProjectName} from '../../domain/uniqueNames';
import {createFileName} from '../../formats/fileName';
import {formatProjectFile, parseProjectFile} from '../../formats/projectFile';
import {toastShown} from '../toast/toastSlice';
import {selectProject, selectProjectNames} from './projectsSlice';
import {storeValidProject} from './projectThunks';

/**
 * Either `error`, and then nothing changed, or the other fields.
 *
 * @typedef {Object} ImportResult
 * @property {import('../../domain/appError').SerializedError} [error]
 * @property {string} [projectId]
 * @property {string} [nameInFile] Differs from the project's name if that was taken.
 * @property {string[]} [unknownFields]
 */

/** @returns {Promise<ImportResult|null>} Null if the picker was cancelled. */
export const importProject =
  () =>
  async (dispatch, getState, {files}) => {
    try {
      const file = await files.pickFile({
        purpose: 'project',
        maxByteCount: LIMITS.maxProjectByteCount,
      });
      if (!file) {
        return null;
      }
      const {projectData, unknownFields} = parseProjectFile(file.bytes);
      const {id: projectId, name: nameInFile} = projectData.project;
      const name = createUniqueProjectName(
        nameInFile,
        selectProjectNames(getState()),
      );
      const {error} = await dispatch(
        storeValidProject(updateDetails(projectData, {name})),
      );
      return error ? {error} : {projectId, nameInFile, unknownFields};
    } catch (error) {
      return {error: serializeError(error)};
    }
  };

const shareProjectText =
  (name, text) =>
  async (dispatch, getState, {share}) => {
    const isShared = await share.shareTextFile({
      fileName: createFileName(name, 'json'),
      mimeType: 'application/json',
      text,
    });
    if (isShared) {
      dispatch(toastShown('projects.exported'));
    }
  };

/**
 * Shares the version in memory, so it also rescues a project that is not stored.
 *
 * @throws {AppError} `shareFailed`
 */
export const exportProject = projectId => (dispatch, getState) => {
  const projectData = selectProject(getState(), projectId);
  return dispatch(
    shareProjectText(projectData.project.name, formatProjectFile(projectData)),
  );
};

/**
 * Shares the stored text unchanged, for repair or for a newer app.
 *
 * @throws {AppError} `projectReadFailed` or `shareFailed`
 */
export const exportUnreadableProject =
  ({id, name}) =>
  async (dispatch, getState, {projectRepository}) => {
    let text;
    try {
      text = await projectRepository.readProjectText(id);
    } catch {
      throw new AppError('projectReadFailed', 'getItem failed', {
        projectId: id,
      });
    }
    return dispatch(shareProjectText(name ?? id, text));
  };
