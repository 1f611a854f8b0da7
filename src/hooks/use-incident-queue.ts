import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { fetchIncidentQueue } from '@/api/incident-queue';
import { queryKeys } from '@/api/query-keys';
import { runDetached } from '@/lib/logging';
import type { Schemas } from '@/models';

import { useServices } from './use-services';

/** The open incidents, oldest first. The event stream keeps it current. */
export function useIncidentQueue(): UseQueryResult<Schemas['IncidentSummary'][]> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.incidentQueue, queryFn: () => fetchIncidentQueue(api) });
}

/**
 * Sounds when an incident starts to wait for an agent: it is new, was released, or arrived while
 * the console was disconnected.
 */
export function useNewIncidentSound(): void {
  const { soundPlayer } = useServices();
  const { data: queue } = useIncidentQueue();
  const waitingIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const waitingIds = (queue ?? []).filter(({ agentId }) => agentId === null).map(({ id }) => id);
    if (waitingIds.some((id) => !waitingIdsRef.current.has(id))) {
      runDetached('New incident sound', () => soundPlayer.playSound('newIncident'));
    }
    waitingIdsRef.current = new Set(waitingIds);
  }, [queue, soundPlayer]);
}
