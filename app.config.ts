import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const IDENTIFIER = 'app.winnow.photos';
const CORAL = '#FF6A5F';
const PAGE = { light: '#FAFAF9', dark: '#1A1A19' };

const catalogSchema = z.object({ permissions: z.object({ readPhotos: z.string(), addPhotos: z.string() }) });

/** The permission prompts of iOS, by language. Android words its own. */
function readPrompts() {
  const folder = path.join(__dirname, 'src/i18n/locales');
  return Object.fromEntries(
    readdirSync(folder).map((file) => {
      const { permissions } = catalogSchema.parse(JSON.parse(readFileSync(path.join(folder, file), 'utf8')));
      const ios = {
        NSPhotoLibraryUsageDescription: permissions.readPhotos,
        NSPhotoLibraryAddUsageDescription: permissions.addPhotos,
      };
      return [path.basename(file, '.json'), { ios }];
    }),
  );
}

/** Apple's codes for why React Native, AsyncStorage and expo-file-system call these APIs. */
const REQUIRED_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
};

/** Libraries and Expo's template ask for these, and Winnow needs none of them. */
const UNWANTED_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

/** The app's config, for the Expo project in `projectRoot`. */
export function createAppConfig(projectRoot: string): ExpoConfig {
  const getAssetPath = (name: string) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  const locales = readPrompts();
  return {
    name: 'Winnow',
    slug: 'winnow',
    scheme: 'winnow',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales,
    ios: {
      bundleIdentifier: IDENTIFIER,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...locales.en.ios,
        CFBundleAllowMixedLocalizations: true,
        // Cleartext HTTP is allowed only on the local network, for development builds.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: IDENTIFIER,
      versionCode: 1,
      allowBackup: false,
      blockedPermissions: UNWANTED_PERMISSIONS.map((name) => `android.permission.${name}`),
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: CORAL,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: Object.keys(locales) }],
      ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
      ['expo-media-library', { granularPermissions: ['photo'], preventAutomaticLimitedAccessAlert: true }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          // Android masks the image to a 192 dp circle, which must contain its corners.
          imageWidth: 128,
          backgroundColor: PAGE.light,
          dark: { backgroundColor: PAGE.dark },
        },
      ],
    ],
    experiments: { typedRoutes: true },
  };
}

export default function createProductionConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const server = z.url({ protocol: /^https$/ }).safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (process.env.NODE_ENV === 'production' && !server.success) {
    throw new Error('A production build needs EXPO_PUBLIC_API_URL, set to the https address of your server.');
  }
  return createAppConfig(projectRoot);
}
