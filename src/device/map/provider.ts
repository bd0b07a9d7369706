import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { type Provider, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';

function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey[Platform.OS] === true;
}

/** Android crashes on mounting a map without a key. Expo Go contains its own. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || hasGoogleMapsKey() || isRunningInExpoGo();
}

/** Android's default is Google Maps. An iOS build links Google Maps only when it has a key. */
export function getMapProvider(): Provider {
  return hasGoogleMapsKey() && !isRunningInExpoGo() ? PROVIDER_GOOGLE : PROVIDER_DEFAULT;
}
