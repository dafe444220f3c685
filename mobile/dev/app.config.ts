import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Shorecall',
  slug: 'shorecall',
  version,
  scheme: 'shorecall',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
