import {createLockCaller} from './previewControls.mjs';

/**
 * Answers the three prompts of the functional test at the simulated gate.
 *
 * @param {(prompt: string) => Promise} [onPrompt] Runs while each is on screen.
 */
export const operateGate = async (app, serial, onPrompt = async () => {}) => {
  const callLock = createLockCaller(app, serial);
  await app.waitForText('Open the gate');
  await onPrompt('open');
  await callLock('setLockInput', false);
  await callLock('setGate', 'open');
  await app.waitForText('Now close the gate');
  await onPrompt('close');
  await callLock('setGate', 'closed');
  await app.waitForText('Now lock the gate');
  await onPrompt('lock');
  await callLock('setLockInput', true);
  await app.waitForText('Test passed');
};

/** Goes from Projects to the Project Editor of a new, unsaved project. */
export const createProject = async (app, name) => {
  await app.press('Create');
  await app.fill('Name', name);
};

/** Adds a device in the Project Editor, and returns there. */
export const addDevice = async (app, name, role) => {
  await app.press('Add device');
  await app.fill('Device name', name);
  await app.press(role, 'radio');
  await app.press('Save');
  await app.getByRole('button', `Actions for ${name}`).waitFor();
};

export const importSample = async (app, fileName, closeLabel = 'Close') => {
  await app.press('Import');
  await app.chooseSampleFile(fileName);
  await app.press(closeLabel);
};

/** Goes from the Dashboard to a running update to 2.4.0. */
export const installSamplePackage = async app => {
  await app.press('Update');
  await app.waitForText('Version 2.3.1 is installed');
  await app.press('Choose package');
  await app.chooseSampleFile('sl600-2.4.0.zip');
  await app.press('Install');
};
