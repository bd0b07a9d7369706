import type { Coordinates } from '@/data/position';

export const METERS_PER_DEGREE = 111_195;

/** Metres east (x) and south (y) of an origin. */
export interface Point {
  x: number;
  y: number;
}

function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function getMetersPerLongitudeDegree(origin: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
}

/** An equirectangular projection, which is accurate at the scale of a town. */
export function projectPosition(origin: Coordinates, position: Coordinates): Point {
  return {
    x: wrapLongitude(position.lng - origin.lng) * getMetersPerLongitudeDegree(origin),
    y: (origin.lat - position.lat) * METERS_PER_DEGREE,
  };
}

export function unprojectPoint(origin: Coordinates, point: Point): Coordinates {
  return {
    lat: Math.max(-90, Math.min(90, origin.lat - point.y / METERS_PER_DEGREE)),
    lng: wrapLongitude(origin.lng + point.x / getMetersPerLongitudeDegree(origin)),
  };
}
