import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Wagalong',
  slug: 'wagalong-preview',
  scheme: 'wagalong',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
