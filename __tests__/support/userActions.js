import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {strToU8} from 'fflate';
import {Modal} from 'react-native';

import {advanceTime, SETTLE_MS, waitForText, waitUntil} from './renderedTime';

// Returning the handler's promise to act() would wait for timers that are stopped.
const fireAndFlush = (element, eventName, ...data) =>
  act(async () => {
    fireEvent(element, eventName, ...data);
  });

/** Queries only what a finger can reach: the open dialog, if there is one. */
const getTopLayer = () => {
  const dialog = screen.UNSAFE_queryByType(Modal);
  return dialog ? within(dialog) : screen;
};

/** Presses a control, then lets transitions and dialogs finish. */
export const press = async (name, role = 'button') => {
  const control = getTopLayer().getByRole(role, {name});
  await fireAndFlush(control, 'press');
  await advanceTime(SETTLE_MS);
};

/** Replaces a field's text and leaves the field. */
export const fill = async (label, text) => {
  const input = getTopLayer()
    .getAllByLabelText(label)
    .find(element => element.type === 'TextInput');
  await fireAndFlush(input, 'changeText', text);
  await fireAndFlush(input, 'blur');
};

/** Goes from Scan to the Dashboard of `lock`. */
export const connectFromScan = async lock => {
  const rowName = new RegExp(lock.serial);
  await waitUntil(() => screen.queryByRole('button', {name: rowName}));
  await press(rowName);
  await fill('Device PIN', lock.pin);
  await press('Connect');
  await waitForText('Connected');
  await advanceTime(SETTLE_MS);
};

/** Goes from Projects to the Dashboard of `lock`. */
export const connectToLock = async lock => {
  await press('Connect device');
  await connectFromScan(lock);
};

/** Imports a project file that contains `text`, from Projects. */
export const importText = async ({files}, text) => {
  files.queuePickedFile({name: 'project.json', bytes: strToU8(text)});
  await press('Import');
};
