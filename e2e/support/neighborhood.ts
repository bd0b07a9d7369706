import type { Coordinates } from '@/data/position';

import { executeSql } from './database';
import { unprojectPoint } from '../../dev/stand-ins/map/projection';

const COLUMN_COUNT = 170;

/** A position that no other test gets: one per whole degree, so they are over 50 km apart. */
export function allocateNeighborhood(): Coordinates {
  const index = Number(executeSql("SELECT nextval('e2e_neighborhood_index')"));
  return { lat: 10 + Math.floor(index / COLUMN_COUNT), lng: 1 + (index % COLUMN_COUNT) };
}

export function offsetPosition(origin: Coordinates, { northKm }: { northKm: number }): Coordinates {
  return unprojectPoint(origin, { x: 0, y: -northKm * 1000 });
}
