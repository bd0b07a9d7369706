import { formatCount } from '@/data/text';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** For example "1 h 40 min", and at least "1 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Parses `YYYY-MM-DD` as local midnight. `new Date(date)` would use UTC and shift the day. */
export function parseCalendarDate(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

/** Formats the local day as `YYYY-MM-DD`. */
export function formatCalendarDate(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

/** The number of whole minutes from `start` to `end`. */
export function countMinutes(start: Date, end: Date): number {
  return Math.floor((end.getTime() - start.getTime()) / MINUTE_MS);
}

/** The number of local midnights between `start` and `end`. */
export function countCalendarDays(start: Date, end: Date): number {
  const startDay = Date.UTC(start.getFullYear(), start.getMonth(), start.getDate());
  const endDay = Date.UTC(end.getFullYear(), end.getMonth(), end.getDate());
  return (endDay - startDay) / DAY_MS;
}

/** For example "14 May 2024". */
export function formatLongDate(date: Date): string {
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year: 'numeric' });
}

/** For example "May 2024". */
export function formatMonth(date: Date): string {
  return date.toLocaleDateString('en-GB', { month: 'short', year: 'numeric' });
}

/** Formats an ISO timestamp relative to `now`. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelativeTime(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const minutes = countMinutes(date, now);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;

  const days = countCalendarDays(date, now);
  if (days === 0) return `${Math.floor(minutes / 60)} h ago`;
  if (days === 1) return 'Yesterday';
  if (days < 7) return `${days} days ago`;
  if (days < 35) return `${formatCount(Math.floor(days / 7), 'week')} ago`;
  return formatLongDate(date);
}
