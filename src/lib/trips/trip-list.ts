import { startOfDay } from 'date-fns/startOfDay';

import type { Schemas } from '@/models';

type Trip = Schemas['Trip'];

export type TripListItem =
  | { type: 'day'; key: string; dayStartMs: number }
  | { type: 'trip'; key: string; trip: Trip; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Newest first. A trip that is in both lists is taken from `serverTrips`. */
export function mergeTrips(serverTrips: Trip[], pendingTrips: Trip[]): Trip[] {
  const tripsById = new Map([...pendingTrips, ...serverTrips].map((trip) => [trip.id, trip]));
  return [...tripsById.values()].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}

/** Puts a heading before each local day of the sorted `trips`, by the day that a trip starts. */
export function groupTripsByDay(trips: Trip[]): TripListItem[] {
  const dayStarts = trips.map(({ startedAt }) => startOfDay(startedAt).getTime());
  return trips.flatMap((trip, index): TripListItem[] => {
    const dayStartMs = dayStarts[index] as number;
    const isFirstOfDay = dayStarts[index - 1] !== dayStartMs;
    const isLastOfDay = dayStarts[index + 1] !== dayStartMs;
    const row: TripListItem = { type: 'trip', key: trip.id, trip, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ type: 'day', key: String(dayStartMs), dayStartMs }, row] : [row];
  });
}
