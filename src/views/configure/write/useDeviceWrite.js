import {useState} from 'react';
import {useDispatch} from 'react-redux';

export const WRITE_RESULT_KEY = 'writeResult';

/**
 * Runs a thunk of deviceWriteThunks.js, keeps its result and scrolls to the
 * view that is registered as WRITE_RESULT_KEY.
 *
 * @param {(key: string) => void} scrollToTarget From `useScrollTargets`.
 */
export const useDeviceWrite = scrollToTarget => {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);

  const runWrite = async writeThunk => {
    setResult(null);
    const nextResult = await dispatch(writeThunk);
    if (nextResult.status !== 'ignored') {
      setResult(nextResult);
      scrollToTarget(WRITE_RESULT_KEY);
    }
    return nextResult;
  };

  return {result, runWrite};
};
