import {STATUS} from '../../../src/protocol/constants';
import {createTimerGroup} from '../timerGroup';

const IN_PROGRESS_INTERVAL_MS = 900;

/**
 * @typedef {{status: number, fields?: Object}} Response
 * @typedef {{durationMs: number, finish: () => Result}} SlowOperation
 * @typedef {Response|SlowOperation} Result
 */

/**
 * Executes requests in order. A running operation outlives its connection.
 *
 * @param {(request: Object, send: Function) => Result} executeRequest
 */
export const createRequestQueue = (state, executeRequest) => {
  const timers = createTimerGroup();
  let entries = [];

  const respond = ({request, send}, {status, fields}) =>
    send({name: request.name, requestId: request.requestId, status, fields});

  const sendInProgress = () =>
    entries.forEach(entry => respond(entry, {status: STATUS.inProgress}));

  const handleResult = result => {
    if (result.finish && result.durationMs === 0) {
      handleResult(result.finish());
    } else if (result.finish) {
      timers.scheduleRepeatedly(IN_PROGRESS_INTERVAL_MS, sendInProgress);
      timers.schedule(result.durationMs, () => {
        timers.cancelAll();
        handleResult(result.finish());
      });
      sendInProgress();
    } else if (entries.length > 0) {
      const entry = entries.shift();
      respond(entry, result);
      startNextRequest();
    }
  };

  const startNextRequest = () => {
    if (entries.length > 0) {
      const {request, send} = entries[0];
      handleResult({
        durationMs: state.behavior.requestDelaysMs[request.name] ?? 0,
        finish: () => executeRequest(request, send),
      });
    }
  };

  const enqueueRequest = (request, send) => {
    entries.push({request, send});
    if (entries.length === 1) {
      startNextRequest();
    }
  };

  const dropWaitingRequests = () => {
    entries = entries.slice(0, 1);
  };

  const abort = () => {
    timers.cancelAll();
    entries = [];
  };

  return {enqueueRequest, dropWaitingRequests, abort};
};
