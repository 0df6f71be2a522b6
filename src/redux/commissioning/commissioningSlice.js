import {createSelector, createSlice} from '@reduxjs/toolkit';

import {selectProjects} from '../projects/projectsSlice';

export const commissioningSlice = createSlice({
  name: 'commissioning',
  initialState: {},
  reducers: {},
});

/**
 * The planned device of the connected lock.
 *
 * @returns {{projectId: string, deviceId: string}|null}
 */
export const selectLinkedDevice = createSelector(
  [selectProjects, state => state.connection.deviceInfo?.serial],
  (projects, serial) => {
    const devices = projects.flatMap(projectData =>
      projectData.devices.filter(device => device.serial === serial),
    );
    return devices.length === 1
      ? {projectId: devices[0].projectId, deviceId: devices[0].id}
      : null;
  },
);
