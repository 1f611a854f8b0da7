import { ApiError } from '../../http/problem.js';
import { normalizeInput } from './normalize-input.js';
import { createMedicalIdRepository } from './repository.js';
function canReadMedicalId(incident, readerId) {
    return incident.agentId === readerId && incident.closedAt === null && incident.planId !== null;
}
export function createMedicalIdService({ database, clock }, incidents) {
    const medicalIds = createMedicalIdRepository(database);
    return {
        getOwnMedicalId: medicalIds.getMedicalId,
        saveOwnMedicalId(userId, input) {
            const details = normalizeInput(input);
            const isFirstSave = medicalIds.getMedicalId(userId).updatedAt === null;
            if (isFirstSave && !input.hasConsented) {
                throw new ApiError(400, 'consentRequired', 'hasConsented must be true on the first save');
            }
            medicalIds.saveMedicalId(userId, details, clock.now());
            return medicalIds.getMedicalId(userId);
        },
        readIncidentMedicalId(readerId, incidentId) {
            const incident = incidents.findIncident(incidentId);
            const ownerId = incident && canReadMedicalId(incident, readerId) ? incident.userId : null;
            const isGranted = ownerId !== null;
            // The log is written first, so a read that cannot be logged returns nothing.
            medicalIds.appendAccessLogEntry({ incidentId, readerId, isGranted }, clock.now());
            if (!isGranted) {
                const detail = `User ${readerId} may not read the medical ID of incident ${incidentId}`;
                throw new ApiError(403, 'medicalIdAccessDenied', detail);
            }
            return medicalIds.getMedicalId(ownerId);
        },
    };
}
