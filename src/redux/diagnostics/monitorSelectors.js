import {createSelector} from '@reduxjs/toolkit';

import {
  findCurrentCause,
  findOutputOffCause,
  findProblem,
  findStuckOutputCause,
} from '../../domain/causes';
import {DEFAULT_VOLTAGE_RANGE} from '../../domain/limits';
import {roundVoltage} from '../../domain/voltageReading';
import {
  selectConnectionStatus,
  selectDeviceConfig,
  selectDeviceInfo,
} from '../connection/connectionSlice';
import {
  selectLiveTelemetry,
  selectTelemetrySamples,
} from '../connection/telemetrySlice';
import {selectActive} from './diagnosticsSlice';

/** False during an update too: its transfer has the link to itself. */
export const selectCanReadDevice = state =>
  selectConnectionStatus(state) === 'connected';

export const selectHasLiveData = state => selectLiveTelemetry(state) !== null;

/** Events can be missed while the link is down, silent or used by an update. */
export const selectIsReceivingEvents = state =>
  selectCanReadDevice(state) && selectHasLiveData(state);

/** One field of the live telemetry, or null when it is stale. */
export const selectLiveValue = (state, field) =>
  selectLiveTelemetry(state)?.[field] ?? null;

/** The lock's thresholds, or the model range until they are read. */
export const selectVoltageLimits = createSelector(
  [selectDeviceConfig, selectDeviceInfo],
  (config, deviceInfo) => {
    const {minVoltageV, maxVoltageV} = deviceInfo ?? DEFAULT_VOLTAGE_RANGE;
    return {
      underVoltageV: config?.underVoltageV ?? minVoltageV,
      overVoltageV: config?.overVoltageV ?? maxVoltageV,
    };
  },
);

/** The live voltage as it is displayed, or null. Finer ripple changes nothing. */
export const selectRoundedVoltage = state => {
  const sample = selectLiveTelemetry(state);
  return sample && roundVoltage(sample.voltageV, selectVoltageLimits(state));
};

/** @returns {Object[]|null} Null, never empty, when the list may be out of date. */
export const selectCurrentFaults = state => {
  const {isLoaded, events} = selectActive(state);
  return isLoaded && selectHasLiveData(state) ? events : null;
};

// The selectors below return a new Cause for each frame; use shallowEqual.

export const selectStuckOutputCause = state =>
  selectHasLiveData(state)
    ? findStuckOutputCause(selectTelemetrySamples(state))
    : null;

const selectCause = (state, findCause) => {
  const sample = selectLiveTelemetry(state);
  const faults = selectCurrentFaults(state) ?? [];
  return sample && findCause(sample, faults, selectVoltageLimits(state));
};

export const selectOutputOffCause = state =>
  selectCause(state, findOutputOffCause);

export const selectCurrentProblem = state =>
  selectStuckOutputCause(state) ?? selectCause(state, findProblem);

export const selectCurrentCause = state =>
  selectStuckOutputCause(state) ?? selectCause(state, findCurrentCause);
