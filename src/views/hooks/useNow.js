import {useEffect, useState} from 'react';

/** Re-renders every `intervalMs` with the current time, for ages and countdowns. */
export const useNow = (intervalMs = 1000) => {
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);

  return Date.now();
};
