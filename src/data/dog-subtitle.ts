import type { DogCard, DogDetails } from '@/api/types.gen';
import { formatRoughDistance } from '@/data/distance';
import { formatAge, SIZE_LABELS } from '@/data/dog-labels';

/** The size takes the place of a missing breed. */
export function formatBreed({ breed, size }: DogDetails): string {
  return breed ?? `${SIZE_LABELS[size]} dog`;
}

/** For example "Poodle · About 3 km away". */
export function formatDogSubtitle(dog: DogCard): string {
  if (dog.distance_km === null) return formatBreed(dog);
  return `${formatBreed(dog)} · ${formatRoughDistance(dog.distance_km)}`;
}

/** For example "Siberian Husky · 3 years · Large". */
export function formatDogDetails(dog: DogDetails, now: Date): string {
  const age = dog.birth_date && formatAge(dog.birth_date, now);
  return [formatBreed(dog), age, dog.breed && SIZE_LABELS[dog.size]].filter(Boolean).join(' · ');
}
