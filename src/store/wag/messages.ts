import type { WagDeadline } from '@/data/active-wag';
import type { LocalNotification } from '@/lib/services';

export const WAG_MESSAGES = {
  offline: 'You’re offline. Reconnect to Wag.',
  permissionDenied: 'Allow location access to switch to WAG.',
  permissionRevoked: 'Location access was turned off, so you’re back on NAP.',
  locationOff: 'Location is switched off on your phone. Switch it on to Wag.',
  noFix: 'We couldn’t find where you are. Try again under open sky.',
  approximate: 'Precise location is off, so your pin may be a few kilometres out.',
  foregroundOnly: 'Your pin only moves while Wagalong is open.',
  otherPhone: 'Your location is being shared from your other phone.',
  stoppedByServer: 'This phone is no longer sharing your location.',
  stopPending:
    'Tracking has stopped. Your last pin may stay visible until your phone reconnects or 30 minutes pass.',
};

export const DEADLINE_MESSAGES: Record<WagDeadline['reason'], string> = {
  timer: 'Your WAG timer ended, so your location is no longer shared.',
  inactivity: 'Your location didn’t update for 30 minutes, so it’s no longer shared.',
};

export function buildNapNotification(body: string): LocalNotification {
  return { title: 'You’re back on NAP', body, route: '/' };
}
