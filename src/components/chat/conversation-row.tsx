import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DELIVERY_LABELS, DeliveryMark } from '@/components/chat/delivery-mark';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { formatConversationTime } from '@/data/chat-time';
import { type ConversationItem, formatMessagePreview } from '@/data/conversation-list';
import { openChat } from '@/lib/navigation';

export function ConversationRow({
  dog,
  isWagging,
  unreadCount,
  lastMessage,
  now,
}: ConversationItem & { now: Date }): ReactNode {
  const { status } = lastMessage;
  const isUnread = unreadCount > 0;
  const preview = formatMessagePreview(lastMessage);
  const time = formatConversationTime(lastMessage.date, now);
  const labelParts = [
    dog.name,
    isWagging && 'Wagging now',
    isUnread && `${unreadCount} unread`,
    preview,
    status === 'sent' ? time : DELIVERY_LABELS[status],
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openChat(dog.id)}
      style={styles.row}
    >
      <Avatar dog={dog} isWagging={isWagging} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={1} style={styles.fill}>
            {dog.name}
          </AppText>
          {status === 'sent' ? (
            <AppText variant="caption" color="textSecondary">
              {time}
            </AppText>
          ) : (
            <DeliveryMark status={status} />
          )}
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'calloutStrong' : 'callout'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
