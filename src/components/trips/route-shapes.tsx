import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-theme';
import type { Point } from '@/lib/map/projection';
import type { ColorToken } from '@/lib/theme';

interface RouteLineProps {
  /** SVG path data. */
  path: string;
  color: ColorToken;
  width: number;
}

export function RouteLine({ path, color, width }: RouteLineProps): ReactNode {
  const palette = usePalette();
  return (
    <Path
      d={path}
      fill="none"
      stroke={palette[color]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export type Endpoint = 'start' | 'end';

/** A ring for the start and a stop symbol for the end, centred on `x` and `y`. */
export function EndpointMarker({ endpoint, x, y }: Point & { endpoint: Endpoint }): ReactNode {
  const { primary, foreground, surface } = usePalette();
  const isStart = endpoint === 'start';
  return (
    <G transform={`translate(${x} ${y})`} fill={surface}>
      <Circle r={9} fill={isStart ? primary : foreground} stroke={surface} strokeWidth={2} />
      {isStart ? <Circle r={4} /> : <Rect x={-3} y={-3} width={6} height={6} rx={1} />}
    </G>
  );
}
