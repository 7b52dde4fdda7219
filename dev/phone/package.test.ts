import { expect, it } from 'vitest';

import phoneManifest from './package.json';
import appManifest from '../../package.json';

// `expo prebuild` rewrites package.json when one of these is missing from it.
it.each(['expo', 'react', 'react-native'] as const)(
  'depends on the app’s version of %s',
  (name) => {
    expect(phoneManifest.dependencies[name]).toBe(appManifest.dependencies[name]);
  },
);
