import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { updateMe } from '@/api/sdk.gen';
import { useContainer } from '@/hooks/use-container';
import { useHasNotificationPermission } from '@/hooks/use-notification-permission';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { getPathname, openRoute } from '@/lib/navigation';
import type { NotificationService } from '@/lib/services';
import { presentNotification } from '@/store/present-notification';
import { isWagAlert } from '@/store/wag-alerts';

async function uploadPushToken(notifications: NotificationService): Promise<void> {
  const pushToken = await notifications.getPushToken();
  if (pushToken !== null) await updateMe({ body: { push_token: pushToken } });
}

/** Raises the server's `notification` events on the phone, and opens the route of a tapped one. */
export function useNotifications(): void {
  const { notifications } = useContainer().services;
  const pathname = usePathname();
  const hasPermission = useHasNotificationPermission();

  useSocketEvent('notification', (notification) => {
    // `watchWagAlerts` shows these.
    if (isWagAlert(notification)) return;
    const isRouteOpen =
      focusManager.isFocused() && getPathname(notification.route ?? '') === pathname;
    if (!isRouteOpen) void presentNotification(notifications, notification);
  });

  useEffect(() => notifications.subscribeToTaps(openRoute), [notifications]);

  useEffect(() => {
    // Notifications arrive over the socket without a push token, and the next launch tries again.
    if (hasPermission) uploadPushToken(notifications).catch(() => undefined);
  }, [notifications, hasPermission]);
}
