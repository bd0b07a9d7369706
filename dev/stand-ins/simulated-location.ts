import type { Coordinates, LocationFix } from '@/data/position';
import type { LocationPermission, LocationService } from '@/lib/services';

import { type DeviceStore, requestPermission } from './device-state';

const PRECISE_ACCURACY_M = 12;
const APPROXIMATE_ACCURACY_M = 2000;

export interface LocationControls {
  /** Moves the device, and reports a fix to the foreground watchers. */
  setPosition(position: Coordinates): void;
  /** Moves the device, and reports a fix to the background task if its updates are started. */
  setBackgroundPosition(position: Coordinates): Promise<void>;
  /** Ends every foreground watcher with an error, as iOS may. */
  failWatchers(): void;
  isTracking(): boolean;
  /** The counterpart of `defineLocationTask` in src/device. */
  defineLocationTask(onFix: (fix: LocationFix) => Promise<void>): void;
}

export function createSimulatedLocation(store: DeviceStore): {
  service: LocationService;
  controls: LocationControls;
} {
  const watchers = new Set<{ onFix(fix: LocationFix): void; onError(): void }>();
  let onBackgroundFix: ((fix: LocationFix) => Promise<void>) | undefined;

  async function getPermission(): Promise<LocationPermission> {
    const { foregroundPermission, backgroundPermission, isApproximate } = store.getState();
    const isGranted = foregroundPermission === 'granted';
    return {
      foreground: foregroundPermission,
      isBackgroundGranted: isGranted && backgroundPermission === 'granted',
      isApproximate: isGranted && isApproximate,
    };
  }

  function measureFix(): LocationFix | null {
    const state = store.getState();
    if (state.foregroundPermission !== 'granted' || !state.isLocationEnabled || !state.hasFix) {
      return null;
    }
    const accuracyM = state.isApproximate ? APPROXIMATE_ACCURACY_M : PRECISE_ACCURACY_M;
    return { ...state.position, accuracyM, timestamp: Date.now() };
  }

  function updateWatcherCount(): void {
    store.setState({ watcherCount: watchers.size });
  }

  const service: LocationService = {
    getPermission,
    requestForegroundPermission() {
      requestPermission(store, 'foreground');
      return getPermission();
    },
    requestBackgroundPermission() {
      requestPermission(store, 'background');
      return getPermission();
    },
    isEnabled: async () => store.getState().isLocationEnabled,
    getCurrentFix: async () => measureFix(),
    async watchFixes(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      updateWatcherCount();
      return () => {
        watchers.delete(watcher);
        updateWatcherCount();
      };
    },
    startBackgroundUpdates: async () => store.setState({ isBackgroundTracking: true }),
    stopBackgroundUpdates: async () => store.setState({ isBackgroundTracking: false }),
  };

  const controls: LocationControls = {
    setPosition(position) {
      store.setState({ position });
      const fix = measureFix();
      if (fix) [...watchers].forEach((watcher) => watcher.onFix(fix));
    },
    async setBackgroundPosition(position) {
      store.setState({ position });
      const fix = measureFix();
      if (fix && store.getState().isBackgroundTracking) await onBackgroundFix?.(fix);
    },
    failWatchers() {
      const failedWatchers = [...watchers];
      watchers.clear();
      updateWatcherCount();
      failedWatchers.forEach((watcher) => watcher.onError());
    },
    isTracking: () => watchers.size > 0 || store.getState().isBackgroundTracking,
    defineLocationTask(onFix) {
      onBackgroundFix = onFix;
    },
  };

  return { service, controls };
}
