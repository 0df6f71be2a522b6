import {strToU8} from 'fflate';

import {APP_VERSION} from '../src/domain/appVersion';
import {pickConfig} from '../src/domain/deviceConfig';
import {createProject} from '../src/domain/project';
import {addDevice, addRecord} from '../src/domain/projectEdits';
import {SCHEMA_VERSION} from '../src/domain/projectSchema';
import {toProjectDocument} from '../src/domain/projectValidation';
import {formatProjectFile} from '../src/formats/projectFile';
import {
  FIRST_SLAVE_SERIAL,
  MASTER_SERIAL,
  SECOND_SLAVE_SERIAL,
} from './simulator/sampleSite';

const MODEL = 'SL-600';
const FIRST_SIGN_OFF_TIME = Date.UTC(2026, 8, 12, 7, 30);
const SIGN_OFF_INTERVAL_MS = 20 * 60 * 1000;

/** Appends a passed record of the device's current serial and settings. */
export const signOffDevice = (projectData, device) =>
  addRecord(projectData, {
    serial: device.serial,
    configSnapshot: pickConfig(device),
    testResults: {gateOpen: true, gateClose: true, lock: true},
    technician: 'Sample technician',
    note: '',
    signedAt: new Date(
      FIRST_SIGN_OFF_TIME +
        projectData.commissioning.length * SIGN_OFF_INTERVAL_MS,
    ).toISOString(),
    deviceConfigId: device.id,
    model: MODEL,
    firmwareVersion: '2.3.1',
    appVersion: APP_VERSION,
  });

const addDevices = (projectData, devices) =>
  devices.reduce(
    (result, fields) => addDevice(result, {model: MODEL, ...fields}),
    projectData,
  );

/** @param {Object[]} slaves Their fields; addresses count from 1. */
const addNetwork = (projectData, master, slaves) => {
  const withMaster = addDevices(projectData, [{role: 'master', ...master}]);
  const masterId = withMaster.devices.at(-1).id;
  return addDevices(
    withMaster,
    slaves.map((slave, index) => ({
      role: 'slave',
      masterId,
      nodeAddress: index + 1,
      ...slave,
    })),
  );
};

/**
 * The plan of the simulator's sample site. "Outfeed gate" is for the
 * factory-new lock. "Service hatch" is not linked yet, and differs from its
 * lock only in the release delay: 500 against 1000 ms.
 */
export const createSampleSiteProject = () =>
  addDevices(
    addNetwork(
      createProject({
        name: 'Line 3',
        site: 'Assembly hall B',
        notes: 'Shutdown on Saturday',
      }),
      {name: 'Main gate', serial: MASTER_SERIAL, releaseDelayMs: 500},
      [
        {name: 'Robot cell', serial: FIRST_SLAVE_SERIAL},
        {name: 'Infeed gate', serial: SECOND_SLAVE_SERIAL},
        {name: 'Outfeed gate'},
      ],
    ),
    [{name: 'Service hatch', releaseDelayMs: 500}],
  );

/** A master and 16 slaves: 11 signed off, and the others in every open state. */
export const createFullLineProject = () => {
  const createLink = number => ({
    serial: `SL2502${String(number).padStart(2, '0')}`,
    syncState: 'synced',
  });
  const slaves = Array.from({length: 16}, (_, index) => ({
    name: `Press gate ${index + 1}`,
    releaseDelayMs: 2000,
    ...(index < 14 && createLink(index + 1)),
    ...(index === 11 && {syncState: 'unsynced'}),
  }));
  const plan = addNetwork(
    createProject({name: 'Press shop', site: 'Plant 2'}),
    {name: 'Operator door', ...createLink(0)},
    slaves,
  );
  const changedSinceTest = {...plan.devices[11], releaseDelayMs: 1500};
  return [...plan.devices.slice(0, 11), changedSinceTest].reduce(
    signOffDevice,
    plan,
  );
};

/** Linked devices in networks of 17, for benchmarks and long lists. */
export const createLargeProject = (deviceCount, name = 'Body shop') => {
  const devices = Array.from({length: deviceCount}, (_, index) => ({
    name: `Gate ${index + 1}`,
    serial: `SL${260001 + index}`,
  }));
  let projectData = createProject({name, site: 'Werk Süd'});
  for (let index = 0; index < deviceCount; index += 17) {
    const [master, ...slaves] = devices.slice(index, index + 17);
    projectData = addNetwork(projectData, master, slaves);
  }
  return projectData;
};

const createNewerFileText = () =>
  JSON.stringify({
    ...toProjectDocument(createSampleSiteProject()),
    schemaVersion: SCHEMA_VERSION + 1,
  });

export const SAMPLE_PROJECT_FILES = [
  {
    name: 'Line 3.json',
    description:
      'The simulated site. Service hatch is planned with 500 ms; its lock has 1000 ms.',
    createBytes: () => strToU8(formatProjectFile(createSampleSiteProject())),
  },
  {
    name: 'Press shop.json',
    description: 'A master and 16 slaves, with 11 of the 17 signed off.',
    createBytes: () => strToU8(formatProjectFile(createFullLineProject())),
  },
  {
    name: 'Newer format.json',
    description: 'Has a newer schemaVersion, so the import is rejected.',
    createBytes: () => strToU8(createNewerFileText()),
  },
];
