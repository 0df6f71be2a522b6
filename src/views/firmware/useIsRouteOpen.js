import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Whether the stack holds a route. Unlike useNavigationState, it works outside a screen. */
export const useIsRouteOpen = routeName => {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    onChange => container.addListener('state', onChange),
    [container],
  );

  return useSyncExternalStore(
    subscribe,
    () =>
      container.isReady() &&
      container.getRootState().routes.some(({name}) => name === routeName),
  );
};
