import {createProject} from '../../src/domain/project';
import {addDevice} from '../../src/domain/projectEdits';

/** Each device's id is its name, so that tests can refer to it. */
export const buildProject = (...devices) =>
  devices.reduce(
    (projectData, fields) =>
      addDevice(projectData, {id: fields.name, ...fields}),
    createProject({name: 'Line 3'}),
  );

export const createMaster = (name, fields) => ({
  name,
  role: 'master',
  ...fields,
});

export const createSlave = (name, masterId, nodeAddress, fields) => ({
  name,
  role: 'slave',
  masterId,
  nodeAddress,
  ...fields,
});

/** Master "Main" with slaves "A" and "B", and the standalone "Hatch". */
export const buildNetworkProject = () =>
  buildProject(
    createMaster('Main'),
    createSlave('A', 'Main', 1, {serial: 'SL000001', syncState: 'synced'}),
    createSlave('B', 'Main', 2),
    {name: 'Hatch'},
  );
