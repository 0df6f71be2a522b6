import {createBleDeviceLink} from '../src/adapters/bleDeviceLink';

/** The shipped DeviceLink over the fake BleManager of `site`. */
export const createFakeDeviceLink = site =>
  createBleDeviceLink({createBleManager: site.createBleManager});
