import {createContext} from 'react';

/** A ref in which an Input reports itself to the nearest FormScrollView. */
export const FocusedInputContext = createContext(null);
