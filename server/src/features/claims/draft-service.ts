import { randomUUID } from 'node:crypto';

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { ApiError } from '../../http/problem.js';
import { normalizeLine } from '../../lib/text.js';
import type { Schemas, User } from '../../models.js';
import type { ClaimContext } from './context.js';
import { toSouthAfricanDate } from './deadline.js';

type Claim = Schemas['Claim'];
type ClaimInput = Schemas['ClaimInput'];

const MAX_CLAIMS_PER_USER = 100;

/** What the owner does to a claim, up to its submission. */
export interface DraftService {
  createDraft(owner: User, input: ClaimInput): Claim;
  updateDraft(owner: User, id: string, input: ClaimInput): Claim;
  deleteDraft(owner: User, id: string): Promise<void>;
  submitDraft(owner: User, id: string): Claim;
}

export function createDraftService(context: ClaimContext): DraftService {
  const { clock, incidents, plans, claims, files, reader, writer } = context;

  function assertEntitlement(owner: User): void {
    if (!plans.getEntitlement(owner.id).active) {
      throw new ApiError(403, 'entitlementRequired', `User ${owner.id} has no active entitlement`);
    }
  }

  function parseInput(owner: User, input: ClaimInput): Required<ClaimInput> {
    const { incidentId = null, accidentDate } = input;
    // The validator checks only the shape of a date, and passes 2026-04-31.
    if (!isValid(parseISO(accidentDate))) {
      throw new ApiError(400, 'invalidRequest', `accidentDate ${accidentDate} does not exist`);
    }
    const today = toSouthAfricanDate(clock.now());
    if (accidentDate > today) {
      const detail = `accidentDate ${accidentDate} is after today, ${today}`;
      throw new ApiError(400, 'accidentDateInFuture', detail);
    }
    if (incidentId !== null && incidents.findIncident(incidentId)?.userId !== owner.id) {
      throw new ApiError(404, 'notFound', `Incident ${incidentId} was not found`);
    }
    return {
      incidentId,
      accidentDate,
      place: normalizeLine(input.place),
      injuries: input.injuries.normalize().trim(),
    };
  }

  return {
    createDraft(owner, input) {
      assertEntitlement(owner);
      if (claims.listUserClaims(owner.id).length >= MAX_CLAIMS_PER_USER) {
        const detail = `A user has at most ${MAX_CLAIMS_PER_USER} claims`;
        throw new ApiError(409, 'claimLimitReached', detail);
      }
      const id = randomUUID();
      writer.commitChange({ id, userId: owner.id, status: 'draft', ...parseInput(owner, input) });
      return reader.getClaim(owner, id);
    },
    updateDraft(owner, id, input) {
      writer.commitChange({ ...reader.getDraft(owner, id), ...parseInput(owner, input) });
      return reader.getClaim(owner, id);
    },
    async deleteDraft(owner, id) {
      const draft = reader.getDraft(owner, id);
      claims.deleteClaim(id);
      await Promise.all(draft.documents.map((document) => files.deleteContent(document.id)));
      writer.publishChange(draft);
    },
    submitDraft(owner, id) {
      const draft = reader.getDraft(owner, id);
      assertEntitlement(owner);
      if (toSouthAfricanDate(clock.now()) > draft.deadlineDate) {
        const detail = `The last day to submit claim ${id} was ${draft.deadlineDate}`;
        throw new ApiError(422, 'claimDeadlinePassed', detail);
      }
      if (!draft.place || !draft.injuries) {
        throw new ApiError(422, 'claimIncomplete', 'Submission requires place and injuries');
      }
      writer.commitChange({ ...draft, status: 'submitted' }, { status: 'submitted' });
      return reader.getClaim(owner, id);
    },
  };
}
