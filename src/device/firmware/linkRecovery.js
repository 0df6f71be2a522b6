import {RECONNECT_INTERVAL_MS} from '../../domain/connection';
import {RESUME_WINDOW_MS} from '../../domain/firmwareJob';
import {getSteadyTime} from '../../domain/steadyClock';
import {getRemainingMs, runBeforeDeadline, waitForRetry} from './deadlines';
import {UpdateError} from './updateErrors';

const MAX_START_COUNT = 10;

const createExpiryError = () =>
  new UpdateError('firmwareResumeExpired', 'link not restored in time', {
    timeoutMs: RESUME_WINDOW_MS,
  });

/**
 * Reconnects for one job, within the two limits that make every job end: five
 * minutes from a lost link to a successful Start, and ten Starts without a new
 * highest offset.
 */
export const createLinkRecovery = ({session, reporter}) => {
  let deadline = null;
  let highestOffset = 0;
  let startCount = 0;

  // The window opens when the device was last heard, not when the loss is
  // noticed: a suspended app notices it minutes later.
  let lastHeardAt = getSteadyTime();
  const unsubscribe = session.on('telemetry', () => {
    lastHeardAt = getSteadyTime();
  });

  /** @returns {Promise<Object>} Device info. */
  const reconnect = async () => {
    deadline ??= {
      deadlineAt: lastHeardAt + RESUME_WINDOW_MS,
      createError: createExpiryError,
    };
    while (getRemainingMs(deadline) > 0) {
      reporter.reportActivity({
        activity: 'paused',
        deadlineAt: Date.now() + getRemainingMs(deadline),
      });
      await waitForRetry(RECONNECT_INTERVAL_MS, deadline);
      const deviceInfo = await runBeforeDeadline(
        deadline,
        session.reconnect,
      ).catch(() => null);
      if (deviceInfo) {
        return deviceInfo;
      }
    }
    throw createExpiryError();
  };

  const runBeforeExpiry = operation =>
    deadline ? runBeforeDeadline(deadline, operation) : operation();

  /** @param {() => Promise} sendStart The link counts as restored if it succeeds. */
  const runStart = async sendStart => {
    if (startCount >= MAX_START_COUNT) {
      throw new UpdateError('firmwareNoProgress', 'no new highest offset', {
        startCount,
        highestOffset,
      });
    }
    startCount += 1;
    const response = await runBeforeExpiry(sendStart);
    deadline = null;
    return response;
  };

  const recordOffset = offset => {
    // A device that is busy with its flash may send no telemetry. An offset
    // that arrives after the window was queued while the app was suspended.
    const now = getSteadyTime();
    if (now - lastHeardAt < RESUME_WINDOW_MS) {
      lastHeardAt = now;
    }
    if (offset > highestOffset) {
      highestOffset = offset;
      startCount = 0;
    }
  };

  return {
    reconnect,
    runBeforeExpiry,
    runStart,
    recordOffset,
    dispose: unsubscribe,
  };
};
