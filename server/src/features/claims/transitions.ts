import type { Schemas, User } from '../../models.js';
import type { ClaimState } from './repository.js';

type ClaimAction = Schemas['ClaimAction'];
type ClaimStatus = Schemas['ClaimStatus'];

/** A status that a claims handler sets. */
export type ReviewStatus = Exclude<ClaimStatus, 'draft' | 'submitted'>;

export const ACTION_BY_NEXT_STATUS: Record<ReviewStatus, ClaimAction> = {
  inReview: 'startReview',
  lodged: 'lodge',
  settled: 'settle',
  rejected: 'reject',
};

const HANDLER_ACTIONS: Record<ClaimStatus, ClaimAction[]> = {
  draft: [],
  submitted: ['startReview', 'reject', 'addNote'],
  inReview: ['lodge', 'reject', 'addNote'],
  lodged: ['settle', 'reject', 'addNote'],
  settled: ['addNote'],
  rejected: ['addNote'],
};

export function listAllowedActions(claim: ClaimState, viewer: User): ClaimAction[] {
  // A claim stops when its user's account is deleted.
  if (claim.userId === null) {
    return [];
  }
  if (viewer.role === 'claimsHandler') {
    return HANDLER_ACTIONS[claim.status];
  }
  return claim.status === 'draft' ? ['edit', 'delete', 'submit'] : [];
}
