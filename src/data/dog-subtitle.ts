import type { DogCard } from '@/api/types.gen';
import { formatRoughDistance } from '@/data/distance';
import { SIZE_LABELS } from '@/data/dog-labels';

/** For example "Poodle · About 3 km away". The size stands in for a missing breed. */
export function formatDogSubtitle({ breed, size, distance_km: distanceKm }: DogCard): string {
  const description = breed ?? `${SIZE_LABELS[size]} dog`;
  return distanceKm === null ? description : `${description} · ${formatRoughDistance(distanceKm)}`;
}
