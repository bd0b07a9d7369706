import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MAX_FIXED_FONT_SCALE, radii, spacing, tones } from '@/constants/theme';
import { type Choice, SWIPE_THRESHOLD } from '@/data/swipe';
import { useTheme } from '@/hooks/use-theme';

const stamps = {
  add: { label: 'Add', icon: 'paw', tone: tones.success, direction: 1 },
  next: { label: 'Next', icon: 'close-circle', tone: tones.nap, direction: -1 },
} as const;

type SwipeStampProps = { choice: Choice; translateX: SharedValue<number> };

/** Fades in and shrinks onto the card as the drag nears the threshold of `choice`. */
export function SwipeStamp({ choice, translateX }: SwipeStampProps): ReactNode {
  const { colors } = useTheme();
  const { label, icon, tone, direction } = stamps[choice];
  const revealStyle = useAnimatedStyle(() => {
    const progress = clamp((direction * translateX.get()) / SWIPE_THRESHOLD, 0, 1);
    return {
      opacity: progress,
      transform: [{ rotate: `${-14 * direction}deg` }, { scale: 1.3 - 0.3 * progress }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`${choice}-stamp`}
      style={[
        styles.stamp,
        styles[choice],
        { backgroundColor: colors[tone.background], borderColor: colors[tone.foreground] },
        revealStyle,
      ]}
    >
      <Icon name={icon} size={28} color={tone.foreground} />
      <AppText
        variant="display"
        color={tone.foreground}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: 2 * spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
  add: { left: spacing.xl },
  next: { right: spacing.xl },
});
