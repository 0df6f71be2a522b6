import {getSteadyTime} from '../../domain/steadyClock';

/**
 * @typedef {Object} Deadline
 * @property {number} deadlineAt On the steady clock.
 * @property {() => Error} createError
 */

export const getRemainingMs = ({deadlineAt}) => deadlineAt - getSteadyTime();

/**
 * Runs `operation` unless the deadline has passed, and stops waiting for it
 * when it does. The timestamp is checked as well as a timer, because timers
 * stand still while the app is suspended.
 *
 * @param {Deadline} deadline
 * @param {() => Promise} operation
 */
export const runBeforeDeadline = (deadline, operation) =>
  new Promise((resolve, reject) => {
    const remainingMs = getRemainingMs(deadline);
    if (remainingMs <= 0) {
      reject(deadline.createError());
      return;
    }
    const timer = setTimeout(() => reject(deadline.createError()), remainingMs);
    operation()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });

/** Waits for `delayMs`, or until the deadline if that comes first. */
export const waitForRetry = (delayMs, deadline) =>
  new Promise(resolve =>
    setTimeout(resolve, Math.min(delayMs, getRemainingMs(deadline))),
  );
