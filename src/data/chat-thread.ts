import type { ChatMessage } from '@/data/chat-message';
import { countCalendarDays, countMinutes } from '@/data/time';

/** Messages that are closer together than this share the time label of the last one. */
const TIME_LABEL_GAP_MINUTES = 5;

export interface ThreadItem extends ChatMessage {
  /** Stays the same when a queued message is delivered. */
  key: string;
  isFirstOfDay: boolean;
  hasTimeLabel: boolean;
  hasSentLabel: boolean;
}

/** A `clientId` is unique only per sender. */
function getMessageKey({ isMine, clientId }: ChatMessage): string {
  return `${isMine ? 'sent' : 'received'}:${clientId}`;
}

/** Both lists and the result are newest first. Queued messages count as the newest. */
export function buildThreadItems(
  sentMessages: ChatMessage[],
  queuedMessages: ChatMessage[],
): ThreadItem[] {
  // A stored message stays in the outbox until its ack arrives.
  const sentKeys = new Set(sentMessages.map(getMessageKey));
  const unsentMessages = queuedMessages.filter((message) => !sentKeys.has(getMessageKey(message)));
  const messages = [...unsentMessages, ...sentMessages];

  return messages.map((message, index) => {
    const olderMessage = messages.at(index + 1);
    const isNewestSent = index === unsentMessages.length;
    const isBeforeGap =
      index > 0 && countMinutes(message.date, messages[index - 1].date) >= TIME_LABEL_GAP_MINUTES;
    return {
      ...message,
      key: getMessageKey(message),
      isFirstOfDay: !olderMessage || countCalendarDays(olderMessage.date, message.date) !== 0,
      hasTimeLabel: isNewestSent || isBeforeGap,
      hasSentLabel: isNewestSent && message.isMine,
    };
  });
}
