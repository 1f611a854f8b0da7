import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutSize } from '@/hooks/use-layout-size';
import { formatCoordinates } from '@/lib/format';
import type { Coordinates } from '@/lib/geo';
import { findTileZoom } from '@/lib/map/tile-sources';
import { CITY_MAX_ZOOM, COUNTRY_MAX_ZOOM, MIN_ZOOM } from '@/lib/map/tiles';
import { centreViewport } from '@/lib/map/viewport';

import { IconButton } from '../ui/button';
import { Divider } from '../ui/card';
import { MapPin } from './map-pin';
import { MapAttribution, TileLayer } from './tile-layer';

/** Fills its parent with a map centred on a pin. The coordinates must pass `isInMapArea`. */
export function IncidentMap({ lat, lng }: Coordinates): ReactNode {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const [zoom, setZoom] = useState(COUNTRY_MAX_ZOOM);
  const tileZoom = size ? findTileZoom(centreViewport({ lat, lng }, CITY_MAX_ZOOM, size)) : zoom;
  // Outside the cities, the last step enlarges the tiles.
  const maxZoom = Math.max(tileZoom, COUNTRY_MAX_ZOOM + 1);

  return (
    <View className="flex-1 bg-background">
      <View
        accessible
        role="img"
        aria-label={t('map.pinLabel', { coordinates: formatCoordinates({ lat, lng }) })}
        onLayout={onLayout}
        className="flex-1 overflow-hidden"
      >
        {size ? (
          <>
            <TileLayer viewport={centreViewport({ lat, lng }, zoom, size)} />
            <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
              <MapPin x={size.width / 2} y={size.height / 2} />
            </Svg>
          </>
        ) : null}
      </View>
      <View className="absolute right-3 top-3 rounded-control border border-border bg-surface">
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          color="foreground"
          isDisabled={zoom >= maxZoom}
          onPress={() => setZoom(zoom + 1)}
        />
        <Divider />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          color="foreground"
          isDisabled={zoom === MIN_ZOOM}
          onPress={() => setZoom(zoom - 1)}
        />
      </View>
      <MapAttribution />
    </View>
  );
}
