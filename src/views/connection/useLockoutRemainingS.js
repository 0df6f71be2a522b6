import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {selectLockoutEndTime} from '../../redux/connection/connectionSlice';

/** Whole seconds until the lock accepts a PIN again; 0 without a lockout. */
export const useLockoutRemainingS = serial => {
  const endTime = useSelector(state => selectLockoutEndTime(state, serial));
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);
  const remainingMs = Math.max((endTime ?? 0) - Date.now(), 0);

  useEffect(() => {
    if (remainingMs > 0) {
      const timer = setTimeout(rerender, remainingMs % 1000 || 1000);
      return () => clearTimeout(timer);
    }
  });

  return Math.ceil(remainingMs / 1000);
};
