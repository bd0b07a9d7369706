import { calculateDistanceM, type Coordinates, type LocationFix } from '@/data/position';
import { MINUTE_MS } from '@/data/time';

export const UPLOAD_INTERVAL_MS = 60_000;
const UPLOAD_DISTANCE_M = 50;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export interface Upload {
  position: Coordinates;
  /** When the request was sent, in epoch milliseconds. */
  timestamp: number;
}

/** A cached fix may have been measured at the owner's home, so an old one is never used. */
export function isFixRecent(fix: Pick<LocationFix, 'timestamp'>, now: number): boolean {
  return now - fix.timestamp <= MAX_FIX_AGE_MS;
}

/** "Every 60 s or after 50 m", which neither platform's location options can express. */
export function isUploadDue(fix: LocationFix, lastUpload: Upload | null, now: number): boolean {
  if (!isFixRecent(fix, now)) return false;
  return (
    lastUpload === null ||
    now - lastUpload.timestamp >= UPLOAD_INTERVAL_MS ||
    calculateDistanceM(lastUpload.position, fix) >= UPLOAD_DISTANCE_M
  );
}
