import type { NotificationService } from '@/lib/services';

import { type DeviceStore, requestPermission, type ScheduledNotification } from './device-state';

export interface NotificationControls {
  /** Taps the delivered notification at `index`, by default the newest. */
  tapNotification(index?: number): void;
}

export function createSimulatedNotifications(store: DeviceStore): {
  service: NotificationService;
  controls: NotificationControls;
} {
  const tapListeners = new Set<(route: string) => void>();

  function isGranted(): boolean {
    return store.getState().notificationPermission === 'granted';
  }

  function listScheduledExcept(id: string): ScheduledNotification[] {
    return store.getState().scheduledNotifications.filter((scheduled) => scheduled.id !== id);
  }

  const service: NotificationService = {
    isPermissionGranted: async () => isGranted(),
    requestPermission: async () => requestPermission(store, 'notification'),
    getPushToken: async () => store.getState().pushToken,
    async showNotification(notification) {
      if (!isGranted()) return;
      store.setState((state) => ({ notifications: [...state.notifications, notification] }));
    },
    async scheduleNotification(id, notification, date) {
      const scheduled = { ...notification, id, timestamp: date.getTime() };
      store.setState({ scheduledNotifications: [...listScheduledExcept(id), scheduled] });
    },
    async cancelNotification(id) {
      store.setState({ scheduledNotifications: listScheduledExcept(id) });
    },
    async clearNotifications() {
      store.setState({ notifications: [], scheduledNotifications: [] });
    },
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => {
        tapListeners.delete(onTap);
      };
    },
  };

  const controls: NotificationControls = {
    tapNotification(index = -1) {
      const notification = store.getState().notifications.at(index);
      if (!notification) throw new Error(`No delivered notification at index ${index}`);
      const { route } = notification;
      if (route) tapListeners.forEach((onTap) => onTap(route));
    },
  };

  return { service, controls };
}
