import { runInTransaction } from '../../database.js';
export function createClaimWriter({ database, clock }, claims, events) {
    function publishChange({ id, userId, status }) {
        const event = { type: 'claimChanged', claimId: id };
        if (userId !== null) {
            events.publishToUser(userId, event);
        }
        if (status !== 'draft') {
            events.publishToRole('claimsHandler', event);
        }
    }
    function commitChange(claim, timelineEntry) {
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
