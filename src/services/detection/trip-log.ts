import { EMPTY_TOTALS, simplifyRoute } from '@/lib/detection/trip-recorder';
import type { TripTotals } from '@/lib/detection/types';
import type { ActiveTrip, PendingTrip } from '@/stores/trips';

import type { PhoneContext } from '../context';

const MIN_TRIP_DISTANCE_M = 200;
const CHECKPOINT_INTERVAL_MS = 15_000;

/** Stores the active trip and, at its end, queues it for upload. Times are epoch milliseconds. */
export interface TripLog {
  startTrip(startedAtMs: number): void;
  /** Writes at most once per CHECKPOINT_INTERVAL_MS. */
  saveCheckpoint(totals: TripTotals): void;
  linkIncident(incidentId: string): void;
  endTrip(endedAtMs: number, totals: TripTotals): void;
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function toPendingTrip(trip: ActiveTrip, endedAtMs: number, totals: TripTotals): PendingTrip {
  return {
    id: trip.id,
    startedAt: new Date(trip.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(endedAtMs, trip.startedAtMs)).toISOString(),
    distanceKm: roundTo(totals.distanceM / 1000, 3),
    maxSpeedKmh: roundTo(totals.maxSpeedKmh, 1),
    route: simplifyRoute(totals.route).map(({ lat, lng }) => ({
      lat: roundTo(lat, 5),
      lng: roundTo(lng, 5),
    })),
    incidentId: trip.incidentId,
  };
}

export function createTripLog({ stores, clock, generateId }: PhoneContext): TripLog {
  function updateTrip(changes: Partial<ActiveTrip>): void {
    stores.activeTrip.setState(({ trip }) => ({ trip: trip && { ...trip, ...changes } }));
  }

  return {
    startTrip(startedAtMs) {
      const trip = { id: generateId(), startedAtMs, savedAtMs: clock.now() };
      stores.activeTrip.setState({ trip: { ...trip, totals: EMPTY_TOTALS, incidentId: null } });
    },
    saveCheckpoint(totals) {
      const { trip } = stores.activeTrip.getState();
      if (trip && Math.abs(clock.now() - trip.savedAtMs) >= CHECKPOINT_INTERVAL_MS) {
        updateTrip({ totals, savedAtMs: clock.now() });
      }
    },
    linkIncident: (incidentId) => updateTrip({ incidentId }),
    endTrip(endedAtMs, totals) {
      const { trip } = stores.activeTrip.getState();
      if (trip && (totals.distanceM >= MIN_TRIP_DISTANCE_M || trip.incidentId !== null)) {
        const pendingTrip = toPendingTrip(trip, endedAtMs, totals);
        stores.pendingTrips.setState(({ trips }) => ({ trips: [...trips, pendingTrip] }));
      }
      stores.activeTrip.setState({ trip: null });
    },
  };
}
