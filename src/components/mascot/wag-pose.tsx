import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { goldenCoat } from '@/components/mascot/art-colors';
import { ArtLayer } from '@/components/mascot/art-layer';
import { DogHead } from '@/components/mascot/dog-head';
import { SittingBody } from '@/components/mascot/sitting-body';
import { Tail } from '@/components/mascot/tail';
import { useAnimationLoop } from '@/components/ui/use-animation-loop';

const WAG_DURATION_MS = 560;
const WAG_ANGLE_DEGREES = 10;

export function WagPose(): ReactNode {
  const progress = useAnimationLoop(WAG_DURATION_MS);
  const wagStyle = useAnimatedStyle(() => {
    const angle = WAG_ANGLE_DEGREES * Math.sin(2 * Math.PI * progress.get());
    return { transform: [{ rotate: `${angle.toFixed(2)}deg` }] };
  });

  return (
    <>
      <ArtLayer style={[styles.tail, wagStyle]}>
        <Tail shape="raised" />
        <Path
          d="M214 136 Q221 149 218 164 M226 140 Q230 149 228 158"
          stroke={goldenCoat.ears}
          strokeWidth={3.5}
        />
      </ArtLayer>
      <ArtLayer>
        <SittingBody />
        <DogHead
          expression="happy"
          isEarRaised
          transform="translate(114 81) rotate(-5) scale(1.1)"
        />
      </ArtLayer>
    </>
  );
}

const styles = StyleSheet.create({
  // The base of the tail, at (160, 190) of the layer.
  tail: { transformOrigin: '67% 79%' },
});
