const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/. Each may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'database',
  'sources',
  'analysis',
  'utils',
  'constants',
  'types',
];
const SHIPPED_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app has no network access.';

const networkProperties = ['globalThis', 'global', 'window'].flatMap((object) =>
  NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
);
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'formatRange' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const restrictedImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'react-native', importNames: ['Text'], message: 'Use components/common/Text.' },
  { name: 'react-native', importNames: ['Platform'], message: 'Pass it in AppDependencies.' },
];

module.exports = defineConfig([
  { ignores: ['ios', 'dist', 'coverage', '**/.expo'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    ignores: ['dev/**', 'e2e/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': ['error', ...networkProperties, ...missingHermesProperties],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      // A log line could hold a health value.
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './e2e', './scripts'] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
            })),
            {
              target: ['./App.tsx', `./src/!(sources)/**`],
              from: ['./src/sources', './modules'],
              message: 'Native adapters arrive through AppDependencies.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/analysis/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@reduxjs/*'] }],
    },
  },
]);
