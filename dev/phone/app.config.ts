// Expo compiles only this file; the hook compiles the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../../app.config';

const config: ExpoConfig = {
  ...releaseConfig,
  name: 'Pacenote Dev',
  // The route types are generated in the repository's root, which has the app/ directory.
  experiments: { typedRoutes: false },
  ios: {
    ...releaseConfig.ios,
    infoPlist: {
      ...releaseConfig.ios?.infoPlist,
      // The dev servers use HTTP on a LAN address. Android's debug manifest already allows that.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
};

export default config;
