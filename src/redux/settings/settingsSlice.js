import {createSlice} from '@reduxjs/toolkit';

import {DEFAULT_SETTINGS, LANGUAGES} from '../../domain/settings';
import {localDataCleared} from '../localDataCleared';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    values: DEFAULT_SETTINGS,
    systemLanguage: LANGUAGES[0],
    storageErrorCode: null,
  },
  reducers: {
    settingsChanged: (state, {payload}) => {
      Object.assign(state.values, payload);
      state.storageErrorCode = null;
    },
    settingsStorageFailed: (state, {payload: code}) => {
      state.storageErrorCode = code;
    },
    systemLanguageDetected: (state, {payload: language}) => {
      state.systemLanguage = language;
    },
  },
  extraReducers: builder => {
    builder.addCase(localDataCleared, state => {
      state.values = DEFAULT_SETTINGS;
      state.storageErrorCode = null;
    });
  },
  selectors: {
    selectSettings: state => state.values,
    selectSettingsStorageErrorCode: state => state.storageErrorCode,
    selectDelayUnit: state => state.values.delayUnit,
    selectLanguage: ({values, systemLanguage}) =>
      values.language === 'system' ? systemLanguage : values.language,
  },
});

export const {settingsChanged, settingsStorageFailed, systemLanguageDetected} =
  settingsSlice.actions;

export const {
  selectSettings,
  selectSettingsStorageErrorCode,
  selectDelayUnit,
  selectLanguage,
} = settingsSlice.selectors;
