import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findConversation, listConversations } from '@/api/sdk.gen';
import type { ConversationView } from '@/api/types.gen';
import { findCachedConversation, getConversationKey } from '@/lib/chat-cache';
import { createPagedQuery } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

export function useConversations(): UseInfiniteQueryResult<ConversationView[]> {
  return useInfiniteQuery(
    createPagedQuery(queryKeys.conversations, (cursor) => listConversations({ query: { cursor } })),
  );
}

/** The data is null until one of the two owners has written. */
export function useConversation(dogId: string): UseQueryResult<ConversationView | null> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getConversationKey(dogId),
    queryFn: async () => (await findConversation({ path: { dog_id: dogId } })).data.conversation,
    initialData: () => findCachedConversation(queryClient, dogId),
    staleTime: 0,
  });
}
