export interface Coordinates {
  lat: number;
  lng: number;
}

/** A position as an incident reports it. */
export interface Position extends Coordinates {
  accuracyM: number | null;
  /** Epoch time of the fix. */
  locatedAtMs: number;
}

export const METRES_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getCoordinates({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Equirectangular projection around `origin`: x is metres east and y is metres north. */
export function projectToMetres(origin: Coordinates, point: Coordinates): { x: number; y: number } {
  return {
    x: (point.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const { x, y } = projectToMetres(from, to);
  return Math.hypot(x, y);
}

/** Degrees clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  const { x, y } = projectToMetres(from, to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}
