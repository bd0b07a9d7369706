import type { ListDeckData } from '@/api/types.gen';

type DeckQuery = NonNullable<ListDeckData['query']>;

/** A dog matches when it has one of the values of each non-empty list. */
export type DeckFilters = Required<Pick<DeckQuery, 'size' | 'age_group' | 'temperament'>>;

export const EMPTY_FILTERS: DeckFilters = { size: [], age_group: [], temperament: [] };

export function countFilters(filters: DeckFilters): number {
  return Object.values(filters).flat().length;
}
