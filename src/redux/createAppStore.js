import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';

import {createDeviceSession} from '../device/deviceSession';
import {createFirmwareUpdater} from '../device/firmware/firmwareUpdater';
import {createProjectRepository} from '../storage/projectRepository';
import {commissioningSlice} from './commissioning/commissioningSlice';
import {connectionSlice} from './connection/connectionSlice';
import {scanSlice} from './connection/scanSlice';
import {telemetrySlice} from './connection/telemetrySlice';
import {deviceWriteSlice} from './deviceWrite/deviceWriteSlice';
import {diagnosticsSlice} from './diagnostics/diagnosticsSlice';
import {firmwareSlice} from './firmware/firmwareSlice';
import {draftSlice} from './projects/draftSlice';
import {knownDevicesSlice} from './projects/knownDevicesSlice';
import {projectsSlice} from './projects/projectsSlice';
import {settingsSlice} from './settings/settingsSlice';
import {startupSlice} from './startupSlice';
import {toastSlice} from './toast/toastSlice';

/**
 * The app's only injection point. Thunks and listeners receive the adapters,
 * and the services built on them, as their `extra` argument.
 *
 * @param {Object} adapters One per file in src/adapters: `deviceLink`,
 *   `permissions`, `files`, `share`, `crypto`, `keyValueStore`, `locale`,
 *   `keepAwake`, `vibration`, `appState` and `crashLog`.
 */
export const createAppStore = adapters => {
  const session = createDeviceSession({deviceLink: adapters.deviceLink});
  const services = {
    ...adapters,
    session,
    firmwareUpdater: createFirmwareUpdater({session}),
    projectRepository: createProjectRepository(adapters.keyValueStore),
  };

  return configureStore({
    reducer: combineSlices(
      commissioningSlice,
      connectionSlice,
      deviceWriteSlice,
      diagnosticsSlice,
      draftSlice,
      firmwareSlice,
      knownDevicesSlice,
      projectsSlice,
      scanSlice,
      settingsSlice,
      startupSlice,
      telemetrySlice,
      toastSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These checks walk the whole state on each of 5 telemetry frames a second.
        immutableCheck: false,
        serializableCheck: {ignoreState: true},
      }).prepend(createListenerMiddleware({extra: services}).middleware),
  });
};
