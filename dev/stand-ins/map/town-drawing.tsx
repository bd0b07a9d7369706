import { type ReactNode, useId } from 'react';

import type { MapColors } from '@/constants/map-colors';

import type { Point } from './projection';

// All lengths are metres. One tile is centred on the origin, and repeats in every direction.
const TILE_SIZE = 4800;
const ROTATION_DEGREES = -13;
const MAX_TILE_RADIUS = 4;

const STREET_OFFSETS = [
  -2260, -2040, -1790, -1560, -1310, -1090, -820, -330, -90, 130, 560, 790, 1040, 1270, 1730, 1990,
  2250,
];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} -2400v4800M-2400 ${-offset}h4800`).join(
  '',
);
const LANES =
  'M-1310 -215h730M-960 -560v890M560 210h940M915 -1270v710M-330 -915h890M345 -1730v1080' +
  'M-1790 1430h1210M-2040 -1500h730M130 1680h1370M345 1310v950M1500 -340h750M-1430 1090v700';
const AVENUES = 'M-580 -2400v4800M1500 -2400v4800M-2400 -650h4800M-2400 1920h4800';
const RIVER =
  'M-2400 760C-1900 760-1700 480-1200 560S-500 780-60 850S560 700 760 400S1300 160 1620 440S2000 760 2400 760';

const PARKS = [
  { x: 0, y: 0, scale: 1, rotation: 0 },
  { x: -960, y: 1560, scale: 0.66, rotation: 90 },
  { x: 1030, y: -1630, scale: 0.68, rotation: 180 },
  { x: -1790, y: -1150, scale: 0.68, rotation: 270 },
];
const TREES = [
  [-230, -300, 36],
  [-190, -205, 34],
  [-275, -150, 26],
  [270, -310, 36],
  [215, -235, 34],
  [275, 20, 36],
  [-250, 300, 34],
  [-175, 340, 34],
  [20, -340, 28],
  [-40, 260, 26],
];

function Park({ colors }: { colors: MapColors }): ReactNode {
  return (
    <>
      <rect
        x={-370}
        y={-430}
        width={740}
        height={860}
        rx={90}
        fill={colors.park}
        stroke={colors.street}
        strokeWidth={24}
      />
      <path d="M-358 -40C-220 210 140 250 358 -150" stroke={colors.trail} strokeWidth={13} />
      <ellipse cx={160} cy={270} rx={115} ry={70} fill={colors.water} />
      {TREES.map(([x, y, radius]) => (
        <circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={colors.tree} />
      ))}
    </>
  );
}

function listTileOffsets(coordinate: number, tileRadius: number): number[] {
  const firstIndex = Math.round(coordinate / TILE_SIZE) - tileRadius;
  return Array.from({ length: 2 * tileRadius + 1 }, (_, index) => (firstIndex + index) * TILE_SIZE);
}

interface TownDrawingProps {
  colors: MapColors;
  /** The drawing covers the circle of `radiusM` around this point. */
  center: Point;
  radiusM: number;
}

export function TownDrawing({ colors, center, radiusM }: TownDrawingProps): ReactNode {
  const tileId = useId();
  // A wider view enlarges the tiles, which bounds their number.
  const tileScale = Math.max(1, radiusM / (MAX_TILE_RADIUS * TILE_SIZE));
  const tileRadius = Math.ceil(radiusM / (tileScale * TILE_SIZE));
  const transform = new DOMMatrix().rotate(ROTATION_DEGREES).scale(tileScale);
  const tileCenter = transform.inverse().transformPoint(center);

  return (
    <g transform={transform.toString()}>
      <defs>
        <g id={tileId} fill="none" strokeLinecap="square">
          <path d={LANES} stroke={colors.street} strokeWidth={12} />
          <path d={STREETS} stroke={colors.street} strokeWidth={20} />
          <path d={RIVER} stroke={colors.water} strokeWidth={140} />
          {PARKS.map(({ x, y, scale, rotation }) => (
            <g key={x} transform={`translate(${x} ${y}) scale(${scale}) rotate(${rotation})`}>
              <Park colors={colors} />
            </g>
          ))}
          <path d={AVENUES} stroke={colors.avenueEdge} strokeWidth={50} strokeLinecap="butt" />
          <path d={AVENUES} stroke={colors.avenue} strokeWidth={36} />
        </g>
      </defs>
      {listTileOffsets(tileCenter.x, tileRadius).flatMap((x) =>
        listTileOffsets(tileCenter.y, tileRadius).map((y) => (
          <use key={`${x},${y}`} href={`#${tileId}`} x={x} y={y} />
        )),
      )}
    </g>
  );
}
