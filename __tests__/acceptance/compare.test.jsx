import {screen} from '@testing-library/react-native';

import {createSampleSiteProject} from '../../dev/sampleProjects';
import {STANDALONE_SERIAL} from '../../dev/simulator/sampleSite';
import {renderConnectedApp} from '../support/renderApp';
import {waitForText} from '../support/renderedTime';
import {press} from '../support/userActions';

test('acceptance 8: "Use project" on the one differing row makes the lock report 500 ms', async () => {
  const {lock} = await renderConnectedApp({
    serial: STANDALONE_SERIAL,
    projects: [createSampleSiteProject()],
    prepareLock: simulatedLock => simulatedLock.setLockInput(true),
  });
  await press('Compare & sync');
  await press(/^Service hatch, /);

  await waitForText('1 difference');
  expect(
    screen
      .getAllByRole('radio', {checked: false})
      .map(radio => radio.props.accessibilityLabel),
  ).toEqual([
    'Release delay, Use project: 500 ms',
    'Release delay, Use device: 1000 ms',
  ]);

  await press('Release delay, Use project: 500 ms', 'radio');
  await press('Apply 1 choice');

  await waitForText('Lock and project match');
  expect(lock.getConfig().releaseDelayMs).toBe(500);
  expect(
    screen.getByLabelText('Release delay: from 1000 ms to 500 ms'),
  ).toBeOnTheScreen();
});
