import type { Pin } from '@/api/types.gen';
import { formatExactDistance } from '@/data/distance';
import { calculateDistanceM, type Coordinates } from '@/data/position';

const MAX_FRAMED_PIN_COUNT = 6;
const MAX_FRAMED_DISTANCE_M = 10_000;
const MAX_EXACT_ACCURACY_M = 200;

/** Keeps each dog's last pin. A dog that moves between two requests can be on two pages. */
export function deduplicatePins(pins: Pin[]): Pin[] {
  return [...new Map(pins.map((pin) => [pin.dog.id, pin])).values()];
}

/** On NAP the server measures from the home area, because only the phone knows `ownPosition`. */
export function sortPinsByDistance(pins: Pin[], ownPosition: Coordinates | null): Pin[] {
  return pins
    .map((pin) => ({
      ...pin,
      distance_m: ownPosition ? calculateDistanceM(ownPosition, pin) : pin.distance_m,
    }))
    .sort((first, second) => (first.distance_m ?? 0) - (second.distance_m ?? 0));
}

/** What the camera shows at first. A Pack member in another city must not zoom it out. */
export function listFramedPositions(sortedPins: Pin[], origin: Coordinates | null): Coordinates[] {
  const nearestPins = sortedPins
    .filter((pin) => (pin.distance_m ?? 0) <= MAX_FRAMED_DISTANCE_M)
    .slice(0, MAX_FRAMED_PIN_COUNT);
  return origin ? [origin, ...nearestPins] : nearestPins;
}

export function isPinApproximate(pin: Pin): boolean {
  return (pin.accuracy_m ?? 0) > MAX_EXACT_ACCURACY_M;
}

/** For example "Border Collie · 600 m away". */
export function formatPinDetails({ dog, distance_m: distanceM }: Pin): string {
  return [dog.breed, distanceM !== null && formatExactDistance(distanceM)]
    .filter(Boolean)
    .join(' · ');
}
