import {settingsSchema} from '../domain/settings';

const SETTINGS_KEY = 'settings';

export const readSettings = async keyValueStore =>
  settingsSchema.parse(
    JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}'),
  );

export const writeSettings = (keyValueStore, settings) =>
  keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
