import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MAX_FIXED_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }]}>
      <AppText
        variant="tab"
        color="textInverse"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function DotBadge(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.danger }]} />;
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
