import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import { type BundledTile, listBundledTiles } from '@/lib/map/tile-sources';
import { SEA_COLOR, SEA_OPACITY } from '@/lib/map/tiles';
import type { Viewport } from '@/lib/map/viewport';

import { Text } from '../ui/text';

function MapTile({ tile }: { tile: BundledTile }): ReactNode {
  const palette = usePalette();
  const { x: left, y: top, width, height, baseSource, namesSource } = tile;
  return (
    <View className="absolute" style={{ left, top, width, height }}>
      {baseSource ? (
        <Image source={baseSource} contentFit="fill" style={StyleSheet.absoluteFill} />
      ) : (
        <View className="flex-1" style={{ backgroundColor: SEA_COLOR, opacity: SEA_OPACITY }} />
      )}
      {namesSource ? (
        <Image
          source={namesSource}
          contentFit="fill"
          tintColor={palette.foreground}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** Fills its parent, whose background colour shows as the land. Requires a MapAttribution. */
export function TileLayer({ viewport }: { viewport: Viewport }): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {listBundledTiles(viewport).map((tile) => (
        <MapTile key={tile.key} tile={tile} />
      ))}
    </View>
  );
}

export function MapAttribution(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-0 right-0 max-w-full rounded-tl-lg bg-surface px-1.5 py-0.5">
      <Text
        color="muted"
        maxFontSizeMultiplier={1.3}
        className="text-right text-[9px] leading-3 tracking-tight"
      >
        {t('map.attribution')}
      </Text>
    </View>
  );
}
