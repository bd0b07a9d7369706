import { formatExactDistance, formatRoughDistance } from '@/data/distance';
import { formatAge } from '@/data/dog-labels';
import { formatCalendarDate, formatRelativeTime, parseCalendarDate } from '@/data/time';

const NOW = new Date(2026, 5, 15, 12, 0);

test.each([
  ['2026-06-12', 'Newborn'],
  ['2026-05-16', '4 weeks'],
  ['2026-05-15', '1 month'],
  ['2025-06-16', '11 months'],
  ['2025-06-15', '1 year'],
  ['2018-06-15', '8 years'],
])('the age of a dog born on %s is "%s"', (birthDate, expected) => {
  expect(formatAge(birthDate, NOW)).toBe(expected);
});

test.each([
  [1, 'Under 2 km'],
  [2, 'About 2 km away'],
])('a distance of %i is "%s"', (distanceKm, expected) => {
  expect(formatRoughDistance(distanceKm)).toBe(expected);
});

test.each([
  [0, '10 m away'],
  [604, '600 m away'],
  [996, '1 km away'],
  [1440, '1.4 km away'],
  [9960, '10 km away'],
  [530_400, '530 km away'],
])('%i metres is "%s"', (distanceM, expected) => {
  expect(formatExactDistance(distanceM)).toBe(expected);
});

test.each([
  ['2026-06-15T12:00:20', 'Just now'],
  ['2026-06-15T11:58:00', '2 min ago'],
  ['2026-06-15T00:30:00', '11 h ago'],
  ['2026-06-14T23:30:00', 'Yesterday'],
  ['2026-06-12T18:00:00', '3 days ago'],
  ['2026-06-01T12:00:00', '2 weeks ago'],
  ['2026-03-14T12:00:00', '14 March 2026'],
])('the local time %s is "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test('a calendar date keeps its day through parsing and formatting', () => {
  expect(formatCalendarDate(parseCalendarDate('2024-03-01'))).toBe('2024-03-01');
});
