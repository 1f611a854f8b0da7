import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key-value-storage';
import type { TripTotals } from '@/lib/detection/types';
import type { Schemas } from '@/models';

import { createPersistedStore } from './persisted-store';

/** A checkpoint of the trip in progress. Times are epoch milliseconds. */
export interface ActiveTrip {
  id: string;
  startedAtMs: number;
  savedAtMs: number;
  totals: TripTotals;
  incidentId: string | null;
}

export interface ActiveTripState {
  trip: ActiveTrip | null;
}

export type PendingTrip = Schemas['TripUpload'] & { id: string };

export interface PendingTripsState {
  /** Ended trips that the server has not acknowledged, oldest first. */
  trips: PendingTrip[];
  /** Trips deleted before that acknowledgement, until the server confirms the deletion. */
  deletedIds: string[];
}

export function createActiveTripStore(storage: KeyValueStorage): StoreApi<ActiveTripState> {
  return createPersistedStore<ActiveTripState>(storage, {
    name: 'activeTrip',
    version: 1,
    initialState: { trip: null },
  });
}

export function createPendingTripsStore(storage: KeyValueStorage): StoreApi<PendingTripsState> {
  return createPersistedStore<PendingTripsState>(storage, {
    name: 'pendingTrips',
    version: 1,
    initialState: { trips: [], deletedIds: [] },
  });
}

/** The server may have the trip too: its upload can be in flight, or the response lost. */
export function deletePendingTrip(store: StoreApi<PendingTripsState>, id: string): void {
  store.setState(({ trips, deletedIds }) => ({
    trips: trips.filter((trip) => trip.id !== id),
    deletedIds: [...deletedIds, id],
  }));
}
