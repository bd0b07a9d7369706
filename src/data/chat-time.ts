import { countCalendarDays, countMinutes } from '@/data/time';

const DAYS_PER_WEEK = 7;

/** For example "9:12", on the 12-hour or 24-hour clock of the phone's locale. */
export function formatClockTime(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** For example "Today", "Monday", "14 May" or "14 May 2024". */
export function formatDay(date: Date, now: Date): string {
  const dayCount = countCalendarDays(date, now);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < DAYS_PER_WEEK) return date.toLocaleDateString('en-GB', { weekday: 'long' });
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}

/** For example "2 min", "9:12" or "Yesterday". */
export function formatConversationTime(date: Date, now: Date): string {
  const minuteCount = countMinutes(date, now);
  if (minuteCount < 1) return 'Now';
  if (minuteCount < 60) return `${minuteCount} min`;
  return countCalendarDays(date, now) === 0 ? formatClockTime(date) : formatDay(date, now);
}
