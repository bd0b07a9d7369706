import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { WagUpdateInput } from '@/api/types.gen';
import type { ActiveWag } from '@/data/active-wag';
import type { LocationFix } from '@/data/position';
import { useContainer } from '@/hooks/use-container';
import type { WagSheetName } from '@/store/wag/state';

export type WagPhase = 'nap' | 'locating' | 'wag';

export function useWagPhase(): WagPhase {
  const { savedStore, liveStore } = useContainer().wag;
  const isWagging = useStore(savedStore, (state) => state.activeWag !== null);
  const isLocating = useStore(liveStore, (state) => state.isLocating);
  if (isWagging) return 'wag';
  return isLocating ? 'locating' : 'nap';
}

export function useActiveWag(): ActiveWag | null {
  return useStore(useContainer().wag.savedStore, (state) => state.activeWag);
}

export function useStartWag(): () => void {
  return useContainer().wag.switchToWag;
}

/** Null unless this phone is tracking. The caller re-renders on every fix, up to once a second. */
export function useWagFix(): LocationFix | null {
  return useStore(useContainer().wag.liveStore, (state) => state.fix);
}

export function useUpdateWag(): UseMutationResult<void, Error, WagUpdateInput> {
  const { wag } = useContainer();
  return useMutation({ mutationFn: (changes) => wag.sendUpdate(changes) });
}

export function useWagSheet(name: WagSheetName): {
  isOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
} {
  const { liveStore } = useContainer().wag;
  return {
    isOpen: useStore(liveStore, (state) => state.openSheet === name),
    openSheet: () => liveStore.setState({ openSheet: name }),
    closeSheet: () => liveStore.setState({ openSheet: null }),
  };
}
