import {listMasters} from './topology';

/**
 * Groups the slaves by master in one pass. Both keep their list order.
 *
 * @returns {{master: Object, slaves: Object[]}[]}
 */
export const listNetworks = devices => {
  const networksByMasterId = new Map(
    listMasters(devices).map(master => [master.id, {master, slaves: []}]),
  );
  for (const device of devices) {
    networksByMasterId.get(device.masterId)?.slaves.push(device);
  }
  return [...networksByMasterId.values()];
};
