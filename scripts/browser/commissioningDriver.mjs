/** Calls a method of a simulated lock in the preview. */
export const callLock = (app, serial, method, ...args) =>
  app.evaluatePreview(
    ({site}, call) => {
      site.getLock(call.serial)[call.method](...call.args);
    },
    {serial, method, args},
  );

/**
 * Answers the three prompts of the functional test at the simulated gate.
 *
 * @param {(prompt: string) => Promise} [onPrompt] Runs while each is on screen.
 */
export const operateGate = async (app, serial, onPrompt = async () => {}) => {
  await app.waitForText('Open the gate');
  await onPrompt('open');
  await callLock(app, serial, 'setLockInput', false);
  await callLock(app, serial, 'setGate', 'open');
  await app.waitForText('Now close the gate');
  await onPrompt('close');
  await callLock(app, serial, 'setGate', 'closed');
  await app.waitForText('Now lock the gate');
  await onPrompt('lock');
  await callLock(app, serial, 'setLockInput', true);
  await app.waitForText('Test passed');
};
