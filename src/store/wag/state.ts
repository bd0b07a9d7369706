import { createStore, type StoreApi } from 'zustand';

import type { ActiveWag } from '@/data/active-wag';
import type { LocationFix } from '@/data/position';
import type { AccountStorage } from '@/store/account-storage';

export type WagSheetName = 'introduction' | 'background-permission' | 'duration' | 'note';

/** Survives a restart, and so holds no position. */
interface SavedWagState {
  /** Null on NAP. */
  activeWag: ActiveWag | null;
  /** The server may still show a pin, and `DELETE /wag` has not been delivered yet. */
  isStopPending: boolean;
  /** The phone's time minus the server's, measured by the last start request. */
  clockOffsetMs: number;
  hasAcceptedIntroduction: boolean;
  hasSeenBackgroundOffer: boolean;
}

interface TrackingState {
  /** The newest fix. Null unless this phone is tracking. */
  fix: LocationFix | null;
  isLocationOff: boolean;
  isSignalLost: boolean;
  isApproximate: boolean;
  isForegroundOnly: boolean;
  hasUploadFailed: boolean;
}

export interface LiveWagState extends TrackingState {
  isLocating: boolean;
  hasStopFailed: boolean;
  openSheet: WagSheetName | null;
}

export interface WagStores {
  savedStore: StoreApi<SavedWagState>;
  /** In memory only. It changes with every fix, so read it through a selector. */
  liveStore: StoreApi<LiveWagState>;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  fix: null,
  isLocationOff: false,
  isSignalLost: false,
  isApproximate: false,
  isForegroundOnly: false,
  hasUploadFailed: false,
};

export function createWagStores(accountStorage: AccountStorage): WagStores {
  const savedStore = accountStorage.createStore<SavedWagState>('wag', {
    activeWag: null,
    isStopPending: false,
    clockOffsetMs: 0,
    hasAcceptedIntroduction: false,
    hasSeenBackgroundOffer: false,
  });
  const liveStore = createStore<LiveWagState>(() => ({
    ...INITIAL_TRACKING_STATE,
    isLocating: false,
    hasStopFailed: false,
    openSheet: null,
  }));
  savedStore.subscribe((state, previousState) => {
    if (previousState.activeWag && !state.activeWag) liveStore.setState({ openSheet: null });
  });
  return { savedStore, liveStore };
}

/** The WAG that this phone started. No other one ever makes it use the GPS. */
export function getOwnWag({ savedStore }: WagStores): ActiveWag | null {
  const { activeWag } = savedStore.getState();
  return activeWag?.isStartedOnThisPhone ? activeWag : null;
}
