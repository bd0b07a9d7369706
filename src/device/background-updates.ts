import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { lightTheme } from '@/constants/theme';
import { LOCATION_OPTIONS } from '@/device/location-fix';
import { getPermission } from '@/device/location-permission';
import { LOCATION_TASK_NAME } from '@/device/location-task';
import type { LocationService } from '@/lib/services';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...LOCATION_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // iOS would otherwise pause while the owner stands in a park, and not resume.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'You’re on WAG',
    notificationBody: 'Your dog’s location is being shared. Switch to NAP to stop.',
    notificationColor: lightTheme.colors.primary,
  },
};

type BackgroundUpdates = Pick<LocationService, 'startBackgroundUpdates' | 'stopBackgroundUpdates'>;

async function stopTask(): Promise<void> {
  // Stopping a task that is not registered throws.
  if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createBackgroundUpdates(): BackgroundUpdates {
  let isStartPending = false;
  let lastOperation = Promise.resolve();

  /** Runs operations one at a time, so that a stop cannot overtake a start. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function startPendingTask(): Promise<void> {
    // The native call would also accept when-in-use permission.
    const { isBackgroundGranted } = await getPermission();
    // Android starts a foreground service only while the app is active.
    if (!isStartPending || !isBackgroundGranted || AppState.currentState !== 'active') return;
    isStartPending = false;
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS);
  }

  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && isStartPending) void enqueueOperation(startPendingTask);
  });

  return {
    startBackgroundUpdates() {
      isStartPending = true;
      return enqueueOperation(startPendingTask);
    },
    stopBackgroundUpdates() {
      isStartPending = false;
      return enqueueOperation(stopTask);
    },
  };
}
