import {addListener} from '@reduxjs/toolkit';

import {selectWizardStep} from './commissioning/commissioningSlice';
import {selectHistoryExport} from './diagnostics/diagnosticsSlice';
import {selectIsUpdateRunning} from './firmware/firmwareSlice';

// Each runs for minutes without a touch, and a sleeping phone suspends it.
const selectNeedsAwakeScreen = state =>
  selectIsUpdateRunning(state) ||
  selectWizardStep(state) === 'test' ||
  selectHistoryExport(state).readId !== null;

/** The platform has one switch, so one listener decides for every feature. */
export const initializeKeepAwake =
  () =>
  (dispatch, getState, {keepAwake}) => {
    dispatch(
      addListener({
        predicate: (_action, state, previousState) =>
          selectNeedsAwakeScreen(state) !==
          selectNeedsAwakeScreen(previousState),
        effect: () =>
          selectNeedsAwakeScreen(getState())
            ? keepAwake.activate()
            : keepAwake.deactivate(),
      }),
    );
  };
