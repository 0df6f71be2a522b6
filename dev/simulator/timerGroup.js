/** Timeouts that are cancelled together, for example when a link closes. */
export const createTimerGroup = () => {
  const timerIds = new Set();

  /** @returns {() => void} Cancels this timeout. */
  const schedule = (delayMs, callback) => {
    const timerId = setTimeout(() => {
      timerIds.delete(timerId);
      callback();
    }, delayMs);
    timerIds.add(timerId);
    return () => {
      timerIds.delete(timerId);
      clearTimeout(timerId);
    };
  };

  const scheduleRepeatedly = (intervalMs, callback) =>
    schedule(intervalMs, () => {
      scheduleRepeatedly(intervalMs, callback);
      callback();
    });

  const cancelAll = () => {
    timerIds.forEach(timerId => clearTimeout(timerId));
    timerIds.clear();
  };

  return {schedule, scheduleRepeatedly, cancelAll};
};
