import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type CardProps = ViewProps & { variant?: 'raised' | 'outlined'; padded?: boolean };

export function Card({
  variant = 'raised',
  padded = true,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const { colors, shadows, isDark } = useTheme();
  // A shadow does not show on a dark background, so dark cards keep their border.
  const hasBorder = variant === 'outlined' || isDark;

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        variant === 'raised' && [styles.raised, { boxShadow: shadows.raised }],
        hasBorder && styles.bordered,
        padded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: 'hidden' },
  raised: { borderRadius: radii.xl },
  bordered: { borderWidth: 1 },
  padded: { padding: spacing.lg },
});
