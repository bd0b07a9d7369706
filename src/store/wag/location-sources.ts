import { focusManager } from '@tanstack/react-query';

import type { LocationFix } from '@/data/position';
import type { LocationService, Unsubscribe } from '@/lib/services';

/** The foreground watcher and the background task of one WAG. */
interface LocationSources {
  /** Starts what is not running yet. Resolves to whether the background task is running. */
  updateSources(isBackgroundGranted: boolean): Promise<boolean>;
  stopSources(): void;
}

export function createLocationSources(
  location: LocationService,
  onFix: (fix: LocationFix) => void,
  onWatcherError: () => void,
): LocationSources {
  let watcher: Promise<Unsubscribe | void> | null = null;
  /** Null while unknown: a registration outlives the process that made it. */
  let isBackgroundRunning: boolean | null = null;

  function handleWatcherError(): void {
    watcher = null;
    onWatcherError();
  }

  async function updateSources(isBackgroundGranted: boolean): Promise<boolean> {
    if (focusManager.isFocused()) {
      watcher ??= location.watchFixes(onFix, handleWatcherError).catch(handleWatcherError);
    }
    if (isBackgroundRunning === isBackgroundGranted) return isBackgroundRunning;
    try {
      if (isBackgroundGranted) await location.startBackgroundUpdates();
      else await location.stopBackgroundUpdates();
      isBackgroundRunning = isBackgroundGranted;
      return isBackgroundRunning;
    } catch {
      // The WAG continues in the foreground, and the next update tries again.
      return false;
    }
  }

  function stopSources(): void {
    void watcher?.then((stopWatcher) => stopWatcher?.());
    void location.stopBackgroundUpdates();
  }

  return { updateSources, stopSources };
}
