import {createSlice, nanoid} from '@reduxjs/toolkit';

const TOAST_DURATION_MS = 3000;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: {current: null},
  reducers: {
    /** Confirms a completed action. `key` and `params` go to i18next. */
    toastShown: {
      prepare: (key, params = {}) => ({
        payload: {
          id: nanoid(),
          key,
          params,
          expiresAt: Date.now() + TOAST_DURATION_MS,
        },
      }),
      reducer: (state, {payload}) => {
        state.current = payload;
      },
    },
    toastExpired: state => {
      state.current = null;
    },
  },
  selectors: {selectToast: state => state.current},
});

export const {toastShown, toastExpired} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
