import {render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import Dialog from '../../src/views/components/Dialog';
import DialogProvider from '../../src/views/components/DialogProvider';
import {DIALOG_DISMISS_MS} from '../../src/views/components/dialogContext';
import {advanceTime} from '../support/renderedTime';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

const createDialogs = (...titles) => (
  <SafeAreaInsetsContext value={INSETS}>
    <DialogProvider>
      {titles.map(title => (
        <Dialog key={title} title={title} />
      ))}
    </DialogProvider>
  </SafeAreaInsetsContext>
);

const listShownTitles = () =>
  screen.queryAllByRole('heading').map(heading => heading.props.children);

test('on iOS a dialog waits until the previous one is dismissed', async () => {
  render(createDialogs('First'));

  screen.rerender(createDialogs('Second'));

  expect(listShownTitles()).toEqual([]);
  await advanceTime(DIALOG_DISMISS_MS);
  expect(listShownTitles()).toEqual(['Second']);
});

test('of two open dialogs only the newer one is presented', async () => {
  render(createDialogs('First'));

  screen.rerender(createDialogs('First', 'Second'));
  await advanceTime(DIALOG_DISMISS_MS);

  expect(listShownTitles()).toEqual(['Second']);
});

test('a covered dialog returns when the newer one closes', async () => {
  render(createDialogs('First', 'Second'));

  screen.rerender(createDialogs('First'));
  await advanceTime(DIALOG_DISMISS_MS);

  expect(listShownTitles()).toEqual(['First']);
});
