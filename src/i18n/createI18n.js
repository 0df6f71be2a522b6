import {createInstance} from 'i18next';

import {deBundles} from './de/bundles';
import {enBundles} from './en/bundles';
import {formatByteCountIn, formatNumberIn} from './intlFormats';

const BUNDLES = {en: enBundles, de: deBundles};

/**
 * Translations can use `{{value, number}}` and `{{value, bytes}}`. Values are
 * not escaped: React Native draws plain text, and the HTML report escapes.
 *
 * @param {keyof BUNDLES} language
 */
export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {},
    interpolation: {escapeValue: false},
  });
  BUNDLES[language].forEach(bundle =>
    i18n.addResourceBundle(language, 'translation', bundle, true),
  );
  const {formatter} = i18n.services;
  formatter.add('number', value => formatNumberIn(language, value));
  formatter.add('bytes', value => formatByteCountIn(language, value));
  return i18n;
};
