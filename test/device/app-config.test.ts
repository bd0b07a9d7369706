import { execFileSync } from 'node:child_process';

let config;
let infoPlist;
let androidPermissions;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
      GOOGLE_MAPS_IOS_API_KEY: '',
    },
  });
  config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  androidPermissions = android.manifest.manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
});

test('iOS may update the location in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test('iOS declares only the location, camera and photo permissions, in the app’s own words', () => {
  // expo-dev-client adds the local network entry, and removes it from release builds.
  const purposes = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(purposes)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('Wagalong'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('Wagalong'),
    NSLocationAlwaysUsageDescription: expect.stringContaining('Wagalong'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('Wagalong'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Wagalong'),
  });
});

test.each([
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
])('Android declares %s for background location', (permission) => {
  expect(androidPermissions).toContain(permission);
});

test.each(['RECORD_AUDIO', 'ACTIVITY_RECOGNITION', 'SYSTEM_ALERT_WINDOW'])(
  'Android does not declare %s',
  (permission) => {
    expect(androidPermissions).not.toContain(permission);
  },
);

test('the app can read which platform has a Google Maps key', () => {
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: false });
});
