/** Returns a function that calls a method of the simulated lock `serial`. */
export const createLockCaller =
  (app, serial) =>
  (method, ...args) =>
    app.evaluatePreview(
      ({site}, call) => site.getLock(call.serial)[call.method](...call.args),
      {serial, method, args},
    );

export const updatePhone = (app, changes) =>
  app.evaluatePreview(({site}, values) => site.phone.update(values), changes);

/** Makes `keyValueStore[methodName]` reject from now on. */
export const failStorageCall = (app, methodName) =>
  app.evaluatePreview(({adapters}, name) => {
    adapters.keyValueStore[name] = () =>
      Promise.reject(new Error(`simulated storage failure: method=${name}`));
  }, methodName);

export const hideSimulator = app =>
  app.page.addStyleTag({content: '#simulator {display: none}'});
