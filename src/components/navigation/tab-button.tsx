import type { ReactNode } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CountBadge, DotBadge } from '@/components/ui/count-badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from '@/constants/theme';

type TabButtonProps = {
  label: string;
  icon: IconName;
  /** A count, or an empty string for a dot. */
  badge: number | string | undefined;
  selected: boolean;
  onPress: () => void;
  onLayout: (layout: LayoutRectangle) => void;
};

export function TabButton({
  label,
  icon,
  badge,
  selected,
  onPress,
  onLayout,
}: TabButtonProps): ReactNode {
  const color = selected ? 'textAccent' : 'textSecondary';
  const count = Number(badge ?? 0);
  const hasDot = badge === '';

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={[label, count > 0 && `${count} new`, hasDot && 'unread']
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
      style={styles.tab}
    >
      <Icon name={icon} size={23} color={color} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </AppText>
      <View style={styles.badge}>{hasDot ? <DotBadge /> : <CountBadge count={count} />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  badge: { position: 'absolute', top: 1, left: '56%', height: 20, justifyContent: 'center' },
});
