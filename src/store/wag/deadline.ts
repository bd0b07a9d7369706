import { type ActiveWag, calculateDeadline, type WagDeadline } from '@/data/active-wag';
import type { NotificationService } from '@/lib/services';
import { buildNapNotification, DEADLINE_MESSAGES } from '@/store/wag/messages';

const NOTIFICATION_ID = 'wag-deadline';

/**
 * Returns a function that replaces the timer and the notification for the deadline of a WAG.
 * The system delivers the notification, so it also arrives when the app has been killed.
 */
export function createDeadlineScheduler(
  notifications: NotificationService,
  onDeadline: () => void,
): (wag: ActiveWag | null) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deadline: WagDeadline | null = null;

  return function scheduleDeadline(wag: ActiveWag | null): void {
    const previousTimestamp = deadline?.timestamp ?? 0;
    deadline = wag && calculateDeadline(wag);
    clearTimeout(timer);

    if (deadline === null) {
      // A notification that is already due stays scheduled, because Android may deliver it late.
      if (Date.now() < previousTimestamp) void notifications.cancelNotification(NOTIFICATION_ID);
      return;
    }
    timer = setTimeout(onDeadline, deadline.timestamp - Date.now());
    if (deadline.timestamp === previousTimestamp) return;
    void notifications.scheduleNotification(
      NOTIFICATION_ID,
      buildNapNotification(DEADLINE_MESSAGES[deadline.reason]),
      new Date(deadline.timestamp),
    );
  };
}
