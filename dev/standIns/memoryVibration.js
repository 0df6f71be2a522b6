/** Test control: `vibrationCount` counts the calls to `vibrate`. */
export const createMemoryVibration = () => {
  const vibration = {
    vibrationCount: 0,
    vibrate: () => {
      vibration.vibrationCount += 1;
    },
  };
  return vibration;
};
