import {useEffect, useReducer} from 'react';

const TICK_INTERVAL_MS = 250;

const hasTimedState = ({state}) =>
  (state.transfer !== null &&
    Date.now() - state.transfer.lastActivityAt < 2 * TICK_INTERVAL_MS) ||
  [state.identifyEndsAt, state.lockoutEndsAt, state.linkDownEndsAt].some(
    endsAt => endsAt !== null && Date.now() < endsAt + TICK_INTERVAL_MS,
  );

/** Re-renders when `site` changes, and while a countdown or a transfer runs. */
export const useSiteChanges = site => {
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    const unsubscribe = site.subscribe(forceRender);
    const timer = setInterval(() => {
      if (site.locks.some(hasTimedState)) {
        forceRender();
      }
    }, TICK_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [site]);
};
