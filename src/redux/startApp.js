import {initializeCommissioning} from './commissioning/initializeCommissioning';
import {initializeConnection} from './connection/initializeConnection';
import {initializeDiagnostics} from './diagnostics/initializeDiagnostics';
import {initializeFirmware} from './firmware/initializeFirmware';
import {initializeProjects} from './projects/initializeProjects';
import {initializeSettings} from './settings/settingsThunks';

/**
 * Loads stored data and subscribes each feature to the device session. An
 * initializer reports a storage failure in its own slice and never rejects.
 */
export const startApp = () => dispatch =>
  Promise.all([
    dispatch(initializeSettings()),
    dispatch(initializeConnection()),
    dispatch(initializeProjects()),
    dispatch(initializeFirmware()),
    dispatch(initializeDiagnostics()),
    dispatch(initializeCommissioning()),
  ]);
