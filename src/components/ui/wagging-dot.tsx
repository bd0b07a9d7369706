import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimationLoop } from '@/components/ui/use-animation-loop';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 1600;

export function WaggingDot(): ReactNode {
  const { colors } = useTheme();
  const progress = useAnimationLoop(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.5 * (1 - progress.get()),
    transform: [{ scale: 0.9 + progress.get() }],
  }));

  return (
    <View>
      <Animated.View style={[styles.pulse, { backgroundColor: colors.success }, pulseStyle]} />
      <View style={[styles.dot, { backgroundColor: colors.success, borderColor: colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pulse: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radii.pill },
});
