import { type Point, projectToWorld, type Rectangle } from '@/lib/map/projection';

import { type Road, ROAD_CLASSES, toCoordinates } from './source-data';
import { createSpatialIndex, type SpatialIndex } from './spatial-index';
import { ROAD_STYLES } from './style';

const SAMPLE_SPACING = 3;

/** A point on a road's centre line. */
export interface RoadSample {
  road: Road;
  /** The index of the road's class in ROAD_CLASSES, so 0 is the most important. */
  rank: number;
  /** Has no width or height. */
  bounds: Rectangle;
}

export interface RoadSamples {
  /** Lowest rank first. */
  list: RoadSample[];
  index: SpatialIndex<RoadSample>;
}

function sampleLine(line: Point[]): Point[] {
  const points = [];
  let offset = 0;
  for (const [index, start] of line.entries()) {
    const end = line[index + 1] ?? start;
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    for (; offset < length; offset += SAMPLE_SPACING) {
      points.push({
        x: start.x + ((end.x - start.x) * offset) / length,
        y: start.y + ((end.y - start.y) * offset) / length,
      });
    }
    offset -= length;
  }
  return points;
}

/** Evenly spaced points on the roads that are drawn at `zoom`. */
export function sampleRoads(roads: Road[], zoom: number): RoadSamples {
  const list = roads
    .filter(({ roadClass }) => zoom >= ROAD_STYLES[roadClass].minZoom)
    .flatMap((road) => {
      const rank = ROAD_CLASSES.indexOf(road.roadClass);
      return road.geometry.coordinates
        .map((line) => line.map((position) => projectToWorld(toCoordinates(position), zoom)))
        .flatMap(sampleLine)
        .map(({ x, y }) => ({ road, rank, bounds: { x, y, width: 0, height: 0 } }));
    })
    .sort((first, second) => first.rank - second.rank);
  const index = createSpatialIndex<RoadSample>();
  list.forEach(index.addItem);
  return { list, index };
}
