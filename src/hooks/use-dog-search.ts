import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { searchDogs } from '@/api/sdk.gen';
import type { DogSearchResult } from '@/api/types.gen';
import { useIsOnline } from '@/hooks/use-is-online';
import { createPagedQuery } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

export function useDogSearch(name: string): UseInfiniteQueryResult<DogSearchResult[]> {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    ...createPagedQuery([...queryKeys.dogSearch, name], (cursor) =>
      searchDogs({ query: { name, cursor } }),
    ),
    // Offline, the previous name's results would stay as if they were this name's.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}
