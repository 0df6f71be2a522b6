import {findDifferingFields} from './deviceConfig';
import {setDevices} from './projectEdits';

const indexById = devices =>
  new Map(devices.map(device => [device.id, device]));

// `voltageRange` is an object, and validation returns a copy of it.
const isValueEqual = (first, second) =>
  first === second || JSON.stringify(first) === JSON.stringify(second);

const pickChangedFields = (base, edited) =>
  Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => !isValueEqual(value, base[field]),
    ),
  );

const isEntryEqual = (base, edited) =>
  base === edited || Object.keys(pickChangedFields(base, edited)).length === 0;

/** An edit that was undone by hand does not count. */
export const hasEdits = (base, draft) =>
  !isEntryEqual(base.project, draft.project) ||
  base.devices.length !== draft.devices.length ||
  base.devices.some(
    (device, index) => !isEntryEqual(device, draft.devices[index]),
  );

/**
 * A device whose settings differ from the saved ones is `unsynced`; with the
 * edit undone it has its saved `syncState` again.
 */
export const deriveSyncStates = (base, draft) => {
  const baseDevices = indexById(base.devices);
  const deriveSyncState = device => {
    const baseDevice = baseDevices.get(device.id);
    if (baseDevice === device || baseDevice?.serial !== device.serial) {
      return device;
    }
    const isEdited = findDifferingFields(baseDevice, device).length > 0;
    const syncState = isEdited ? 'unsynced' : baseDevice.syncState;
    return syncState === device.syncState ? device : {...device, syncState};
  };
  return {...draft, devices: draft.devices.map(deriveSyncState)};
};

/**
 * Three-way merge: applies the edits from `base` to `draft` on top of `saved`,
 * so that records, links and devices that were saved meanwhile are kept.
 */
export const rebaseDraft = (base, draft, saved) => {
  const baseDevices = indexById(base.devices);
  const draftDevices = indexById(draft.devices);
  const savedDevices = indexById(saved.devices);

  const mergedDevices = draft.devices.map(device =>
    baseDevices.has(device.id) && savedDevices.has(device.id)
      ? {
          ...savedDevices.get(device.id),
          ...pickChangedFields(baseDevices.get(device.id), device),
        }
      : device,
  );
  const addedDevices = saved.devices.filter(
    device => !baseDevices.has(device.id) && !draftDevices.has(device.id),
  );
  const project = {
    ...saved.project,
    ...pickChangedFields(base.project, draft.project),
  };
  return deriveSyncStates(
    saved,
    setDevices({...saved, project}, [...mergedDevices, ...addedDevices]),
  );
};
