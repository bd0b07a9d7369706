import * as Location from 'expo-location';

import type { LocationPermission } from '@/lib/services';

// Expo Go declares no background location, so both background permission calls reject there.

export async function getPermission(): Promise<LocationPermission> {
  const foreground = await Location.getForegroundPermissionsAsync();
  const background = await Location.getBackgroundPermissionsAsync().catch(() => null);
  const isReduced =
    foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse';
  return {
    foreground: foreground.status,
    isBackgroundGranted: background?.granted ?? false,
    isApproximate: foreground.granted && isReduced,
  };
}

export async function requestForegroundPermission(): Promise<LocationPermission> {
  await Location.requestForegroundPermissionsAsync();
  return getPermission();
}

export async function requestBackgroundPermission(): Promise<LocationPermission> {
  await Location.requestBackgroundPermissionsAsync().catch(() => null);
  return getPermission();
}
