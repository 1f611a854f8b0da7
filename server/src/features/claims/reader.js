import { ApiError } from '../../http/problem.js';
import { getDeadlineDate } from './deadline.js';
import { listAllowedActions } from './transitions.js';
/** Omits the injuries and the phone number, so that lists never carry them. */
function toClaimSummary(claim) {
    const { injuries, userPhone, ...summary } = claim;
    return { ...summary, deadlineDate: getDeadlineDate(claim.accidentDate) };
}
export function createClaimReader(claims, documents, incidents) {
    function findCrash(incidentId) {
        const incident = incidentId && incidents.findIncident(incidentId);
        if (!incident) {
            return null;
        }
        const { occurredAt, lat, lng, speedBeforeKmh, peakG, providerName } = incident;
        return { occurredAt, lat, lng, speedBeforeKmh, peakG, providerName };
    }
    function getClaim(viewer, id) {
        const claim = claims.findClaim(id);
        const isVisible = viewer.role === 'claimsHandler' ? claim?.status !== 'draft' : claim?.userId === viewer.id;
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
