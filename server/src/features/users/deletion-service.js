import { runInTransaction } from '../../database.js';
import { ApiError } from '../../http/problem.js';
import { createDocumentFiles } from '../claims/document-files.js';
import { toIncidentSummary } from '../incidents/views.js';
import { createDeletionRepository } from './deletion-repository.js';
export function createDeletionService({ config, database, clock, logger }, incidents, events) {
    const repository = createDeletionRepository(database);
    const files = createDocumentFiles(config.uploadDirectory);
    function deleteRows(user) {
        const openIncidentId = repository.findOpenIncidentId(user);
        if (openIncidentId) {
            throw new ApiError(409, 'incidentOpen', `Incident ${openIncidentId} is open`);
        }
        const affectedRecords = repository.listAffectedRecords(user);
        repository.deleteUser(user, clock.now());
        return affectedRecords;
    }
    /** Makes every screen that shows the user's details reload them. */
    function publishChanges({ incidentIds, claimIds, relatedUserIds }) {
        for (const userId of relatedUserIds) {
            events.publishToUser(userId, { type: 'accountChanged' });
        }
        for (const claimId of claimIds) {
            events.publishToRole('claimsHandler', { type: 'claimChanged', claimId });
        }
        for (const record of incidentIds.flatMap((id) => incidents.findIncident(id) ?? [])) {
            events.publishToRole('agent', {
                type: 'incidentChanged',
                incident: toIncidentSummary(record),
            });
        }
    }
    /** The account is already deleted, so a failure is for the operator and not for the caller. */
    async function deleteFile(documentId) {
        try {
            await files.deleteContent(documentId);
        }
        catch (error) {
            logger.error({ err: error, documentId }, "A deleted account's document file remains");
        }
    }
    return {
        async deleteAccount(user) {
            const affectedRecords = runInTransaction(database, () => deleteRows(user));
            publishChanges(affectedRecords);
            // Files go after the commit, because a rollback could not restore them.
            await Promise.all(affectedRecords.documentIds.map(deleteFile));
            repository.truncateWriteAheadLog();
        },
    };
}
