import {isPinError, requiresUserAction} from '../../domain/connection';
import {
  selectAdapterState,
  selectConnectionError,
  selectConnectionStatus,
  selectIsLinkUp,
  selectIsLinkWeak,
  selectSerial,
} from './connectionSlice';
import {selectLiveTelemetry} from './telemetrySlice';

const selectLinkUpState = state => {
  if (selectIsLinkWeak(state)) {
    return 'weakLink';
  }
  if (selectConnectionStatus(state) === 'updating') {
    return 'updating';
  }
  return selectLiveTelemetry(state) ? 'connected' : 'noData';
};

const selectLinkDownState = state => {
  const status = selectConnectionStatus(state);
  const error = selectConnectionError(state);
  if (selectAdapterState(state) === 'off') {
    return 'bluetoothOff';
  }
  if (isPinError(error)) {
    return 'pinRequired';
  }
  if (status === 'updating' && !requiresUserAction(error)) {
    return 'updateReconnecting';
  }
  return status === 'reconnecting' ? 'reconnecting' : 'lost';
};

/** The one fact about the connection that matters most right now. */
export const selectBannerState = state => {
  if (selectSerial(state) === null) {
    return 'disconnected';
  }
  return selectIsLinkUp(state)
    ? selectLinkUpState(state)
    : selectLinkDownState(state);
};
