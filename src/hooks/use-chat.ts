import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { MessageView } from '@/api/types.gen';
import { type ChatDog, convertSentMessage } from '@/data/chat-message';
import { buildThreadItems, type ThreadItem } from '@/data/chat-thread';
import { useConversation } from '@/hooks/use-conversations';
import { useDogProfile } from '@/hooks/use-dog-profile';
import { useMyDog } from '@/hooks/use-me';
import { useMarkMessagesRead, useMessages, useQueuedMessages } from '@/hooks/use-messages';
import { usePack } from '@/hooks/use-pack';

export interface Chat {
  /** Null until any query or queued message provides it. */
  dog: ChatDog | null;
  items: ThreadItem[];
  /** Whether one of the two owners has blocked the other. */
  isReadOnly: boolean;
  /** Whether there is no conversation and none can be started. */
  isUnavailable: boolean;
  /** The query whose data the screen still lacks, if any. */
  missingQuery: UseQueryResult | UseInfiniteQueryResult | null;
  messagesQuery: UseInfiniteQueryResult<MessageView[]>;
}

/** The state of the thread with `dogId`. Each part falls back to cached data, for offline use. */
export function useChat(dogId: string): Chat {
  const myDog = useMyDog();
  const conversationQuery = useConversation(dogId);
  const conversation = conversationQuery.data;
  const messagesQuery = useMessages(conversation?.id ?? null);
  const profileQuery = useDogProfile(dogId);
  const packMember = usePack().data?.find(({ id }) => id === dogId);
  const queuedMessages = useQueuedMessages().filter(({ receiver }) => receiver.id === dogId);
  useMarkMessagesRead(messagesQuery.data);

  const dog =
    conversation?.dog ?? profileQuery.data ?? packMember ?? queuedMessages.at(0)?.receiver ?? null;
  const lastMessages = conversation?.last_message ? [conversation.last_message] : [];
  const sentMessages = (messagesQuery.data ?? lastMessages).map((message) =>
    convertSentMessage(message, myDog.id),
  );

  function findMissingQuery(): Chat['missingQuery'] {
    if (conversation === undefined) return conversationQuery;
    if (conversation !== null && messagesQuery.data === undefined) return messagesQuery;
    return dog === null ? profileQuery : null;
  }

  return {
    dog: dog && { id: dog.id, name: dog.name, photo_url: dog.photo_url },
    items: buildThreadItems(sentMessages, queuedMessages),
    isReadOnly: conversation?.is_read_only ?? false,
    isUnavailable: dogId === myDog.id || (conversation === null && profileQuery.data === null),
    missingQuery: findMissingQuery(),
    messagesQuery,
  };
}
