import {initializeCommissioning} from './commissioning/initializeCommissioning';
import {initializeConnection} from './connection/initializeConnection';
import {initializeDeviceWrite} from './deviceWrite/initializeDeviceWrite';
import {initializeDiagnostics} from './diagnostics/initializeDiagnostics';
import {initializeFirmware} from './firmware/initializeFirmware';
import {initializeKeepAwake} from './initializeKeepAwake';
import {initializeProjects} from './projects/initializeProjects';
import {initializeSettings} from './settings/settingsThunks';
import {
  selectStartupStatus,
  startupBegan,
  startupCompleted,
} from './startupSlice';

/**
 * Loads stored data and subscribes each feature to the device session. An
 * initializer reports a storage failure in its own slice and never rejects.
 */
export const startApp = () => async (dispatch, getState) => {
  // The store outlives the root view when Android recreates the activity.
  if (selectStartupStatus(getState()) !== 'pending') {
    return;
  }
  dispatch(startupBegan());
  await Promise.all([
    dispatch(initializeSettings()),
    dispatch(initializeConnection()),
    dispatch(initializeDeviceWrite()),
    dispatch(initializeProjects()),
    dispatch(initializeFirmware()),
    dispatch(initializeDiagnostics()),
    dispatch(initializeCommissioning()),
    dispatch(initializeKeepAwake()),
  ]);
  dispatch(startupCompleted());
};
