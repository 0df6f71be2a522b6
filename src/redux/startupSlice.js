import {createSlice} from '@reduxjs/toolkit';

export const startupSlice = createSlice({
  name: 'startup',
  initialState: {status: 'pending'},
  reducers: {
    startupBegan: state => {
      state.status = 'loading';
    },
    startupCompleted: state => {
      state.status = 'completed';
    },
  },
  selectors: {
    /** @returns {'pending'|'loading'|'completed'} */
    selectStartupStatus: state => state.status,
  },
});

export const {startupBegan, startupCompleted} = startupSlice.actions;
export const {selectStartupStatus} = startupSlice.selectors;
