import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';
import type { Point } from '@/lib/map/projection';

/** Belongs inside an Svg. Its tip is at `x` and `y`. */
export function MapPin({ x, y }: Point): ReactNode {
  const { emergency, white } = usePalette();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M0 0C-5 -8 -14 -15 -14 -25a14 14 0 0 1 28 0C14 -15 5 -8 0 0Z"
        fill={emergency}
        stroke={white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-25} r={5} fill={white} />
    </G>
  );
}
