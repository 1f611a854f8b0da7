import type { Schemas } from '@/models';

import { ApiError } from './api-error';
import { type ApiClient, readData } from './client';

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
