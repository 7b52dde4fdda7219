import { describe } from '@jest/globals';
import { Platform } from 'react-native';

/** Defines tests in only one of the two Jest projects. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
