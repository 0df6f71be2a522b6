import {createContext} from 'react';

/** The banners that every Screen shows under its app bar. */
export const AppBannersContext = createContext(null);
