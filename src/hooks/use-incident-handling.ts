import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import {
  assignIncident,
  cacheIncident,
  fetchIncident,
  fetchIncidentMedicalId,
  fetchProviders,
  fetchTimeline,
  postIncidentAction,
  releaseIncident,
  takeOverIncident,
} from '@/api/incident-handling';
import { reloadQueries } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import type { Schemas } from '@/models';

import { useServices } from './use-services';
import { useStoreState } from './use-store-state';

type Incident = Schemas['Incident'];
type IncidentMutation<Input> = UseMutationResult<Incident, Error, Input>;

/** Not cached between visits, because a stale assignee would cause a logged medical ID request. */
export function useIncident(id: string): UseQueryResult<Incident> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.incident(id),
    queryFn: () => fetchIncident(api, id),
    gcTime: 0,
  });
}

export function useIncidentTimeline(id: string): UseQueryResult<Schemas['IncidentEvent'][]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.incidentTimeline(id),
    queryFn: () => fetchTimeline(api, id),
  });
}

/**
 * One logged read, shared by the mounted components, which leaves the cache with the last of them.
 * The data is null when access is denied.
 */
export function useIncidentMedicalId(id: string): UseQueryResult<Schemas['MedicalId'] | null> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.incidentMedicalId(id),
    queryFn: () => fetchIncidentMedicalId(api, id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useProviders(): UseQueryResult<Schemas['Provider'][]> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.providers, queryFn: () => fetchProviders(api) });
}

/** Whether the incident is open and assigned to the signed-in agent. */
export function useIsHandling({ agentId, closedAt }: Schemas['IncidentSummary']): boolean {
  return useStoreState('session', ({ user }) => closedAt === null && user?.id === agentId);
}

function useIncidentMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Incident>,
): IncidentMutation<Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: (incident) => cacheIncident(queryClient, incident),
  });
}

/** Takes the incident's id, as do useReleaseIncident and useTakeOverIncident. */
export function useAssignIncident(): IncidentMutation<string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (id) => assignIncident(api, id),
    // After a refusal, the reload shows the agent who has the incident.
    onSettled: (_incident, _error, id) => reloadQueries(queryClient, queryKeys.incident(id)),
  });
}

export function useReleaseIncident(): IncidentMutation<string> {
  const { calls } = useServices();
  return useIncidentMutation((api, id) => {
    calls.cancelRinging(id);
    return releaseIncident(api, id);
  });
}

export function useTakeOverIncident(): IncidentMutation<string> {
  return useIncidentMutation(takeOverIncident);
}

export function useIncidentAction(id: string): IncidentMutation<Schemas['IncidentActionInput']> {
  const { calls } = useServices();
  return useIncidentMutation((api, input) => {
    // The ring timeout would record a second outcome for the same attempt.
    if (input.action !== 'dispatch') {
      calls.cancelRinging(id);
    }
    return postIncidentAction(api, id, input);
  });
}

export function useCallUser(): UseMutationResult<void, Error, Schemas['IncidentSummary']> {
  return useMutation({ mutationFn: useServices().calls.callUser });
}
