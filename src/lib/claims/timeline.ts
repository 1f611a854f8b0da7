import type { Schemas } from '@/models';

type ClaimStatus = Schemas['ClaimStatus'];

const STATUS_SEQUENCE: ClaimStatus[] = ['submitted', 'inReview', 'lodged', 'settled'];

export interface TimelineStep {
  status: ClaimStatus;
  /** Null for a status that the claim has not reached. */
  reachedAt: string | null;
  /** The events with a note that were recorded during this status. */
  notes: Schemas['ClaimEvent'][];
}

/** The statuses that the claim has had, followed by those that remain until settlement. */
export function buildTimelineSteps(
  claim: Pick<Schemas['Claim'], 'status' | 'timeline'>,
): TimelineStep[] {
  const steps: TimelineStep[] = [];
  for (const event of claim.timeline) {
    if (event.status) {
      steps.push({ status: event.status, reachedAt: event.createdAt, notes: [] });
    }
    if (event.note) {
      steps.at(-1)?.notes.push(event);
    }
  }
  const remainingStatuses =
    claim.status === 'rejected'
      ? []
      : STATUS_SEQUENCE.slice(STATUS_SEQUENCE.indexOf(claim.status) + 1);
  return [...steps, ...remainingStatuses.map((status) => ({ status, reachedAt: null, notes: [] }))];
}
