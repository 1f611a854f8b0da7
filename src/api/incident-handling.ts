import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/models';

import { getErrorCode } from './api-error';
import { type ApiClient, readData } from './client';
import { reloadQueries } from './query-client';
import { queryKeys } from './query-keys';

type Incident = Schemas['Incident'];

export function fetchIncident(api: ApiClient, id: string): Promise<Incident> {
  return readData(api.GET('/incidents/{id}', { params: { path: { id } } }));
}

export function fetchTimeline(api: ApiClient, id: string): Promise<Schemas['IncidentEvent'][]> {
  return readData(api.GET('/incidents/{id}/timeline', { params: { path: { id } } }));
}

/** Resolves with null when access is denied, so that a refusal replaces a cached medical ID. */
export async function fetchIncidentMedicalId(
  api: ApiClient,
  id: string,
): Promise<Schemas['MedicalId'] | null> {
  try {
    return await readData(api.GET('/incidents/{id}/medical-id', { params: { path: { id } } }));
  } catch (error) {
    if (getErrorCode(error) === 'medicalIdAccessDenied') {
      return null;
    }
    throw error;
  }
}

export function fetchProviders(api: ApiClient): Promise<Schemas['Provider'][]> {
  return readData(api.GET('/providers'));
}

export function assignIncident(api: ApiClient, id: string): Promise<Incident> {
  return readData(api.POST('/incidents/{id}/assignment', { params: { path: { id } } }));
}

export function releaseIncident(api: ApiClient, id: string): Promise<Incident> {
  return readData(api.DELETE('/incidents/{id}/assignment', { params: { path: { id } } }));
}

export function takeOverIncident(api: ApiClient, id: string): Promise<Incident> {
  return readData(api.POST('/incidents/{id}/takeover', { params: { path: { id } } }));
}

export function postIncidentAction(
  api: ApiClient,
  id: string,
  input: Schemas['IncidentActionInput'],
): Promise<Incident> {
  return readData(api.POST('/incidents/{id}/actions', { params: { path: { id } }, body: input }));
}

/** Shows a response at once, then reloads, because a later change may have overtaken it. */
export function cacheIncident(queryClient: QueryClient, incident: Incident): void {
  const queryKey = queryKeys.incident(incident.id);
  queryClient.setQueryData(queryKey, (cached) => cached && incident);
  void reloadQueries(queryClient, queryKey);
}
