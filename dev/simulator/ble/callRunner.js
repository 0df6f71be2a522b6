import {appendToLog} from '../boundedLog';
import {createTimerGroup} from '../timerGroup';
import {createBleError} from './bleError';

/**
 * The boundary between the app and the native stack. It records calls, applies
 * the phone's call interceptors and goes silent when the app's process ends.
 */
export const createCallRunner = phone => {
  const timers = createTimerGroup();
  let isTerminated = false;

  const executeCall = async (call, execute) => {
    if (call.name !== 'writeWithoutResponse') {
      appendToLog(phone.calls, call);
    }
    const rule = phone.findCallRule(call);
    if (rule?.action === 'reject') {
      throw createBleError(rule.error.errorCode, rule.error);
    }
    if (rule?.action === 'hang') {
      await new Promise(() => {});
    }
    if (rule?.action === 'delay') {
      await new Promise(resolve => timers.schedule(rule.delayMs, resolve));
    }
    return execute();
  };

  const runCall = (call, execute) =>
    new Promise((resolve, reject) => {
      if (!isTerminated) {
        executeCall(call, execute).then(
          value => !isTerminated && resolve(value),
          error => !isTerminated && reject(error),
        );
      }
    });

  /** Native events never arrive within the call that causes them. */
  const emitLater = callback => {
    Promise.resolve().then(() => !isTerminated && callback());
  };

  const terminate = () => {
    isTerminated = true;
    timers.cancelAll();
  };

  return {runCall, emitLater, terminate};
};
