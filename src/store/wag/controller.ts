import { focusManager } from '@tanstack/react-query';

import { calculateDeadline, WAG_EXPIRY_MS } from '@/data/active-wag';
import type { LocationFix } from '@/data/position';
import { subscribeToResume } from '@/lib/connectivity';
import type { Core } from '@/store/core';
import { showSettingsToast, showToast } from '@/store/toast-store';
import { createDeadlineScheduler } from '@/store/wag/deadline';
import { buildNapNotification, DEADLINE_MESSAGES, WAG_MESSAGES } from '@/store/wag/messages';
import { createServerSync, type ServerSync } from '@/store/wag/server-sync';
import { createWagStores, getOwnWag, type WagStores } from '@/store/wag/state';
import { createSwitchActions, type SwitchActions } from '@/store/wag/switch-actions';
import { startTracker, type Tracker } from '@/store/wag/tracker';

export interface WagController extends WagStores, SwitchActions, Pick<ServerSync, 'sendUpdate'> {
  requestBackgroundPermission(): Promise<void>;
  /** The body of the background location task, which may run in a process without views. */
  handleBackgroundFix(fix: LocationFix): Promise<void>;
}

/** Keeps one invariant: the GPS runs only while signed in, with an unexpired WAG of this phone. */
export function createWagController(core: Core): WagController {
  const { services, session, socket } = core;
  const { location, notifications, system } = services;
  const stores = createWagStores(core.accountStorage);
  const { savedStore, liveStore } = stores;
  const serverSync = createServerSync(core, stores);
  const switchActions = createSwitchActions(services, stores, serverSync);
  const scheduleDeadline = createDeadlineScheduler(notifications, updateTracking);
  const launchTime = Date.now();
  let tracker: Tracker | null = null;

  function updateTracking(): void {
    const ownWag = getOwnWag(stores);
    const deadline = ownWag && calculateDeadline(ownWag);
    if (deadline && deadline.timestamp <= Date.now()) {
      // The store's subscription calls this function again, which stops the tracker.
      savedStore.setState({ activeWag: null });
      showToast({ message: DEADLINE_MESSAGES[deadline.reason] });
      void serverSync.reconcileStatus();
      return;
    }
    scheduleDeadline(ownWag);
    if (ownWag) {
      tracker ??= startTracker({ location, liveStore, uploadFix, onPermissionRevoked });
    } else {
      tracker?.stopTracking();
      tracker = null;
    }
  }

  function uploadFix(fix: LocationFix): Promise<boolean> {
    // Timers do not run in a suspended app, so the deadline may have passed unnoticed.
    updateTracking();
    return serverSync.uploadFix(fix);
  }

  function onPermissionRevoked(): void {
    void switchActions.switchToNap();
    const message = WAG_MESSAGES.permissionRevoked;
    if (focusManager.isFocused()) showSettingsToast(system, message);
    else void notifications.showNotification(buildNapNotification(message));
  }

  function handleResume(): void {
    updateTracking();
    void serverSync.reconcileStatus();
    void tracker?.refreshFix();
  }

  async function requestBackgroundPermission(): Promise<void> {
    const { isBackgroundGranted } = await location.requestBackgroundPermission();
    if (!isBackgroundGranted) showSettingsToast(system, WAG_MESSAGES.foregroundOnly);
    await tracker?.refreshFix();
  }

  async function handleBackgroundFix(fix: LocationFix): Promise<void> {
    await session.restoreSession();
    const { status } = session.store.getState();
    // The keychain may become readable before the server expires the WAG.
    if (status === 'unreadable' && Date.now() - launchTime < WAG_EXPIRY_MS) return;
    if (status === 'signed-in') updateTracking();
    await (tracker ? tracker.handleFix(fix) : location.stopBackgroundUpdates());
    await serverSync.sendPendingStop();
  }

  session.runWhileSignedIn(() => {
    const subscriptions = [
      savedStore.subscribe(updateTracking),
      subscribeToResume(handleResume),
      socket.subscribe('connect', serverSync.reconcileStatus),
      socket.subscribe('wag:changed', serverSync.reconcileStatus),
    ];
    updateTracking();
    void serverSync.reconcileStatus();

    return () => {
      switchActions.cancelStart();
      savedStore.setState({ activeWag: null });
      liveStore.setState(liveStore.getInitialState());
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  });

  // The task's registration outlives a process that was killed before it could remove it.
  session.store.subscribe(({ status }) => {
    if (status !== 'unreadable' && tracker === null) void location.stopBackgroundUpdates();
  });

  return {
    ...stores,
    ...switchActions,
    sendUpdate: serverSync.sendUpdate,
    requestBackgroundPermission,
    handleBackgroundFix,
  };
}
