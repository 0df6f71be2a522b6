/* eslint-env browser */
import {createMemoryAdapters} from '../createMemoryAdapters';
import {createBrowserAppState} from './browserAppState';
import {createBrowserFiles} from './browserFiles';
import {createBrowserKeyValueStore} from './browserKeyValueStore';
import {createBrowserShare} from './browserShare';

/**
 * Every adapter except `deviceLink`, for the preview. Capabilities without a
 * useful browser equivalent keep their in-memory stand-in.
 *
 * @param {Object} options
 * @param {{permission: string}} options.phone The simulator's phone.
 * @param {(purpose: string) => Promise<File|null>} options.chooseFile
 */
export const createBrowserAdapters = ({phone, chooseFile}) => ({
  ...createMemoryAdapters({phone}),
  appState: createBrowserAppState(),
  files: createBrowserFiles(chooseFile),
  keyValueStore: createBrowserKeyValueStore(),
  locale: {getLanguageTags: () => [...navigator.languages]},
  share: createBrowserShare(),
});
