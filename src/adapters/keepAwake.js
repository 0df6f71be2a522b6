export const createKeepAwake = KeepAwake => ({
  activate: () => KeepAwake.activateKeepAwake(),
  deactivate: () => KeepAwake.deactivateKeepAwake(),
});
