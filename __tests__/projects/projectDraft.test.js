import {signOffDevice} from '../../dev/sampleProjects';
import {
  addDevice,
  findDevice,
  getLinkFields,
  moveDevice,
  setNodeAddress,
  updateDevice,
} from '../../src/domain/projectEdits';
import {
  selectDraft,
  selectHasDraftEdits,
} from '../../src/redux/projects/draftSlice';
import {
  editDraft,
  openDraft,
  saveDraft,
} from '../../src/redux/projects/draftThunks';
import {selectProject} from '../../src/redux/projects/projectsSlice';
import {saveProject} from '../../src/redux/projects/projectThunks';
import {buildNetworkProject} from '../support/projectBuilders';
import {startStore} from '../support/testStore';

const openSavedProject = async () => {
  const {store} = await startStore();
  const projectData = buildNetworkProject();
  await store.dispatch(saveProject(projectData));
  store.dispatch(openDraft(projectData.project.id));
  const getSaved = () =>
    selectProject(store.getState(), projectData.project.id);
  return {store, getSaved};
};

const setDelay = releaseDelayMs => draft =>
  updateDevice(draft, 'A', {releaseDelayMs});

test('an edit leaves the saved project unchanged', async () => {
  const {store, getSaved} = await openSavedProject();

  store.dispatch(editDraft(setDelay(500)));

  expect(findDevice(getSaved(), 'A').releaseDelayMs).toBe(0);
});

test('a saved offline edit makes the device unsynced', async () => {
  const {store, getSaved} = await openSavedProject();

  await store.dispatch(saveDraft(setDelay(500)));

  expect(findDevice(getSaved(), 'A').syncState).toBe('unsynced');
});

test('reordering keeps a device synced', async () => {
  const {store, getSaved} = await openSavedProject();

  await store.dispatch(saveDraft(draft => moveDevice(draft, 'A', 1)));

  expect(findDevice(getSaved(), 'A').syncState).toBe('synced');
});

test('an edit that was undone leaves nothing to save', async () => {
  const {store} = await openSavedProject();

  store.dispatch(editDraft(setDelay(500)));
  store.dispatch(editDraft(setDelay(0)));

  expect(selectHasDraftEdits(store.getState())).toBe(false);
});

test('a saved draft has no edits left', async () => {
  const {store} = await openSavedProject();
  store.dispatch(editDraft(draft => addDevice(draft, {name: 'New'})));

  await store.dispatch(saveDraft(setDelay(500)));

  expect(selectHasDraftEdits(store.getState())).toBe(false);
});

test('a rejected save drops only its last edit', async () => {
  const {store} = await openSavedProject();
  store.dispatch(editDraft(setDelay(500)));
  const draftBeforeSave = selectDraft(store.getState());

  await store.dispatch(saveDraft(draft => setNodeAddress(draft, 'B', 1)));

  expect(selectDraft(store.getState())).toEqual(draftBeforeSave);
});

test('saving keeps a record, a link and a device that were added meanwhile', async () => {
  const {store, getSaved} = await openSavedProject();
  store.dispatch(editDraft(setDelay(500)));
  const signed = signOffDevice(getSaved(), findDevice(getSaved(), 'A'));
  const linked = updateDevice(signed, 'B', {serial: 'SL000002'});
  await store.dispatch(saveProject(addDevice(linked, {name: 'Found'})));

  await store.dispatch(saveDraft());

  expect(getSaved()).toMatchObject({
    commissioning: [{deviceConfigId: 'A'}],
    devices: [
      {name: 'Main'},
      {name: 'A', releaseDelayMs: 500},
      {name: 'B', serial: 'SL000002'},
      {name: 'Hatch'},
      {name: 'Found'},
    ],
  });
});

test.each([
  ['wider', {minVoltageV: 10, maxVoltageV: 36}, 11],
  ['narrower', {minVoltageV: 22, maxVoltageV: 26}, 20.4],
])(
  'a device linked to a lock with a %s range can be saved',
  async (_width, voltageRange, underVoltageV) => {
    const {store, getSaved} = await openSavedProject();
    const deviceInfo = {serial: 'SL000002', model: 'SL-700', ...voltageRange};

    const {status} = await store.dispatch(
      saveProject(
        updateDevice(getSaved(), 'B', {
          ...getLinkFields(deviceInfo),
          underVoltageV,
        }),
      ),
    );

    expect(status).toBe('stored');
  },
);
