import type { StoreApi } from 'zustand';

import { type DeckFilters, EMPTY_FILTERS } from '@/data/deck-filters';
import type { Core } from '@/store/core';

export type DeckPreferences = StoreApi<{ filters: DeckFilters; hasSeenHint: boolean }>;

export function createDeckPreferences({ accountStorage }: Core): DeckPreferences {
  return accountStorage.createStore('deck-preferences', {
    filters: EMPTY_FILTERS,
    hasSeenHint: false,
  });
}
