// For tests without a screen. Rendered tests use renderedTime.js.

// Longer than the slowest firmware job.
const DEFAULT_TIMEOUT_MS = 60 * 60 * 1000;

export const advanceTimers = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Fires one timer after the other until `isMet` returns true. */
export const advanceUntil = async (isMet, timeoutMs = DEFAULT_TIMEOUT_MS) => {
  const deadline = Date.now() + timeoutMs;
  await advanceTimers(0);
  while (!isMet()) {
    if (Date.now() > deadline || jest.getTimerCount() === 0) {
      throw new Error(`condition not met: ${isMet} timeoutMs=${timeoutMs}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
};

/** Advances virtual time until `promise` settles, and settles like it. */
export const advanceUntilSettled = async (promise, timeoutMs) => {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await advanceUntil(() => isSettled, timeoutMs);
  return promise;
};
