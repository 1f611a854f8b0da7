import { isConnectionError } from '@/api/api-error';
import { queryKeys } from '@/api/query-keys';
import { putTrip } from '@/api/trips';
import { logFailure } from '@/lib/logging';
import { combineSubscriptions, startInterval, type Unsubscribe } from '@/lib/subscription';
import type { PendingTrip } from '@/stores/trips';

import type { ServiceContext } from './context';

const RETRY_INTERVAL_MS = 60_000;

/** Uploads ended trips one at a time, independently of incident delivery. */
export function startTripUpload(context: ServiceContext): Unsubscribe {
  const { api, stores, queryClient, network, lifecycle } = context;
  let isUploading = false;

  async function uploadTrip({ id, ...upload }: PendingTrip): Promise<void> {
    await putTrip(api, id, upload);
    // The list is reloaded first, so that the trip never disappears from it.
    await queryClient.invalidateQueries({ queryKey: queryKeys.trips });
    stores.pendingTrips.setState(({ trips }) => ({
      trips: trips.filter((trip) => trip.id !== id),
    }));
  }

  async function uploadPendingTrips(): Promise<void> {
    const attemptedIds = new Set<string>();
    // The store is read for each trip, because a deletion or a sign-out can come in between.
    const findNextTrip = (): PendingTrip | undefined =>
      stores.pendingTrips.getState().trips.find(({ id }) => !attemptedIds.has(id));
    for (let trip = findNextTrip(); trip; trip = findNextTrip()) {
      attemptedIds.add(trip.id);
      try {
        await uploadTrip(trip);
      } catch (error) {
        if (isConnectionError(error)) {
          return;
        }
        logFailure(`Upload of trip ${trip.id}`, error);
      }
    }
  }

  function startUpload(): void {
    if (!isUploading) {
      isUploading = true;
      void uploadPendingTrips().finally(() => (isUploading = false));
    }
  }

  startUpload();
  return combineSubscriptions(
    stores.pendingTrips.subscribe(startUpload),
    network.onReconnect(startUpload),
    lifecycle.onChange(startUpload),
    startInterval(startUpload, RETRY_INTERVAL_MS),
  );
}
