import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix } from '@/data/position';
import { selectNewestFix } from '@/device/location-fix';

export const LOCATION_TASK_NAME = 'wag-location';

/**
 * Call this at module scope: a background launch mounts no views, and unregisters a task that is
 * not defined. Android ends the job after 15 s, so `onFix` must settle sooner.
 */
export function defineLocationTask(onFix: (fix: LocationFix) => Promise<void>): void {
  // iOS passes no locations when it reports an error. The updates continue afterwards.
  TaskManager.defineTask<{ locations?: LocationObject[] } | null>(
    LOCATION_TASK_NAME,
    async ({ data }) => {
      const fix = selectNewestFix(data?.locations ?? []);
      if (fix) await onFix(fix);
    },
  );
}
