import { geoClipRectangle, geoPath, type GeoStreamWrapper, geoTransform } from 'd3-geo';

import { projectToWorld } from '@/lib/map/projection';
import { COUNTRY_MAX_ZOOM, SEA_OPACITY } from '@/lib/map/tiles';
import type { Viewport } from '@/lib/map/viewport';

import type { Label } from './label';
import { type Road, ROAD_CLASSES, SOURCE_AREA, type SourceData } from './source-data';
import { expandRectangle, type SpatialIndex } from './spatial-index';
import { COLORS, ROAD_STYLES } from './style';

/** A stroke or a text halo reaches into a tile from at most this far outside it. */
const TILE_MARGIN = 8;
const ROAD_WIDTH_FACTOR_PER_ZOOM = 1.18;

// Planar, because d3's spherical projections expect the opposite of RFC 7946's ring winding.
function createProjection(zoom: number): GeoStreamWrapper {
  return geoTransform({
    point(lng, lat) {
      const { x, y } = projectToWorld({ lat, lng }, zoom);
      this.stream.point(x, y);
    },
  });
}

function buildRoadsSvg(roads: Road[], tile: Viewport): string {
  const { x, y, width, height } = expandRectangle(tile, TILE_MARGIN);
  const clipStream = geoClipRectangle(x, y, x + width, y + height);
  const projection = createProjection(tile.zoom);
  const buildPath = geoPath({ stream: (output) => projection.stream(clipStream(output)) });
  const widthScale = ROAD_WIDTH_FACTOR_PER_ZOOM ** (tile.zoom - COUNTRY_MAX_ZOOM);

  return ROAD_CLASSES.filter((roadClass) => tile.zoom >= ROAD_STYLES[roadClass].minZoom)
    .reverse()
    .map((roadClass) => {
      const style = ROAD_STYLES[roadClass];
      const pathData = roads
        .filter((road) => road.roadClass === roadClass)
        .map(({ geometry }) => buildPath(geometry))
        .join('');
      return `<path d="${pathData}" stroke="${style.color}" stroke-opacity="${style.opacity}"
        stroke-width="${style.width * widthScale}" stroke-linecap="round"/>`;
    })
    .join('');
}

function buildLabelsSvg(labels: SpatialIndex<Label>, type: Label['type'], tile: Viewport): string {
  return labels
    .findItems(expandRectangle(tile, TILE_MARGIN))
    .filter((label) => label.type === type)
    .map(({ svg }) => svg)
    .join('');
}

function buildDocument({ x, y, width, height }: Viewport, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${x} ${y} ${width} ${height}" stroke-linejoin="round">${content}</svg>`;
}

/** The place names in black, for the app to tint. */
export function buildNamesSvg(labels: SpatialIndex<Label>, tile: Viewport): string {
  return buildDocument(tile, buildLabelsSvg(labels, 'place', tile));
}

/** The sea, borders, roads and route numbers. Land is transparent. */
export function buildBaseSvg(
  data: SourceData,
  labels: SpatialIndex<Label>,
  tile: Viewport,
): string {
  const buildPath = geoPath(createProjection(tile.zoom));
  const bounds = `x="${tile.x}" y="${tile.y}" width="${tile.width}" height="${tile.height}"`;
  // The continent carries on north of the source data, so that edge must not look like a coast.
  const northEdge = projectToWorld({ lat: SOURCE_AREA.north, lng: 0 }, tile.zoom).y + 1;
  return buildDocument(
    tile,
    `<mask id="sea" maskUnits="userSpaceOnUse" ${bounds}>
      <rect ${bounds} fill="white"/>
      <rect x="${tile.x}" width="${tile.width}" height="${northEdge}"/>
      <path d="${buildPath(data.land)}" stroke="black"/>
    </mask>
    <mask id="halos" maskUnits="userSpaceOnUse" ${bounds}>
      <rect ${bounds} fill="white"/>
      <g stroke="black" stroke-width="4">${buildLabelsSvg(labels, 'place', tile)}</g>
    </mask>
    <rect ${bounds} mask="url(#sea)" fill="${COLORS.sea}" fill-opacity="${SEA_OPACITY}"/>
    <g mask="url(#halos)" fill="none" stroke="${COLORS.slate}">
      <path d="${buildPath(data.borders)}" stroke-dasharray="5 3"/>
      ${buildRoadsSvg(data.roads, tile)}
    </g>
    ${buildLabelsSvg(labels, 'shield', tile)}`,
  );
}
