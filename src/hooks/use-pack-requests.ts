import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listPackRequests } from '@/api/sdk.gen';
import type { PackRequestView, RequestDirection } from '@/api/types.gen';
import { createPagedQuery } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

export function usePackRequests(
  direction: RequestDirection,
): UseInfiniteQueryResult<PackRequestView[]> {
  return useInfiniteQuery(
    createPagedQuery([...queryKeys.packRequests, direction], (cursor) =>
      listPackRequests({ query: { direction, cursor } }),
    ),
  );
}
