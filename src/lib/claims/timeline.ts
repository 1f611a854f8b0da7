import type { Schemas } from '@/models';

type ClaimStatus = Schemas['ClaimStatus'];

export const UPCOMING_STATUSES = {
  draft: [],
  submitted: ['inReview', 'lodged', 'settled'],
  inReview: ['lodged', 'settled'],
  lodged: ['settled'],
  settled: [],
  rejected: [],
} as const satisfies Record<ClaimStatus, ClaimStatus[]>;

export interface ReachedStatus {
  status: Exclude<ClaimStatus, 'draft'>;
  reachedAt: string;
  /** The events with a note that were recorded during this status. */
  notes: Schemas['ClaimEvent'][];
}

export function groupEventsByStatus(timeline: Schemas['ClaimEvent'][]): ReachedStatus[] {
  const groups: ReachedStatus[] = [];
  for (const event of timeline) {
    if (event.status && event.status !== 'draft') {
      groups.push({ status: event.status, reachedAt: event.createdAt, notes: [] });
    }
    if (event.note) {
      groups.at(-1)?.notes.push(event);
    }
  }
  return groups;
}
