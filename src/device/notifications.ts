import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { resolveOrNull } from '@/device/timeout';
import type { LocalNotification, NotificationService, Unsubscribe } from '@/lib/services';

const CHANNEL_ID = 'alerts';
const PUSH_TOKEN_TIMEOUT_MS = 10_000;

/** Android needs a channel before it shows a notification or the permission prompt. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Wag alerts and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createContent({
  title,
  body,
  route,
}: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: route ? { route } : {} };
}

async function requestPermission(): Promise<boolean> {
  await ensureChannel();
  // Android reports `denied` before the first prompt, so `status` cannot decide this.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** The request rejects without Firebase and in Expo Go on Android, and can hang on iOS. */
async function getPushToken(): Promise<string | null> {
  const token = await resolveOrNull(Notifications.getDevicePushTokenAsync(), PUSH_TOKEN_TIMEOUT_MS);
  return token?.data ?? null;
}

function subscribeToTaps(onTap: (route: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (typeof route === 'string') onTap(route);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    isPermissionGranted: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission,
    getPushToken,
    async showNotification(notification) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        content: createContent(notification),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    async scheduleNotification(id, notification, date) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: createContent(notification),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
