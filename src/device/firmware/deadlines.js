/** @typedef {{deadlineAt: number, createError: () => Error}} Deadline */

/**
 * Runs `operation` unless the deadline has passed, and stops waiting for it
 * when it does. The timestamp is checked as well as a timer, because timers
 * stand still while the app is suspended.
 *
 * @param {Deadline} deadline
 * @param {() => Promise} operation
 */
export const runBeforeDeadline = ({deadlineAt, createError}, operation) =>
  new Promise((resolve, reject) => {
    const remainingMs = deadlineAt - Date.now();
    if (remainingMs <= 0) {
      reject(createError());
      return;
    }
    const timer = setTimeout(() => reject(createError()), remainingMs);
    operation()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });

/** Waits for `delayMs`, or until the deadline if that comes first. */
export const waitForRetry = (delayMs, {deadlineAt}) =>
  new Promise(resolve =>
    setTimeout(resolve, Math.min(delayMs, deadlineAt - Date.now())),
  );
