import {
  openTestStep,
  signOffDevice,
} from '../../src/redux/commissioning/wizardThunks';
import {operateGate, SAMPLE_WAIT_MS} from '../support/lockActions';
import {advanceTimers} from '../support/virtualTime';
import {
  buildLinkedProject,
  startCommissioningStore,
} from './commissioningSupport';

export const SIGN_OFF_FIELDS = {
  technician: 'Sample technician',
  note: 'Realigned',
};

export const startTestStep = async (
  projectData = buildLinkedProject(),
  serial,
) => {
  const context = await startCommissioningStore([projectData], serial);
  context.store.dispatch(openTestStep());
  await advanceTimers(SAMPLE_WAIT_MS);
  return {
    ...context,
    signOff: () => context.runThunk(signOffDevice(SIGN_OFF_FIELDS)),
    getRecords: () => context.getProject().commissioning,
  };
};

export const passTest = async (...args) => {
  const context = await startTestStep(...args);
  await operateGate(context.lock);
  return context;
};
