import {createSelector, createSlice, original} from '@reduxjs/toolkit';

import {deriveDeviceStatuses} from '../../domain/deviceStatus';
import {hasEdits, rebaseDraft} from '../../domain/projectDraft';
import {findTopologyErrors} from '../../domain/topology';
import {localDataCleared} from '../localDataCleared';
import {selectKnownDevices} from './knownDevicesSlice';
import {projectSaved} from './projectsSlice';

/**
 * The one project that the Project Editor, offline Configure and offline
 * Network edit. `base` is its saved version, `current` has the unsaved edits.
 * Change it with the thunks in draftThunks.js.
 */
const initialState = {base: null, current: null};

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    /** The payload is a saved ProjectData, or a new one from `createProject`. */
    draftOpened: (state, {payload: projectData}) => ({
      base: projectData,
      current: projectData,
    }),
    draftEdited: (state, {payload: projectData}) => {
      state.current = projectData;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(projectSaved, (state, {payload: saved}) => {
        const {base, current} = original(state);
        if (base?.project.id === saved.project.id) {
          state.base = saved;
          state.current = rebaseDraft(base, current, saved);
        }
      })
      .addCase(localDataCleared, () => initialState);
  },
  selectors: {
    /** @returns {import('../../domain/projectSchema').ProjectData|null} */
    selectDraft: state => state.current,
    selectDraftBase: state => state.base,
  },
});

export const {draftOpened, draftEdited} = draftSlice.actions;
export const {selectDraft, selectDraftBase} = draftSlice.selectors;

export const selectHasDraftEdits = createSelector(
  [selectDraftBase, selectDraft],
  (base, draft) => draft !== null && hasEdits(base, draft),
);

/** @returns {Object<string, import('../../domain/topology').TopologyError>} By device id. */
export const selectDraftTopologyErrors = createSelector(
  [state => selectDraft(state)?.devices],
  devices => findTopologyErrors(devices ?? []),
);

/** @returns {Object<string, import('../../domain/deviceStatus').DeviceStatus>} By device id. */
export const selectDraftDeviceStatuses = createSelector(
  [
    state => selectDraft(state)?.devices,
    state => selectDraft(state)?.commissioning,
    selectKnownDevices,
  ],
  (devices = [], commissioning = [], knownDevices) =>
    deriveDeviceStatuses({devices, commissioning}, knownDevices),
);
