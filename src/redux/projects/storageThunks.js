import {AppError} from '../../domain/appError';
import {toastShown} from '../toast/toastSlice';
import {selectUnstoredSerials} from './knownDevicesSlice';
import {loadKnownDevices, storeKnownDevice} from './knownDeviceThunks';
import {selectUnstoredProjects} from './projectsSlice';
import {loadProjects, storeValidProject} from './projectThunks';

export const loadStoredData = () => dispatch =>
  Promise.all([dispatch(loadProjects()), dispatch(loadKnownDevices())]);

/**
 * Writes everything again whose last write failed.
 *
 * @throws {AppError} `storageWriteFailed`
 */
export const retryFailedWrites = () => async (dispatch, getState) => {
  await Promise.all([
    ...selectUnstoredProjects(getState()).map(projectData =>
      dispatch(storeValidProject(projectData)),
    ),
    ...selectUnstoredSerials(getState()).map(serial =>
      dispatch(storeKnownDevice(serial)),
    ),
  ]);
  const isStored =
    selectUnstoredProjects(getState()).length === 0 &&
    selectUnstoredSerials(getState()).length === 0;
  if (!isStored) {
    throw new AppError('storageWriteFailed', 'setItem failed');
  }
  dispatch(toastShown('projects.storage.retrySucceeded'));
};
