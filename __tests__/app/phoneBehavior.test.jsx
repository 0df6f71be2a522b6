import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {AccessibilityInfo, Keyboard, Platform, TextInput} from 'react-native';

import {MAX_BAR_FONT_SCALE, MAX_FONT_SCALE} from '../../src/assets/theme';
import {createI18n} from '../../src/i18n/createI18n';
import AppText from '../../src/views/components/AppText';
import Input from '../../src/views/components/Input';
import Notice from '../../src/views/components/Notice';
import {renderApp} from '../support/renderApp';
import {advanceTime} from '../support/renderedTime';
import {press} from '../support/userActions';

const renderInput = (language, props) =>
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <Input label="PIN" {...props} />
    </I18nextProvider>,
  );

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Entriegelungs\u00adverzögerung', 'normal'],
  ['Seitenwandfertigung', 'none'],
])('Android hyphenation of "%s" is %s', (text, expected) => {
  render(<AppText>{text}</AppText>);

  expect(screen.getByText(text)).toHaveProp(
    'android_hyphenationFrequency',
    expected,
  );
});

test('the toolbar of an iOS number pad is in the language of the app', () => {
  renderInput('de', {inputMode: 'numeric'});

  expect(screen.getByLabelText('PIN')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    'Fertig',
  );
});

test('on Android an input takes the focus after its dialog has', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const focus = jest.spyOn(TextInput.prototype, 'focus');

  renderInput('en', {autoFocus: true});

  expect(screen.getByLabelText('PIN')).toHaveProp('autoFocus', false);
  await advanceTime(300);
  expect(focus).toHaveBeenCalledTimes(1);
});

test('an announcement does not interrupt the previous one', () => {
  render(<Notice title="Gate is open" />);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Gate is open', {queue: true});
});

test('going back announces the title of the uncovered screen', async () => {
  await renderApp();
  await press('Settings');

  await press('Go back');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Projects', {queue: true});
});

test('opening a dialog closes the keyboard', async () => {
  await renderApp();
  await press('Settings');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await press('Clear all local data');

  expect(dismiss).toHaveBeenCalled();
});

test('text in the footer grows less than the content that scrolls', async () => {
  await renderApp();

  expect(screen.getByText('Connect device')).toHaveProp(
    'maxFontSizeMultiplier',
    MAX_BAR_FONT_SCALE,
  );
  expect(screen.getByText('Import')).toHaveProp(
    'maxFontSizeMultiplier',
    MAX_FONT_SCALE,
  );
});
