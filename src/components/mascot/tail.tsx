import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { artColors, type Coat, goldenCoat } from '@/components/mascot/art-colors';

const tailPaths = {
  raised: {
    outline:
      'M156 200 C186 204 210 180 205 150 C204 142 200 135 195 132 C190 141 186 150 184 159 C180 174 170 180 154 180Z',
    tip: 'M205 165 C207 150 203 138 195 132 C190 141 186 150 184 159 L191 157 L194 165 L199 160Z',
  },
  lowered: {
    outline: 'M156 216 C182 224 210 212 214 184 C204 186 198 191 192 194 C182 200 170 200 156 197Z',
    tip: 'M201 209 C208 203 213 194 214 184 C204 186 198 191 192 194 L197 198 L195 204 L201 203Z',
  },
  curled: {
    outline:
      'M218 164 C220 192 208 210 176 210 C160 210 146 206 138 196 C148 190 160 190 172 189 C190 188 202 182 204 168',
    tip: 'M166 209.5 C154 208 144 204 138 196 C148 190 158 190 166 189.5 L162 196 L169 200 L163 204Z',
  },
};

type TailProps = { shape: keyof typeof tailPaths; coat?: Coat };

export function Tail({ shape, coat = goldenCoat }: TailProps): ReactNode {
  const { outline, tip } = tailPaths[shape];
  return (
    <G>
      <Path d={outline} fill={coat.base} stroke="none" />
      <Path d={tip} fill={artColors.cream} stroke="none" />
      <Path d={outline} />
    </G>
  );
}
