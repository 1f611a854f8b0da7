import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Coordinates } from '@/lib/geo';
import { buildRoutePath, MAX_ROUTE_ZOOM } from '@/lib/map/route';
import { fitViewport } from '@/lib/map/viewport';
import type { Tone } from '@/lib/theme';

import { IconTile, TINT_CLASSES } from '../ui/icon';
import { RouteLine } from './route-shapes';

const SIZE = { width: 56, height: 56 };

interface RouteThumbnailProps {
  route: Coordinates[];
  tone: Tone;
}

export function RouteThumbnail({ route, tone }: RouteThumbnailProps): ReactNode {
  if (route.length < 2) {
    return <IconTile icon={Route} tone={tone} isLarge />;
  }
  const viewport = fitViewport(route, SIZE, { padding: 11, maxZoom: MAX_ROUTE_ZOOM });
  return (
    <View aria-hidden className={`rounded-2xl ${TINT_CLASSES[tone]}`}>
      <Svg {...SIZE}>
        <RouteLine path={buildRoutePath(route, viewport)} color={tone} width={2.5} />
      </Svg>
    </View>
  );
}
