import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';

import App from '../../App';
import {createFakeDeviceLink} from '../../dev/fakeDeviceLink';
import {createSampleSite} from '../../dev/simulator/sampleSite';
import {createMemoryAdapters} from '../../dev/standIns/createMemoryAdapters';
import {createAppStore} from '../../src/redux/createAppStore';

const INITIAL_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

// React renders once at the end of each act(), so time advances in steps.
const TIME_STEP_MS = 200;
const MAX_STEP_COUNT = 25;
const SETTLE_MS = 600;

// Returning the handler's promise to act() would wait for timers that are stopped.
const fireAndFlush = (element, eventName, ...data) =>
  act(async () => {
    fireEvent(element, eventName, ...data);
  });

/** Advances virtual time, and renders what happens on the way. */
export const advanceTime = async durationMs => {
  const stepMs = Math.max(TIME_STEP_MS, Math.ceil(durationMs / MAX_STEP_COUNT));
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(stepMs, durationMs - elapsedMs)),
    );
  }
};

/** Advances virtual time until `getResult` returns a truthy value, and returns it. */
export const waitUntil = async (getResult, timeoutMs = 15000) => {
  const deadline = Date.now() + timeoutMs;
  while (!getResult() && Date.now() < deadline) {
    await advanceTime(TIME_STEP_MS);
  }
  const result = getResult();
  if (!result) {
    throw new Error(`condition not met: ${getResult} timeoutMs=${timeoutMs}`);
  }
  return result;
};

export const waitForText = (text, timeoutMs) =>
  waitUntil(() => screen.queryAllByText(text)[0], timeoutMs);

/** Queries only what a finger can reach: the open dialog, if there is one. */
const getTopLayer = () => {
  const dialog = screen.UNSAFE_queryByType(Modal);
  return dialog ? within(dialog) : screen;
};

/** Presses a control, then lets transitions and dialogs finish. */
export const press = async (name, role = 'button') => {
  const control = getTopLayer().getByRole(role, {name});
  await fireAndFlush(control, 'press');
  await advanceTime(SETTLE_MS);
};

/** Replaces a field's text and leaves the field. */
export const fill = async (label, text) => {
  const input = getTopLayer()
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
  await fireAndFlush(input, 'changeText', text);
  await fireAndFlush(input, 'blur');
};

/** Goes from Scan to the Dashboard of `lock`. */
export const connectFromScan = async lock => {
  const rowName = new RegExp(lock.serial);
  await waitUntil(() => screen.queryByRole('button', {name: rowName}));
  await press(rowName);
  await fill('Device PIN', lock.pin);
  await press('Connect');
  await waitForText('Connected');
  await advanceTime(SETTLE_MS);
};

/** Goes from Projects to the Dashboard of `lock`. */
export const connectToLock = async lock => {
  await press('Connect device');
  await connectFromScan(lock);
};

/**
 * Renders the app on a new store. `restartApp` closes it and renders it again
 * with the same locks and storage.
 */
export const renderApp = async ({
  site = createSampleSite(),
  adapters = createMemoryAdapters({phone: site.phone}),
} = {}) => {
  const store = createAppStore({
    ...adapters,
    deviceLink: createFakeDeviceLink(site),
  });
  render(<App store={store} initialMetrics={INITIAL_METRICS} />);
  await advanceTime(SETTLE_MS);

  const restartApp = () => {
    screen.unmount();
    site.closeApp();
    return renderApp({site, adapters});
  };

  return {site, adapters, store, restartApp};
};
