import type { ReactNode } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { GroupCell } from '@/components/ui/group-cell';
import { useAnimationLoop } from '@/components/ui/use-animation-loop';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 1400;
const ROW_COUNT = 4;

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({ width, height, radius = radii.sm, style }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const progress = useAnimationLoop(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0.9, 0.45, 0.9]),
  }));

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}

/** Has the shape of a bordered group of `DogRow`s. */
export function SkeletonRows(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <GroupCell key={index} isFirst={index === 0} isLast={index === ROW_COUNT - 1}>
          <View style={styles.row}>
            <Skeleton width={48} height={48} radius={radii.pill} />
            <View style={styles.lines}>
              <Skeleton width="40%" height={16} />
              <Skeleton width="70%" height={12} />
            </View>
          </View>
        </GroupCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
