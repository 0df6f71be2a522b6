import {createSelector} from '@reduxjs/toolkit';

import {ERROR_CODES_BY_ADAPTER_STATE} from '../../domain/connection';
import {selectAdapterState, selectConnectionStatus} from './connectionSlice';
import {
  selectBluetoothPermission,
  selectHasScanTimedOut,
  selectScanError,
  selectScanResults,
} from './scanSlice';

const ERROR_CODES_BY_PERMISSION = {
  denied: 'bluetoothDenied',
  blocked: 'bluetoothUnauthorized',
  unavailable: 'bluetoothUnsupported',
};

/**
 * What the Scan screen shows. `error` is set for the view 'failed'.
 *
 * @returns {{view: 'updating'|'failed'|'pending'|'searching'|'list'|'empty', error?: Object}}
 */
export const selectScanState = createSelector(
  [
    state => selectConnectionStatus(state) === 'updating',
    selectBluetoothPermission,
    selectAdapterState,
    selectScanError,
    state => selectScanResults(state).length > 0,
    selectHasScanTimedOut,
  ],
  (isUpdating, permission, adapterState, scanError, hasRows, hasTimedOut) => {
    if (isUpdating) {
      return {view: 'updating'};
    }
    const code =
      ERROR_CODES_BY_PERMISSION[permission] ??
      ERROR_CODES_BY_ADAPTER_STATE[adapterState];
    const error = code ? {code, params: {}} : scanError;
    if (error) {
      return {view: 'failed', error};
    }
    if (permission === 'unknown' || adapterState === 'unknown') {
      return {view: 'pending'};
    }
    if (hasRows) {
      return {view: 'list'};
    }
    return {view: hasTimedOut ? 'empty' : 'searching'};
  },
);
