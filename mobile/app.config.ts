import type { ExpoConfig } from 'expo/config';
import palette from './src/constants/palette.json';

const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const appId = process.env.APP_ID ?? 'com.example.realestateplot';
const navy = palette.light.night;

const config: ExpoConfig = {
  name: 'Real Estate Plot',
  slug: 'real-estate-plot',
  scheme: 'realestateplot',
  version: '0.1.0',
  // On a phone turned sideways, the filters and buttons would leave no room for a list. iPads still turn.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: navy },
    // A cloud backup would carry prices off the phone, past a sign-out.
    allowBackup: false,
    // Libraries and Expo's template declare these, for features that the app does not use.
    blockedPermissions: [
      'CAMERA',
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: navy }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a cover, layout or gallery picture to upload.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
  ],
  experiments: { typedRoutes: true },
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;
