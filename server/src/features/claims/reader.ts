import { ApiError } from '../../http/problem.js';
import type { Schemas, User } from '../../models.js';
import type { IncidentRepository } from '../incidents/repository.js';
import { getDeadlineDate } from './deadline.js';
import type { DocumentRepository } from './document-repository.js';
import type { ClaimRecord, ClaimRepository } from './repository.js';
import { listAllowedActions } from './transitions.js';

/** Decides who may see a claim, and builds its responses. */
export interface ClaimReader {
  /** Throws 404 unless `viewer` owns the claim, or is a claims handler and it is submitted. */
  getClaim(viewer: User, id: string): Schemas['Claim'];
  /** As getClaim, and throws 409 after submission. */
  getDraft(owner: User, id: string): Schemas['Claim'];
  listOwnClaims(owner: User): Schemas['ClaimSummary'][];
  listColumn(status: Schemas['ClaimStatus'], cursor?: string): Schemas['ClaimPage'];
}

/** Omits the injuries and the phone number, so that lists never carry them. */
function toClaimSummary(claim: ClaimRecord): Schemas['ClaimSummary'] {
  const { injuries, userPhone, ...summary } = claim;
  return { ...summary, deadlineDate: getDeadlineDate(claim.accidentDate) };
}

export function createClaimReader(
  claims: ClaimRepository,
  documents: DocumentRepository,
  incidents: IncidentRepository,
): ClaimReader {
  function findCrash(incidentId: string | null): Schemas['Claim']['crash'] {
    const incident = incidentId && incidents.findIncident(incidentId);
    if (!incident) {
      return null;
    }
    const { occurredAt, lat, lng, speedBeforeKmh, peakG, providerName } = incident;
    return { occurredAt, lat, lng, speedBeforeKmh, peakG, providerName };
  }

  function getClaim(viewer: User, id: string): Schemas['Claim'] {
    const claim = claims.findClaim(id);
    const isVisible =
      viewer.role === 'claimsHandler' ? claim?.status !== 'draft' : claim?.userId === viewer.id;
    if (!claim || !isVisible) {
      throw new ApiError(404, 'notFound', `Claim ${id} was not found`);
    }
    return {
      ...claim,
      deadlineDate: getDeadlineDate(claim.accidentDate),
      crash: findCrash(claim.incidentId),
      documents: documents.listDocuments(id),
      timeline: claims.listTimeline(id),
      allowedActions: listAllowedActions(claim, viewer),
    };
  }

  return {
    getClaim,
    getDraft(owner, id) {
      const claim = getClaim(owner, id);
      if (claim.status !== 'draft') {
        throw new ApiError(409, 'claimNotDraft', `Claim ${id} has status ${claim.status}`);
      }
      return claim;
    },
    listOwnClaims: (owner) => claims.listUserClaims(owner.id).map(toClaimSummary),
    listColumn(status, cursor) {
      const page = claims.listColumn(status, cursor);
      return { ...page, items: page.items.map(toClaimSummary) };
    },
  };
}
