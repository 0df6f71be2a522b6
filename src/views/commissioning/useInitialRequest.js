import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsLinkUp} from '../../redux/connection/connectionSlice';

/**
 * Sends a request on mount, and after each reconnect until it has succeeded.
 *
 * @param {Function} createThunk Its thunk resolves with null or a SerializedError.
 */
export const useInitialRequest = createThunk => {
  const dispatch = useDispatch();
  const isLinkUp = useSelector(selectIsLinkUp);
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const [isPending, setIsPending] = useState(isLinkUp);
  const [error, setError] = useState(null);

  const sendRequest = useCallback(async () => {
    setIsPending(true);
    setError(null);
    const requestError = await dispatch(createThunk());
    setError(requestError);
    setHasSucceeded(previous => previous || requestError === null);
    setIsPending(false);
  }, [createThunk, dispatch]);

  useEffect(() => {
    if (isLinkUp && !hasSucceeded) {
      sendRequest();
    }
  }, [hasSucceeded, isLinkUp, sendRequest]);

  return {hasSucceeded, isPending, error, sendRequest};
};
