import { Platform } from 'react-native';

// Babel inlines this variable, but Jest does not transform expo-router, which reads it.
process.env.EXPO_OS = Platform.OS;

// React's development build captures a stack trace for each element. Jest raises Node's default
// limit of 10 frames to 100, which slows every render.
Error.stackTraceLimit = 10;

// The preset's `jest.fn(Date.now)` records each call, and React calls it for each component.
performance.now = Date.now;
