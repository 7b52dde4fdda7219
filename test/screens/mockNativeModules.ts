// Jest setup for the UI libraries whose native module does not exist under Node.
import { jest } from '@jest/globals';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// expo-router's test library installs this mock. The default mock breaks the bottom sheet, and a
// spread of the actual module would load each of its lazy exports.
jest.mock('react-native-reanimated/mock', () =>
  Object.create(jest.requireActual<object>('react-native-reanimated'), {
    measure: { value: () => ({ pageX: 0 }) },
  }),
);
