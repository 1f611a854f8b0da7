import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryKeys } from '@/api/query-keys';
import { deleteTrip, fetchTrip, fetchTripPage, removeCachedTrip } from '@/api/trips';
import { findQueuedCrash } from '@/lib/trips/crash';
import { appendPage, replaceFirstPage } from '@/lib/trips/pages';
import { mergeTrips } from '@/lib/trips/trip-list';
import type { Schemas } from '@/models';
import { deletePendingTrip } from '@/stores/trips';

import { useServices } from './use-services';
import { useStoreState } from './use-store-state';

/**
 * Every page that has been loaded, as one. A refetch requests only the first page, whereas
 * useInfiniteQuery would download all loaded routes again each time the app is opened.
 */
function useLoadedTrips(): UseQueryResult<Schemas['TripPage']> {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: queryKeys.trips,
    async queryFn() {
      const firstPage = await fetchTripPage(api);
      return replaceFirstPage(queryClient.getQueryData(queryKeys.trips), firstPage);
    },
    // Structural sharing compares by index, so one new trip would make it copy every route.
    structuralSharing: false,
  });
}

interface TripsResult {
  /** Undefined while there is neither a response nor a pending trip. */
  trips: Schemas['Trip'][] | undefined;
  nextCursor: string | null;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** The loaded and the pending trips, newest first. */
export function useTrips(): TripsResult {
  const { data, error, refetch } = useLoadedTrips();
  const pending = useStoreState('pendingTrips', (state) => state);
  const entries = useStoreState('uploadQueue', (state) => state.entries);
  const trips = useMemo(() => {
    const serverTrips = data?.items.filter(({ id }) => !pending.deletedIds.includes(id)) ?? [];
    const pendingTrips = pending.trips.map((trip) => ({
      ...trip,
      crash: findQueuedCrash(entries, trip.incidentId),
    }));
    return mergeTrips(serverTrips, pendingTrips);
  }, [data, pending, entries]);
  return {
    trips: data || trips.length > 0 ? trips : undefined,
    nextCursor: data?.nextCursor ?? null,
    error,
    refetch,
  };
}

/** Takes the `nextCursor` of useTrips. */
export function useLoadOlderTrips(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(cursor) {
      const page = await fetchTripPage(api, cursor);
      queryClient.setQueryData<Schemas['TripPage']>(
        queryKeys.trips,
        (loaded) => loaded && appendPage(loaded, cursor, page),
      );
    },
  });
}

export function useIsTripPending(id: string): boolean {
  return useStoreState('pendingTrips', ({ trips }) => trips.some((trip) => trip.id === id));
}

/** Starts from the list's copy, so that a listed trip opens at once, also offline. */
export function useTrip(id: string): UseQueryResult<Schemas['Trip']> {
  const { api } = useServices();
  const { trips } = useTrips();
  const isPending = useIsTripPending(id);
  return useQuery({
    queryKey: queryKeys.trip(id),
    queryFn: () => fetchTrip(api, id),
    initialData: () => trips?.find((trip) => trip.id === id),
    // The server lists only the outline of a route, so that copy is stale from the start.
    initialDataUpdatedAt: isPending ? undefined : 0,
    enabled: !isPending,
    gcTime: 0,
  });
}

/** Needs no connection for a pending trip. */
export function useDeleteTrip(id: string): UseMutationResult<void, Error, void> {
  const { api, queryClient, stores } = useServices();
  const isPending = useIsTripPending(id);
  return useMutation({
    async mutationFn() {
      if (isPending) {
        deletePendingTrip(stores.pendingTrips, id);
      } else {
        await deleteTrip(api, id);
        removeCachedTrip(queryClient, id);
      }
    },
  });
}
