import {STATUS} from '../../src/protocol/constants';
import {advanceTimers} from './virtualTime';

/** Three telemetry periods, so that at least two samples arrive. */
export const SAMPLE_WAIT_MS = 600;

/** Opens, closes and locks the gate. `wait` lets telemetry report each. */
export const operateGate = async (lock, wait = advanceTimers) => {
  await wait(SAMPLE_WAIT_MS);
  lock.setLockInput(false);
  lock.setGate('open');
  await wait(SAMPLE_WAIT_MS);
  lock.setGate('closed');
  await wait(SAMPLE_WAIT_MS);
  lock.setLockInput(true);
  await wait(SAMPLE_WAIT_MS);
};

export const openGateWithStuckOutput = lock => {
  lock.setBehavior({isOutputStuckOn: true});
  lock.setGate('open');
};

/** Makes the lock answer each request `requestName` with a storage failure. */
export const refuseRequests = (lock, requestName) =>
  lock.setBehavior({forcedStatuses: {[requestName]: STATUS.storageFailure}});

export const addInfoEvents = (lock, eventCount) => {
  for (let index = 0; index < eventCount; index += 1) {
    lock.addEvent({code: 'I301'});
  }
};

/** Applies `rule` to the next event frame that the lock sends. */
export const interceptEventFrame = (lock, rule) =>
  lock.interceptFrames({
    direction: 'toPhone',
    name: 'event',
    count: 1,
    ...rule,
  });
