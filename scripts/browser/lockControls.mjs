const SCROLL_TIMEOUT_MS = 60000;

/** Returns a function that calls a method of the simulated lock `serial`. */
export const createLockCaller =
  (app, serial) =>
  (method, ...args) =>
    app.evaluatePreview(
      ({site}, call) => {
        site.getLock(call.serial)[call.method](...call.args);
      },
      {serial, method, args},
    );

export const updatePhone = (app, changes) =>
  app.evaluatePreview(({site}, values) => site.phone.update(values), changes);

/** Scrolls the list labelled `label` until `isDone()` resolves true. */
export const scrollListUntil = async (app, label, isDone) => {
  const deadline = Date.now() + SCROLL_TIMEOUT_MS;
  await app.getByLabel(label).hover();
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(
        `scroll timeout: label=${label} timeoutMs=${SCROLL_TIMEOUT_MS}`,
      );
    }
    await app.page.mouse.wheel(0, 1500);
    await app.page.waitForTimeout(100);
  }
};
