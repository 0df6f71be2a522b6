import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {openGateWithStuckOutput} from '../support/lockActions';
import {renderConnectedApp} from '../support/renderApp';
import {advanceTime, waitForText} from '../support/renderedTime';
import {press} from '../support/userActions';

const STUCK_OUTPUT_TITLE = 'Safety output did not switch off';

test('the notice names an active error and leads to Diagnostics', async () => {
  await renderConnectedApp({prepareLock: lock => lock.setFault('E104')});

  await press(/Gate did not lock/);

  expect(screen.getByRole('tab', {name: 'Active (1)'})).toBeSelected();
});

test('the notice says why the output of a healthy lock is off', async () => {
  await renderConnectedApp({serial: STANDALONE_SERIAL});

  expect(screen.getByText('Output is off: Lock is in standby')).toBeVisible();
});

test('a wear warning does not hide why the output is off', async () => {
  const {lock} = await renderConnectedApp({
    prepareLock: simulatedLock => simulatedLock.setFault('W205'),
  });

  lock.setSafetyInput('tripped');

  expect(
    await waitForText('Output is off: Safety input is tripped'),
  ).toBeVisible();
});

test.each([
  ['the Dashboard', null],
  ['the Electrical Path', 'Electrical path'],
  ['Diagnostics', /^Diagnostics/],
])(
  '%s reports an output that stays ON with the gate open',
  async (_screenName, linkName) => {
    const {lock} = await renderConnectedApp({
      prepareLock: simulatedLock => simulatedLock.setFault('W205'),
    });
    if (linkName) {
      await press(linkName);
    }

    openGateWithStuckOutput(lock);
    await advanceTime(1600);

    expect(screen.getByText(STUCK_OUTPUT_TITLE)).toBeVisible();
  },
);

test('a screen reader announces that the output has switched on', async () => {
  const {lock} = await renderConnectedApp({serial: STANDALONE_SERIAL});

  lock.setLockInput(true);
  await advanceTime(400);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Safety output: ON', {queue: true});
});
