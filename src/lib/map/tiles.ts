import type { Rectangle } from './projection';
import type { Viewport } from './viewport';

// The tile renderer reads these constants too, so a change needs `npm run render:map`.
export const MIN_ZOOM = 6;
export const COUNTRY_MAX_ZOOM = 10;
/** The levels above COUNTRY_MAX_ZOOM cover only the largest cities. */
export const CITY_MAX_ZOOM = 12;
/** In layout points. Four times the usual edge keeps the bundle to a few hundred files. */
const TILE_SIZE = 1024;
/** Translucent over the land colour, so that one tile serves both colour schemes. */
export const SEA_COLOR = '#4FA8DE';
export const SEA_OPACITY = 1 / 3;

/** The rectangle is relative to the viewport's top left corner. */
export interface Tile extends Rectangle {
  /** `<zoom>/<column>_<row>`, which is also the file's path. */
  key: string;
}

function listIndexes(start: number, length: number, tileSize: number): number[] {
  const firstIndex = Math.floor(start / tileSize);
  const count = Math.ceil((start + length) / tileSize) - firstIndex;
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

/** The tiles of level `zoom` that cover `viewport`, scaled to the viewport's own zoom. */
export function listTiles(viewport: Viewport, zoom: number): Tile[] {
  const tileSize = TILE_SIZE * 2 ** (viewport.zoom - zoom);
  // Edges are rounded, because a fractional edge shows as a line between two tiles.
  const getLeft = (column: number): number => Math.round(column * tileSize - viewport.x);
  const getTop = (row: number): number => Math.round(row * tileSize - viewport.y);

  return listIndexes(viewport.y, viewport.height, tileSize).flatMap((row) =>
    listIndexes(viewport.x, viewport.width, tileSize).map((column) => ({
      key: `${zoom}/${column}_${row}`,
      x: getLeft(column),
      y: getTop(row),
      width: getLeft(column + 1) - getLeft(column),
      height: getTop(row + 1) - getTop(row),
    })),
  );
}
