import {createSlice, freeze, original} from '@reduxjs/toolkit';

import {MAX_SAMPLE_COUNT} from '../../domain/telemetry';
import {selectIsLinkUp, sessionEnded} from './connectionSlice';

const initialState = {
  /** @type {import('../../domain/telemetry').TelemetrySample[]} */
  samples: [],
  isLive: false,
};

export const telemetrySlice = createSlice({
  name: 'telemetry',
  initialState,
  reducers: {
    // Immer neither drafts nor walks a frozen array, so a frame costs one copy.
    telemetryReceived: (state, {payload: sample}) => {
      const samples = original(state).samples.slice(1 - MAX_SAMPLE_COUNT);
      samples.push(freeze(sample));
      return freeze({samples: freeze(samples), isLive: true});
    },
    telemetryExpired: state => {
      state.isLive = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {telemetryReceived, telemetryExpired} = telemetrySlice.actions;

/** The last 600 samples of this session, oldest first. */
export const selectTelemetrySamples = state => state.telemetry.samples;

const selectLastSample = ({telemetry: {samples}}) =>
  samples[samples.length - 1] ?? null;

/** The sample to show as the lock's state, or null when there is no fresh one. */
export const selectLiveTelemetry = state =>
  state.telemetry.isLive && selectIsLinkUp(state)
    ? selectLastSample(state)
    : null;

/** @returns {number|null} The `ts` of the newest sample, fresh or not. */
export const selectLastSampleTime = state =>
  selectLastSample(state)?.ts ?? null;
