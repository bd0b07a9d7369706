import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.wagalong';
const PRIMARY_COLOR = '#FFB443';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

const BACKGROUND_LOCATION_PURPOSE =
  'While you’re on WAG, Wagalong keeps your dog’s pin up to date with your phone in your pocket. NAP stops it.';

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Wagalong',
  slug: 'wagalong',
  scheme: 'wagalong',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#FFEBC8',
    },
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        // Android crops the image to a circle 192 dp wide.
        imageWidth: 150,
        backgroundColor: '#FFFDF9',
        dark: { image: './assets/images/splash-icon.png', backgroundColor: '#17120C' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wagalong uses your location to find pups nearby and, while you’re on WAG, to show your dog to the people you choose.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Wagalong uses the camera for photos of your dog in profiles, posts and chats.',
        photosPermission:
          'Wagalong uses the photos you pick for your dog’s profile, posts and chats.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
  },
};

export default config;
