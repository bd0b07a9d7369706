import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from '@/components/chat/message-bubble';
import { MessageStatus } from '@/components/chat/message-status';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import type { ThreadItem } from '@/data/chat-thread';
import { formatDay } from '@/data/chat-time';

type MessageRowProps = {
  item: ThreadItem;
  dogName: string;
  now: Date;
  onOpenPhoto: (itemKey: string) => void;
};

export function MessageRow({ item, dogName, now, onOpenPhoto }: MessageRowProps): ReactNode {
  return (
    <View style={[styles.row, item.isMine && styles.mine]}>
      {item.isFirstOfDay && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.day}>
          {formatDay(item.date, now)}
        </AppText>
      )}
      <MessageBubble message={item} dogName={dogName} onOpenPhoto={() => onOpenPhoto(item.key)} />
      <MessageStatus item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.xs },
  mine: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
});
