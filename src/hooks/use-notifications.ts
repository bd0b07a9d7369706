import { focusManager } from '@tanstack/react-query';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { updateMe } from '@/api/sdk.gen';
import { useContainer } from '@/hooks/use-container';
import { useSocketEvent } from '@/hooks/use-socket-event';
import type { NotificationService } from '@/lib/services';

async function registerForNotifications(notifications: NotificationService): Promise<void> {
  if (!(await notifications.requestPermission())) return;
  const pushToken = await notifications.getPushToken();
  if (pushToken !== null) await updateMe({ body: { push_token: pushToken } });
}

/** Raises the server's `notification` events on the phone, and opens the route of a tapped one. */
export function useNotifications(): void {
  const { notifications } = useContainer().services;
  const pathname = usePathname();

  useSocketEvent('notification', (notification) => {
    const isRouteOpen = focusManager.isFocused() && notification.route?.split('?')[0] === pathname;
    if (!isRouteOpen) void notifications.showNotification(notification);
  });

  useEffect(
    () => notifications.subscribeToTaps((route) => router.navigate(route as Href)),
    [notifications],
  );

  useEffect(() => {
    // Notifications arrive over the socket without a push token, and the next launch tries again.
    registerForNotifications(notifications).catch(() => undefined);
  }, [notifications]);
}
