import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TOGGLE_SCALE = 2.5;
const MAX_SCALE = 5;
const DISMISS_DISTANCE = 120;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Pinch, double tap and pan for a full-screen photo. A vertical drag at scale 1 dismisses it. */
export function useZoom(aspectRatio: number, onDismiss: () => void): Zoom {
  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateToScale(targetScale: number): void {
    'worklet';
    const maxOffsetX = Math.max(0, photoWidth * targetScale - width) / 2;
    const maxOffsetY = Math.max(0, photoHeight * targetScale - height) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
    scheduleOnRN(setIsZoomed, targetScale > 1);
  }

  function toggleZoom(): void {
    'worklet';
    animateToScale(isZoomed ? 1 : TOGGLE_SCALE);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => {
      'worklet';
      animateToScale(scale.get());
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      'worklet';
      if (!isZoomed && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateToScale(scale.get());
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onStart(toggleZoom);

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    style,
    isZoomed,
    toggleZoom,
  };
}
