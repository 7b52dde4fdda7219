// Jest set-up for the UI libraries whose native half does not exist under Node.
import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// expo-router's test library installs this mock. The stock one breaks the bottom sheet.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual<object>('react-native-reanimated'),
  __esModule: true,
  measure: () => ({ pageX: 0 }),
}));
