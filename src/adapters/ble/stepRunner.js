import {AppError} from '../../domain/appError';
import {convertBleError} from './bleErrors';

const DEFAULT_TIMEOUT_MS = 3000;

/** Gives each native call of one connection a timeout and a way to abort it. */
export const createStepRunner = () => {
  const abortHandlers = new Set();
  let abortError = null;

  /**
   * @param {string} step Names the call in the timeout error.
   * @param {() => Promise} startCall Not called after `abort`.
   * @returns {Promise} Rejects with an AppError.
   */
  const runStep = async (
    step,
    startCall,
    {timeoutMs = DEFAULT_TIMEOUT_MS, timeoutCode = 'connectFailed'} = {},
  ) => {
    if (abortError) {
      throw abortError;
    }
    let rejectStep;
    const interruption = new Promise((_resolve, reject) => {
      rejectStep = reject;
    });
    const timer = setTimeout(
      () =>
        rejectStep(
          new AppError(timeoutCode, 'step timeout', {step, timeoutMs}),
        ),
      timeoutMs,
    );
    abortHandlers.add(rejectStep);
    try {
      return await Promise.race([interruption, startCall()]);
    } catch (error) {
      throw convertBleError(error, 'connectFailed');
    } finally {
      clearTimeout(timer);
      abortHandlers.delete(rejectStep);
    }
  };

  const abort = error => {
    abortError = error;
    abortHandlers.forEach(rejectStep => rejectStep(error));
  };

  return {runStep, abort};
};
