import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Pacenote',
  slug: 'pacenote-browser',
  scheme: 'pacenote',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../assets/images/logo.png' },
};

export default config;
