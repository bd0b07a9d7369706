import { Accuracy, type LocationObject, type LocationOptions } from 'expo-location';

import type { LocationFix } from '@/data/position';

const MAX_FIX_AGE_MS = 2 * 60_000;

export const LOCATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // Android reports only when both intervals are met, so a distance would silence a resting dog.
  timeInterval: 15_000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Ignores old fixes: a cached one may have been measured at the owner's home. */
export function selectNewestFix(locations: LocationObject[]): LocationFix | null {
  const [newest] = [...locations].sort((first, second) => second.timestamp - first.timestamp);
  if (!newest || Date.now() - newest.timestamp > MAX_FIX_AGE_MS) return null;

  const { latitude, longitude, accuracy } = newest.coords;
  return { lat: latitude, lng: longitude, accuracyM: accuracy, timestamp: newest.timestamp };
}
