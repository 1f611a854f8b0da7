import { createCodeService } from './features/auth/code-service.js';
import { createSessionService } from './features/auth/session-service.js';
import { createClaimServices } from './features/claims/services.js';
import { createEventService } from './features/events/service.js';
import { createInviteService } from './features/family/invite-service.js';
import { createFamilyService } from './features/family/service.js';
import { createHandlingService, } from './features/incidents/handling-service.js';
import { createIntakeService } from './features/incidents/intake-service.js';
import { createIncidentRepository, } from './features/incidents/repository.js';
import { createIncidentWriter } from './features/incidents/writer.js';
import { createMedicalIdService } from './features/medical-ids/service.js';
import { createPlanService } from './features/plans/service.js';
import { createProviderRepository, } from './features/providers/repository.js';
import { createPushService } from './features/push/service.js';
import { createTripRepository } from './features/trips/repository.js';
import { createDeletionService } from './features/users/deletion-service.js';
import { createUserRepository } from './features/users/repository.js';
export function createServices(dependencies) {
    const { database, clock } = dependencies;
    const users = createUserRepository(dependencies);
    const events = createEventService();
    const plans = createPlanService(dependencies, events);
    const family = createFamilyService(dependencies, { users, plans, events });
    const providers = createProviderRepository(database);
    const incidents = createIncidentRepository(database);
    const commitChanges = createIncidentWriter(dependencies, incidents, events);
    const push = createPushService(dependencies);
    return {
        users,
        deletion: createDeletionService(dependencies, incidents, events),
        codes: createCodeService(dependencies),
        sessions: createSessionService(dependencies, users),
        events,
        plans,
        family,
        invites: createInviteService(dependencies, family, plans),
        providers,
        incidents,
        intake: createIntakeService({ clock, incidents, users, plans, commitChanges }),
        handling: createHandlingService({ clock, incidents, providers, commitChanges }),
        medicalIds: createMedicalIdService(dependencies, incidents),
        trips: createTripRepository(database),
        push,
        claims: createClaimServices(dependencies, { events, incidents, plans, push }),
    };
}
