import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchIncidentQueue } from '@/api/incident-queue';
import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/models';

import { useServices } from './use-services';

/** The open incidents, oldest first. The event stream keeps it current. */
export function useIncidentQueue(): UseQueryResult<Schemas['IncidentSummary'][]> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.incidentQueue, queryFn: () => fetchIncidentQueue(api) });
}
