import simplify from 'simplify-js';

import { computeDistanceM, type Coordinates, projectToMetres } from '../geo';
import { computePositionErrorM, type TrackPoint } from './track';
import type { TripTotals } from './types';

/** The API's limit for a route. */
const MAX_ROUTE_POINT_COUNT = 500;
const MIN_ROUTE_TOLERANCE_M = 5;

export const EMPTY_TOTALS: TripTotals = { distanceM: 0, maxSpeedKmh: 0, route: [] };

export interface TripRecorder {
  addPoint(point: TrackPoint): void;
  getTotals(): TripTotals;
}

/** Douglas-Peucker, doubling the tolerance until at most `maxPointCount` points remain. */
export function simplifyRoute(
  route: Coordinates[],
  maxPointCount = MAX_ROUTE_POINT_COUNT / 2,
): Coordinates[] {
  const [origin] = route;
  if (!origin) {
    return route;
  }
  let points = route.map((source) => ({ ...projectToMetres(origin, source), source }));
  let toleranceM = MIN_ROUTE_TOLERANCE_M;
  do {
    points = simplify(points, toleranceM, true) as typeof points;
    toleranceM *= 2;
  } while (points.length > maxPointCount);
  return points.map(({ source }) => source);
}

export function createTripRecorder(initialTotals: TripTotals): TripRecorder {
  let { distanceM, maxSpeedKmh, route } = initialTotals;
  let lastRoutePoint: TrackPoint | null = null;

  function addPoint(point: TrackPoint): void {
    maxSpeedKmh = Math.max(maxSpeedKmh, point.speedKmh ?? 0);
    const followsJump = point.positionSpeedKmh === null;
    if (lastRoutePoint && !followsJump) {
      const stepM = computeDistanceM(lastRoutePoint, point);
      // Wander within the position error is not distance.
      if (stepM <= computePositionErrorM(lastRoutePoint, point)) {
        return;
      }
      distanceM += stepM;
    } else if (distanceM === 0) {
      // A jump before any travel means that the first fix was wrong.
      route = [];
    }
    lastRoutePoint = point;
    route = [...route, { lat: point.lat, lng: point.lng }];
    if (route.length >= MAX_ROUTE_POINT_COUNT) {
      route = simplifyRoute(route);
    }
  }

  return { addPoint, getTotals: () => ({ distanceM, maxSpeedKmh, route }) };
}
