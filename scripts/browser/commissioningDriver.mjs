import {createLockCaller} from './lockControls.mjs';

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
