import { Accuracy, type LocationObject, type LocationOptions } from 'expo-location';

import type { LocationFix } from '@/data/position';
import { isFixRecent } from '@/data/upload-policy';

export const LOCATION_OPTIONS: LocationOptions = {
  accuracy: Accuracy.High,
  // Android reports only when both intervals are met, so a distance would silence a resting dog.
  timeInterval: 15_000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Returns null unless `locations` has a recent one. */
export function selectNewestFix(locations: LocationObject[]): LocationFix | null {
  const [newest] = [...locations].sort((first, second) => second.timestamp - first.timestamp);
  if (!newest || !isFixRecent(newest, Date.now())) return null;

  const { latitude, longitude, accuracy } = newest.coords;
  return { lat: latitude, lng: longitude, accuracyM: accuracy, timestamp: newest.timestamp };
}
