import type { QueryClient } from '@tanstack/react-query';

import { openConversation } from '@/api/sdk.gen';
import type { ChatDog, QueuedMessage } from '@/data/chat-message';
import { ApiError, parseError } from '@/lib/api-error';
import { cacheConversation, cacheMessage, findCachedConversation } from '@/lib/chat-cache';
import { ERROR_MESSAGES } from '@/lib/error-messages';
import { sendMessage } from '@/lib/send-message';
import type { Core } from '@/store/core';
import { createOutbox, type Outbox, type OutboxEntry } from '@/store/outbox';

/** Addressed to a dog and not to a conversation, so that a first message can be queued offline. */
interface MessagePayload {
  receiver: ChatDog;
  text: string | null;
}

export type MessageOutbox = Outbox<MessagePayload>;

async function resolveConversationId(queryClient: QueryClient, dogId: string): Promise<string> {
  const cachedConversation = findCachedConversation(queryClient, dogId);
  if (cachedConversation) return cachedConversation.id;
  try {
    const { data: conversation } = await openConversation({ body: { dog_id: dogId } });
    cacheConversation(queryClient, conversation);
    return conversation.id;
  } catch (error) {
    const { code } = parseError(error);
    // Without its 429 status the entry is refused, instead of blocking the queue for up to a day.
    throw code === 'too_many_conversations' ? new ApiError(code) : error;
  }
}

export function createMessageOutbox(core: Core): MessageOutbox {
  const { queryClient, socket } = core;
  return createOutbox(core, 'message', async ({ clientId, payload, photoUrl }) => {
    const message = await sendMessage(socket, {
      client_id: clientId,
      conversation_id: await resolveConversationId(queryClient, payload.receiver.id),
      text: payload.text,
      image_url: photoUrl,
    });
    cacheMessage(queryClient, message);
  });
}

function describeFailure({ status, errorCode }: OutboxEntry<MessagePayload>): string | null {
  if (errorCode === null) return null;
  if (status === 'refused' || errorCode === 'too_many_messages') return ERROR_MESSAGES[errorCode];
  return 'We can’t connect just now. We’ll keep trying.';
}

export function convertOutboxEntry(entry: OutboxEntry<MessagePayload>): QueuedMessage {
  return {
    ...entry.payload,
    clientId: entry.clientId,
    isMine: true,
    photoUrl: entry.photo?.uri ?? null,
    date: new Date(entry.createdAt),
    status: entry.status,
    reason: describeFailure(entry),
  };
}
