import * as Location from 'expo-location';

import type { LocationFix } from '@/data/position';
import { createBackgroundUpdates } from '@/device/background-updates';
import { LOCATION_OPTIONS, selectNewestFix } from '@/device/location-fix';
import {
  getPermission,
  requestBackgroundPermission,
  requestForegroundPermission,
} from '@/device/location-permission';
import { resolveOrNull } from '@/device/timeout';
import type { LocationService, Unsubscribe } from '@/lib/services';

const FIX_TIMEOUT_MS = 15_000;

async function getCurrentFix(): Promise<LocationFix | null> {
  const location = await resolveOrNull(
    Location.getCurrentPositionAsync(LOCATION_OPTIONS),
    FIX_TIMEOUT_MS,
  );
  return location && selectNewestFix([location]);
}

async function watchFixes(
  onFix: (fix: LocationFix) => void,
  onError: () => void,
): Promise<Unsubscribe> {
  const subscription: Promise<Location.LocationSubscription> = Location.watchPositionAsync(
    LOCATION_OPTIONS,
    (location) => {
      const fix = selectNewestFix([location]);
      if (fix) onFix(fix);
    },
    async () => {
      (await subscription).remove();
      onError();
    },
  );
  return (await subscription).remove;
}

export function createLocationService(): LocationService {
  return {
    getPermission,
    requestForegroundPermission,
    requestBackgroundPermission,
    isEnabled: Location.hasServicesEnabledAsync,
    getCurrentFix,
    watchFixes,
    ...createBackgroundUpdates(),
  };
}
