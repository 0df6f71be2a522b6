/**
 * async-storage's interface over a Map. Test controls:
 * - `entries` maps each key to its stored string.
 * - `failsReads` and `failsWrites` make those operations reject while true.
 */
export const createMemoryKeyValueStore = () => {
  const entries = new Map();

  const assertReadable = () => {
    if (store.failsReads) {
      throw new Error('simulated storage read failure: failsReads=true');
    }
  };

  const assertWritable = () => {
    if (store.failsWrites) {
      throw new Error('simulated storage write failure: failsWrites=true');
    }
  };

  const store = {
    entries,
    failsReads: false,
    failsWrites: false,

    getItem: async key => {
      assertReadable();
      return entries.get(key) ?? null;
    },
    getMany: async keys => {
      assertReadable();
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    getAllKeys: async () => {
      assertReadable();
      return [...entries.keys()];
    },
    setItem: async (key, value) => {
      assertWritable();
      entries.set(key, value);
    },
    setMany: async values => {
      assertWritable();
      Object.entries(values).forEach(([key, value]) => entries.set(key, value));
    },
    removeItem: async key => {
      assertWritable();
      entries.delete(key);
    },
    removeMany: async keys => {
      assertWritable();
      keys.forEach(key => entries.delete(key));
    },
    clear: async () => {
      assertWritable();
      entries.clear();
    },
  };
  return store;
};
