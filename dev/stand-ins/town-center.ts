import type { Coordinates } from '@/data/position';

import town from '../demo/town.json';

function parseCoordinates(text: string): Coordinates {
  const [lat, lng] = text.split(',').map(Number);
  return { lat, lng };
}

export const TOWN_CENTER: Coordinates = process.env.EXPO_PUBLIC_DEMO_CENTER
  ? parseCoordinates(process.env.EXPO_PUBLIC_DEMO_CENTER)
  : town.center;
