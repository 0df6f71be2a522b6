import {serializeError} from '../../domain/appError';
import {
  addLinkedDevice,
  findDeviceBySerial,
  linkDevice,
  unlinkSerial,
} from '../../domain/linking';
import {createProject} from '../../domain/project';
import {findDevice, updateDevice} from '../../domain/projectEdits';
import {createUniqueProjectName} from '../../domain/uniqueNames';
import {selectSerial} from '../connection/connectionSlice';
import {saveProject} from '../projects/projectThunks';
import {selectProject, selectProjectNames} from '../projects/projectsSlice';
import {toastShown} from '../toast/toastSlice';
import {
  modelAdopted,
  projectChosen,
  selectActiveLink,
  selectConnectedLock,
  selectModelAdoptedDeviceId,
} from './commissioningSlice';

// The thunks that change a link resolve with null or a SerializedError.

/**
 * The project without the connected lock. A model that came from that lock is
 * cleared too, or a wrong link would block the right lock of another model.
 */
const getUnlinkedProject = (state, projectId) => {
  const projectData = selectProject(state, projectId);
  const serial = selectSerial(state);
  const deviceId = findDeviceBySerial(projectData, serial)?.id;
  const unlinked = unlinkSerial(projectData, serial);
  return deviceId === selectModelAdoptedDeviceId(state)
    ? updateDevice(unlinked, deviceId, {model: null})
    : unlinked;
};

const saveLink = projectData => async (dispatch, getState) => {
  const {name} = findDeviceBySerial(projectData, selectSerial(getState()));
  const {status, error} = await dispatch(saveProject(projectData));
  if (status === 'rejected') {
    return error;
  }
  dispatch(projectChosen(projectData.project.id));
  dispatch(toastShown('linking.linked', {name}));
  return null;
};

/**
 * Moves the link if another device of this project holds the serial. A failed
 * test moves with it, or the new device's old record would count again.
 */
export const linkToPlannedDevice =
  ({projectId, deviceId}) =>
  async (dispatch, getState) => {
    const previousDevice = findDeviceBySerial(
      selectProject(getState(), projectId),
      selectSerial(getState()),
    );
    const projectData = getUnlinkedProject(getState(), projectId);
    let linked;
    try {
      linked = linkDevice(
        projectData,
        deviceId,
        selectConnectedLock(getState()),
      );
    } catch (error) {
      return serializeError(error);
    }
    const device = findDevice(projectData, deviceId);
    const testFailedAt = previousDevice?.testFailedAt ?? device.testFailedAt;
    dispatch(modelAdopted(device.model === null ? deviceId : null));
    return dispatch(saveLink(updateDevice(linked, deviceId, {testFailedAt})));
  };

/** @param {import('../../domain/linking').MasterChoice|null} args.master For a slave. */
export const addLockToProject =
  ({projectId, master}) =>
  (dispatch, getState) =>
    dispatch(
      saveLink(
        addLinkedDevice(
          getUnlinkedProject(getState(), projectId),
          selectConnectedLock(getState()),
          master,
        ),
      ),
    );

/** @param {import('../../domain/linking').MasterChoice|null} args.master For a slave. */
export const createProjectFromLock =
  ({name, site, master}) =>
  (dispatch, getState) => {
    const projectData = createProject({
      name: createUniqueProjectName(name, selectProjectNames(getState())),
      site,
    });
    return dispatch(
      saveLink(
        addLinkedDevice(projectData, selectConnectedLock(getState()), master),
      ),
    );
  };

export const unlinkLock = () => async (dispatch, getState) => {
  const {projectData, device} = selectActiveLink(getState());
  const {error} = await dispatch(
    saveProject(getUnlinkedProject(getState(), projectData.project.id)),
  );
  if (!error) {
    dispatch(toastShown('linking.unlinked', {name: device.name}));
  }
  return error ?? null;
};
