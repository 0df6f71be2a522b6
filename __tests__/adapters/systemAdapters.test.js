import nodeCrypto from 'node:crypto';

import {createAppState} from '../../src/adapters/appState';
import {createCrypto} from '../../src/adapters/crypto';
import {createLocale} from '../../src/adapters/locale';
import {createPortableCrypto} from '../../dev/standIns/portableCrypto';

// The digest of "abc" from FIPS 180-2.
const ABC_SHA256 =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

// react-native-quick-crypto implements Node's crypto API.
test.each([
  ['adapter', createCrypto(nodeCrypto)],
  ['stand-in', createPortableCrypto()],
])('the crypto %s hashes only the bytes of a subarray', (_, crypto) => {
  const bytes = Uint8Array.of(0x00, 0x61, 0x62, 0x63, 0x00).subarray(1, 4);

  expect(crypto.computeSha256(bytes)).toBe(ABC_SHA256);
});

test('language tags keep the order of preference', () => {
  const locale = createLocale({
    getLocales: () => [{languageTag: 'de-CH'}, {languageTag: 'en-GB'}],
  });

  expect(locale.getLanguageTags()).toEqual(['de-CH', 'en-GB']);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the app state %s reports isActive=%s', (state, expected) => {
  const AppState = {addEventListener: jest.fn()};
  const listener = jest.fn();
  createAppState(AppState).onChange(listener);
  const [[, emitChange]] = AppState.addEventListener.mock.calls;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing from the app state removes the native subscription', () => {
  const remove = jest.fn();
  const appState = createAppState({addEventListener: () => ({remove})});
  const unsubscribe = appState.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
