import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { blockDog, listBlockedDogs, unblockDog } from '@/api/sdk.gen';
import type { DogSummary } from '@/api/types.gen';
import { setCachedRelation } from '@/lib/pack-cache';
import { createPagedQuery, updatePages } from '@/lib/pagination';
import { invalidatePackQueries } from '@/lib/query-invalidation';
import { queryKeys } from '@/lib/query-keys';

export function useBlockedDogs(): UseInfiniteQueryResult<DogSummary[]> {
  return useInfiniteQuery(
    createPagedQuery(queryKeys.blocks, (cursor) => listBlockedDogs({ query: { cursor } })),
  );
}

/** Not optimistic: an owner must never believe that they are hidden before they are. */
export function useBlockDog(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (dogId) => blockDog({ path: { dog_id: dogId } }),
    onSuccess: (_response, dogId) => {
      setCachedRelation(queryClient, dogId, 'none');
      queryClient.setQueryData([...queryKeys.dog, dogId], null);
      void invalidatePackQueries(queryClient);
    },
  });
}

export function useUnblockDog(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (dogId) => unblockDog({ path: { dog_id: dogId } }),
    onSuccess: (_response, dogId) => {
      queryClient.setQueryData(
        queryKeys.blocks,
        updatePages<DogSummary>((dogs) => dogs.filter(({ id }) => id !== dogId)),
      );
      queryClient.removeQueries({ queryKey: [...queryKeys.dog, dogId] });
      void invalidatePackQueries(queryClient);
    },
  });
}
