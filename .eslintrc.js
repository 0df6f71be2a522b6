// Directories that each layer under src/ may import, besides itself.
const ALLOWED_IMPORTS = {
  views: ['redux', 'domain', 'i18n', 'assets'],
  redux: ['device', 'storage', 'formats', 'domain', 'i18n'],
  device: ['protocol', 'domain'],
  storage: ['domain'],
  formats: ['domain'],
  adapters: ['protocol', 'domain'],
  protocol: ['domain'],
  domain: [],
  i18n: [],
  assets: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: '.',
  except: [
    './node_modules',
    './package.json',
    ...[layer, ...allowed].map(directory => `./src/${directory}`),
  ],
}));

const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-ble-plx',
  'react-native-fs',
  'react-native-localize',
  'react-native-permissions',
  'react-native-quick-crypto',
  'react-native-share',
].map(name => ({name, message: 'Native packages are injected by index.js.'}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/errors'],
  env: {es2021: true},
  ignorePatterns: ['android/', 'ios/', 'coverage/', '!.*.js'],
  settings: {
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs', '.json']}},
  },
  rules: {
    curly: 'error',
    'no-bitwise': 'off',
    'import/no-duplicates': 'error',
    // The resolver does not read "exports" maps, so only relative paths are checked.
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {target: './App.jsx', from: './src', except: ['./views', './i18n']},
          {target: ['./App.jsx', './index.js'], from: './dev'},
          {target: './dev', from: './index.js'},
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
    },
    {
      files: ['src/**', 'App.jsx'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', {paths: NATIVE_PACKAGES}],
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'structuredClone'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Intl', property: 'PluralRules'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
          ].map(property => ({...property, message: HERMES_MESSAGE})),
        ],
      },
    },
    {
      files: ['__tests__/**', 'jest.setup.js'],
      env: {jest: true, node: true},
    },
    {
      files: ['dev/preview/**', 'e2e/**', 'scripts/**'],
      env: {browser: true, node: true},
    },
  ],
};
