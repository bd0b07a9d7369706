import { focusManager } from '@tanstack/react-query';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { updateMe } from '@/api/sdk.gen';
import { useContainer } from '@/hooks/use-container';
import { useSocketEvent } from '@/hooks/use-socket-event';
import type { NotificationService } from '@/lib/services';

const TAB_PATHNAMES = ['/', '/map', '/pack', '/search', '/messages', '/more'];

function getPathname(route: string): string {
  return route.split('?')[0];
}

function openRoute(route: string): void {
  // From a screen above the tabs, `navigate` would mount a second tab navigator.
  const isCoveredTab = router.canDismiss() && TAB_PATHNAMES.includes(getPathname(route));
  if (isCoveredTab) router.dismissTo(route as Href);
  else router.navigate(route as Href);
}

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
    const isRouteOpen =
      focusManager.isFocused() && getPathname(notification.route ?? '') === pathname;
    if (!isRouteOpen) void notifications.showNotification(notification);
  });

  useEffect(() => notifications.subscribeToTaps(openRoute), [notifications]);

  useEffect(() => {
    // Notifications arrive over the socket without a push token, and the next launch tries again.
    registerForNotifications(notifications).catch(() => undefined);
  }, [notifications]);
}
