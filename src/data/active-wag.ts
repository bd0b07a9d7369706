import { WagUpdateInputSchema } from '@/api/schemas.gen';
import type { WagStatusView } from '@/api/types.gen';
import { formatDuration, MINUTE_MS } from '@/data/time';

/** The server switches to NAP after this long without a location upload. */
export const WAG_EXPIRY_MS = 30 * MINUTE_MS;
export const MAX_WAG_NOTE_LENGTH = WagUpdateInputSchema.properties.note.anyOf[0].maxLength;

/** Saved on the phone, so it has no position. Times are epoch milliseconds on the phone's clock. */
export interface ActiveWag {
  isStartedOnThisPhone: boolean;
  note: string | null;
  endsAt: number | null;
  updatedAt: number;
}

export interface WagDeadline {
  timestamp: number;
  reason: 'timer' | 'inactivity';
}

/** Returns null on NAP. `clockOffsetMs` is the phone's time minus the server's. */
export function parseActiveWag(status: WagStatusView, clockOffsetMs: number): ActiveWag | null {
  if (status.state === 'nap' || status.updated_at === null) return null;
  return {
    isStartedOnThisPhone: status.is_started_by_this_session,
    note: status.note,
    endsAt: status.ends_at === null ? null : Date.parse(status.ends_at) + clockOffsetMs,
    updatedAt: Date.parse(status.updated_at) + clockOffsetMs,
  };
}

/** When the server switches to NAP if it receives no further request. */
export function calculateDeadline({ endsAt, updatedAt }: ActiveWag): WagDeadline {
  const expiresAt = updatedAt + WAG_EXPIRY_MS;
  return endsAt !== null && endsAt <= expiresAt
    ? { timestamp: endsAt, reason: 'timer' }
    : { timestamp: expiresAt, reason: 'inactivity' };
}

/** For example "ends in 1 h 40 min". */
export function formatRemainingTime(endsAt: number | null, now: Date): string {
  if (endsAt === null) return 'until you switch off';
  return `ends in ${formatDuration(endsAt - now.getTime())}`;
}
