import {useState} from 'react';
import {useDispatch} from 'react-redux';

/** For thunks that resolve to a SerializedError or null: holds the last result. */
export const useThunkError = () => {
  const dispatch = useDispatch();
  const [error, setError] = useState(null);

  return {
    error,
    runThunk: async thunk => setError(await dispatch(thunk)),
    showError: setError,
    clearError: () => setError(null),
  };
};
