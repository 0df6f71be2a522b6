import {z} from 'zod';

const KEY_PREFIX = 'knownDevice:';

const knownDeviceSchema = z.object({
  serial: z.string(),
  model: z.string(),
  firmwareVersion: z.string(),
  lastSeenAt: z.iso.datetime(),
  lastRssi: z.number().nullable(),
});

/** Skips an unreadable entry: the next connection to that lock replaces it. */
export const readKnownDevices = async keyValueStore => {
  const keys = (await keyValueStore.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const results = await Promise.allSettled(
    keys.map(async key =>
      knownDeviceSchema.parse(JSON.parse(await keyValueStore.getItem(key))),
    ),
  );
  return results.flatMap(result => result.value ?? []);
};

export const writeKnownDevice = (keyValueStore, knownDevice) =>
  keyValueStore.setItem(
    KEY_PREFIX + knownDevice.serial,
    JSON.stringify(knownDevice),
  );
