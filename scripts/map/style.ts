import { SEA_COLOR } from '@/lib/map/tiles';

import type { PlaceClass, RoadClass } from './source-data';
import type { TextStyle } from './text';

/** Each is legible on light and dark land. There is no red, so that the pin stands out. */
export const COLORS = {
  sea: SEA_COLOR,
  amber: '#DE9A3A',
  slate: '#76859B',
  blue: '#2557A7',
  green: '#3B7553',
  white: '#FFFFFF',
  // For the anti-aliased edges of white text on a shield.
  lightBlue: '#92ABD3',
  lightGreen: '#9DBAA9',
};

interface RoadStyle {
  color: string;
  opacity: number;
  /** At COUNTRY_MAX_ZOOM. */
  width: number;
  minZoom: number;
}

// Opacities are in thirds, which are the levels that encodeTile keeps.
export const ROAD_STYLES: Record<RoadClass, RoadStyle> = {
  motorway: { color: COLORS.amber, opacity: 1, width: 2.6, minZoom: 6 },
  trunk: { color: COLORS.amber, opacity: 2 / 3, width: 2.4, minZoom: 6 },
  primary: { color: COLORS.slate, opacity: 2 / 3, width: 1.4, minZoom: 7 },
  secondary: { color: COLORS.slate, opacity: 1 / 3, width: 1.3, minZoom: 9 },
};

interface PlaceStyle extends TextStyle {
  opacity: number;
  /** The free space around a label. It thins out the minor places. */
  margin: number;
}

export const PLACE_STYLES: Record<PlaceClass, PlaceStyle> = {
  city: { size: 13, weight: 700, opacity: 1, margin: 5 },
  town: { size: 12, weight: 500, opacity: 1, margin: 6 },
  village: { size: 11, weight: 500, opacity: 2 / 3, margin: 16 },
  suburb: { size: 11, weight: 500, opacity: 2 / 3, margin: 20 },
};

export interface ShieldStyle {
  pattern: RegExp;
  color: string;
  minZoom: number;
  /** The least distance between two shields of one route. */
  repeatDistance: number;
}

export const NATIONAL_SHIELD: ShieldStyle = {
  pattern: /^N\d/,
  color: COLORS.blue,
  minZoom: 6,
  repeatDistance: 110,
};

/** Includes metropolitan routes (M) and the main roads of Lesotho (A) and Eswatini (MR). */
export const REGIONAL_SHIELD: ShieldStyle = {
  pattern: /^(R|M|A|MR)\d/,
  color: COLORS.green,
  minZoom: 8,
  repeatDistance: 190,
};
