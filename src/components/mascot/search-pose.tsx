import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { artColors } from '@/components/mascot/art-colors';
import { ArtLayer } from '@/components/mascot/art-layer';
import { DogHead } from '@/components/mascot/dog-head';
import { SittingBody } from '@/components/mascot/sitting-body';
import { Tail } from '@/components/mascot/tail';

export function SearchPose(): ReactNode {
  return (
    <ArtLayer>
      <Tail shape="lowered" />
      <SittingBody />
      <DogHead
        expression="curious"
        isEarRaised
        transform="translate(108 88) rotate(-15) scale(1.04)"
      />
      <Path
        d="M200 104 C201 88 227 90 225 107 C224 117 211 116 210 128"
        stroke={artColors.questionMark}
        strokeWidth={7}
      />
      <Circle cx={208} cy={142} r={4.5} fill={artColors.questionMark} stroke="none" />
    </ArtLayer>
  );
}
