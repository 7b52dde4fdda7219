const { relative } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Outermost first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['app', 'src/registerApp.tsx', 'src/AppRoutes.tsx'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks', 'src/contexts'],
  ['src/services'],
  ['src/stores'],
  ['src/domain'],
  ['src/utils'],
  ['src/config', 'src/i18n', 'src/theme'],
  ['src/types'],
];
const DOMAIN_LAYER_INDEX = LAYERS.findIndex((layer) => layer.includes('src/domain'));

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

/** Forbids `target` every part of src/ but `allowedPaths`, so a new directory must join a layer. */
function createZone(target, allowedPaths) {
  const except = allowedPaths.filter((path) => path !== 'app').map((path) => relative('src', path));
  return { target, from: 'src', except };
}

const importZones = [
  ...LAYERS.map((layer, index) => createZone(layer, LAYERS.slice(index).flat())),
  // Only an entry point imports an adapter.
  createZone('src/adapters', ['src/adapters', ...LAYERS.slice(DOMAIN_LAYER_INDEX).flat()]),
  { target: 'src', from: 'app' },
  { target: ['contract', 'server'], from: ['app', 'src'] },
  { target: ['index.ts', 'app', 'src', 'contract', 'server'], from: ['dev', 'test', 'bench'] },
  { target: ['index.ts', 'app', 'src', 'contract'], from: 'server' },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '**/expo-env.d.ts', 'coverage', 'data', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: {
      parserOptions: { project: 'tsconfig.eslint.json' },
    },
    settings: {
      // TypeScript checks what packages export, and parsing them slows import/no-cycle.
      'import/ignore': ['node_modules'],
      // Expo's list adds 28 platform suffixes, which no file here has, to every resolution.
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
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
      curly: ['error', 'multi-line'],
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
      'import/no-cycle': 'error',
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
