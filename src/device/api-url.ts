import Constants from 'expo-constants';

const DEV_SERVER_PORT = 8000;

export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  // `localhost` would be the phone itself. `hostUri` is the computer that runs Metro.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_SERVER_PORT}`;
}
