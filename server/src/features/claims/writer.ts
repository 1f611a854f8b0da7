import { runInTransaction } from '../../database.js';
import type { Dependencies } from '../../dependencies.js';
import type { EventService } from '../events/service.js';
import type { ClaimRepository, ClaimState, ClaimTimelineEntry } from './repository.js';

export interface ClaimWriter {
  /** Saves the claim and its timeline entry in one transaction, then publishes the change. */
  commitChange(claim: ClaimState, timelineEntry?: ClaimTimelineEntry): void;
  /** Notifies the owner and, after submission, the claims handlers. */
  publishChange(claim: ClaimState): void;
}

export function createClaimWriter(
  { database, clock }: Dependencies,
  claims: ClaimRepository,
  events: EventService,
): ClaimWriter {
  function publishChange({ id, userId, status }: ClaimState): void {
    const event = { type: 'claimChanged', claimId: id } as const;
    if (userId !== null) {
      events.publishToUser(userId, event);
    }
    if (status !== 'draft') {
      events.publishToRole('claimsHandler', event);
    }
  }

  function commitChange(claim: ClaimState, timelineEntry?: ClaimTimelineEntry): void {
    runInTransaction(database, () => {
      claims.saveClaim(claim, clock.now());
      if (timelineEntry) {
        claims.appendTimelineEntry(claim.id, timelineEntry, clock.now());
      }
    });
    publishChange(claim);
  }

  return { commitChange, publishChange };
}
