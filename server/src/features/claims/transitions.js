export const ACTION_BY_NEXT_STATUS = {
    inReview: 'startReview',
    lodged: 'lodge',
    settled: 'settle',
    rejected: 'reject',
};
const HANDLER_ACTIONS = {
    draft: [],
    submitted: ['startReview', 'reject', 'addNote'],
    inReview: ['lodge', 'reject', 'addNote'],
    lodged: ['settle', 'reject', 'addNote'],
    settled: ['addNote'],
    rejected: ['addNote'],
};
export function listAllowedActions(claim, viewer) {
    // A claim stops when its user's account is deleted.
    if (claim.userId === null) {
        return [];
    }
    if (viewer.role === 'claimsHandler') {
        return HANDLER_ACTIONS[claim.status];
    }
    return claim.status === 'draft' ? ['edit', 'delete', 'submit'] : [];
}
