const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the top down. A layer imports only from itself and the layers below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'contexts'],
  ['stores', 'services'],
  ['repositories'],
  ['i18n', 'constants'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  // The generated API types define the records of every layer.
  except: ['./api/schema.d.ts'],
}));

const productionZone = {
  target: ['./index.ts', './src'],
  from: ['./bench', './dev', './e2e', './test'],
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'coverage',
    'ios',
    'playwright-report',
    'server',
    'src/services/api/schema.d.ts',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [productionZone, ...layerZones] }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react-native*', 'expo*'] }],
    },
  },
]);
