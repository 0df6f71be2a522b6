import {createSlice} from '@reduxjs/toolkit';

export const knownDevicesSlice = createSlice({
  name: 'knownDevices',
  initialState: {},
  reducers: {},
});
