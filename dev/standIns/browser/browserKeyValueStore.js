/* eslint-env browser */

// The prefix keeps `clear` away from other data on the preview's origin.
const KEY_PREFIX = 'app:';

const readValue = key => localStorage.getItem(KEY_PREFIX + key);

const writeValue = (key, value) =>
  localStorage.setItem(KEY_PREFIX + key, value);

const removeValue = key => localStorage.removeItem(KEY_PREFIX + key);

const listKeys = () =>
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));

/** async-storage's interface over localStorage. */
export const createBrowserKeyValueStore = () => ({
  getItem: async key => readValue(key),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, readValue(key)])),
  getAllKeys: async () => listKeys(),
  setItem: async (key, value) => writeValue(key, value),
  setMany: async values =>
    Object.entries(values).forEach(([key, value]) => writeValue(key, value)),
  removeItem: async key => removeValue(key),
  removeMany: async keys => keys.forEach(removeValue),
  clear: async () => listKeys().forEach(removeValue),
});
