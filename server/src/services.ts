import type { Dependencies } from './dependencies.js';
import { type CodeService, createCodeService } from './features/auth/code-service.js';
import { createSessionService, type SessionService } from './features/auth/session-service.js';
import { type ClaimServices, createClaimServices } from './features/claims/services.js';
import { createEventService, type EventService } from './features/events/service.js';
import { createInviteService, type InviteService } from './features/family/invite-service.js';
import { createFamilyService, type FamilyService } from './features/family/service.js';
import {
  createHandlingService,
  type HandlingService,
} from './features/incidents/handling-service.js';
import { createIntakeService, type IntakeService } from './features/incidents/intake-service.js';
import {
  createIncidentRepository,
  type IncidentRepository,
} from './features/incidents/repository.js';
import { createIncidentWriter } from './features/incidents/writer.js';
import { createMedicalIdService, type MedicalIdService } from './features/medical-ids/service.js';
import { createPlanService, type PlanService } from './features/plans/service.js';
import {
  createProviderRepository,
  type ProviderRepository,
} from './features/providers/repository.js';
import { createPushService, type PushService } from './features/push/service.js';
import { createTripRepository, type TripRepository } from './features/trips/repository.js';
import { createDeletionService, type DeletionService } from './features/users/deletion-service.js';
import { createUserRepository, type UserRepository } from './features/users/repository.js';

/** What routes call. A feature with no rules exposes its repository directly. */
export interface Services {
  users: UserRepository;
  deletion: DeletionService;
  codes: CodeService;
  sessions: SessionService;
  events: EventService;
  plans: PlanService;
  family: FamilyService;
  invites: InviteService;
  providers: ProviderRepository;
  incidents: IncidentRepository;
  intake: IntakeService;
  handling: HandlingService;
  medicalIds: MedicalIdService;
  trips: TripRepository;
  push: PushService;
  claims: ClaimServices;
}

export function createServices(dependencies: Dependencies): Services {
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
