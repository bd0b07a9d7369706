import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { artColors, getDogColors } from '@/components/mascot/art-colors';
import { ArtLayer } from '@/components/mascot/art-layer';
import { DogHead } from '@/components/mascot/dog-head';
import { PawPattern } from '@/components/mascot/paw-pattern';
import { SittingBody } from '@/components/mascot/sitting-body';
import { Tail } from '@/components/mascot/tail';

/** Fills its parent with a drawn dog in the colours that `dogId` selects. */
export function DogPortrait({ dogId }: { dogId: string }): ReactNode {
  const { background, coat } = getDogColors(dogId);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <PawPattern color={artColors.highlight} />
      <View style={styles.dog}>
        <ArtLayer>
          <Circle
            cx={120}
            cy={120}
            r={112}
            fill={artColors.highlight}
            opacity={0.45}
            stroke="none"
          />
          <Tail shape="raised" coat={coat} />
          <SittingBody coat={coat} />
          <DogHead
            expression="happy"
            coat={coat}
            transform="translate(115 82) rotate(5) scale(1.1)"
          />
        </ArtLayer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dog: { position: 'absolute', inset: '12%' },
});
