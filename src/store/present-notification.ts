import { openRoute } from '@/lib/navigation';
import type { LocalNotification, NotificationService } from '@/lib/services';
import { showToast } from '@/store/toast-store';

/** Shows a system notification, or a toast when the owner has not allowed notifications. */
export async function presentNotification(
  notifications: NotificationService,
  { title, body, route }: LocalNotification,
): Promise<void> {
  if (await notifications.isPermissionGranted()) {
    await notifications.showNotification({ title, body, route });
    return;
  }
  showToast({
    message: `${title}\n${body}`,
    action: route ? { label: 'Show', onPress: () => openRoute(route) } : undefined,
  });
}
