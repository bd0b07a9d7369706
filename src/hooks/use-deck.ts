import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { DeckFilters } from '@/data/deck-filters';
import { useContainer } from '@/hooks/use-container';
import { invalidatePackQueries } from '@/lib/query-invalidation';
import { createDeck, type Deck } from '@/store/deck';

export function useDeckFilters(): [DeckFilters, (filters: DeckFilters) => void] {
  const { deckPreferences } = useContainer();
  const savedFilters = useStore(deckPreferences, (state) => state.filters);
  return [savedFilters, (filters) => deckPreferences.setState({ filters })];
}

/** A deck that lives as long as the calling component, and reloads when the filters change. */
export function useDeck(): Deck {
  const { queryClient, deckRequestQueue } = useContainer();
  const [deck] = useState(() => createDeck(queryClient, deckRequestQueue));
  const [filters] = useDeckFilters();
  useEffect(() => deck.loadCards(filters), [deck, filters]);
  // The other screens refetch once, on unmount, rather than after each decision.
  useEffect(() => () => void invalidatePackQueries(queryClient), [queryClient]);
  return deck;
}
