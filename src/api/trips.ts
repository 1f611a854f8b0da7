import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/models';

import { ApiError, getErrorCode } from './api-error';
import { type ApiClient, readData } from './client';
import { queryKeys } from './query-keys';

/** Resolves only on an acknowledgement: a 200 whose body is this trip. */
export async function putTrip(
  api: ApiClient,
  id: string,
  upload: Schemas['TripUpload'],
): Promise<void> {
  const trip: Schemas['Trip'] | undefined = await readData(
    api.PUT('/trips/{id}', { params: { path: { id } }, body: upload }),
  );
  if (trip?.id !== id) {
    throw new ApiError('network', `The response to PUT /trips/${id} is not that trip`);
  }
}

export function fetchTripPage(api: ApiClient, cursor?: string): Promise<Schemas['TripPage']> {
  return readData(api.GET('/trips', { params: { query: { cursor } } }));
}

export function fetchTrip(api: ApiClient, id: string): Promise<Schemas['Trip']> {
  return readData(api.GET('/trips/{id}', { params: { path: { id } } }));
}

/** Also resolves when the server has no such trip. */
export async function deleteTrip(api: ApiClient, id: string): Promise<void> {
  try {
    await readData(api.DELETE('/trips/{id}', { params: { path: { id } } }));
  } catch (error) {
    if (getErrorCode(error) !== 'notFound') {
      throw error;
    }
  }
}

export function removeCachedTrip(queryClient: QueryClient, id: string): void {
  queryClient.setQueryData<Schemas['TripPage']>(
    queryKeys.trips,
    (loaded) => loaded && { ...loaded, items: loaded.items.filter((trip) => trip.id !== id) },
  );
  // Replaces a refetch in flight, whose response may still contain the trip.
  void queryClient.invalidateQueries({ queryKey: queryKeys.trips, exact: true });
}
