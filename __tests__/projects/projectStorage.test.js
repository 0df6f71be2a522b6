import {signOffDevice} from '../../dev/sampleProjects';
import {MASTER_PIN, MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {updateDetails, updateDevice} from '../../src/domain/projectEdits';
import {deviceInfoRead} from '../../src/redux/connection/connectionSlice';
import {connectDevice} from '../../src/redux/connection/connectionThunks';
import {selectKnownDevices} from '../../src/redux/projects/knownDevicesSlice';
import {
  selectProjectNames,
  selectProjectNamesBySerial,
  selectHasLoadFailed,
  selectProjects,
  selectUnreadableProjects,
  selectUnstoredProjects,
} from '../../src/redux/projects/projectsSlice';
import {
  deleteProject,
  duplicateProject,
  saveProject,
} from '../../src/redux/projects/projectThunks';
import {
  loadStoredData,
  retryFailedWrites,
} from '../../src/redux/projects/storageThunks';
import {clearLocalData} from '../../src/redux/settings/clearLocalData';
import storedData from '../fixtures/storedData.v1.json';
import {buildNetworkProject} from '../support/projectBuilders';
import {startStore} from '../support/testStore';
import {advanceTimers} from '../support/virtualTime';

const DEVICE_INFO = {
  serial: MASTER_SERIAL,
  model: 'SL-600',
  firmwareVersion: '2.4.0',
};

const getStateAfterRestart = async adapters =>
  (await startStore({adapters})).store.getState();

const WRITE_DELAY_MS = 1000;

const delayNextWrite = keyValueStore => {
  const {setItem} = keyValueStore;
  jest
    .spyOn(keyValueStore, 'setItem')
    .mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, WRITE_DELAY_MS));
      await setItem(...args);
    });
};

const startWithSavedProject = async () => {
  const app = await startStore();
  const projectData = buildNetworkProject();
  await app.store.dispatch(saveProject(projectData));
  const {keyValueStore} = app.adapters;
  const projectId = projectData.project.id;
  const key = `project:${projectId}`;
  return {...app, keyValueStore, projectData, projectId, key};
};

test('the schemaVersion 1 stored-data fixture opens with every value', async () => {
  const adapters = createMemoryAdapters();
  await adapters.keyValueStore.setMany(storedData);
  const [{id}] = JSON.parse(storedData.projectIndex);

  const state = await getStateAfterRestart(adapters);

  expect({schemaVersion: 1, ...selectProjects(state)[0]}).toEqual(
    JSON.parse(storedData[`project:${id}`]),
  );
  expect(selectKnownDevices(state).SL240101.firmwareVersion).toBe('2.3.1');
});

test('an invalid project is rejected and changes nothing', async () => {
  const {store, projectData} = await startWithSavedProject();

  const result = await store.dispatch(
    saveProject(updateDevice(projectData, 'B', {nodeAddress: 1})),
  );

  expect(result.status).toBe('rejected');
  expect(selectProjects(store.getState())).toEqual([projectData]);
});

test('the size limit counts UTF-8 bytes', async () => {
  const {store, projectData} = await startWithSavedProject();
  const oversized = signOffDevice(projectData, projectData.devices[1]);
  oversized.commissioning[0].note = 'ü'.repeat(750000);

  const {error} = await store.dispatch(saveProject(oversized));

  expect(error.code).toBe('projectSizeLimit');
});

test('after a failed write the project stays in memory, marked as not stored', async () => {
  const {store, adapters} = await startStore();
  const projectData = buildNetworkProject();
  adapters.keyValueStore.failsWrites = true;

  const result = await store.dispatch(saveProject(projectData));

  expect(result.status).toBe('notStored');
  expect(selectUnstoredProjects(store.getState())).toEqual([projectData]);
});

test('a retry stores the project and the known device whose writes failed', async () => {
  const {store, adapters} = await startStore();
  adapters.keyValueStore.failsWrites = true;
  store.dispatch(deviceInfoRead(DEVICE_INFO));
  await store.dispatch(saveProject(buildNetworkProject()));
  adapters.keyValueStore.failsWrites = false;

  await store.dispatch(retryFailedWrites());

  const state = await getStateAfterRestart(adapters);
  expect(selectProjectNames(state)).toEqual(['Line 3']);
  expect(selectKnownDevices(state)).toHaveProperty(MASTER_SERIAL);
});

test('a reload keeps changes that are not stored yet', async () => {
  const {store, keyValueStore, projectData} = await startWithSavedProject();
  keyValueStore.failsWrites = true;
  await store.dispatch(saveProject(updateDetails(projectData, {name: 'New'})));

  await store.dispatch(loadStoredData());

  expect(selectProjectNames(store.getState())).toEqual(['New']);
});

test('a slow write does not bring a project back after all data is cleared', async () => {
  const {store, keyValueStore, projectData} = await startWithSavedProject();
  delayNextWrite(keyValueStore);
  store.dispatch(saveProject(projectData));

  store.dispatch(clearLocalData());
  await advanceTimers(WRITE_DELAY_MS);

  expect([...keyValueStore.entries.keys()]).toEqual([]);
});

test('a slow write does not overwrite a later save', async () => {
  const {store, adapters, keyValueStore, projectData} =
    await startWithSavedProject();
  delayNextWrite(keyValueStore);

  store.dispatch(saveProject(updateDetails(projectData, {name: 'First'})));
  store.dispatch(saveProject(updateDetails(projectData, {name: 'Second'})));
  await advanceTimers(WRITE_DELAY_MS);

  expect(selectProjectNames(await getStateAfterRestart(adapters))).toEqual([
    'Second',
  ]);
});

test.each([
  ['was not written before a crash', '[]'],
  ['is damaged', '[{"id'],
])('a project is found although the index %s', async (_state, indexText) => {
  const {adapters, keyValueStore} = await startWithSavedProject();
  keyValueStore.entries.set('projectIndex', indexText);

  const state = await getStateAfterRestart(adapters);

  expect(selectProjectNames(state)).toEqual(['Line 3']);
});

test.each([
  ['damaged', '{"schemaVersion": 1, "pro'],
  ['newerVersion', '{"schemaVersion": 2}'],
])('a %s project is listed by name beside the others', async (reason, text) => {
  const {store, adapters, keyValueStore, projectId, key} =
    await startWithSavedProject();
  await store.dispatch(duplicateProject(projectId));
  keyValueStore.entries.set(key, text);

  const state = await getStateAfterRestart(adapters);

  expect(selectProjectNames(state)).toEqual(['Line 3 (2)']);
  expect(selectUnreadableProjects(state)).toEqual([
    {id: projectId, name: 'Line 3', reason},
  ]);
});

test('a read that fails for one key does not hide the other projects', async () => {
  const {store, adapters, keyValueStore, projectId, key} =
    await startWithSavedProject();
  await store.dispatch(duplicateProject(projectId));
  const {getItem} = keyValueStore;
  keyValueStore.getItem = name =>
    name === key ? Promise.reject(new Error('row too big')) : getItem(name);

  const state = await getStateAfterRestart(adapters);

  expect(selectProjectNames(state)).toEqual(['Line 3 (2)']);
});

test('saving another project leaves an unreadable one as it is', async () => {
  const {adapters, keyValueStore, key} = await startWithSavedProject();
  keyValueStore.entries.set(key, 'damaged');
  const {store} = await startStore({adapters});

  await store.dispatch(saveProject(buildNetworkProject()));

  expect(keyValueStore.entries.get(key)).toBe('damaged');
});

test('unreadable storage is a failed load, not an empty list', async () => {
  const {adapters, keyValueStore} = await startWithSavedProject();
  keyValueStore.failsReads = true;

  const state = await getStateAfterRestart(adapters);

  expect(selectHasLoadFailed(state)).toBe(true);
});

test('deleting a project removes its key and its index entry', async () => {
  const {store, keyValueStore, projectId} = await startWithSavedProject();

  await store.dispatch(deleteProject(projectId));

  expect([...keyValueStore.entries]).toEqual([['projectIndex', '[]']]);
});

test('a project stays listed if it cannot be deleted', async () => {
  const {store, keyValueStore, projectId} = await startWithSavedProject();
  keyValueStore.failsWrites = true;

  await expect(store.dispatch(deleteProject(projectId))).rejects.toMatchObject({
    code: 'projectDeleteFailed',
  });
  expect(selectProjectNames(store.getState())).toEqual(['Line 3']);
});

test('a serial lists every project that links it', async () => {
  const {store, projectData} = await startWithSavedProject();
  await store.dispatch(
    saveProject(updateDetails(projectData, {id: 'other', name: 'Line 4'})),
  );

  expect(selectProjectNamesBySerial(store.getState())).toEqual({
    SL000001: ['Line 3', 'Line 4'],
  });
});

test('a connected lock is known after a restart', async () => {
  const {store, adapters} = await startStore();
  store.dispatch(connectDevice({serial: MASTER_SERIAL, pin: MASTER_PIN}));
  await advanceTimers(3000);

  const state = await getStateAfterRestart(adapters);

  expect(selectKnownDevices(state)[MASTER_SERIAL]).toEqual({
    serial: MASTER_SERIAL,
    model: 'SL-600',
    firmwareVersion: '2.3.1',
    lastSeenAt: expect.stringMatching(/^2027-01-11T/),
    lastRssi: expect.any(Number),
  });
});

test('new device info updates the last seen firmware', async () => {
  const {store} = await startStore();

  store.dispatch(deviceInfoRead(DEVICE_INFO));

  expect(selectKnownDevices(store.getState())[MASTER_SERIAL]).toMatchObject(
    DEVICE_INFO,
  );
});
