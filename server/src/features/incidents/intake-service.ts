import DataLoader from 'dataloader';
import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Clock } from '../../adapters/clock.js';
import { ApiError } from '../../http/problem.js';
import type { Schemas, User } from '../../models.js';
import type { PlanService } from '../plans/service.js';
import type { UserRepository } from '../users/repository.js';
import { parseFallbackSms } from './fallback-sms.js';
import type { IncidentRecord, IncidentRepository, TimelineEntry } from './repository.js';
import { MAX_COUNTDOWN_MS, mergeUpload, openIncident, toServerTime } from './upload-merge.js';
import type { CommitChanges, IncidentChange } from './writer.js';

interface UploadRequest {
  user: User;
  id: string;
  upload: Schemas['IncidentUpload'];
}

/** Takes incidents from phones, by upload or SMS, as far as the agents' queue. */
export interface IntakeService {
  /** Resolves after a durable commit. */
  receiveUpload(request: UploadRequest): Promise<IncidentRecord>;
  receiveSms(body: string): void;
  /** Opens each pending incident whose countdown has ended. */
  openDueIncidents(): void;
}

interface IntakeDependencies {
  clock: Clock;
  incidents: IncidentRepository;
  users: UserRepository;
  plans: PlanService;
  commitChanges: CommitChanges;
}

const INITIAL_FIELDS = {
  status: 'pending',
  outcome: null,
  userResponse: null,
  receivedBySms: false,
  lat: null,
  lng: null,
  accuracyM: null,
  locatedAt: null,
  headingDeg: null,
  address: null,
  speedBeforeKmh: null,
  peakG: null,
  impactRule: null,
  agentId: null,
  agentName: null,
  callStatus: 'none',
  unansweredCallCount: 0,
  providerName: null,
  dispatchNotes: null,
  openedAt: null,
  closedAt: null,
} as const;

function describeChange(previous: IncidentRecord, incident: IncidentRecord): IncidentChange {
  const timelineEntries: TimelineEntry[] = [];
  if (incident.receivedBySms !== previous.receivedBySms) {
    timelineEntries.push({ type: 'smsReceived' });
  }
  if (incident.userResponse !== previous.userResponse) {
    const isOk = incident.userResponse === 'ok';
    timelineEntries.push({ type: isOk ? 'userRespondedOk' : 'userRequestedHelp' });
  }
  if (incident.openedAt !== previous.openedAt) {
    timelineEntries.push({ type: 'opened' });
  }
  return { incident, timelineEntries };
}

export function createIntakeService(dependencies: IntakeDependencies): IntakeService {
  const { clock, incidents, users, plans, commitChanges } = dependencies;

  function findActivePlanId(user: User, time: Date): IncidentRecord['planId'] {
    const { active, planId } = plans.getEntitlement(user.id, time);
    return active ? planId : null;
  }

  function buildIncident({ user, id, upload }: UploadRequest, now: Date): IncidentRecord {
    const occurredAt = toServerTime(upload.occurredAt, upload, now);
    return {
      ...INITIAL_FIELDS,
      id,
      userId: user.id,
      userName: user.fullName,
      userPhone: user.phone,
      type: upload.type,
      planId: findActivePlanId(user, now) ?? findActivePlanId(user, occurredAt),
      occurredAt: occurredAt.toISOString(),
      createdAt: now.toISOString(),
      countdownEndsAt: addMilliseconds(now, MAX_COUNTDOWN_MS).toISOString(),
    };
  }

  /** Builds the incident if it is new. `uncommittedChanges` take precedence over the database. */
  function getOwnIncident(
    request: UploadRequest,
    now: Date,
    uncommittedChanges: IncidentChange[] = [],
  ): IncidentRecord {
    const { id, user } = request;
    const incident =
      uncommittedChanges.findLast((change) => change.incident.id === id)?.incident ??
      incidents.findIncident(id) ??
      buildIncident(request, now);
    if (incident.userId !== user.id) {
      throw new ApiError(403, 'forbidden', `Incident ${id} belongs to another user`);
    }
    return incident;
  }

  /** Returns one result per request, so that a refused upload does not fail the others. */
  async function commitUploads(
    requests: readonly UploadRequest[],
  ): Promise<(IncidentRecord | Error)[]> {
    const now = clock.now();
    const changes: IncidentChange[] = [];
    const results = requests.map((request) => {
      try {
        const previous = getOwnIncident(request, now, changes);
        const incident = mergeUpload(previous, request.upload, now);
        changes.push(describeChange(previous, incident));
        return incident;
      } catch (error) {
        return error as Error;
      }
    });
    commitChanges(...changes);
    return results;
  }

  // The uploads of one event loop iteration share a commit, and with it one disk sync.
  const uploadBatcher = new DataLoader(commitUploads, {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return {
    receiveUpload: (request) => uploadBatcher.load(request),
    receiveSms(body) {
      const now = clock.now();
      const sms = parseFallbackSms(body, now);
      // The sender's number is not used: it may be a second SIM, or forged.
      const user = sms && users.findUserBySmsToken(sms.smsToken);
      if (!sms || !user) {
        const detail = 'body must contain an incident id and a known SMS token';
        throw new ApiError(422, 'unrecognizedSms', detail);
      }
      const previous = getOwnIncident({ user, id: sms.incidentId, upload: sms.upload }, now);
      const incident = { ...mergeUpload(previous, sms.upload, now), receivedBySms: true };
      commitChanges(describeChange(previous, incident));
    },
    openDueIncidents() {
      const now = clock.now();
      const changes = incidents
        .listDueIncidents(now)
        .map((incident) => describeChange(incident, openIncident(incident, now)));
      if (changes.length > 0) {
        commitChanges(...changes);
      }
    },
  };
}
