import { onlineManager } from '@tanstack/react-query';

import { playHaptic } from '@/lib/haptics';
import type { LocationPermission, Services } from '@/lib/services';
import { dismissToast, showSettingsToast, showToast } from '@/store/toast-store';
import { WAG_MESSAGES } from '@/store/wag/messages';
import type { ServerSync } from '@/store/wag/server-sync';
import { attemptStart } from '@/store/wag/start-attempt';
import type { WagStores } from '@/store/wag/state';

export interface SwitchActions {
  /** Call this from a tap only. The first call opens the introduction instead. */
  switchToWag(): Promise<void>;
  acceptIntroduction(): Promise<void>;
  /** Stops the GPS at once, and resolves after the first attempt to tell the server. */
  switchToNap(): Promise<void>;
  cancelStart(): void;
}

export function createSwitchActions(
  services: Services,
  { savedStore, liveStore }: WagStores,
  serverSync: ServerSync,
): SwitchActions {
  let startController: AbortController | null = null;

  function reportPermissionLimits({
    isApproximate,
    isBackgroundGranted,
  }: LocationPermission): void {
    if (!isBackgroundGranted && !savedStore.getState().hasSeenBackgroundOffer) {
      savedStore.setState({ hasSeenBackgroundOffer: true });
      liveStore.setState({ openSheet: 'background-permission' });
    } else if (!isBackgroundGranted) {
      showToast({ message: WAG_MESSAGES.foregroundOnly });
    }
    if (isApproximate) showSettingsToast(services.system, WAG_MESSAGES.approximate);
  }

  async function switchToWag(): Promise<void> {
    const { activeWag, hasAcceptedIntroduction } = savedStore.getState();
    if (activeWag || liveStore.getState().isLocating) return;
    if (!onlineManager.isOnline()) return showToast({ message: WAG_MESSAGES.offline });
    // A toast about NAP would be wrong from here on.
    dismissToast();
    if (!hasAcceptedIntroduction) return liveStore.setState({ openSheet: 'introduction' });

    startController = new AbortController();
    const { signal } = startController;
    liveStore.setState({ isLocating: true });
    const permission = await attemptStart(services, serverSync, signal);
    if (signal.aborted) return;
    liveStore.setState({ isLocating: false });
    if (permission === null) return;
    playHaptic('success');
    reportPermissionLimits(permission);
  }

  function acceptIntroduction(): Promise<void> {
    savedStore.setState({ hasAcceptedIntroduction: true });
    return switchToWag();
  }

  function cancelStart(): void {
    startController?.abort();
    liveStore.setState({ isLocating: false });
  }

  async function switchToNap(): Promise<void> {
    cancelStart();
    dismissToast();
    if (savedStore.getState().activeWag) {
      savedStore.setState({ activeWag: null, isStopPending: true });
    }
    if (!(await serverSync.sendPendingStop())) showToast({ message: WAG_MESSAGES.stopPending });
  }

  return { switchToWag, acceptIntroduction, switchToNap, cancelStart };
}
