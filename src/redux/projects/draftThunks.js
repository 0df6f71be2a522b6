import uuid from 'react-native-uuid';

import {createProject} from '../../domain/project';
import {deriveSyncStates} from '../../domain/projectDraft';
import {duplicateDevice, findDevice} from '../../domain/projectEdits';
import {toastShown} from '../toast/toastSlice';
import {
  draftEdited,
  draftOpened,
  selectDraft,
  selectDraftBase,
} from './draftSlice';
import {selectProject} from './projectsSlice';
import {saveProject} from './projectThunks';

/**
 * Replaces the draft with a saved project or, without `projectId`, a new one.
 *
 * @returns {string} The draft's project id.
 */
export const openDraft = projectId => (dispatch, getState) => {
  const projectData = selectProject(getState(), projectId) ?? createProject();
  dispatch(draftOpened(projectData));
  return projectData.project.id;
};

/**
 * Applies an operation of domain/projectEdits.js to the draft. A device whose
 * settings change becomes `unsynced`.
 *
 * @example dispatch(editDraft(draft => attachSlave(draft, deviceId, masterId)))
 * @example dispatch(editDraft(() => draftOnEntry)) // discards a screen's edits
 */
export const editDraft = applyEdit => (dispatch, getState) => {
  const edited = applyEdit(selectDraft(getState()));
  dispatch(draftEdited(deriveSyncStates(selectDraftBase(getState()), edited)));
};

export const duplicateDraftDevice = deviceId => (dispatch, getState) => {
  const copyId = uuid.v4();
  dispatch(editDraft(draft => duplicateDevice(draft, deviceId, copyId)));
  const {name} = findDevice(selectDraft(getState()), copyId);
  dispatch(toastShown('projects.duplicated', {name}));
};

/**
 * Validates and stores the draft, which stays open, and confirms with a toast.
 * The Project Editor opens other screens only with valid project details, so
 * there `rejected` means a topology error or a size limit.
 *
 * @param {Function} [applyEdit] A last edit, as for `editDraft`, that is kept
 *   only if the save is not rejected.
 * @returns {Promise<import('./projectThunks').SaveResult>}
 */
export const saveDraft =
  (applyEdit = draft => draft) =>
  async (dispatch, getState) => {
    const previousDraft = selectDraft(getState());
    dispatch(editDraft(applyEdit));
    const result = await dispatch(saveProject(selectDraft(getState())));
    if (result.status === 'rejected') {
      dispatch(draftEdited(previousDraft));
    }
    if (result.status === 'stored') {
      dispatch(toastShown('projects.saved'));
    }
    return result;
  };
