// Jest runs `*.test.tsx`, once for each phone platform. Vitest runs `*.test.ts`.
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

/** These are published as CommonJS, so they need no transform. */
const PRECOMPILED_PATTERNS = [
  '/node_modules/.+/lib/commonjs/',
  '/node_modules/expo/virtual/streams',
  '/node_modules/expo-router/build/(?!testing-library)',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

// Workers inherit the variable. Expected times of day are in UTC.
process.env.TZ = 'UTC';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/screens/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/configureGlobals.ts'],
    // React reads these for each element, and a global is slow to read in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    // Metro bundles these packages from source. Their CommonJS builds break worklet closures and
    // give each entry point its own gesture registry.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index.ts`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@gorhom|@shopify|p-timeout))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
      ...PRECOMPILED_PATTERNS,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  testTimeout: 30_000,
};
