import type { ReactNode } from 'react';
import { Ellipse, G, Path, Svg } from 'react-native-svg';

type PawProps = {
  size: number;
  /** A colour value, such as `colors.primary`. */
  color: string;
};

export function Paw({ size, color }: PawProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G fill={color}>
        <Path d="M48 45 C58 45 62 53 68 60 C76 67 78 74 74 80 C69 88 58 82 48 82 C38 82 27 88 22 80 C18 74 20 67 28 60 C34 53 38 45 48 45Z" />
        <Ellipse cx={16} cy={45} rx={8.5} ry={11.5} transform="rotate(-24 16 45)" />
        <Ellipse cx={36} cy={25} rx={9.5} ry={13.5} transform="rotate(-8 36 25)" />
        <Ellipse cx={60} cy={25} rx={9.5} ry={13.5} transform="rotate(8 60 25)" />
        <Ellipse cx={80} cy={45} rx={8.5} ry={11.5} transform="rotate(24 80 45)" />
      </G>
    </Svg>
  );
}
