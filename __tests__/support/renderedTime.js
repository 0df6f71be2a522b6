import {act, screen} from '@testing-library/react-native';

// React renders once at the end of each act(), so time advances in steps.
const TIME_STEP_MS = 200;
const MAX_STEP_COUNT = 25;

/** Longer than a screen transition or a change of dialog. */
export const SETTLE_MS = 600;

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

/** Applies a change to the simulated site, and renders the next second. */
export const changeSite = async applyChange => {
  await act(async () => {
    applyChange();
  });
  await advanceTime(1000);
};
