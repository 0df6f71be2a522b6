import {createSelector, createSlice} from '@reduxjs/toolkit';

import {localDataCleared} from '../localDataCleared';

const initialState = {
  hasLoadFailed: false,
  /** @type {Object<string, import('../../domain/projectSchema').ProjectData>} */
  byId: {},
  unreadableProjects: [],
  /** Projects whose latest version is in memory only. */
  unstoredIds: [],
};

const removeId = (ids, removedId) => ids.filter(id => id !== removedId);

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectsLoaded: (state, {payload: {projects, unreadableProjects}}) => {
      // On a repeated load, memory is at least as new as storage.
      for (const projectData of projects) {
        state.byId[projectData.project.id] ??= projectData;
      }
      state.unreadableProjects = unreadableProjects.filter(
        ({id}) => !state.byId[id],
      );
      state.hasLoadFailed = false;
    },
    projectsLoadFailed: state => {
      state.hasLoadFailed = true;
    },
    projectSaved: (state, {payload: projectData}) => {
      state.byId[projectData.project.id] = projectData;
    },
    projectWriteSucceeded: (state, {payload: projectId}) => {
      state.unstoredIds = removeId(state.unstoredIds, projectId);
    },
    projectWriteFailed: (state, {payload: projectId}) => {
      if (state.byId[projectId] && !state.unstoredIds.includes(projectId)) {
        state.unstoredIds.push(projectId);
      }
    },
    projectDeleted: (state, {payload: projectId}) => {
      delete state.byId[projectId];
      state.unstoredIds = removeId(state.unstoredIds, projectId);
      state.unreadableProjects = state.unreadableProjects.filter(
        ({id}) => id !== projectId,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(localDataCleared, () => initialState);
  },
  selectors: {
    selectHasLoadFailed: state => state.hasLoadFailed,
    selectProjectsById: state => state.byId,
    /** @returns {import('../../domain/projectSchema').ProjectData|undefined} */
    selectProject: (state, projectId) => state.byId[projectId],
    selectUnreadableProjects: state => state.unreadableProjects,
    selectUnstoredProjectIds: state => state.unstoredIds,
  },
});

export const {
  projectsLoaded,
  projectsLoadFailed,
  projectSaved,
  projectWriteSucceeded,
  projectWriteFailed,
  projectDeleted,
} = projectsSlice.actions;

export const {selectHasLoadFailed, selectProject, selectUnreadableProjects} =
  projectsSlice.selectors;

const {selectProjectsById, selectUnstoredProjectIds} = projectsSlice.selectors;

/** Every ProjectData, most recently modified first. */
export const selectProjects = createSelector([selectProjectsById], byId =>
  Object.values(byId).sort(
    (first, second) =>
      Date.parse(second.project.updatedAt) -
      Date.parse(first.project.updatedAt),
  ),
);

export const selectUnstoredProjects = createSelector(
  [selectProjectsById, selectUnstoredProjectIds],
  (byId, unstoredIds) => unstoredIds.map(id => byId[id]),
);

export const selectProjectNames = createSelector([selectProjects], projects =>
  projects.map(({project}) => project.name),
);

/** @returns {Object<string, string[]>} An unlinked serial has no entry. */
export const selectProjectNamesBySerial = createSelector(
  [selectProjects],
  projects => {
    const namesBySerial = Object.create(null);
    for (const {project, devices} of projects) {
      for (const {serial} of devices) {
        if (serial !== null) {
          namesBySerial[serial] ??= [];
          namesBySerial[serial].push(project.name);
        }
      }
    }
    return namesBySerial;
  },
);
