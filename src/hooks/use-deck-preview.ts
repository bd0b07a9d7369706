import { useQuery } from '@tanstack/react-query';

import { listDeck } from '@/api/sdk.gen';
import type { DeckCard } from '@/api/types.gen';
import { queryKeys } from '@/lib/query-keys';

const PREVIEW_CARD_COUNT = 2;

/** The first cards of the unfiltered deck. Empty until they have loaded. */
export function useDeckPreview(): DeckCard[] {
  const { data } = useQuery({
    queryKey: queryKeys.deckPreview,
    queryFn: async () => (await listDeck({ query: { limit: PREVIEW_CARD_COUNT } })).data.items,
  });
  return data ?? [];
}
