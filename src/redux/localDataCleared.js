import {createAction} from '@reduxjs/toolkit';

/** Every stored key and file is gone; slices that mirror storage reset. */
export const localDataCleared = createAction('app/localDataCleared');
