import { getErrorMessage } from '@/lib/error-messages';
import type { LocationPermission, Services } from '@/lib/services';
import { showSettingsToast, showToast } from '@/store/toast-store';
import { WAG_MESSAGES } from '@/store/wag/messages';
import type { ServerSync } from '@/store/wag/server-sync';

/** An app that is suspended while locating may resume hours later, at the owner's home. */
const START_TIMEOUT_MS = 60_000;

/**
 * Obtains the permission and a fix, then starts WAG on the server. Resolves to the permission, or
 * to null if the owner stays on NAP. A toast gives the reason unless `signal` was aborted.
 */
export async function attemptStart(
  { location, system }: Services,
  serverSync: ServerSync,
  signal: AbortSignal,
): Promise<LocationPermission | null> {
  function reportFailure(message: string): null {
    if (!signal.aborted) showToast({ message });
    return null;
  }

  try {
    // iOS reports the permission as denied while location is off, so this check comes first.
    if (!(await location.isEnabled())) return reportFailure(WAG_MESSAGES.locationOff);
    const permission = await location.requestForegroundPermission();
    if (signal.aborted) return null;
    if (permission.foreground !== 'granted') {
      showSettingsToast(system, WAG_MESSAGES.permissionDenied);
      return null;
    }

    const deadline = Date.now() + START_TIMEOUT_MS;
    const isCancelled = (): boolean => signal.aborted || Date.now() > deadline;
    const fix = await location.getCurrentFix();
    const isStarted = fix !== null && (await serverSync.sendStart(fix, isCancelled));
    return isStarted ? permission : reportFailure(WAG_MESSAGES.noFix);
  } catch (error) {
    return reportFailure(getErrorMessage(error));
  }
}
