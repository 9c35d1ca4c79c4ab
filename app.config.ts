import type { ExpoConfig } from 'expo/config';

const GROUND = '#0B0D10';

const config: ExpoConfig = {
  name: 'Engine Physics',
  slug: 'engine-physics-simulator',
  scheme: 'enginephysics',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: GROUND,
  ios: { bundleIdentifier: 'com.enginephysics.simulator', supportsTablet: true },
  android: { package: 'com.enginephysics.simulator' },
  web: { bundler: 'metro', output: 'single', themeColor: GROUND },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default config;
