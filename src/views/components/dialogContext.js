import {createContext} from 'react';
import {Platform} from 'react-native';

/**
 * iOS drops a modal, share sheet or picker that is presented while another
 * modal is still being dismissed.
 */
export const DIALOG_DISMISS_MS = Platform.OS === 'ios' ? 150 : 0;

export const DialogContext = createContext(null);
