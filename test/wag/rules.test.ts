import { calculateDeadline, formatRemainingTime } from '@/data/active-wag';
import { calculateDistanceM } from '@/data/position';
import { MINUTE_MS } from '@/data/time';
import { isUploadDue } from '@/data/upload-policy';

import { buildFix, getPositionNorth } from './helpers';

test.each([
  { elapsedMs: 59_999, distanceM: 0, expected: false },
  { elapsedMs: 60_000, distanceM: 0, expected: true },
  { elapsedMs: 1000, distanceM: 49, expected: false },
  { elapsedMs: 1000, distanceM: 51, expected: true },
])(
  'an upload is due after $elapsedMs ms and $distanceM m: $expected',
  ({ elapsedMs, distanceM, expected }) => {
    const lastUpload = { position: getPositionNorth(0), timestamp: 0 };
    const fix = buildFix({ ...getPositionNorth(distanceM), timestamp: elapsedMs });

    expect(isUploadDue(fix, lastUpload, elapsedMs)).toBe(expected);
  },
);

test.each([
  { ageMs: 120_000, expected: true },
  { ageMs: 120_001, expected: false },
])('a first fix that is $ageMs ms old is uploaded: $expected', ({ ageMs, expected }) => {
  expect(isUploadDue(buildFix({ timestamp: 0 }), null, ageMs)).toBe(expected);
});

test('a step across the antimeridian is a short distance', () => {
  const distanceM = calculateDistanceM({ lat: 0, lng: 179.9999 }, { lat: 0, lng: -179.9999 });

  expect(distanceM).toBeCloseTo(22.2, 1);
});

test.each([
  { endsAt: 10 * MINUTE_MS, expected: { timestamp: 10 * MINUTE_MS, reason: 'timer' } },
  { endsAt: 60 * MINUTE_MS, expected: { timestamp: 30 * MINUTE_MS, reason: 'inactivity' } },
  { endsAt: null, expected: { timestamp: 30 * MINUTE_MS, reason: 'inactivity' } },
])('the deadline is the earlier of the end time $endsAt and expiry', ({ endsAt, expected }) => {
  const wag = { isStartedOnThisPhone: true, note: null, updatedAt: 0, endsAt };

  expect(calculateDeadline(wag)).toEqual(expected);
});

test.each([
  [120 * MINUTE_MS, 'ends in 2 h'],
  [100 * MINUTE_MS, 'ends in 1 h 40 min'],
  [30 * MINUTE_MS, 'ends in 30 min'],
  [5000, 'ends in 1 min'],
  [null, 'until you switch off'],
])('%s ms remaining reads "%s"', (endsAt, expected) => {
  expect(formatRemainingTime(endsAt, new Date(0))).toBe(expected);
});
