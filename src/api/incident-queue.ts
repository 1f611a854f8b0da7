import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/models';

import { type ApiClient, readData } from './client';
import { reloadQueries } from './query-client';
import { queryKeys } from './query-keys';

type IncidentSummary = Schemas['IncidentSummary'];

export function fetchIncidentQueue(api: ApiClient): Promise<IncidentSummary[]> {
  return readData(api.GET('/incidents'));
}

function replaceIncident(queue: IncidentSummary[], incident: IncidentSummary): IncidentSummary[] {
  return [...queue.filter(({ id }) => id !== incident.id), incident]
    .filter(({ closedAt }) => closedAt === null)
    .sort((left, right) => Date.parse(left.openedAt ?? '') - Date.parse(right.openedAt ?? ''));
}

/** Applies a changed incident to the cached queue, so it shows without another request. */
export async function updateCachedQueue(
  queryClient: QueryClient,
  incident: IncidentSummary,
): Promise<void> {
  const queryKey = queryKeys.incidentQueue;
  const state = queryClient.getQueryState<IncidentSummary[]>(queryKey);
  if (state?.data && state.status === 'success' && state.fetchStatus === 'idle') {
    queryClient.setQueryData(queryKey, replaceIncident(state.data, incident));
    return;
  }
  // The cache is incomplete, or a response that predates the change is about to replace it.
  await reloadQueries(queryClient, queryKey);
}
