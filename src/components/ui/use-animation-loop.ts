import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * Returns a value that runs from 0 to 1 every `durationMs`. It stays at 0 under Reduce Motion
 * and while the screen is out of focus.
 */
export function useAnimationLoop(durationMs: number): SharedValue<number> {
  // `useIsFocused` would throw outside a navigator and re-render on each focus change.
  const navigation = use(NavigationContext);
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;

    // Assigning a plain number cancels the running animation.
    const stopLoop = () => progress.set(0);
    const startLoop = () => {
      stopLoop();
      progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    };

    if (navigation?.isFocused() ?? true) startLoop();
    const removeFocusListener = navigation?.addListener('focus', startLoop);
    const removeBlurListener = navigation?.addListener('blur', stopLoop);

    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      stopLoop();
    };
  }, [durationMs, isMotionReduced, navigation, progress]);

  return progress;
}
