import { ApiError } from '../../http/problem.js';
import { ACTION_BY_NEXT_STATUS } from './transitions.js';
// A push shows on the lock screen, so it carries no injuries, note or reason for a rejection.
const PUSH_TEXTS = {
    inReview: { title: 'Your claim is in review', body: 'A claims handler is working on it.' },
    lodged: { title: 'Your claim is lodged', body: 'It is now with the Road Accident Fund.' },
    settled: { title: 'Your claim is settled', body: 'Open Siyeza for the details.' },
    rejected: { title: 'There is a decision on your claim', body: 'Open Siyeza for the details.' },
};
function assertActionAllowed(claim, action) {
    if (!claim.allowedActions.includes(action)) {
        const detail = `Action ${action} is not allowed for claim ${claim.id}`;
        throw new ApiError(409, 'actionNotAllowed', detail);
    }
}
export function createReviewService({ reader, writer, push }) {
    return {
        changeStatus(handler, id, { status, expectedStatus, note }) {
            const claim = reader.getClaim(handler, id);
            if (claim.status !== expectedStatus) {
                const detail = `Claim ${id} has status ${claim.status}, not ${expectedStatus}`;
                throw new ApiError(409, 'staleClaimStatus', detail);
            }
            if (status === 'draft' || status === 'submitted') {
                throw new ApiError(409, 'actionNotAllowed', `Claim ${id} cannot return to ${status}`);
            }
            assertActionAllowed(claim, ACTION_BY_NEXT_STATUS[status]);
            if (status === 'rejected' && !note) {
                throw new ApiError(400, 'invalidRequest', 'Status rejected requires the reason in note');
            }
            writer.commitChange({ ...claim, status }, { status, note: note?.trim(), handlerId: handler.id });
            push.notifyUser(claim.userId, { ...PUSH_TEXTS[status], data: { claimId: id } });
            return reader.getClaim(handler, id);
        },
        addNote(handler, id, note) {
            const claim = reader.getClaim(handler, id);
            assertActionAllowed(claim, 'addNote');
            writer.commitChange(claim, { note: note.trim(), handlerId: handler.id });
            return reader.getClaim(handler, id);
        },
    };
}
