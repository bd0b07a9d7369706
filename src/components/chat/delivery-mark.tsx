import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';

export const DELIVERY_LABELS = { pending: 'sending', refused: 'Not sent' };

type DeliveryMarkProps = {
  status: keyof typeof DELIVERY_LABELS;
  /** The uploaded fraction of the message's photo. */
  progress?: number | null;
};

export function DeliveryMark({ status, progress = null }: DeliveryMarkProps): ReactNode {
  const isRefused = status === 'refused';
  const color = isRefused ? 'danger' : 'textSecondary';

  return (
    <View style={styles.mark}>
      <Icon name={isRefused ? 'alert-circle' : 'time-outline'} size={15} color={color} />
      <AppText variant={isRefused ? 'captionStrong' : 'caption'} color={color}>
        {DELIVERY_LABELS[status]}
        {progress !== null && ` · ${Math.round(progress * 100)}%`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
