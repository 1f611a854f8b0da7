import simplify from 'simplify-js';

import type { Coordinates } from '../geo';
import { isInMapArea } from './area';
import type { Size } from './projection';
import { findTileZoom } from './tile-sources';
import { fitViewport, projectToViewport, type Viewport } from './viewport';

/** In layout points. */
const PATH_TOLERANCE = 0.5;
/** Leaves room for a pin above the route. */
const ROUTE_PADDING = 48;
/** Keeps the GPS noise of a stationary trip from filling the view. */
export const MAX_ROUTE_ZOOM = 17;
/** Tiles blur when they are enlarged by more zoom levels than this. */
const MAX_OVERZOOM = 0.4;
/** For the sake of the tiles, a route shrinks by at most this many zoom levels. */
const MAX_ZOOM_REDUCTION = 2.2;

interface RouteLayout {
  viewport: Viewport;
  hasTiles: boolean;
}

/** Fits `positions` into `size`. A route that is too short or outside the map gets no tiles. */
export function layOutRoute(positions: Coordinates[], size: Size): RouteLayout {
  const fitRoute = (maxZoom: number): Viewport =>
    fitViewport(positions, size, { padding: ROUTE_PADDING, maxZoom });
  const fullViewport = fitRoute(MAX_ROUTE_ZOOM);
  const tileViewport = fitRoute(findTileZoom(fullViewport) + MAX_OVERZOOM);
  const hasTiles =
    positions.every(isInMapArea) && fullViewport.zoom - tileViewport.zoom <= MAX_ZOOM_REDUCTION;
  return { viewport: hasTiles ? tileViewport : fullViewport, hasTiles };
}

/** SVG path data, without the detail that `viewport` is too small to show. */
export function buildRoutePath(route: Coordinates[], viewport: Viewport): string {
  const points = route.map((position) => projectToViewport(position, viewport));
  return simplify(points, PATH_TOLERANCE)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
