import { computeDistanceM, type Coordinates } from '@/lib/geo';

// The N1 from Midrand to Centurion.
const NORTHBOUND: Coordinates[] = [
  { lat: -26.016, lng: 28.117 },
  { lat: -25.9947, lng: 28.1243 },
  { lat: -25.979, lng: 28.1275 },
  { lat: -25.95, lng: 28.134 },
  { lat: -25.924, lng: 28.146 },
  { lat: -25.888, lng: 28.166 },
  { lat: -25.873, lng: 28.188 },
  { lat: -25.856, lng: 28.213 },
];
const LOOP = [...NORTHBOUND, ...NORTHBOUND.slice(1, -1).reverse()];

/** The position after `distanceM` of driving up and down the route. */
export function getRoutePosition(distanceM: number): Coordinates {
  let remainingM = distanceM;
  for (let index = 0; ; index += 1) {
    const from = LOOP[index % LOOP.length] as Coordinates;
    const to = LOOP[(index + 1) % LOOP.length] as Coordinates;
    const lengthM = computeDistanceM(from, to);
    if (remainingM <= lengthM) {
      const fraction = remainingM / lengthM;
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
      };
    }
    remainingM -= lengthM;
  }
}
