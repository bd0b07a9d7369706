import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { useAnimationLoop } from '@/components/ui/use-animation-loop';
import { MAX_FIXED_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const LOOP_DURATION_MS = 1200;

export function GestureHint(): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.hint, { backgroundColor: colors.card, boxShadow: shadows.floating }]}>
      <HintItem icon="arrow-back" gesture="Swipe left" result="to skip" offsetX={-6} />
      <HintItem icon="hand-left" gesture="Tap" result="to flip" offsetY={-3} />
      <HintItem icon="arrow-forward" gesture="Swipe right" result="to add" offsetX={6} />
    </View>
  );
}

type HintItemProps = {
  icon: IconName;
  gesture: string;
  result: string;
  /** The furthest that the icon moves during its loop. */
  offsetX?: number;
  offsetY?: number;
};

function HintItem({ icon, gesture, result, offsetX = 0, offsetY = 0 }: HintItemProps): ReactNode {
  const progress = useAnimationLoop(LOOP_DURATION_MS);
  const iconStyle = useAnimatedStyle(() => {
    const fraction = Math.sin(progress.get() * Math.PI);
    return { transform: [{ translateX: fraction * offsetX }, { translateY: fraction * offsetY }] };
  });

  return (
    <View style={styles.item}>
      <Animated.View style={iconStyle}>
        <Icon name={icon} color="textAccent" />
      </Animated.View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {gesture}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {result}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    marginTop: 'auto',
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  item: { flex: 1, alignItems: 'center' },
});
