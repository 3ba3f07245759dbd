import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../design/theme';
import { getPersonColor } from '../../design/tokens';

export const TOWN_SIZE = { width: 480, height: 640 };
export const SCHOOL_POSITION = { x: 322, y: 384 };
export const PARK_POSITION = { x: 150, y: 345 };

const LIGHT_PALETTE = {
  land: '#F3F0E8',
  building: '#E6E1D5',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  avenueEdge: '#DDD7C8',
  water: '#A9DAF4',
  park: '#CDEBBB',
  footpath: '#EFF9E6',
  tree: '#9FD38C',
};

type TownPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: TownPalette = {
  land: '#171C2C',
  building: '#20263A',
  street: '#2C334B',
  avenue: '#414A69',
  avenueEdge: '#131726',
  water: '#1A3A69',
  park: '#173A30',
  footpath: '#275244',
  tree: '#24604A',
};

const STREET_ROW_OFFSETS = Array.from({ length: 14 }, (_, rowIndex) => rowIndex * 60 - 80);
const STREET_COLUMN_OFFSETS = [-70, 10, 84, 170, 238, 322, 394, 480, 560];
const STREETS_PATH = [
  ...STREET_ROW_OFFSETS.map((y) => `M-120 ${y}H600`),
  ...STREET_COLUMN_OFFSETS.map((x) => `M${x} -100V740`),
].join('');

// Each dash of this path is a building. The rows start at different offsets, so that the dashes do not align.
const BUILDINGS_PATH = STREET_ROW_OFFSETS.map((y) => `M${-200 - y} ${y + 19}H600M${700 + y} ${y + 41}H-120`).join('');

const RIVER_PATH = 'M40 -20C110 70 170 80 230 140S300 270 380 282S470 262 520 280';
const AVENUES_PATH = 'M500 130C400 170 350 215 290 290S240 420 140 660M-20 372C80 400 150 420 232 446S400 500 500 520';

const TREES = [
  { cx: 66, cy: 226, r: 9 },
  { cx: 82, cy: 214, r: 7 },
  { cx: 84, cy: 236, r: 6 },
  { cx: 128, cy: 192, r: 8 },
  { cx: 208, cy: 296, r: 9 },
  { cx: 224, cy: 284, r: 6 },
  { cx: 223, cy: 309, r: 7 },
  { cx: 196, cy: 388, r: 8 },
  { cx: 180, cy: 396, r: 5 },
  { cx: 70, cy: 356, r: 8 },
  { cx: 87, cy: 366, r: 6 },
];

/** An imaginary town with a safe zone at `SCHOOL_POSITION` and the route that leads to it. */
export function TownIllustration(): ReactNode {
  const { colors, isDark } = useTheme();
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <Svg {...TOWN_SIZE} fill="none">
      <Rect {...TOWN_SIZE} fill={palette.land} />
      <G transform="rotate(17 240 320)">
        <Path
          d={BUILDINGS_PATH}
          stroke={palette.building}
          strokeWidth={17}
          strokeDasharray="22 4 13 4 30 9 16 4 25 14"
        />
        <Path d={STREETS_PATH} stroke={palette.land} strokeWidth={16} />
        <Path d={STREETS_PATH} stroke={palette.street} strokeWidth={6} />
      </G>
      <Park palette={palette} />
      <Path d={RIVER_PATH} stroke={palette.park} strokeWidth={66} />
      <Path d={RIVER_PATH} stroke={palette.water} strokeWidth={44} />
      <Path d={AVENUES_PATH} stroke={palette.avenueEdge} strokeWidth={18} />
      <Path d={AVENUES_PATH} stroke={palette.avenue} strokeWidth={15} />
      <Circle
        cx={SCHOOL_POSITION.x}
        cy={SCHOOL_POSITION.y}
        r={56}
        fill={colors.success}
        fillOpacity={0.14}
        stroke={colors.success}
        strokeWidth={2}
      />
      <Path
        d="M0 378C80 400 150 420 226 444L243 404L302 422L319 390"
        stroke={getPersonColor(0)}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="0.1 11"
      />
    </Svg>
  );
}

function Park({ palette }: { palette: TownPalette }): ReactNode {
  return (
    <G>
      <Path
        d="M70 150L200 120L300 270L250 355L226 444L10 380Z"
        fill={palette.park}
        stroke={palette.street}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="M42 262C100 262 130 250 190 170M112 408C120 370 160 350 244 350M120 246C190 260 196 320 160 360"
        stroke={palette.footpath}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Ellipse cx={88} cy={308} rx={27} ry={19} fill={palette.water} stroke={palette.footpath} strokeWidth={3} />
      {TREES.map((tree, treeIndex) => (
        <Circle key={treeIndex} {...tree} fill={palette.tree} />
      ))}
    </G>
  );
}
