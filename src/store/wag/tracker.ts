import { focusManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import type { LocationFix } from '@/data/position';
import { isFixRecent, isUploadDue, type Upload, UPLOAD_INTERVAL_MS } from '@/data/upload-policy';
import type { LocationService } from '@/lib/services';
import { createLocationSources } from '@/store/wag/location-sources';
import { INITIAL_TRACKING_STATE, type LiveWagState } from '@/store/wag/state';

const WATCHER_RESTART_DELAY_MS = 5000;

/** Uploads the positions of one WAG. After `stopTracking` it ignores every late callback. */
export interface Tracker {
  /** Resolves once the upload that `fix` caused, if any, has settled. */
  handleFix(fix: LocationFix): Promise<void>;
  /** Reads the permission again and requests a fix. */
  refreshFix(): Promise<void>;
  stopTracking(): void;
}

interface TrackerOptions {
  location: LocationService;
  liveStore: StoreApi<LiveWagState>;
  uploadFix(fix: LocationFix): Promise<boolean>;
  onPermissionRevoked(): void;
}

export function startTracker(options: TrackerOptions): Tracker {
  const { location, liveStore, uploadFix, onPermissionRevoked } = options;
  const sources = createLocationSources(location, handleFix, () =>
    scheduleRefresh(WATCHER_RESTART_DELAY_MS),
  );
  // The start request has uploaded this fix. There is none after a restart.
  const startFix = liveStore.getState().fix;
  let lastUpload: Upload | null = startFix && { position: startFix, timestamp: Date.now() };
  let uploadInFlight: Promise<void> | null = null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** The watcher may be silent while the phone is stationary, so a timer requests fixes too. */
  function scheduleRefresh(delayMs: number): void {
    clearTimeout(refreshTimer);
    if (!isStopped) refreshTimer = setTimeout(refreshFix, delayMs);
  }

  /** Adapts the sources to the permission. Resolves to whether it allows tracking right now. */
  async function applyPermission(): Promise<boolean> {
    const { foreground, isBackgroundGranted, isApproximate } = await location.getPermission();
    const isEnabled = await location.isEnabled();
    if (isStopped) return false;
    if (foreground !== 'granted') {
      onPermissionRevoked();
      return false;
    }
    const isForegroundOnly = !(await sources.updateSources(isBackgroundGranted));
    if (isStopped) return false;
    liveStore.setState({ isApproximate, isForegroundOnly, isLocationOff: !isEnabled });
    return isEnabled && (isBackgroundGranted || focusManager.isFocused());
  }

  async function uploadIfAllowed(fix: LocationFix): Promise<void> {
    if (!(await applyPermission())) return;
    lastUpload = { position: fix, timestamp: Date.now() };
    scheduleRefresh(UPLOAD_INTERVAL_MS);
    const isStored = await uploadFix(fix);
    if (!isStopped) liveStore.setState({ hasUploadFailed: !isStored });
  }

  async function handleFix(fix: LocationFix): Promise<void> {
    const isOutOfOrder = fix.timestamp < (liveStore.getState().fix?.timestamp ?? 0);
    if (isStopped || isOutOfOrder || !isFixRecent(fix, Date.now())) return;
    liveStore.setState({ fix, isSignalLost: false });
    if (isUploadDue(fix, lastUpload, Date.now())) {
      uploadInFlight ??= uploadIfAllowed(fix).finally(() => (uploadInFlight = null));
    }
    await uploadInFlight;
  }

  function hasRecentFix(): boolean {
    const { fix } = liveStore.getState();
    return fix !== null && isFixRecent(fix, Date.now());
  }

  async function refreshFix(): Promise<void> {
    scheduleRefresh(UPLOAD_INTERVAL_MS);
    if (!(await applyPermission())) return;
    if (liveStore.getState().hasUploadFailed) lastUpload = null;
    const fix = await location.getCurrentFix();
    if (isStopped) return;
    if (fix) await handleFix(fix);
    else liveStore.setState({ isSignalLost: !hasRecentFix() });

    // A refresh between two uploads must not postpone the second one.
    const remainingMs = (lastUpload?.timestamp ?? 0) + UPLOAD_INTERVAL_MS - Date.now();
    if (remainingMs > 0) scheduleRefresh(remainingMs);
  }

  function stopTracking(): void {
    isStopped = true;
    clearTimeout(refreshTimer);
    sources.stopSources();
    liveStore.setState(INITIAL_TRACKING_STATE);
  }

  void refreshFix();
  return { handleFix, refreshFix, stopTracking };
}
