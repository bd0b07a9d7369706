import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artColors, type Coat, goldenCoat } from '@/components/mascot/art-colors';

export function SittingBody({ coat = goldenCoat }: { coat?: Coat }): ReactNode {
  return (
    <G>
      <Ellipse cx={116} cy={226} rx={76} ry={8} fill={artColors.shadow} stroke="none" />
      <Path
        d="M84 170 C62 170 54 194 64 209 C50 210 49 223 62 223 H166 C179 223 178 210 164 209 C174 194 166 170 144 170Z"
        fill={coat.shade}
      />
      <Path d="M64 209 Q71 208 77 211 M164 209 Q157 208 151 211" strokeWidth={3.5} />
      <Path d="M86 118 C76 144 78 174 85 208 H143 C150 174 152 144 142 118Z" fill={coat.base} />
      <G fill={artColors.cream} stroke="none">
        <Path d="M94 140 C92 166 104 180 114 186 C124 180 136 166 134 140Z" />
        <Path d="M85 206 C77 216 81 226 97 226 C111 226 115 221 114 206 Q100 200 85 206Z M143 206 C151 216 147 226 131 226 C117 226 113 221 114 206 Q128 200 143 206Z" />
      </G>
      <Path d="M83 197 L85 207 C77 216 81 226 97 226 C110 226 114 222 114 212 V188 M145 197 L143 207 C151 216 147 226 131 226 C118 226 114 222 114 212" />
      <Path d="M93 219 V225 M102 219 V225 M126 219 V225 M135 219 V225" strokeWidth={3} />
      <Bandana />
    </G>
  );
}

function Bandana(): ReactNode {
  return (
    <G>
      <Path
        d="M82 128 C72 121 61 125 57 132 C64 137 72 137 78 134 C70 139 67 147 69 154 C78 151 84 143 84 134Z"
        fill={artColors.bandanaKnot}
      />
      <Path
        d="M81 118 H147 L150 132 C142 148 128 160 114 167 C100 160 86 148 78 132Z"
        fill={artColors.bandana}
      />
      <G fill={artColors.cream} stroke="none">
        <Circle cx={114} cy={152} r={3} />
        <Circle cx={100} cy={141} r={2.5} />
        <Circle cx={128} cy={141} r={2.5} />
      </G>
    </G>
  );
}
