import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { artColors, goldenCoat } from '@/components/mascot/art-colors';
import { Paw } from '@/components/mascot/paw';
import { useAnimationLoop } from '@/components/ui/use-animation-loop';
import { radii } from '@/constants/theme';

const PIECE_COUNT = 34;
const COLORS = [goldenCoat.base, artColors.bandana, artColors.cheek, artColors.sleepMark];
const SHAPES = ['paw', 'dash', 'dot', 'dash', 'dash'] as const;
/** Successive multiples of the golden angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const INNER_RADIUS_RATIO = 0.6;
const DRIFT_DURATION_MS = 3600;
const DRIFT_DISTANCE = 5;

type ConfettiProps = {
  radius: number;
  /** Moves the pieces from the parent's centre (0) out to their positions (1). */
  burstProgress: SharedValue<number>;
};

export function Confetti(props: ConfettiProps): ReactNode {
  const driftProgress = useAnimationLoop(DRIFT_DURATION_MS);
  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <ConfettiPiece key={index} index={index} driftProgress={driftProgress} {...props} />
  ));
}

type ConfettiPieceProps = ConfettiProps & { index: number; driftProgress: SharedValue<number> };

function ConfettiPiece({
  index,
  radius,
  burstProgress,
  driftProgress,
}: ConfettiPieceProps): ReactNode {
  const color = COLORS[Math.floor(index / 3) % COLORS.length];
  const shape = SHAPES[index % SHAPES.length];
  const angle = index * GOLDEN_ANGLE;
  const radiusRatio = INNER_RADIUS_RATIO + ((1 - INNER_RADIUS_RATIO) * index) / PIECE_COUNT;

  const motionStyle = useAnimatedStyle(() => {
    const distance = radius * radiusRatio * burstProgress.get();
    const drift = Math.sin(2 * Math.PI * driftProgress.get() + index);
    return {
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + drift * DRIFT_DISTANCE },
        { rotate: `${Math.sin(index) + drift / 4}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.piece, motionStyle]}>
      {shape === 'paw' ? (
        <Paw size={24} color={color} />
      ) : (
        <View style={[styles[shape], { backgroundColor: color }]} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
  dash: { width: 8, height: 16, borderRadius: radii.pill },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
