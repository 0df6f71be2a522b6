import {createSlice} from '@reduxjs/toolkit';

export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: {},
  reducers: {},
});
