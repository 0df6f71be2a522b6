import {createSlice} from '@reduxjs/toolkit';

export const deviceWriteSlice = createSlice({
  name: 'deviceWrite',
  initialState: {},
  reducers: {},
});
