import type { QueryClient } from '@tanstack/react-query';

import type {
  DogProfile,
  DogSearchResult,
  PackMember,
  PackRelation,
  PackRequestView,
} from '@/api/types.gen';
import { updatePages } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

const AFFECTED_KEYS = [queryKeys.dog, queryKeys.dogSearch, queryKeys.packRequests, queryKeys.pack];

/**
 * Shows a dog's new `relation` on every screen ahead of the refetch, and returns the function that
 * undoes it. The dog leaves the list that it was in; the refetch adds it to its new one.
 */
export function setCachedRelation(
  queryClient: QueryClient,
  dogId: string,
  relation: PackRelation,
): () => void {
  const snapshot = AFFECTED_KEYS.flatMap((queryKey) => queryClient.getQueriesData({ queryKey }));
  const changes = { relation, request_id: null };

  queryClient.setQueryData<DogProfile>(
    [...queryKeys.dog, dogId],
    (dog) => dog && { ...dog, ...changes },
  );
  queryClient.setQueriesData(
    { queryKey: queryKeys.dogSearch },
    updatePages<DogSearchResult>((dogs) =>
      dogs.map((dog) => (dog.id === dogId ? { ...dog, ...changes } : dog)),
    ),
  );
  queryClient.setQueriesData(
    { queryKey: queryKeys.packRequests },
    updatePages<PackRequestView>((requests) => requests.filter(({ dog }) => dog.id !== dogId)),
  );
  queryClient.setQueryData<PackMember[]>(queryKeys.pack, (members) =>
    members?.filter(({ id }) => id !== dogId),
  );

  return () => snapshot.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}
