import type { DeckCard, Temperament } from '@/api/types.gen';
import type { TextVariant } from '@/constants/theme';
import { formatRoughDistance } from '@/data/distance';
import { formatAge, listTemperamentLabels, SIZE_LABELS } from '@/data/dog-labels';

export const REQUESTER_LABEL = 'Wants to join your Pack';

const MAX_TAG_COUNT = 3;
const MAX_DISPLAY_NAME_LENGTH = 13;

/** At most `MAX_TAG_COUNT` labels. When there are more, the last label counts the rest. */
export function summarizeTags(temperament: Temperament[]): string[] {
  const labels = listTemperamentLabels(temperament);
  if (labels.length <= MAX_TAG_COUNT) return labels;
  const firstLabels = labels.slice(0, MAX_TAG_COUNT - 1);
  return [...firstLabels, `+${labels.length - firstLabels.length} more`];
}

export function isLongName(name: string): boolean {
  return name.length > MAX_DISPLAY_NAME_LENGTH;
}

/** A long name is set smaller, so that it leaves room for the picture. */
export function getNameVariant(name: string): TextVariant {
  return isLongName(name) ? 'title' : 'display';
}

/** The front of a card as a screen reader speaks it. */
export function describeCard(card: DeckCard, now: Date): string {
  const parts = [
    card.name,
    card.has_requested && REQUESTER_LABEL,
    card.birth_date && formatAge(card.birth_date, now),
    card.breed,
    SIZE_LABELS[card.size],
    card.distance_km !== null && formatRoughDistance(card.distance_km),
    ...listTemperamentLabels(card.temperament),
  ];
  return parts.filter(Boolean).join(', ');
}
