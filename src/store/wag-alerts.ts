import { focusManager } from '@tanstack/react-query';

import { listAlerts } from '@/api/sdk.gen';
import type { PushNotification } from '@/api/types.gen';
import { subscribeToResume } from '@/lib/connectivity';
import type { Core } from '@/store/core';
import { presentNotification } from '@/store/present-notification';

const MAX_MISSED_ALERT_COUNT = 100;
const MAX_SHOWN_ROUTE_COUNT = 1000;

export function isWagAlert({ route }: PushNotification): boolean {
  return route?.startsWith('/map?') ?? false;
}

function summarizeAlerts(alerts: PushNotification[]): PushNotification {
  if (alerts.length === 1) return alerts[0];
  return {
    title: `${alerts.length} pups are Wagging!`,
    body: 'Out and ready to play.',
    route: '/map',
  };
}

/** Shows each Wag alert once, whether it arrives over the socket or was missed and is fetched. */
export function watchWagAlerts({ services, session, socket, accountStorage }: Core): void {
  const { notifications } = services;
  // An alert's route holds the dog's id and the time of sending, so it identifies the alert.
  const shownAlerts = accountStorage.createStore<{ routes: PushNotification['route'][] }>(
    'shown-alerts',
    { routes: [] },
  );

  async function showNewAlerts(alerts: PushNotification[]): Promise<void> {
    const canBeSeen = focusManager.isFocused() || (await notifications.isPermissionGranted());
    const { routes } = shownAlerts.getState();
    const newAlerts = alerts.filter(({ route }) => !routes.includes(route));
    if (!canBeSeen || newAlerts.length === 0) return;

    const newRoutes = newAlerts.map(({ route }) => route);
    shownAlerts.setState({ routes: [...newRoutes, ...routes].slice(0, MAX_SHOWN_ROUTE_COUNT) });
    await presentNotification(notifications, summarizeAlerts(newAlerts));
  }

  session.runWhileSignedIn(() => {
    const abortController = new AbortController();

    function showMissedAlerts(): void {
      listAlerts({ query: { limit: MAX_MISSED_ALERT_COUNT }, signal: abortController.signal })
        .then(({ data }) => showNewAlerts(data.items))
        // The next connect or resume tries again.
        .catch(() => undefined);
    }

    const subscriptions = [
      socket.subscribe('notification', (notification) => {
        if (isWagAlert(notification)) void showNewAlerts([notification]);
      }),
      socket.subscribe('connect', showMissedAlerts),
      subscribeToResume(showMissedAlerts),
    ];
    return () => {
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  });
}
