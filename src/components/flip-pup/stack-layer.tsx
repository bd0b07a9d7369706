import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The top card, and the two whose edges show below it. */
export const VISIBLE_LAYER_COUNT = 3;
/** The height of the edge that each lower card shows. */
export const LAYER_OFFSET = 9;
const LAYER_SCALE_STEP = 0.06;
/** The fraction of a layer that the lower cards rise during a full drag. */
const DRAG_RISE = 0.6;
const LAYER_SPRING = { duration: 260, dampingRatio: 1 };

type StackLayerProps = { index: number; dragProgress: SharedValue<number>; children: ReactNode };

/** Lowers, shrinks and tints a card by its `index` in the stack. */
export function StackLayer({ index, dragProgress, children }: StackLayerProps): ReactNode {
  const { colors } = useTheme();
  const depth = useDerivedValue(() =>
    withSpring(Math.max(0, index - DRAG_RISE * Math.abs(dragProgress.get())), LAYER_SPRING),
  );
  const depthStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: depth.get() * LAYER_OFFSET },
      { scale: 1 - depth.get() * LAYER_SCALE_STEP },
    ],
  }));
  const tintStyle = useAnimatedStyle(() => ({
    opacity: interpolate(depth.get(), [0, 1 - DRAG_RISE, 1, 2], [0, 0.1, 0.6, 1]),
  }));

  return (
    <Animated.View style={[styles.layer, depthStyle]}>
      {children}
      <Animated.View
        style={[
          styles.tint,
          { backgroundColor: colors.primaryTint, borderColor: colors.border },
          tintStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, transformOrigin: 'bottom' },
  tint: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.xl,
    pointerEvents: 'none',
  },
});
