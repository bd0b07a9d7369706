import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPackMembers } from '@/api/sdk.gen';
import type { PackMember } from '@/api/types.gen';
import { queryKeys } from '@/lib/query-keys';

async function fetchAllMembers(signal: AbortSignal): Promise<PackMember[]> {
  // A member who stops Wagging between two requests is on both pages.
  const membersById = new Map<string, PackMember>();
  let cursor: string | undefined;
  do {
    const { data: page } = await listPackMembers({ query: { cursor }, signal });
    page.items.forEach((member) => membersById.set(member.id, member));
    cursor = page.next_cursor ?? undefined;
  } while (cursor !== undefined);
  return [...membersById.values()];
}

/** The whole Pack, so that its counts are right and all of it is saved for offline use. */
export function usePack(): UseQueryResult<PackMember[]> {
  return useQuery({ queryKey: queryKeys.pack, queryFn: ({ signal }) => fetchAllMembers(signal) });
}
