import type { Schemas } from '@/models';

import { ApiError } from './api-error';
import { type ApiClient, readData } from './client';

/** Resolves only on an acknowledgement: a 200 whose body is this incident. */
export async function putIncident(
  api: ApiClient,
  id: string,
  upload: Schemas['IncidentUpload'],
  signal: AbortSignal,
): Promise<Schemas['Incident']> {
  const incident: Schemas['Incident'] | undefined = await readData(
    api.PUT('/incidents/{id}', { params: { path: { id } }, body: upload, signal }),
  );
  if (incident?.id !== id) {
    throw new ApiError('network', `The response to PUT /incidents/${id} is not that incident`);
  }
  return incident;
}

export function fetchOwnIncidents(api: ApiClient): Promise<Schemas['IncidentSummary'][]> {
  return readData(api.GET('/me/incidents'));
}

export function putIncidentAddress(
  api: ApiClient,
  id: string,
  address: string,
): Promise<Schemas['Incident']> {
  return readData(
    api.PUT('/incidents/{id}/address', { params: { path: { id } }, body: { address } }),
  );
}
