import type { Pin } from '@/api/types.gen';

/** Keeps each dog's last pin. A dog that moves between two requests can be on two pages. */
export function deduplicatePins(pins: Pin[]): Pin[] {
  return [...new Map(pins.map((pin) => [pin.dog.id, pin])).values()];
}
