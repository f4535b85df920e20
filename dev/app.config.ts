// Expo compiles only this file by itself, and not the TypeScript that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';

export default function createDevelopmentConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return {
    ...createAppConfig(projectRoot),
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/favicon.png' },
    // The routes belong to the root project.
    experiments: { typedRoutes: false },
  };
}
