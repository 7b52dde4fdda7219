// Jest runs `*.test.tsx`, once for each phone platform. Vitest runs `*.test.ts`.
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/screens/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/screens/limitStackTraces.ts'],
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
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  testTimeout: 30_000,
};
