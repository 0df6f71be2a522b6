import {RECONNECT_INTERVAL_MS} from '../../domain/connection';
import {RESULT_UNKNOWN_CODE} from '../../domain/firmwareJob';
import {getBootOutcome} from '../../domain/firmwareRules';
import {getSteadyTime} from '../../domain/steadyClock';
import {getRemainingMs, runBeforeDeadline, waitForRetry} from './deadlines';
import {UpdateError} from './updateErrors';

const RESULT_TIMEOUT_MS = 120 * 1000;
const POLL_INTERVAL_MS = 1000;
const FINAL_OUTCOMES = ['installed', 'reverted', 'notInstalled'];

const createUnknownResultError = () =>
  new UpdateError(RESULT_UNKNOWN_CODE, 'no final bootState after reboot', {
    timeoutMs: RESULT_TIMEOUT_MS,
  });

/**
 * Reconnects and polls until the device has confirmed an image.
 *
 * @param {boolean} isLinkUsable False after a Reboot request, which ends the
 *   link whether or not the phone has noticed yet.
 * @returns {Promise<'installed'|'reverted'|'notInstalled'>}
 */
export const waitForBootOutcome = async (
  {session, job, reporter},
  isLinkUsable,
) => {
  const deadline = {
    deadlineAt: getSteadyTime() + RESULT_TIMEOUT_MS,
    createError: createUnknownResultError,
  };
  let canPoll = isLinkUsable;

  while (getRemainingMs(deadline) > 0) {
    reporter.reportActivity({
      phase: 'rebooting',
      activity: canPoll ? 'selfTest' : 'restarting',
    });
    await waitForRetry(
      canPoll ? POLL_INTERVAL_MS : RECONNECT_INTERVAL_MS,
      deadline,
    );
    try {
      const deviceInfo = await runBeforeDeadline(deadline, () =>
        canPoll ? session.request('readDeviceInfo') : session.reconnect(),
      );
      const outcome = getBootOutcome(job, deviceInfo);
      if (FINAL_OUTCOMES.includes(outcome)) {
        return outcome;
      }
      canPoll = true;
    } catch {
      canPoll = false;
    }
  }
  throw createUnknownResultError();
};
