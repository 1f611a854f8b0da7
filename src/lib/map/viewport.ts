import type { Coordinates } from '../geo';
import {
  centreRectangle,
  computeBounds,
  type Point,
  projectToWorld,
  type Rectangle,
  type Size,
} from './projection';

/** The visible rectangle of the world at `zoom`. */
export interface Viewport extends Rectangle {
  zoom: number;
}

interface FitOptions {
  /** The least distance between a point and the viewport's edge. */
  padding: number;
  maxZoom: number;
}

export function centreViewport(centre: Coordinates, zoom: number, size: Size): Viewport {
  return { ...centreRectangle(projectToWorld(centre, zoom), size), zoom };
}

/** The viewport with the highest zoom that shows all `positions`, which must not be empty. */
export function fitViewport(
  positions: Coordinates[],
  size: Size,
  { padding, maxZoom }: FitOptions,
): Viewport {
  const bounds = computeBounds(positions.map((position) => projectToWorld(position, 0)));
  const scale = Math.min(
    Math.max(size.width - 2 * padding, 1) / bounds.width,
    Math.max(size.height - 2 * padding, 1) / bounds.height,
    2 ** maxZoom,
  );
  const centre = {
    x: (bounds.x + bounds.width / 2) * scale,
    y: (bounds.y + bounds.height / 2) * scale,
  };
  return { ...centreRectangle(centre, size), zoom: Math.log2(scale) };
}

/** Relative to the viewport's top left corner. */
export function projectToViewport(coordinates: Coordinates, viewport: Viewport): Point {
  const { x, y } = projectToWorld(coordinates, viewport.zoom);
  return { x: x - viewport.x, y: y - viewport.y };
}
