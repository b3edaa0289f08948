import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { mascotColors } from '@/theme';

import { useTheme } from './ThemeProvider';

export type MascotExpression = 'welcome' | 'thinking' | 'asleep' | 'worried';

const VIEW_BOX_WIDTH = 160;
const VIEW_BOX_HEIGHT = 176;

const { line, body, wing, belly, white, drop } = mascotColors;

interface MascotProps {
  expression?: MascotExpression;
  /** The width in points. */
  size?: number;
}

/** The golden owl that Myanmar shops keep for luck. It is decorative. */
export function Mascot({ expression = 'welcome', size = 140 }: MascotProps): ReactNode {
  const footColor = useTheme().colorScheme === 'dark' ? wing : line;
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={(size * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <G fill="none" stroke={line} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M58 160v9m-7 1 7-6 7 6M102 160v9m-7 1 7-6 7 6" stroke={footColor} />
          <Path d="M30 52 26 30l24 12M130 52l4-22-24 12" fill={wing} />
          <Path d="M80 38c36 0 56 24 56 62s-20 62-56 62-56-24-56-62 20-62 56-62Z" fill={body} />
          <Path
            d="M80 108c18 0 30 10 30 28 0 10-3 17-7 22-6 3-14 4-23 4s-17-1-23-4c-4-5-7-12-7-22 0-18 12-28 30-28Z"
            fill={belly}
          />
          <Path d="M62 128q6 8 12 0q6 8 12 0q6 8 12 0M68 142q6 8 12 0q6 8 12 0" strokeWidth={3} />
          <Path
            d="M25 98c-12 14-9 34 8 44 9-12 8-32-8-44ZM135 98c12 14 9 34-8 44-9-12-8-32 8-44Z"
            fill={wing}
          />
          <Circle cx={58} cy={80} r={21} fill={white} />
          <Circle cx={102} cy={80} r={21} fill={white} />
          <Eyes expression={expression} />
          <Path d="m72 96 8-5 8 5-8 13Z" fill={wing} />
          <Path
            d="M58 46V33c-12-2-13-20 2-21 3 0 5 1 7 2 4-13 22-13 26 0 2-1 4-2 7-2 15 1 14 19 2 21v13c-14 4-30 4-44 0Z"
            fill={white}
          />
          <Path d="M59 37c14 3 28 3 42 0" strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

function Eyes({ expression }: { expression: MascotExpression }): ReactNode {
  switch (expression) {
    case 'welcome':
      return (
        <>
          <Pupil x={61} y={81} />
          <Pupil x={99} y={81} />
        </>
      );
    case 'thinking':
      return (
        <>
          <Pupil x={64} y={73} />
          <Pupil x={108} y={73} />
        </>
      );
    case 'asleep':
      return (
        <>
          <Path d="M47 80q11 12 22 0M91 80q11 12 22 0" />
          <Path d="M138 8h14l-14 15h14M119 6h9l-9 10h9" stroke={wing} strokeWidth={3.5} />
        </>
      );
    case 'worried':
      return (
        <>
          <Pupil x={60} y={86} />
          <Pupil x={100} y={86} />
          <Path d="M37 80a21 21 0 0 1 34-16.5ZM123 80a21 21 0 0 0-34-16.5Z" fill={body} />
          <Path d="M143 54c9 12 9 20 0 20s-9-8 0-20Z" fill={drop} strokeWidth={3} />
        </>
      );
  }
}

function Pupil({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={9} fill={line} stroke="none" />
      <Circle cx={x + 3} cy={y - 3.5} r={3} fill={white} stroke="none" />
    </>
  );
}
