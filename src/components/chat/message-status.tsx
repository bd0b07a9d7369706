import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeliveryMark } from '@/components/chat/delivery-mark';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import type { ThreadItem } from '@/data/chat-thread';
import { formatClockTime } from '@/data/chat-time';
import { useContainer } from '@/hooks/use-container';
import { useUploadProgress } from '@/hooks/use-outbox';

/** The line below a bubble: its time, the "sending" mark, or why it was refused. */
export function MessageStatus({ item }: { item: ThreadItem }): ReactNode {
  const { messageOutbox } = useContainer();
  const { clientId, status } = item;
  const progress = useUploadProgress(messageOutbox, clientId);

  if (status === 'pending') return <DeliveryMark status={status} progress={progress} />;
  if (status === 'refused') {
    return (
      <View style={styles.refusal}>
        <DeliveryMark status={status} />
        <AppText role="alert" variant="caption" color="textSecondary" align="right">
          {item.reason}
        </AppText>
        <View style={styles.actions}>
          <Chip icon="refresh" label="Retry" onPress={() => messageOutbox.retryEntry(clientId)} />
          <Chip
            icon="trash-outline"
            label="Delete"
            onPress={() => messageOutbox.removeEntry(clientId)}
          />
        </View>
      </View>
    );
  }
  if (!item.hasTimeLabel) return null;
  return (
    <AppText variant="caption" color="textSecondary" style={styles.time}>
      {formatClockTime(item.date)}
      {item.hasSentLabel && ' · Sent'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  refusal: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  time: { paddingHorizontal: spacing.xs },
});
