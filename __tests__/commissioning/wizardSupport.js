import {
  openTestStep,
  signOffDevice,
} from '../../src/redux/commissioning/wizardThunks';
import {advance} from '../connection/sessionSupport';
import {
  buildLinkedProject,
  operateGate,
  SAMPLE_WAIT_MS,
  startConnectedStore,
} from './commissioningSupport';

export const SIGN_OFF_FIELDS = {
  technician: 'Sample technician',
  note: 'Realigned',
};

export const startTestStep = async (
  projectData = buildLinkedProject(),
  serial,
) => {
  const context = await startConnectedStore([projectData], serial);
  context.store.dispatch(openTestStep());
  await advance(SAMPLE_WAIT_MS);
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
