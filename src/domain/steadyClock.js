let latestTime = 0;
let correctionMs = 0;

/**
 * Milliseconds for measuring durations. Unlike `Date.now()` it never goes back
 * when the phone's clock is set, and unlike `performance.now()` it keeps running
 * while the phone sleeps. Its values must not be stored or shown.
 */
export const getSteadyTime = () => {
  const wallTime = Date.now();
  correctionMs = Math.max(correctionMs, latestTime - wallTime);
  latestTime = wallTime + correctionMs;
  return latestTime;
};
