import type { Coordinates } from '@/data/position';

const WORLD_REGION = { initialCenter: { lat: 30, lng: 0 }, initialLatitudeSpan: 100 };
const TOWN_LATITUDE_SPAN = 0.04;

/** A few kilometres around `center`, or the world when it is null. */
export function getInitialRegion(center: Coordinates | null): typeof WORLD_REGION {
  return center ? { initialCenter: center, initialLatitudeSpan: TOWN_LATITUDE_SPAN } : WORLD_REGION;
}
