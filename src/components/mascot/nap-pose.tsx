import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artColors, goldenCoat } from '@/components/mascot/art-colors';
import { ArtLayer } from '@/components/mascot/art-layer';
import { DogHead } from '@/components/mascot/dog-head';
import { Tail } from '@/components/mascot/tail';
import { useAnimationLoop } from '@/components/ui/use-animation-loop';

const BREATH_DURATION_MS = 3200;

export function NapPose(): ReactNode {
  const progress = useAnimationLoop(BREATH_DURATION_MS);
  const sleepMarkStyle = useAnimatedStyle(() => {
    const depth = Math.sin(Math.PI * progress.get()) ** 2;
    return { opacity: 1 - 0.7 * depth, transform: [{ scale: 1 + 0.18 * depth }] };
  });

  return (
    <>
      <ArtLayer>
        <LyingBody />
        <DogHead expression="asleep" transform="translate(82 158) rotate(-6) scale(0.97)" />
      </ArtLayer>
      <ArtLayer style={sleepMarkStyle}>
        <Path d="M104 70 H117 L104 85 H117" stroke={artColors.sleepMark} />
        <Path d="M131 38 H150 L131 60 H150" stroke={artColors.sleepMark} strokeWidth={5.5} />
      </ArtLayer>
    </>
  );
}

function LyingBody(): ReactNode {
  return (
    <G>
      <Ellipse cx={122} cy={208} rx={104} ry={8} fill={artColors.shadow} stroke="none" />
      <Path
        d="M70 206 C60 150 100 106 152 106 C194 106 218 134 218 166 C218 190 202 204 176 204Z"
        fill={goldenCoat.base}
      />
      <Path
        d="M150 108.3 C170 108 186 114 197 124 C188 136 160 134 150 108.3Z"
        fill={goldenCoat.ears}
        stroke="none"
      />
      <Path d="M196 150 C180 140 160 152 162 176" strokeWidth={4} />
      <Tail shape="curled" />
      <Path
        d="M124 121 C120 108 125 99 133 96 C137 103 136 112 132 118 C139 111 149 112 155 117 C150 125 140 128 131 126Z"
        fill={artColors.bandanaKnot}
      />
      <Path
        d="M110 120 C122 114 134 120 139 134 C145 150 150 168 150 182 C136 190 118 192 102 188Z"
        fill={artColors.bandana}
      />
      <G fill={artColors.cream}>
        <Circle cx={141} cy={172} r={2.5} stroke="none" />
        <Circle cx={131} cy={182} r={2.2} stroke="none" />
        <Path d="M60 188 C40 186 30 192 31 201 C32 212 60 211 80 206Z" />
        <Path d="M92 190 C112 184 128 190 127 201 C126 212 100 211 80 206Z" />
      </G>
      <Path d="M41 203 V208 M49 204 V209 M109 204 V209 M117 203 V208" strokeWidth={3} />
    </G>
  );
}
