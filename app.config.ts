import type {ExpoConfig} from 'expo/config'

import englishStrings from './src/i18n/native/en.json'

const APP_ID = 'app.tidemark'
const DARK_BACKGROUND = '#0A1214'
const LIGHT_BACKGROUND = '#F2F6F6'
const LOCALES = ['en', 'de', 'es', 'fr', 'pt-BR', 'ja']

/** The cadence record types fall under READ_STEPS and READ_EXERCISE. */
const HEALTH_CONNECT_PERMISSIONS = [
  'READ_STEPS',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_EXERCISE',
  'READ_EXERCISE_ROUTES',
  'READ_HEART_RATE',
  'READ_RESTING_HEART_RATE',
  'READ_HEART_RATE_VARIABILITY',
  'READ_OXYGEN_SATURATION',
  'READ_RESPIRATORY_RATE',
  'READ_SKIN_TEMPERATURE',
  'READ_SLEEP',
  'READ_WEIGHT',
  'READ_BODY_FAT',
  'READ_HEIGHT',
  'READ_VO2_MAX',
  'READ_DISTANCE',
  'READ_ELEVATION_GAINED',
  'READ_SPEED',
  'READ_POWER',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEALTH_DATA_IN_BACKGROUND',
  'WRITE_WEIGHT',
  'WRITE_BODY_FAT',
  'WRITE_HEIGHT'
]

/** Permissions that the Expo template or a library can merge into the manifest, and that the app never uses. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID'
]

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY

const config: ExpoConfig = {
  name: 'Tidemark',
  slug: 'tidemark',
  scheme: 'tidemark',
  version: '1.0.1',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  locales: Object.fromEntries(LOCALES.map(locale => [locale, `./src/i18n/native/${locale}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '2',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: {usesNonExemptEncryption: false},
    infoPlist: {CFBundleAllowMixedLocalizations: true}
  },
  android: {
    package: APP_ID,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND
    },
    permissions: HEALTH_CONNECT_PERMISSIONS.map(name => `android.permission.health.${name}`),
    blockedPermissions: BLOCKED_PERMISSIONS
  },
  plugins: [
    // The app registers no HealthKit observer, so it needs no background delivery entitlement.
    ['@kingstinct/react-native-healthkit', {...englishStrings.ios, background: false}],
    'react-native-health-connect',
    ['expo-build-properties', {android: {minSdkVersion: 26}}],
    ['expo-localization', {supportedLocales: LOCALES}],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-icon-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: {image: './src/assets/splash-icon.png', backgroundColor: DARK_BACKGROUND}
      }
    ],
    ['react-native-maps', {androidGoogleMapsApiKey: googleMapsApiKey}],
    './plugins/withoutDataExtraction',
    './plugins/withNativeTargets'
  ],
  extra: {hasGoogleMapsKey: Boolean(googleMapsApiKey)}
}

export default config
