import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 90;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => scale.set(withSpring(1))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
