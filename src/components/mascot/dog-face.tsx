import type { ReactNode } from 'react';
import { G, Svg } from 'react-native-svg';

import { type Coat, outlineProps } from '@/components/mascot/art-colors';
import { DogHead } from '@/components/mascot/dog-head';

export function DogFace({ size, coat }: { size: number; coat?: Coat }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 180 180">
      <G {...outlineProps}>
        <DogHead expression="happy" coat={coat} transform="translate(90 96) scale(1.08)" />
      </G>
    </Svg>
  );
}
