// Long enough to feel through gloves. iOS always vibrates for about this long.
const VIBRATION_DURATION_MS = 400;

export const createVibration = Vibration => ({
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
});
