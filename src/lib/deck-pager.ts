import { InfiniteQueryObserver, type QueryClient } from '@tanstack/react-query';

import { listDeck } from '@/api/sdk.gen';
import type { DeckCard } from '@/api/types.gen';
import type { DeckFilters } from '@/data/deck-filters';
import { createPagedQuery } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';
import type { Unsubscribe } from '@/lib/services';

const PAGE_SIZE = 30;

export interface DeckPages {
  /** The cards of all loaded pages. Undefined before the first page, and after a query reset. */
  data: DeckCard[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
}

export interface DeckPager {
  /** Loads the first page. Unsubscribing discards the pages, which decisions have outdated. */
  subscribe(listener: (pages: DeckPages) => void): Unsubscribe;
  /** Also retries a failed page. Does nothing during a load, or after the last page. */
  loadNextPage(): void;
}

export function createDeckPager(queryClient: QueryClient, filters: DeckFilters): DeckPager {
  const observer = new InfiniteQueryObserver(queryClient, {
    ...createPagedQuery([...queryKeys.deck, filters], (cursor) =>
      listDeck({ query: { ...filters, cursor, limit: PAGE_SIZE } }),
    ),
    staleTime: Infinity,
  });

  return {
    subscribe(listener) {
      const unsubscribe = observer.subscribe(listener);
      return () => {
        unsubscribe();
        queryClient.removeQueries({ queryKey: queryKeys.deck });
      };
    },
    loadNextPage() {
      const { fetchStatus, hasNextPage, isError } = observer.getCurrentResult();
      if (fetchStatus === 'idle' && (hasNextPage || isError)) void observer.fetchNextPage();
    },
  };
}
