import { runInTransaction } from '../../database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/problem.js';
import type { User } from '../../models.js';
import { createDocumentFiles } from '../claims/document-files.js';
import type { EventService } from '../events/service.js';
import type { IncidentRepository } from '../incidents/repository.js';
import { toIncidentSummary } from '../incidents/views.js';
import { type AffectedRecords, createDeletionRepository } from './deletion-repository.js';

export interface DeletionService {
  /** Throws 409 while the user has an open incident. */
  deleteAccount(user: User): Promise<void>;
}

export function createDeletionService(
  { config, database, clock, logger }: Dependencies,
  incidents: IncidentRepository,
  events: EventService,
): DeletionService {
  const repository = createDeletionRepository(database);
  const files = createDocumentFiles(config.uploadDirectory);

  function deleteRows(user: User): AffectedRecords {
    const openIncidentId = repository.findOpenIncidentId(user);
    if (openIncidentId) {
      throw new ApiError(409, 'incidentOpen', `Incident ${openIncidentId} is open`);
    }
    const affectedRecords = repository.listAffectedRecords(user);
    repository.deleteUser(user, clock.now());
    return affectedRecords;
  }

  /** Makes every screen that shows the user's details reload them. */
  function publishChanges({ incidentIds, claimIds, relatedUserIds }: AffectedRecords): void {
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
  async function deleteFile(documentId: string): Promise<void> {
    try {
      await files.deleteContent(documentId);
    } catch (error) {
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
