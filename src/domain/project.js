import uuid from 'react-native-uuid';

import {SCHEMA_VERSION} from './projectSchema';

/**
 * @param {{name?: string, site?: string, notes?: string}} [details]
 * @returns {import('./projectSchema').ProjectData} Without devices.
 */
export const createProject = ({name = '', site = '', notes = ''} = {}) => {
  const now = new Date().toISOString();
  return {
    project: {
      id: uuid.v4(),
      name,
      site,
      notes,
      schemaVersion: SCHEMA_VERSION,
      createdAt: now,
      updatedAt: now,
    },
    devices: [],
    commissioning: [],
  };
};

/** Gives the project, its devices and its records new ids, and keeps the references. */
export const remapIds = ({project, devices, commissioning}) => {
  const projectId = uuid.v4();
  const newIdsByOldId = new Map([[null, null]]);
  const getNewId = oldId => {
    if (!newIdsByOldId.has(oldId)) {
      newIdsByOldId.set(oldId, uuid.v4());
    }
    return newIdsByOldId.get(oldId);
  };
  return {
    project: {...project, id: projectId},
    devices: devices.map(device => ({
      ...device,
      id: getNewId(device.id),
      projectId,
      masterId: getNewId(device.masterId),
    })),
    commissioning: commissioning.map(record => ({
      ...record,
      id: uuid.v4(),
      projectId,
      deviceConfigId: getNewId(record.deviceConfigId),
      masterId: getNewId(record.masterId),
    })),
  };
};

/** A copy for another line: the same plan without serials, sync state or records. */
export const copyProjectPlan = ({project, devices}, name) =>
  remapIds({
    ...createProject({...project, name}),
    devices: devices.map(device => ({
      ...device,
      serial: null,
      syncState: 'unknown',
      testFailedAt: null,
      firmwareChangedAt: null,
    })),
  });
