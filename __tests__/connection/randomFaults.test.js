import fc from 'fast-check';

import {connectTestSession} from '../support/testSession';
import {advanceTimers} from '../support/virtualTime';

const RUN_OPTIONS = {seed: 20270111, numRuns: 150};

const ignoreRejection = promise => promise.catch(() => {});

const OPERATIONS = {
  dropLink: ({lock}) => lock.dropLink(),
  leaveRange: ({lock}) => lock.setInRange(false),
  enterRange: ({lock}) => lock.setInRange(true),
  powerCycle: ({lock}) => lock.powerCycle(),
  changePin: ({lock}) => lock.update({pin: '5555'}),
  turnBluetoothOff: ({site}) => site.phone.setAdapterState('PoweredOff'),
  turnBluetoothOn: ({site}) => site.phone.setAdapterState('PoweredOn'),
  pressReconnect: ({session}) => session.resumeReconnecting(),
  beginUpdate: ({session}) => session.beginUpdate(),
  endUpdate: ({session}) => session.endUpdate(),
  reconnectForUpdate: ({session}) => ignoreRejection(session.reconnect()),
  sendRequest: ({session}) => ignoreRejection(session.request('readConfig')),
};

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.oneof(fc.nat(600), fc.nat(4000)),
  ),
  {maxLength: 25, size: 'max'},
);

/** Checks `assertInvariant` after each of many random sequences of faults. */
const checkSequences = assertInvariant =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      jest.clearAllTimers();
      const context = await connectTestSession();
      for (const [name, delayMs] of steps) {
        OPERATIONS[name](context);
        await advanceTimers(delayMs);
      }
      await assertInvariant(context);
    }),
    RUN_OPTIONS,
  );

test('automatic reconnects never spend more than one PIN attempt', () =>
  checkSequences(({lock}) => {
    expect(lock.state.remainingAttemptCount).toBeGreaterThanOrEqual(2);
  }));

test('the session comes to rest connected or lost, in agreement with the lock', () =>
  checkSequences(async ({lock, session, getState}) => {
    session.endUpdate();

    await advanceTimers(45000);

    expect(getState().status).toBe(
      lock.isAuthenticated() ? 'connected' : 'lost',
    );
  }));

test('disconnecting leaves no connection, monitor or timer', () =>
  checkSequences(async ({site, lock, session}) => {
    session.endUpdate();

    session.disconnect();
    lock.dispose();
    await advanceTimers(0);

    expect(site.getOpenResourceCounts()).toMatchObject({
      connections: 0,
      monitors: 0,
    });
    expect(jest.getTimerCount()).toBe(0);
  }));
