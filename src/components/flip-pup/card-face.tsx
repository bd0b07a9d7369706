import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';

const PERSPECTIVE = 1400;

type CardFaceProps = {
  side: 'front' | 'back';
  /** The card's rotation: 0 shows the front, and 180 the back. */
  flipDegrees: DerivedValue<number>;
  isActive: boolean;
  children: ReactNode;
};

export function CardFace({ side, flipDegrees, isActive, children }: CardFaceProps): ReactNode {
  const rotationStyle = useAnimatedStyle(() => {
    const degrees = side === 'front' ? flipDegrees.get() : flipDegrees.get() - 180;
    return {
      opacity: Math.abs(degrees) < 90 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees}deg` }],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive, rotationStyle]}
    >
      <Card padded={false} style={styles.card}>
        {children}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  card: { flex: 1, borderWidth: 1 },
});
