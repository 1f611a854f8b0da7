import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchOwnIncidents, putIncidentAddress } from '@/api/own-incidents';
import { queryKeys } from '@/api/query-keys';
import { isCancelled, needsUpload } from '@/lib/incidents/queued-incident';
import type { Schemas } from '@/models';

import { useServices } from './use-services';
import { useStoreState } from './use-store-state';

/** The driver's incidents on the server, newest first. */
export function useOwnIncidents(): UseQueryResult<Schemas['IncidentSummary'][]> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.ownIncidents, queryFn: () => fetchOwnIncidents(api) });
}

/** The newest incident that is undelivered or, as far as the phone knows, still open. */
export function useOpenIncidentId(): string | undefined {
  const userId = useStoreState('session', ({ user }) => user?.id);
  const entries = useStoreState('uploadQueue', (state) => state.entries);
  const { data: incidents = [] } = useOwnIncidents();
  const endedIds = [
    ...incidents.filter(({ closedAt }) => closedAt !== null),
    ...entries.filter(isCancelled),
  ].map(({ id }) => id);
  const ownEntries = entries.filter((entry) => entry.userId === userId).reverse();
  const failingEntry = ownEntries.find((entry) => needsUpload(entry) && entry.hasFailedAttempt);
  return (failingEntry ?? [...ownEntries, ...incidents].find(({ id }) => !endedIds.includes(id)))
    ?.id;
}

/** Takes the address. For the incident's user and its assignee. */
export function useSetIncidentAddress(
  id: string,
): UseMutationResult<Schemas['Incident'], Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (address) => putIncidentAddress(api, id, address),
    onSuccess(incident) {
      queryClient.setQueryData(queryKeys.incident(id), incident);
      return queryClient.invalidateQueries({ queryKey: queryKeys.ownIncidents });
    },
  });
}
