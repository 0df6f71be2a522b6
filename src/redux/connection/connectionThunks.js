import {serializeError} from '../../domain/appError';
import {
  attemptFailed,
  attemptStarted,
  promptClosed,
  selectPrompt,
} from './connectionSlice';

// These are plain thunks because createAsyncThunk would copy the PIN into its
// actions.

const IDENTIFY_DURATION_S = 10;

const trackAttempt = runAttempt => async dispatch => {
  dispatch(attemptStarted());
  try {
    await runAttempt();
    return null;
  } catch (cause) {
    const error = serializeError(cause);
    dispatch(
      error.code === 'connectCancelled' ? promptClosed() : attemptFailed(error),
    );
    return error;
  }
};

/** Starts a session. Resolves with null, or with a SerializedError. */
export const connectDevice =
  ({serial, pin}) =>
  (dispatch, _getState, {session}) =>
    dispatch(trackAttempt(() => session.connect({serial, pin})));

/** Answers the open prompt. Resolves with null, or with a SerializedError. */
export const submitPin =
  pin =>
  async (dispatch, getState, {session}) => {
    const {serial, isReconnect, isPending} = selectPrompt(getState());
    // A double tap must not spend two PIN attempts.
    if (isPending) {
      return {code: 'connectCancelled', params: {}};
    }
    return dispatch(
      isReconnect
        ? trackAttempt(() => session.reconnectWithPin(pin))
        : connectDevice({serial, pin}),
    );
  };

/** Closes the prompt and cancels its attempt. */
export const cancelPrompt =
  () =>
  (dispatch, getState, {session}) => {
    const prompt = selectPrompt(getState());
    if (prompt?.isPending && prompt.isReconnect) {
      session.cancelPinAttempt();
    } else if (prompt?.isPending) {
      session.disconnect();
    }
    dispatch(promptClosed());
  };

/** Ends the session. Returns false, and does nothing, during an update. */
export const disconnectDevice =
  () =>
  (_dispatch, _getState, {session}) =>
    session.disconnect();

/** Starts the three retries again after "Connection lost", or asks for the PIN. */
export const reconnectDevice =
  () =>
  (_dispatch, _getState, {session}) =>
    session.resumeReconnecting();

/** Makes the lock blink its LED. Resolves with null, or with a SerializedError. */
export const identifyDevice =
  () =>
  (_dispatch, _getState, {session}) =>
    session
      .request('identifyDevice', {durationS: IDENTIFY_DURATION_S})
      .then(() => null, serializeError);
