import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Choice, getSwipeChoice, SWIPE_THRESHOLD } from '@/data/swipe';
import { playHaptic } from '@/lib/haptics';

/** A touch that moves less than this is a tap. */
export const DRAG_START_DISTANCE = 10;
/** More than one screen width, because a tilted card's corner trails behind it. */
const EXIT_WIDTH_RATIO = 1.4;
const TILT_DEGREES_PER_POINT = 0.06;
const EXIT_TIMING = { duration: 380, easing: Easing.out(Easing.quad) };
const RETURN_SPRING = { duration: 380, dampingRatio: 0.72 };

type CardSwipeOptions = {
  dogId: string;
  /** Keeps the card off screen, on that side. Null keeps it on the stack. */
  choice: Choice | null;
  isEnabled: boolean;
  /** Receives the drag as a fraction of the threshold, from -1 (Next) to 1 (Add). */
  dragProgress: SharedValue<number>;
  onDecide: (choice: Choice) => void;
};

type CardSwipe = {
  panGesture: PanGesture;
  translateX: SharedValue<number>;
  swipeStyle: AnimatedStyle<ViewStyle>;
};

function getRestingX(choice: Choice | null, exitDistance: number): number {
  'worklet';
  if (choice === null) return 0;
  return choice === 'add' ? exitDistance : -exitDistance;
}

function animateToRest(restingX: number): number {
  'worklet';
  return restingX === 0 ? withSpring(0, RETURN_SPRING) : withTiming(restingX, EXIT_TIMING);
}

export function useCardSwipe(options: CardSwipeOptions): CardSwipe {
  const { dogId, choice, isEnabled, dragProgress, onDecide } = options;
  const exitDistance = useWindowDimensions().width * EXIT_WIDTH_RATIO;
  const restingX = useSharedValue(getRestingX(choice, exitDistance));
  const translateX = useSharedValue(getRestingX(choice, exitDistance));
  const translateY = useSharedValue(0);

  useEffect(() => {
    const newRestingX = getRestingX(choice, exitDistance);
    restingX.set(newRestingX);
    translateX.set(animateToRest(newRestingX));
  }, [choice, exitDistance, restingX, translateX]);

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${dogId}`)
    .enabled(isEnabled)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onUpdate(({ translationX, translationY }) => {
      const wasPastThreshold = Math.abs(translateX.get()) >= SWIPE_THRESHOLD;
      if (!wasPastThreshold && Math.abs(translationX) >= SWIPE_THRESHOLD) {
        scheduleOnRN(playHaptic, 'impact');
      }
      translateX.set(translationX);
      translateY.set(translationY);
      dragProgress.set(clamp(translationX / SWIPE_THRESHOLD, -1, 1));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const swipeChoice = isReleased ? getSwipeChoice(translationX, velocityX) : null;
      // The exit starts here, so that it does not wait for the JavaScript thread.
      if (swipeChoice) restingX.set(getRestingX(swipeChoice, exitDistance));
      translateX.set(animateToRest(restingX.get()));
      translateY.set(withSpring(0, RETURN_SPRING));
      dragProgress.set(withTiming(0));
      if (swipeChoice) scheduleOnRN(onDecide, swipeChoice);
    });

  const swipeStyle = useAnimatedStyle(() => {
    // After its exit a card is invisible and has no offset, so that it does not overflow the page.
    const hasExited = Math.abs(translateX.get()) >= exitDistance;
    const offsetX = hasExited ? 0 : translateX.get();
    return {
      opacity: hasExited ? 0 : 1,
      transform: [
        { translateX: offsetX },
        { translateY: translateY.get() },
        { rotate: `${offsetX * TILT_DEGREES_PER_POINT}deg` },
      ],
    };
  });

  return { panGesture, translateX, swipeStyle };
}
