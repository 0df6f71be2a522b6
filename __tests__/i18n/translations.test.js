import {readFileSync, readdirSync} from 'fs';
import path from 'path';

import {createI18n} from '../../src/i18n/createI18n';
import {deBundles} from '../../src/i18n/de/bundles';
import {enBundles} from '../../src/i18n/en/bundles';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const listEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );

const enEntries = enBundles.flatMap(bundle => listEntries(bundle));
const deEntries = deBundles.flatMap(bundle => listEntries(bundle));

const listKeys = entries => entries.map(([key]) => key).sort();

const getPlaceholdersByKey = entries =>
  Object.fromEntries(
    entries.map(([key, text]) => [key, new Set(text.match(/\{\{.*?\}\}/g))]),
  );

const findInSource = pattern =>
  readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => /\.jsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .flatMap(source => [...source.matchAll(pattern)].map(match => match[1]));

test('English and German have the same keys', () => {
  expect(listKeys(deEntries)).toEqual(listKeys(enEntries));
});

test('English and German have the same placeholders for each key', () => {
  expect(getPlaceholdersByKey(deEntries)).toEqual(
    getPlaceholdersByKey(enEntries),
  );
});

test('no key is defined in two files', () => {
  const keys = listKeys(enEntries);

  expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
});

test('every literal key in the source has a translation', () => {
  const i18n = createI18n('en');

  const keys = findInSource(/\b(?:t|translate|toastShown)\(\s*'([\w.]+)'/g);

  expect(keys.length).toBeGreaterThan(0);
  expect(keys.filter(key => !i18n.exists(key, {count: 2}))).toEqual([]);
});

test('every error code in the source has a title and a message', () => {
  const i18n = createI18n('en');

  const codes = findInSource(/new AppError\(\s*'(\w+)'/g);

  expect(codes.length).toBeGreaterThan(0);
  expect(
    codes
      .flatMap(code => [`errors.${code}.title`, `errors.${code}.message`])
      .filter(key => !i18n.exists(key, {count: 2})),
  ).toEqual([]);
});

test('user text that looks like a placeholder stays text', () => {
  const {t} = createI18n('en');

  expect(
    t('errors.unexpected.message', {detail: '$t(appName) {{x}}'}),
  ).toContain('$t(appName) {{x}}');
});
