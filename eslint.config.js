const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Outermost first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/contexts'],
  ['src/services'],
  ['src/stores'],
  ['src/domain'],
];

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-location',
  'expo-sharing',
  'expo-speech',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-maps',
];

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: LAYERS.flat(), from: 'src/adapters' },
  { target: ['index.ts', 'app', 'src', 'contract', 'server'], from: ['dev', 'test', 'bench'] },
  { target: ['index.ts', 'app', 'src', 'contract'], from: 'server' },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'coverage', 'data', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@pacenote/**', group: 'external' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // axios and fast-check document their default export.
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { paths: DEVICE_MODULES }] },
  },
  {
    files: ['src/services/**', 'src/stores/**', 'src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo', 'expo-*', '@expo*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from Clock or a parameter.' },
      ],
    },
  },
]);
