import { isConnectionError } from '@/api/api-error';
import { reloadQueries } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { deleteTrip, putTrip, removeCachedTrip } from '@/api/trips';
import { logFailure } from '@/lib/logging';
import { combineSubscriptions, startInterval, type Unsubscribe } from '@/lib/subscription';
import type { PendingTrip } from '@/stores/trips';

import type { ServiceContext } from './context';

export const RETRY_INTERVAL_MS = 60_000;

interface UploadTask {
  name: string;
  run(): Promise<void>;
}

/**
 * Uploads ended trips, and the deletions of trips that were still pending, one request at a time
 * and independently of incident delivery.
 */
export function startTripUpload(context: ServiceContext): Unsubscribe {
  const { api, stores, queryClient, network, lifecycle } = context;
  let isUploading = false;

  async function uploadTrip({ id, ...upload }: PendingTrip): Promise<void> {
    await putTrip(api, id, upload);
    // The list is reloaded first, so that the trip never disappears from it.
    await reloadQueries(queryClient, queryKeys.trips);
    stores.pendingTrips.setState(({ trips }) => ({
      trips: trips.filter((trip) => trip.id !== id),
    }));
  }

  async function uploadDeletion(id: string): Promise<void> {
    await deleteTrip(api, id);
    removeCachedTrip(queryClient, id);
    stores.pendingTrips.setState(({ deletedIds }) => ({
      deletedIds: deletedIds.filter((deletedId) => deletedId !== id),
    }));
  }

  function listTasks(): UploadTask[] {
    const { trips, deletedIds } = stores.pendingTrips.getState();
    return [
      ...deletedIds.map((id) => ({
        name: `Deletion of trip ${id}`,
        run: () => uploadDeletion(id),
      })),
      ...trips.map((trip) => ({ name: `Upload of trip ${trip.id}`, run: () => uploadTrip(trip) })),
    ];
  }

  async function runTasks(): Promise<void> {
    const attemptedNames = new Set<string>();
    // The store is read for each task, because a deletion or a sign-out can come in between.
    const findNextTask = (): UploadTask | undefined =>
      listTasks().find(({ name }) => !attemptedNames.has(name));
    for (let task = findNextTask(); task; task = findNextTask()) {
      attemptedNames.add(task.name);
      try {
        await task.run();
      } catch (error) {
        if (isConnectionError(error)) {
          return;
        }
        logFailure(task.name, error);
      }
    }
  }

  function startUpload(): void {
    // A change of account clears the user, which ends the active trip, and then sets the new
    // token. An upload that started in between would carry that token.
    const { user, needsSignIn } = stores.session.getState();
    if (user && !needsSignIn && !isUploading) {
      isUploading = true;
      void runTasks().finally(() => (isUploading = false));
    }
  }

  startUpload();
  return combineSubscriptions(
    stores.pendingTrips.subscribe(startUpload),
    stores.session.subscribe(startUpload),
    network.onReconnect(startUpload),
    lifecycle.onChange(startUpload),
    startInterval(startUpload, RETRY_INTERVAL_MS),
  );
}
