import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/flip-pup/press-guard';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FIXED_FONT_SCALE, spacing } from '@/constants/theme';
import type { Choice } from '@/data/swipe';

const LARGE_BUTTON_SIZE = 68;
const SMALL_BUTTON_SIZE = 48;
/** How much a button grows during a full drag toward its choice. */
const DRAG_SCALE_INCREASE = 0.14;

type DeckControlsProps = {
  hasCard: boolean;
  canUndo: boolean;
  dragProgress: SharedValue<number>;
  onUndo: () => void;
  onDecide: (choice: Choice) => void;
  onFlip: () => void;
};

export function DeckControls({
  hasCard,
  canUndo,
  dragProgress,
  onUndo,
  onDecide,
  onFlip,
}: DeckControlsProps): ReactNode {
  const nextStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + DRAG_SCALE_INCREASE * Math.max(0, -dragProgress.get()) }],
  }));
  const addStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + DRAG_SCALE_INCREASE * Math.max(0, dragProgress.get()) }],
  }));

  return (
    <View style={styles.controls}>
      <ControlButton label="Undo" icon="arrow-undo" disabled={!canUndo} onPress={onUndo} />
      <Animated.View style={nextStyle}>
        <ControlButton
          label="Next"
          icon="close"
          size={LARGE_BUTTON_SIZE}
          disabled={!hasCard}
          onPress={() => onDecide('next')}
        />
      </Animated.View>
      <Animated.View style={addStyle}>
        <ControlButton
          label="Add"
          icon="paw"
          variant="primary"
          size={LARGE_BUTTON_SIZE}
          disabled={!hasCard}
          onPress={() => onDecide('add')}
        />
      </Animated.View>
      <ControlButton label="Flip" icon="sync" disabled={!hasCard} onPress={onFlip} />
    </View>
  );
}

type ControlButtonProps = {
  label: string;
  icon: IconName;
  variant?: 'primary';
  size?: number;
  disabled: boolean;
  onPress: () => void;
};

/** Ignores the second press of a double tap, which can arrive before `PressGuard` is drawn. */
function ControlButton({
  label,
  size = SMALL_BUTTON_SIZE,
  onPress,
  ...buttonProps
}: ControlButtonProps): ReactNode {
  const lastPressTime = useRef(-Infinity);

  function handlePress() {
    const pressTime = performance.now();
    if (pressTime - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = pressTime;
    onPress();
  }

  return (
    <View style={styles.control}>
      <View style={styles.buttonArea}>
        <IconButton raised label={label} size={size} onPress={handlePress} {...buttonProps} />
      </View>
      <AppText
        aria-hidden
        variant="captionStrong"
        color={buttonProps.disabled ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  control: { alignItems: 'center', gap: spacing.xs },
  buttonArea: { height: LARGE_BUTTON_SIZE, justifyContent: 'center' },
});
