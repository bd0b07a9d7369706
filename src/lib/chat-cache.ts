import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ConversationView, MessageView } from '@/api/types.gen';
import { flattenPages, type Pages, prependItem, updatePages } from '@/lib/pagination';
import { invalidateKeys } from '@/lib/query-invalidation';
import { queryKeys } from '@/lib/query-keys';

const NO_MESSAGES: Pages<MessageView> = {
  pages: [{ items: [], next_cursor: null }],
  pageParams: [null],
};

export function getConversationKey(dogId: string): QueryKey {
  return [...queryKeys.conversations, dogId];
}

export function getMessagesKey(conversationId: string | null): QueryKey {
  return [...queryKeys.messages, conversationId];
}

export function findCachedConversation(
  queryClient: QueryClient,
  dogId: string,
): ConversationView | undefined {
  const list = queryClient.getQueryData<Pages<ConversationView>>(queryKeys.conversations);
  return (
    queryClient.getQueryData<ConversationView>(getConversationKey(dogId)) ??
    (list && flattenPages(list).find(({ dog }) => dog.id === dogId))
  );
}

export function cacheConversation(queryClient: QueryClient, conversation: ConversationView): void {
  if (conversation.last_message === null) {
    queryClient.setQueryData(getMessagesKey(conversation.id), (data) => data ?? NO_MESSAGES);
  }
  queryClient.setQueryData(getConversationKey(conversation.dog.id), conversation);
}

function updateLastMessage(conversation: ConversationView, message: MessageView): ConversationView {
  // The ack of a resend can arrive after the replies to that message.
  const isNewest =
    conversation.last_message === null ||
    new Date(message.sent_at) >= new Date(conversation.last_message.sent_at);
  return conversation.id === message.conversation_id && isNewest
    ? { ...conversation, last_message: message }
    : conversation;
}

/** Adds `message` to its thread and to the conversation list. A repeated call changes nothing. */
export function cacheMessage(queryClient: QueryClient, message: MessageView): void {
  const queryKey = getMessagesKey(message.conversation_id);

  function addToThread(): void {
    const pages = queryClient.getQueryData<Pages<MessageView>>(queryKey);
    const isCached = pages && flattenPages(pages).some(({ id }) => id === message.id);
    if (!isCached) queryClient.setQueryData(queryKey, prependItem(message));
  }

  addToThread();
  // A fetch in flight replaces the pages with older data, so the message is added again after it.
  if (queryClient.isFetching({ queryKey }) > 0) {
    void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }).then(addToThread);
  }
  queryClient.setQueryData(
    queryKeys.conversations,
    updatePages<ConversationView>((conversations) =>
      conversations.map((conversation) => updateLastMessage(conversation, message)),
    ),
  );
}

/** Keeps only the newest page, because opening a thread refetches every cached page. */
export function dropOlderPages(queryClient: QueryClient, conversationId: string | null): void {
  queryClient.setQueryData<Pages<MessageView>>(
    getMessagesKey(conversationId),
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
  );
}

/** Refetches the conversations and the unread counts. */
export function invalidateChatQueries(queryClient: QueryClient): Promise<void> {
  return invalidateKeys(queryClient, [queryKeys.conversations, queryKeys.badges]);
}
