import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listFeedback, markReplyRead } from '@/api/sdk.gen';
import type { FeedbackView } from '@/api/types.gen';
import { useIsOnline } from '@/hooks/use-is-online';
import { createPagedQuery, updatePages } from '@/lib/pagination';
import { queryKeys } from '@/lib/query-keys';

export function useFeedbackNotes(): UseInfiniteQueryResult<FeedbackView[]> {
  return useInfiniteQuery({
    ...createPagedQuery(queryKeys.feedback, (cursor) => listFeedback({ query: { cursor } })),
    // Operators reply in the database, so no socket event announces a change.
    staleTime: 0,
  });
}

/** Marks the replies in `visibleNotes` as read, one by one. Returns the ids that it has marked. */
export function useMarkRepliesRead(visibleNotes: FeedbackView[]): string[] {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const { mutate } = useMutation({
    mutationFn: (id: string) => markReplyRead({ path: { feedback_id: id } }),
    onSuccess: (_response, id) => {
      setMarkedIds((ids) => [...ids, id]);
      queryClient.setQueryData(
        queryKeys.feedback,
        updatePages<FeedbackView>((notes) =>
          notes.map((note) => (note.id === id ? { ...note, has_unread_reply: false } : note)),
        ),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.badges });
    },
    // After a failure the reply stays unread, and the next visit marks it.
    meta: { handlesError: true },
  });

  const unreadId = visibleNotes.find((note) => note.has_unread_reply)?.id;
  useEffect(() => {
    if (unreadId && isOnline) mutate(unreadId);
  }, [unreadId, isOnline, mutate]);

  return markedIds;
}
