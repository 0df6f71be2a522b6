import {wizardClosed} from '../../src/redux/commissioning/commissioningSlice';
import {openTestStep} from '../../src/redux/commissioning/wizardThunks';
import {setUpUpdate} from '../firmware/updateSupport';
import {advanceTimers} from '../support/virtualTime';

test('leaving the functional test during an update keeps the screen awake', async () => {
  const app = await setUpUpdate();
  app.store.dispatch(openTestStep());
  await app.start();
  await app.advanceToPercent(10);

  app.store.dispatch(wizardClosed());
  await advanceTimers(0);

  expect(app.adapters.keepAwake.isActive).toBe(true);
});
