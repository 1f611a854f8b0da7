import { type Coordinates, RADIANS_PER_DEGREE } from '../geo';

/** In layout points, with x to the east and y to the south. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Rectangle = Point & Size;

const WORLD_SIZE_AT_ZOOM_0 = 256;

/** Web Mercator, with the origin in the world's north-west corner. `zoom` may be fractional. */
export function projectToWorld({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: worldSize * (0.5 + lng / 360), y: worldSize * (0.5 - mercatorY / (2 * Math.PI)) };
}

export function centreRectangle(centre: Point, { width, height }: Size): Rectangle {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** `points` must not be empty. */
export function computeBounds(points: Point[]): Rectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
