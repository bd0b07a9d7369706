import type { ConversationView } from '@/api/types.gen';
import {
  type ChatDog,
  type ChatMessage,
  convertSentMessage,
  type QueuedMessage,
} from '@/data/chat-message';

export interface ConversationItem {
  dog: ChatDog;
  isWagging: boolean;
  unreadCount: number;
  lastMessage: ChatMessage;
}

/**
 * Sorts by last message. The newest of `queuedMessages` (newest first) to a dog counts as its last
 * message, and lists a conversation that the server does not have yet.
 */
export function buildConversationItems(
  conversations: ConversationView[],
  queuedMessages: QueuedMessage[],
  myDogId: string,
): ConversationItem[] {
  const itemsByDogId = new Map<string, ConversationItem>();
  for (const conversation of conversations) {
    if (conversation.last_message === null) continue;
    itemsByDogId.set(conversation.dog.id, {
      dog: conversation.dog,
      isWagging: conversation.is_wagging,
      unreadCount: conversation.unread_count,
      lastMessage: convertSentMessage(conversation.last_message, myDogId),
    });
  }
  for (const message of [...queuedMessages].reverse()) {
    const dog = message.receiver;
    const item = itemsByDogId.get(dog.id) ?? { dog, isWagging: false, unreadCount: 0 };
    itemsByDogId.set(dog.id, { ...item, lastMessage: message });
  }
  return [...itemsByDogId.values()].sort(
    (first, second) => second.lastMessage.date.getTime() - first.lastMessage.date.getTime(),
  );
}

export function formatMessagePreview({ isMine, text }: ChatMessage): string {
  if (!text) return isMine ? 'You: Photo' : 'Sent a photo';
  const singleLine = text.replace(/\s+/g, ' ');
  return isMine ? `You: ${singleLine}` : singleLine;
}
