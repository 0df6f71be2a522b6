/** Test control: `setActive(isActive)` moves the app to the foreground or background. */
export const createMemoryAppState = () => {
  const listeners = new Set();

  return {
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive: isActive => {
      [...listeners].forEach(listener => listener(isActive));
    },
  };
};
