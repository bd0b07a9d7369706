import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/lib/query-keys';
import type { AppSocket } from '@/lib/socket';
import { throttleCallback } from '@/lib/throttle';

/** Each Add in Flip Pup causes a `requests:changed`, whose refetches would delay the next Adds. */
const REQUEST_REFETCH_INTERVAL_MS = 2000;

const WAG_DEPENDENT_KEYS: QueryKey[] = [
  // The owner may have changed their visibility on another phone.
  queryKeys.me,
  queryKeys.mapPins,
  queryKeys.pack,
  queryKeys.dog,
  queryKeys.conversations,
];

const REQUEST_DEPENDENT_KEYS: QueryKey[] = [
  queryKeys.packRequests,
  queryKeys.badges,
  queryKeys.dog,
  queryKeys.dogSearch,
  queryKeys.deckPreview,
];

const PACK_DEPENDENT_KEYS: QueryKey[] = [
  ...REQUEST_DEPENDENT_KEYS,
  queryKeys.pack,
  queryKeys.blocks,
  queryKeys.mapPins,
  queryKeys.conversations,
  queryKeys.posts,
];

export async function invalidateKeys(queryClient: QueryClient, keys: QueryKey[]): Promise<void> {
  await Promise.all(
    keys.map(async (queryKey) => {
      // Invalidation alone reuses a first fetch in flight, whose response may predate the change.
      await queryClient.cancelQueries({ queryKey, type: 'active' });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

/** Refetches everything that depends on who is Wagging, or on the viewer's position. */
export function invalidateWagQueries(queryClient: QueryClient): Promise<void> {
  return invalidateKeys(queryClient, WAG_DEPENDENT_KEYS);
}

/** Refetches everything that depends on Pack requests, memberships or blocks. */
export function invalidatePackQueries(queryClient: QueryClient): Promise<void> {
  return invalidateKeys(queryClient, PACK_DEPENDENT_KEYS);
}

/** No event refetches the Flip Pup deck, which would reorder the cards during a swipe. */
export function invalidateOnSocketEvents(queryClient: QueryClient, socket: AppSocket): void {
  socket.subscribe('wag:changed', () => invalidateWagQueries(queryClient));
  socket.subscribe('pack:changed', () => invalidatePackQueries(queryClient));
  socket.subscribe(
    'requests:changed',
    throttleCallback(
      () => invalidateKeys(queryClient, REQUEST_DEPENDENT_KEYS),
      REQUEST_REFETCH_INTERVAL_MS,
    ),
  );
  // Events emitted while the socket was disconnected are lost.
  socket.subscribe('connect', () =>
    queryClient.invalidateQueries({
      predicate: ({ queryKey }) => !partialMatchKey(queryKey, queryKeys.deck),
    }),
  );
}
