import { TILE_SOURCES } from '@assets/map/tiles.generated';

import { CITY_MAX_ZOOM, COUNTRY_MAX_ZOOM, listTiles, MIN_ZOOM, type Tile } from './tiles';
import type { Viewport } from './viewport';

export interface BundledTile extends Tile {
  /** Undefined for open sea. */
  baseSource: number | undefined;
  /** Undefined for a tile with no place name. */
  namesSource: number | undefined;
}

/** The highest zoom level up to `maxZoom` whose tiles cover all of `viewport`. */
export function findTileZoom(viewport: Viewport, maxZoom = CITY_MAX_ZOOM): number {
  const isCovered =
    maxZoom <= COUNTRY_MAX_ZOOM ||
    listTiles(viewport, maxZoom).every(({ key }) => key in TILE_SOURCES);
  return isCovered ? maxZoom : findTileZoom(viewport, maxZoom - 1);
}

/** The tiles of the bundled zoom level that is nearest to the zoom of `viewport`. */
export function listBundledTiles(viewport: Viewport): BundledTile[] {
  const zoom = findTileZoom(viewport, Math.max(Math.round(viewport.zoom), MIN_ZOOM));
  return listTiles(viewport, zoom).map((tile) => ({
    ...tile,
    baseSource: TILE_SOURCES[tile.key],
    namesSource: TILE_SOURCES[`${tile.key}_names`],
  }));
}
