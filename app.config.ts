import type { ExpoConfig } from 'expo/config';

const GROUND = '#0B0D10';

const CRASHLYTICS: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
  './plugins/with-firebase-start',
];

const config: ExpoConfig = {
  name: 'Engine Physics',
  slug: 'engine-physics-simulator',
  scheme: 'enginephysics',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.enginephysics.simulator',
    supportsTablet: true,
    googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
    infoPlist: { CADisableMinimumFrameDurationOnPhone: true, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: 'com.enginephysics.simulator',
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: GROUND },
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  web: { bundler: 'metro', output: 'single', themeColor: GROUND, favicon: './assets/icon.png' },
  plugins: [
    // Every screen is in the one bundle, so that each opens after the connection has gone.
    ['expo-router', { asyncRoutes: false }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 220, backgroundColor: GROUND }],
    // Its backup rules would leave out the time slips. A session that is restored without its key reads as none.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/with-storage-size',
    ...(process.env.EXPO_PUBLIC_CRASHLYTICS === 'on' ? CRASHLYTICS : []),
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        // Nobody is ever shown this. The App Store refuses a build without it, since both audio libraries can record.
        iosMicrophonePermission: 'Engine Physics only plays sound, and never uses the microphone.',
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default config;
