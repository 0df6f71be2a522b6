import {MASTER_SERIAL} from '../../dev/simulator/sampleSite';
import {connectToLock, renderApp} from '../support/renderApp';

/** Renders the app on the Dashboard of a sample lock, after `prepareLock(lock)`. */
export const renderConnectedApp = async ({
  serial = MASTER_SERIAL,
  prepareLock,
} = {}) => {
  const app = await renderApp();
  const lock = app.site.getLock(serial);
  prepareLock?.(lock);
  await connectToLock(lock);
  return {...app, lock};
};
