import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/use-layout-size';
import type { Coordinates } from '@/lib/geo';
import type { Size } from '@/lib/map/projection';
import { buildRoutePath, layOutRoute } from '@/lib/map/route';
import { projectToViewport } from '@/lib/map/viewport';

import { MapPin } from '../map/map-pin';
import { MapAttribution, TileLayer } from '../map/tile-layer';
import { Text } from '../ui/text';
import { EndpointMarker, RouteLine } from './route-shapes';

interface RouteMapProps {
  route: Coordinates[];
  crashPoint: Coordinates | null;
}

function RouteLayers({ route, crashPoint, size }: RouteMapProps & { size: Size }): ReactNode {
  const { viewport, hasTiles } = layOutRoute(crashPoint ? [...route, crashPoint] : route, size);
  const path = buildRoutePath(route, viewport);
  const [start, end] = [route.at(0), route.at(-1)];
  return (
    <>
      {hasTiles ? (
        <View className="flex-1 opacity-70">
          <TileLayer viewport={viewport} />
        </View>
      ) : (
        <View className="flex-1 bg-primary-tint" />
      )}
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <RouteLine path={path} color="surface" width={9} />
        <RouteLine path={path} color="primary" width={5} />
        {start ? <EndpointMarker endpoint="start" {...projectToViewport(start, viewport)} /> : null}
        {end ? <EndpointMarker endpoint="end" {...projectToViewport(end, viewport)} /> : null}
        {crashPoint ? <MapPin {...projectToViewport(crashPoint, viewport)} /> : null}
      </Svg>
      {hasTiles ? <MapAttribution /> : null}
    </>
  );
}

export function RouteMap({ route, crashPoint }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  if (route.length === 0) {
    return (
      <Text color="muted" className="px-4 py-8 text-center">
        {t('trips.detail.noRoute')}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t(crashPoint ? 'trips.detail.mapWithCrash' : 'trips.detail.map')}
      onLayout={onLayout}
      className="h-72 bg-background"
    >
      {size ? <RouteLayers route={route} crashPoint={crashPoint} size={size} /> : null}
    </View>
  );
}
