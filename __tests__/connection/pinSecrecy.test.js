import {combineSlices, configureStore} from '@reduxjs/toolkit';

import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {isValidPin} from '../../src/domain/connection';
import {
  connectionSlice,
  promptOpened,
} from '../../src/redux/connection/connectionSlice';
import {submitPin} from '../../src/redux/connection/connectionThunks';
import {initializeConnection} from '../../src/redux/connection/initializeConnection';
import {scanSlice} from '../../src/redux/connection/scanSlice';
import {telemetrySlice} from '../../src/redux/connection/telemetrySlice';
import {createTestSession} from '../support/testSession';
import {advanceTimers, advanceUntilSettled} from '../support/virtualTime';

const WRONG_PIN = '13579135';
const NEW_PIN = '86428642';

/** A store with an open PIN prompt that logs every action. */
const createLoggingStore = () => {
  const {lock, deviceLink, session} = createTestSession({
    serial: STANDALONE_SERIAL,
  });
  const actions = [];
  const logAction = () => next => action => {
    actions.push(action);
    return next(action);
  };
  const extraArgument = {...createMemoryAdapters(), deviceLink, session};
  const store = configureStore({
    reducer: combineSlices(connectionSlice, scanSlice, telemetrySlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument}}).concat(logAction),
  });
  store.dispatch(initializeConnection());
  store.dispatch(promptOpened({serial: lock.serial, name: null}));
  return {lock, store, actions};
};

test('no PIN enters an action or the state across connects and reconnects', async () => {
  const {lock, store, actions} = createLoggingStore();
  const firstPin = lock.pin;

  await advanceUntilSettled(store.dispatch(submitPin(WRONG_PIN)));
  await advanceUntilSettled(store.dispatch(submitPin(firstPin)));
  lock.update({pin: NEW_PIN});
  lock.dropLink();
  await advanceTimers(3000);
  await advanceUntilSettled(store.dispatch(submitPin(NEW_PIN)));

  expect(lock.isAuthenticated()).toBe(true);
  expect(JSON.stringify([actions, store.getState()])).not.toMatch(
    new RegExp([WRONG_PIN, firstPin, NEW_PIN].join('|')),
  );
});

test('submitting twice spends one PIN attempt', async () => {
  const {lock, store} = createLoggingStore();

  store.dispatch(submitPin(WRONG_PIN));
  await advanceTimers(450);
  store.dispatch(submitPin(WRONG_PIN));
  await advanceTimers(3000);

  expect(lock.getReceivedPins()).toHaveLength(1);
});

test.each([
  ['0000', true],
  ['12345678', true],
  ['123', false],
  ['123456789', false],
  ['12a4', false],
])('isValidPin(%s) is %s', (pin, expected) => {
  expect(isValidPin(pin)).toBe(expected);
});
