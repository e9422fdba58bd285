import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { FIREBASE_FILES, hasFirebaseFiles } from './plugins/firebase-files';

const APP_ID = 'org.carrel.app';

// Expo evaluates this file without the bundler, so it cannot import constants/colors.ts.
const BRAND_COLOR = '#0f766e';
const DARK_BACKGROUND_COLOR = '#0b1220';

const USAGE_TEXTS = {
  bluetooth: "Carrel uses Bluetooth to find the library's beacons, so you can book a seat there.",
  location: "Carrel uses the library's beacons to check that you are inside when you book a seat.",
  backgroundLocation:
    'Carrel notices when you arrive at or leave the library, so it can keep your seat or check you out. Your position never leaves your phone.',
  camera: "Carrel uses the camera to scan a book's barcode and find it in the catalog.",
};

// Expo sets NODE_ENV to production whenever it bundles the app for release.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL, received "${apiUrl}"`);
}

const hasFirebase = hasFirebaseFiles();
const firebasePlugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/with-firebase-configure',
];

const config: ExpoConfig = {
  name: 'Carrel',
  slug: 'carrel',
  scheme: 'carrel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasFirebase },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSBluetoothAlwaysUsageDescription: USAGE_TEXTS.bluetooth },
  },
  android: {
    package: APP_ID,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    // A restored backup would give two phones the same installation id.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_LOCATION_BUTTON',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    './plugins/with-background-launch',
    './plugins/with-beacon-scan-permission',
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Bluetooth scans that outlive the process need Android 8.
        android: { minSdkVersion: 26 },
        ios: hasFirebase ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: USAGE_TEXTS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: USAGE_TEXTS.backgroundLocation,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;
