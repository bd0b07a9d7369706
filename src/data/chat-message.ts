import { MessageInputSchema } from '@/api/schemas.gen';
import type { DogSummary, MessageView } from '@/api/types.gen';

export const MAX_MESSAGE_LENGTH = MessageInputSchema.properties.text.anyOf[0].maxLength;

export type ChatDog = Pick<DogSummary, 'id' | 'name' | 'photo_url'>;

/** A message from the server (`sent`) or from the outbox, in one shape. */
export interface ChatMessage {
  clientId: string;
  isMine: boolean;
  text: string | null;
  photoUrl: string | null;
  date: Date;
  status: 'sent' | 'pending' | 'refused';
  /** Why the message is refused or delayed, in the owner's words. */
  reason: string | null;
}

export type QueuedMessage = ChatMessage & { receiver: ChatDog };

export function convertSentMessage(message: MessageView, myDogId: string): ChatMessage {
  return {
    clientId: message.client_id,
    isMine: message.sender_dog === myDogId,
    text: message.text,
    photoUrl: message.image_url,
    date: new Date(message.sent_at),
    status: 'sent',
    reason: null,
  };
}
