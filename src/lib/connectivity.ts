import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/services';

/** Makes `onlineManager` and `focusManager` the app's only sources of these two states. */
export function watchConnectivity(): void {
  // The default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    // A launch by the location task causes no `change` event.
    if (AppState.currentState === 'background') setFocused(false);
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
      // iOS reports no network change that happened while the app was suspended.
      if (appState === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}

/** Calls `listener` when the app returns to the foreground or the network comes back. */
export function subscribeToResume(listener: () => void): Unsubscribe {
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && listener());
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && listener());
  return () => {
    unsubscribeFocus();
    unsubscribeOnline();
  };
}
