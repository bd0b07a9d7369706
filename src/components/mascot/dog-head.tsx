import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artColors, type Coat, goldenCoat } from '@/components/mascot/art-colors';

type Expression = 'happy' | 'curious' | 'asleep';

const HEAD_PATH =
  'M-9 -47 Q-9 -54 -3 -58 Q-2 -53 1 -51 Q5 -56 12 -55 Q9 -51 10 -47 C34 -45 48 -30 52 -6 C58 24 38 44 0 44 C-38 44 -58 24 -52 -6 C-48 -30 -34 -45 -9 -47Z';
const RAISED_EAR_PATH =
  'M24 -44 C36 -60 62 -59 75 -41 C86 -25 82 -7 70 -7 C58 -7 52 -20 41 -27 C34 -32 25 -37 24 -44Z';
const DROPPED_EAR_PATH =
  'M28 -43 C48 -50 66 -34 72 -6 C76 14 65 24 55 17 C45 9 46 -12 37 -26 C33 -32 27 -37 28 -43Z';

const browPaths: Record<Expression, string> = {
  happy: 'M-28 -22 Q-24 -26 -18 -24 M18 -24 Q24 -26 28 -22',
  curious: 'M-27 -21 Q-22 -21 -17 -24 M18 -26 Q24 -30 29 -25',
  asleep: 'M-27 -17 Q-23 -20 -18 -19 M18 -19 Q23 -20 27 -17',
};

const lipPaths: Record<Expression, string> = {
  happy: 'M-19 16 C-15 24 -4 23 0 17 C4 23 15 24 19 16 M0 11 V17',
  curious: 'M-10 23 Q-3 24 0 18 Q5 25 13 20 M0 11 V18',
  asleep: 'M-12 20 Q-5 25 0 18 Q5 25 12 20 M0 11 V18',
};

type DogHeadProps = {
  expression: Expression;
  /** Places the head, which is drawn around the origin. */
  transform: string;
  coat?: Coat;
  isEarRaised?: boolean;
};

export function DogHead({
  expression,
  transform,
  coat = goldenCoat,
  isEarRaised = false,
}: DogHeadProps): ReactNode {
  return (
    <G transform={transform}>
      <G stroke="none">
        <Path d={HEAD_PATH} fill={coat.base} />
        <Path
          d="M0 -40 C8 -40 3 -16 13 -4 C27 1 33 12 32 24 C30 38 14 43 0 43 C-14 43 -30 38 -32 24 C-33 12 -27 1 -13 -4 C-3 -16 -8 -40 0 -40Z"
          fill={artColors.cream}
        />
        <Ellipse cx={-38} cy={10} rx={7.5} ry={5} fill={artColors.cheek} />
        <Ellipse cx={38} cy={10} rx={7.5} ry={5} fill={artColors.cheek} />
      </G>
      <Path d={HEAD_PATH} />
      <Path d={DROPPED_EAR_PATH} transform="scale(-1 1)" fill={coat.ears} />
      <Path d={isEarRaised ? RAISED_EAR_PATH : DROPPED_EAR_PATH} fill={coat.ears} />
      {expression === 'asleep' ? <ClosedEyes /> : <OpenEyes />}
      <Path d={browPaths[expression]} stroke={coat.brows} strokeWidth={3.4} />
      {expression === 'happy' && <OpenMouth />}
      <Path d={lipPaths[expression]} strokeWidth={3.4} />
      <Nose />
    </G>
  );
}

function OpenEyes(): ReactNode {
  return (
    <G stroke="none">
      <Ellipse cx={-23} cy={-7} rx={6.6} ry={7.8} fill={artColors.ink} />
      <Circle cx={-21} cy={-10} r={2.4} fill={artColors.highlight} />
      <Ellipse cx={23} cy={-7} rx={6.6} ry={7.8} fill={artColors.ink} />
      <Circle cx={25} cy={-10} r={2.4} fill={artColors.highlight} />
    </G>
  );
}

function ClosedEyes(): ReactNode {
  return (
    <Path d="M-32 -5 Q-24 4 -16 -5 M16 -5 Q24 4 32 -5" stroke={artColors.ink} strokeWidth={4} />
  );
}

function OpenMouth(): ReactNode {
  return (
    <G strokeWidth={3}>
      <Path
        d="M-13 21 Q-5 23 0 17 Q5 23 13 21 C12 32 7 36 0 36 C-7 36 -12 32 -13 21Z"
        fill={artColors.mouth}
      />
      <Path d="M-8 28 Q0 22 8 28 L8 31 C8 41 -8 41 -8 31Z" fill={artColors.tongue} />
    </G>
  );
}

function Nose(): ReactNode {
  return (
    <G stroke="none">
      <Path
        d="M0 -1 C7 -1 11 1 11 5 C11 9 5 14 0 14 C-5 14 -11 9 -11 5 C-11 1 -7 -1 0 -1Z"
        fill={artColors.ink}
      />
      <Ellipse cx={-2.5} cy={2.8} rx={3.6} ry={1.6} fill={artColors.noseHighlight} />
    </G>
  );
}
