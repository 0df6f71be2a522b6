import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {serializeError} from '../../domain/appError';

/** Runs thunks that can reject, and holds the failure for an ErrorDialog. */
export const useThunkError = () => {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  const runThunk = async thunk => {
    try {
      await dispatch(thunk);
    } catch (thunkError) {
      setError(serializeError(thunkError));
    }
  };

  return {
    error,
    runThunk,
    showError: setError,
    clearError: () => setError(null),
  };
};
