import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';
import type { ThreadItem } from '@/data/chat-thread';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

/** Says why messages are waiting. Renders nothing while they are being delivered. */
export function ConnectionNotice({ items }: { items: ThreadItem[] }): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const pendingItems = items.filter(({ status }) => status === 'pending');
  const offlineText =
    pendingItems.length > 0
      ? 'You’re offline. We’ll send it when you’re back.'
      : 'You’re offline. Write now and we’ll send it later.';
  const text = isOnline ? pendingItems.find(({ reason }) => reason)?.reason : offlineText;

  if (!text) return null;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.surface }]}>
      <Icon
        name={isOnline ? 'time-outline' : 'cloud-offline-outline'}
        size={16}
        color="textSecondary"
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
