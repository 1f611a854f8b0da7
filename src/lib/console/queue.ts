import type { Schemas } from '@/models';

type IncidentSummary = Schemas['IncidentSummary'];

const CALL_DEADLINE_MS = 60_000;

/** The time since the incident entered the queue. */
export function getElapsedMs(incident: IncidentSummary, serverNowMs: number): number {
  return serverNowMs - Date.parse(incident.openedAt ?? incident.createdAt);
}

export function isOverdue(incident: IncidentSummary, serverNowMs: number): boolean {
  return incident.callStatus === 'none' && getElapsedMs(incident, serverNowMs) >= CALL_DEADLINE_MS;
}

export interface QueueItem {
  incident: IncidentSummary;
  /** The incident's index among its user's open incidents. */
  groupIndex: number;
  groupSize: number;
}

/** Keeps the order of `queue`, except that a user's later incidents follow their first. */
export function groupQueueByUser(queue: IncidentSummary[]): QueueItem[] {
  const groups = new Map<string, IncidentSummary[]>();
  for (const incident of queue) {
    const key = incident.userId ?? incident.id;
    groups.set(key, [...(groups.get(key) ?? []), incident]);
  }
  return [...groups.values()].flatMap((group) =>
    group.map((incident, groupIndex) => ({ incident, groupIndex, groupSize: group.length })),
  );
}
