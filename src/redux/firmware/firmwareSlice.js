import {createSlice} from '@reduxjs/toolkit';

import {isJobRunning} from '../../domain/firmwareJob';
import {localDataCleared} from '../localDataCleared';

const initialState = {
  job: null,
  /** By serial: jobs that were interrupted or whose result is unknown. */
  unresolvedJobs: {},
};

export const firmwareSlice = createSlice({
  name: 'firmware',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder.addCase(localDataCleared, () => initialState);
  },
  selectors: {
    selectIsUpdateRunning: state => isJobRunning(state.job),
    selectInterruptedSerial: state =>
      Object.keys(state.unresolvedJobs)[0] ?? null,
  },
});

export const {selectIsUpdateRunning, selectInterruptedSerial} =
  firmwareSlice.selectors;
