import type { Coordinates } from '../geo';

/** A bounding box in degrees. */
export interface Area {
  north: number;
  south: number;
  west: number;
  east: number;
}

/** The bounding box of mainland South Africa, with a margin of about 20 km. */
const MAP_AREA: Area = { north: -21.9, south: -35, west: 16.2, east: 33.1 };

/** Whether the bundled tiles can show `coordinates`. */
export function isInMapArea({ lat, lng }: Coordinates): boolean {
  const { north, south, west, east } = MAP_AREA;
  return lat <= north && lat >= south && lng >= west && lng <= east;
}
