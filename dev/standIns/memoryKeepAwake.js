/** Test control: `isActive` is true while the screen is kept awake. */
export const createMemoryKeepAwake = () => {
  const keepAwake = {
    isActive: false,
    activate: () => {
      keepAwake.isActive = true;
    },
    deactivate: () => {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
};
