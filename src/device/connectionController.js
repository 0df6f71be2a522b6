import {AppError, serializeError} from '../domain/appError';
import {
  MAX_RECONNECT_ATTEMPT_COUNT,
  RECONNECT_INTERVAL_MS,
  isPinError,
  requiresUserAction,
} from '../domain/connection';
import {runConnectionSequence} from './connectionSequence';

/**
 * @typedef {Object} SessionState
 * @property {'disconnected'|'connecting'|'authenticating'|'connected'|'reconnecting'|'lost'|'updating'} status
 * @property {boolean} isLinkUp The connection order is complete and requests can be sent.
 * @property {number} reconnectAttempt 1 to 3 while reconnecting, otherwise 0.
 * @property {import('../domain/appError').SerializedError|null} error Why reconnecting stopped.
 */

/** @type {SessionState} */
const DISCONNECTED_STATE = {
  status: 'disconnected',
  isLinkUp: false,
  reconnectAttempt: 0,
  error: null,
};

const ADAPTER_ERROR_CODES = ['bluetoothOff', 'bluetoothUnauthorized'];

const isCancellation = error => error.code === 'connectCancelled';

const isRetryable = error =>
  !requiresUserAction(error) && !ADAPTER_ERROR_CODES.includes(error.code);

/**
 * The connection state machine. Every attempt starts by dropping the link and
 * cancelling the previous attempt and retry timer, so only one is ever running.
 * The PIN lives in this closure and nowhere else.
 */
export const createConnectionController = ({
  deviceLink,
  requestQueue,
  emitter,
  onConnected,
}) => {
  let state = DISCONNECTED_STATE;
  let serial = null;
  let rememberedPin = null;
  let isLinkOpen = false;
  let activeAttempt = null;
  let retryTimer = null;

  const updateState = changes => {
    state = {...state, ...changes};
    emitter.emit('state', state);
  };

  const markLinkDown = changes => {
    const wasLinkUp = state.isLinkUp;
    updateState({...changes, isLinkUp: false});
    if (wasLinkUp) {
      emitter.emit('linkDown');
    }
  };

  const dropLink = changes => {
    activeAttempt = null;
    clearTimeout(retryTimer);
    markLinkDown(changes);
    deviceLink.disconnect();
  };

  const isUpdating = () => state.status === 'updating';

  /** @param {string|null} enteredPin null uses the remembered PIN. */
  const runAttempt = async (enteredPin, stateChanges) => {
    dropLink(stateChanges);
    const attempt = {};
    activeAttempt = attempt;
    const pin = enteredPin ?? rememberedPin;
    const isReconnect = rememberedPin !== null;

    const {result, error} = await runConnectionSequence({
      deviceLink,
      requestQueue,
      serial,
      pin,
      isPinRemembered: enteredPin === null,
    }).then(
      value => ({result: value}),
      reason => ({error: reason}),
    );
    if (attempt !== activeAttempt) {
      throw new AppError('connectCancelled', 'connection attempt cancelled');
    }
    activeAttempt = null;
    if (error?.code === 'pinLockout') {
      const endTime = Date.now() + error.params.lockoutRemainingS * 1000;
      emitter.emit('lockout', {serial, endTime});
    }
    if (error || !isLinkOpen) {
      deviceLink.disconnect();
      throw error ?? new AppError('linkLost', 'link lost while connecting');
    }

    rememberedPin = pin;
    // Assigned first, so that listeners of 'connected' can send requests.
    state = {
      status: isUpdating() ? 'updating' : 'connected',
      isLinkUp: true,
      reconnectAttempt: 0,
      error: null,
    };
    onConnected({serial, ...result, isReconnect});
    emitter.emit('state', state);
    return result.deviceInfo;
  };

  const stopReconnecting = error => {
    const serializedError = serializeError(error);
    dropLink({
      status: isUpdating() ? 'updating' : 'lost',
      reconnectAttempt: 0,
      error: serializedError,
    });
    if (requiresUserAction(error)) {
      emitter.emit('userActionRequired', serializedError);
    }
  };

  const scheduleRetry = (reconnectAttempt, delayMs) => {
    retryTimer = setTimeout(() => runRetry(reconnectAttempt), delayMs);
    markLinkDown({status: 'reconnecting', reconnectAttempt, error: null});
  };

  const runRetry = async reconnectAttempt => {
    try {
      await runAttempt(null);
    } catch (error) {
      if (isCancellation(error)) {
        return;
      }
      if (
        isRetryable(error) &&
        reconnectAttempt < MAX_RECONNECT_ATTEMPT_COUNT
      ) {
        scheduleRetry(reconnectAttempt + 1, RECONNECT_INTERVAL_MS);
      } else {
        stopReconnecting(error);
      }
    }
  };

  const handleLinkState = ({adapterState, connectionState}) => {
    isLinkOpen = connectionState === 'connected';
    const isAdapterOff = adapterState === 'off';
    if (isAdapterOff && ['connected', 'reconnecting'].includes(state.status)) {
      stopReconnecting(new AppError('bluetoothOff', 'adapter powered off'));
    } else if (isLinkOpen && state.status === 'connecting') {
      updateState({status: 'authenticating'});
    } else if (!isLinkOpen && state.status === 'connected') {
      scheduleRetry(1, RECONNECT_INTERVAL_MS);
    } else if (!isLinkOpen && state.isLinkUp) {
      markLinkDown();
    }
  };

  /** @returns {boolean} false if refused because an update is running. */
  const disconnect = () => {
    if (isUpdating()) {
      return false;
    }
    const hadSession = rememberedPin !== null;
    rememberedPin = null;
    dropLink(DISCONNECTED_STATE);
    if (hadSession) {
      emitter.emit('ended');
    }
    return true;
  };

  /** Ends the current session and starts one with `device.serial`. */
  const connect = async device => {
    if (!disconnect()) {
      throw new AppError('updateInProgress', 'cannot connect during an update');
    }
    serial = device.serial;
    try {
      return await runAttempt(device.pin, {status: 'connecting'});
    } catch (error) {
      if (!isCancellation(error)) {
        updateState(DISCONNECTED_STATE);
      }
      throw error;
    }
  };

  /** The user's Reconnect. During an update it lets `reconnect` try again. */
  const resumeReconnecting = () => {
    if (isPinError(state.error)) {
      emitter.emit('userActionRequired', state.error);
    } else if (state.status === 'lost') {
      scheduleRetry(1, 0);
    } else if (isUpdating()) {
      updateState({error: null});
    }
  };

  /** One attempt with a PIN that the user entered after a PIN error. */
  const reconnectWithPin = async pin => {
    if (!isPinError(state.error)) {
      throw new AppError(
        'connectCancelled',
        'session is not waiting for a PIN',
      );
    }
    return runAttempt(pin);
  };

  const cancelPinAttempt = () => {
    if (isPinError(state.error)) {
      dropLink();
    }
  };

  /** One attempt for the firmware job. @returns {Promise<Object>} Device info. */
  const reconnect = async () => {
    if (!isUpdating()) {
      throw new AppError('linkLost', 'reconnect requires update mode');
    }
    if (requiresUserAction(state.error)) {
      const {code, params} = state.error;
      throw new AppError(code, 'waiting for the user', params);
    }
    try {
      return await runAttempt(null);
    } catch (error) {
      if (requiresUserAction(error)) {
        stopReconnecting(error);
      }
      throw error;
    }
  };

  /** Keeps a link that is up, and an attempt with the user's PIN. */
  const changeMode = status => {
    if (state.isLinkUp || isPinError(state.error)) {
      updateState({status});
    } else {
      dropLink({status, reconnectAttempt: 0});
    }
  };

  const beginUpdate = () => {
    if (rememberedPin === null) {
      throw new AppError('linkLost', 'update requires a session');
    }
    changeMode('updating');
  };

  const endUpdate = () => {
    if (isUpdating()) {
      changeMode(state.isLinkUp ? 'connected' : 'lost');
    }
  };

  return {
    handleLinkState,
    getSerial: () => serial,
    isConnected: () => state.isLinkUp,
    commands: {
      connect,
      disconnect,
      resumeReconnecting,
      reconnectWithPin,
      cancelPinAttempt,
      reconnect,
      beginUpdate,
      endUpdate,
    },
  };
};
