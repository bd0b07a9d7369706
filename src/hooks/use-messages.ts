import {
  focusManager,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { listMessages, markMessagesRead } from '@/api/sdk.gen';
import type { MessageView } from '@/api/types.gen';
import type { QueuedMessage } from '@/data/chat-message';
import { useContainer } from '@/hooks/use-container';
import { useIsLive } from '@/hooks/use-is-live';
import { useMyDog } from '@/hooks/use-me';
import { useOutboxEntries } from '@/hooks/use-outbox';
import { useSocketEvent } from '@/hooks/use-socket-event';
import {
  cacheMessage,
  dropOlderPages,
  getMessagesKey,
  invalidateChatQueries,
} from '@/lib/chat-cache';
import { createPagedQuery } from '@/lib/pagination';
import { convertOutboxEntry } from '@/store/message-outbox';

const PAGE_SIZE = 30;

/** Newest first. The query is disabled while `conversationId` is null. */
export function useMessages(conversationId: string | null): UseInfiniteQueryResult<MessageView[]> {
  const queryClient = useQueryClient();
  useEffect(() => () => dropOlderPages(queryClient, conversationId), [queryClient, conversationId]);

  const path = { conversation_id: conversationId ?? '' };
  return useInfiniteQuery({
    ...createPagedQuery(getMessagesKey(conversationId), (cursor) =>
      listMessages({ path, query: { cursor, limit: PAGE_SIZE } }),
    ),
    enabled: conversationId !== null,
    // `cacheMessage` marks a closed thread as fresh, even if it has missed earlier messages.
    staleTime: 0,
  });
}

/** The undelivered messages to all dogs, newest first. */
export function useQueuedMessages(): QueuedMessage[] {
  const entries = useOutboxEntries(useContainer().messageOutbox);
  return entries.map(convertOutboxEntry).reverse();
}

/** Applies each `message:new` event to the threads, the conversation list and the tab badge. */
export function useNewMessageEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('message:new', (message) => {
    cacheMessage(queryClient, message);
    void invalidateChatQueries(queryClient);
  });
}

/** Marks the conversation of `messages` (newest first) as read while its screen is visible. */
export function useMarkMessagesRead(messages: MessageView[] | undefined): void {
  const queryClient = useQueryClient();
  const myDog = useMyDog();
  const isLive = useIsLive();
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate } = useMutation({
    mutationFn: (id: string) => markMessagesRead({ path: { conversation_id: id } }),
    onSuccess: () => void invalidateChatQueries(queryClient),
    // After a failure the messages stay unread until the next visit, message or reconnect.
    meta: { handlesError: true },
  });

  const { id: newestReceivedId, conversation_id: conversationId } =
    messages?.find((message) => message.sender_dog !== myDog.id) ?? {};
  const canMarkRead = isLive && isScreenFocused && isForeground;
  useEffect(() => {
    if (canMarkRead && conversationId) mutate(conversationId);
  }, [canMarkRead, conversationId, newestReceivedId, mutate]);
}
