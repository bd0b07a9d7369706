import type { Coordinates } from '@/data/position';

const CELLS_PER_DEGREE = 100;
const HALF_CELL_DEGREES = 0.5 / CELLS_PER_DEGREE;

/** Coordinates are never saved on the phone, so a restored home area lacks them until refetched. */
export type CachedHomeArea = Partial<Coordinates>;

export function getHomeAreaCenter(homeArea: CachedHomeArea | null): Coordinates | null {
  if (homeArea?.lat === undefined || homeArea.lng === undefined) return null;
  return { lat: homeArea.lat, lng: homeArea.lng };
}

/** The centre of the 0.01° grid cell that contains `position`. Nothing finer is uploaded. */
export function roundToHomeArea({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    lng: Math.round(lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
}

export function getHomeAreaCorners({ lat, lng }: Coordinates): Coordinates[] {
  return [
    { lat: lat + HALF_CELL_DEGREES, lng: lng - HALF_CELL_DEGREES },
    { lat: lat + HALF_CELL_DEGREES, lng: lng + HALF_CELL_DEGREES },
    { lat: lat - HALF_CELL_DEGREES, lng: lng + HALF_CELL_DEGREES },
    { lat: lat - HALF_CELL_DEGREES, lng: lng - HALF_CELL_DEGREES },
  ];
}
