// Each layer may import only the layers after it.
const LAYERS = [
  'screens',
  'components',
  'context',
  'redux',
  'services',
  'domain',
  'models',
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**'],
  message: 'Shipped code must not import from dev/, test/ or scripts/.',
};

const PHONE_ONLY_IMPORTS = {
  group: [
    '**/device/**',
    '@react-native-async-storage/async-storage',
    '@react-native-camera-roll/camera-roll',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'react-native-config',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-iap',
    'react-native-localize',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only services/device/ may import a phone-only module.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*', '@reduxjs/*'],
  message: 'domain/, models/ and server/ must not import React libraries.',
};

const restrictLayersAbove = layer => ({
  group: LAYERS.slice(0, LAYERS.indexOf(layer))
    .concat('server')
    .map(name => `**/${name}/**`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
});

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [DEVELOPMENT_IMPORTS, ...patterns]},
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'BinaryExpression[left.property.name="OS"][right.value="web"]',
        message: 'Shipped code must not branch on the browser preview.',
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    restrictImports(['./index.js'], []),
    restrictImports(
      ['./App.tsx', 'navigation/**', 'utils/**', 'assets/**'],
      [PHONE_ONLY_IMPORTS],
    ),
    ...['screens', 'components', 'context', 'redux', 'services'].map(layer =>
      restrictImports(
        [`${layer}/**`],
        [restrictLayersAbove(layer), PHONE_ONLY_IMPORTS],
      ),
    ),
    restrictImports(['services/device/**'], [restrictLayersAbove('services')]),
    ...['domain', 'models'].map(layer =>
      restrictImports(
        [`${layer}/**`],
        [restrictLayersAbove(layer), REACT_IMPORTS],
      ),
    ),
    restrictImports(['server/**'], [REACT_IMPORTS]),
  ],
};
