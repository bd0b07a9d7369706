import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { sizes, spacing } from '@/constants/theme';

const appearances = {
  member: { label: 'In your Pack', icon: 'checkmark-circle', color: 'success' },
  request_sent: { label: 'Requested', icon: 'time-outline', color: 'textSecondary' },
} as const;

export function RelationLabel({ relation }: { relation: keyof typeof appearances }): ReactNode {
  const { label, icon, color } = appearances[relation];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="calloutStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
