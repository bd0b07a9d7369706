import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useAnimationLoop } from '@/components/ui/use-animation-loop';
import { MAX_FIXED_FONT_SCALE, radii, sizes, spacing, type Tone, tones } from '@/constants/theme';
import { useContainer } from '@/hooks/use-container';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';
import { useWagPhase, type WagPhase } from '@/hooks/use-wag';
import { playHaptic } from '@/lib/haptics';

const TRACK_WIDTH = 106;
const BORDER_WIDTH = 1;
const THUMB_INSET = 3;
const THUMB_SIZE = sizes.touchTarget - 2 * (BORDER_WIDTH + THUMB_INSET);
const THUMB_TRAVEL = TRACK_WIDTH - sizes.touchTarget;
const SLIDE_DURATION_MS = 180;
const WAG_PERIOD_MS = 900;
const WAG_ANGLE_DEGREES = 16;

const appearances: Record<WagPhase, { label: string; tone: Tone; hint: string }> = {
  nap: { label: 'NAP', tone: 'nap', hint: 'Starts sharing your location' },
  locating: { label: 'Finding you…', tone: 'accent', hint: 'Stops finding your location' },
  wag: { label: 'WAG', tone: 'success', hint: 'Switches to NAP and stops sharing your location' },
};

function WaggingPaw(): ReactNode {
  const progress = useAnimationLoop(WAG_PERIOD_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${WAG_ANGLE_DEGREES * Math.sin(2 * Math.PI * progress.get())}deg` }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <Icon name="paw" color="textInverse" />
    </Animated.View>
  );
}

export function WagSwitch(): ReactNode {
  const { colors } = useTheme();
  const { wag } = useContainer();
  const phase = useWagPhase();
  const isOnline = useIsOnline();

  const isNapping = phase === 'nap';
  // The switch stays pressable, so that a toast can say why it is unavailable.
  const isUnavailable = isNapping && !isOnline;
  const { label, tone, hint } = appearances[phase];
  const { foreground, background } = tones[isUnavailable ? 'neutral' : tone];
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isNapping ? 0 : THUMB_TRAVEL, { duration: SLIDE_DURATION_MS }) },
    ],
  }));

  function toggleSwitch(): void {
    playHaptic('impact');
    void (isNapping ? wag.switchToWag() : wag.switchToNap());
  }

  return (
    <Touchable
      role="switch"
      aria-label="WAG"
      aria-checked={phase === 'wag'}
      aria-busy={phase === 'locating'}
      accessibilityHint={isUnavailable ? 'Unavailable while you’re offline' : hint}
      onPress={toggleSwitch}
      style={[
        styles.track,
        isNapping ? styles.trackOff : styles.trackOn,
        { backgroundColor: colors[background], borderColor: colors[foreground] },
      ]}
    >
      <AppText
        variant={phase === 'locating' ? 'headingSmall' : 'heading'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={phase === 'locating' && styles.twoLineLabel}
      >
        {label}
      </AppText>
      <Animated.View style={[styles.thumb, { backgroundColor: colors[foreground] }, slideStyle]}>
        {phase === 'nap' && <Icon name="moon" color="textInverse" />}
        {phase === 'locating' && <ActivityIndicator aria-hidden color={colors.textInverse} />}
        {phase === 'wag' && <WaggingPaw />}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    justifyContent: 'center',
    width: TRACK_WIDTH,
    height: sizes.touchTarget,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.pill,
  },
  trackOff: { paddingLeft: THUMB_INSET + THUMB_SIZE, paddingRight: spacing.xs },
  trackOn: { paddingLeft: spacing.xs, paddingRight: THUMB_INSET + THUMB_SIZE },
  twoLineLabel: { lineHeight: 14 },
  thumb: {
    position: 'absolute',
    left: THUMB_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
  },
});
