import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.shorecall';
const URL_SETTINGS = [
  'EXPO_PUBLIC_FORECAST_API_URL',
  'EXPO_PUBLIC_MARINE_API_URL',
  'EXPO_PUBLIC_REPORTS_API_URL',
];
/** A production build requires at least one. */
const BEACON_URL_SETTINGS = ['EXPO_PUBLIC_STATION_API_URL', 'EXPO_PUBLIC_METAR_API_URL'];
const NATIVE_SETTINGS = ['GOOGLE_MAPS_API_KEY'];

const LOCATION_PERMISSION = {
  en: 'Shorecall uses your location to put a spot where you are standing.',
  fr: 'Shorecall utilise votre position pour placer un spot là où vous êtes.',
};

const config: ExpoConfig = {
  name: 'Shorecall',
  slug: 'shorecall',
  scheme: 'shorecall',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION.en } },
    fr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION.fr } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Personal data stays on the device, so it is excluded from cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-secure-store depends on androidx.biometric, which declares these two.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // expo-notifications depends on Firebase Messaging, which declares this to receive pushes.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/without-push-entitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    'expo-background-task',
    // The iOS 27 SDK requires the scene life cycle, which SDK 57's template does not adopt.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The route list is a developer screen, which shorecall://_sitemap would open in a release.
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(LOCATION_PERMISSION) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 240,
        backgroundColor: '#F4F6F9',
        dark: { backgroundColor: '#0A121C' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY,
      },
    ],
    ['./plugins/with-async-storage-size', { megabytes: 64 }],
    './plugins/with-stripped-bytecode',
  ],
};

function requireSettings(names: string[], environment = process.env): void {
  const missingNames = names.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`Missing required settings: ${missingNames.join(', ')}. See .env.example.`);
  }
}

function requireHttpUrl(name: string, environment = process.env): void {
  const value = environment[name] ?? '';
  if (!/^https?:\/\//.test(value) || !URL.canParse(value)) {
    throw new Error(`${name} must be an http or https URL, received "${value}".`);
  }
}

function requireAnyHttpUrl(names: string[], environment = process.env): void {
  const presentNames = names.filter((name) => environment[name]);
  if (presentNames.length === 0) {
    throw new Error(`Missing required setting: ${names.join(' or ')}. See .env.example.`);
  }
  presentNames.forEach((name) => requireHttpUrl(name, environment));
}

/** Prebuild writes NATIVE_SETTINGS into the native projects, and it runs in development mode. */
const withRequiredNativeSettings: ConfigPlugin = (baseConfig) => {
  function checkSettings<ModConfig>(modConfig: ModConfig): ModConfig {
    requireSettings(NATIVE_SETTINGS);
    return modConfig;
  }
  return withInfoPlist(withAndroidManifest(baseConfig, checkSettings), checkSettings);
};

export default function createConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    requireSettings([...URL_SETTINGS, ...NATIVE_SETTINGS]);
    URL_SETTINGS.forEach((name) => requireHttpUrl(name));
    requireAnyHttpUrl(BEACON_URL_SETTINGS);
  }
  return withRequiredNativeSettings({ ...config });
}
