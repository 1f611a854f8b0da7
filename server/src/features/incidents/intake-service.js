import { addMilliseconds } from 'date-fns';
import { ApiError } from '../../http/problem.js';
import { parseFallbackSms } from './fallback-sms.js';
import { MAX_COUNTDOWN_MS, mergeUpload, openIncident, toServerTime } from './upload-merge.js';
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
};
function describeChange(previous, incident) {
    const timelineEntries = [];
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
export function createIntakeService(dependencies) {
    const { clock, incidents, users, plans, commitChanges } = dependencies;
    function buildIncident(user, id, upload, now) {
        const occurredAt = toServerTime(upload.occurredAt, upload, now);
        const entitlement = [now, occurredAt]
            .map((time) => plans.getEntitlement(user.id, time))
            .find(({ active }) => active);
        return {
            ...INITIAL_FIELDS,
            id,
            userId: user.id,
            userName: user.fullName,
            userPhone: user.phone,
            type: upload.type,
            planId: entitlement?.planId ?? null,
            occurredAt: occurredAt.toISOString(),
            createdAt: now.toISOString(),
            countdownEndsAt: addMilliseconds(now, MAX_COUNTDOWN_MS).toISOString(),
        };
    }
    function findOrBuildIncident(user, id, upload, now) {
        const incident = incidents.findIncident(id) ?? buildIncident(user, id, upload, now);
        if (incident.userId !== user.id) {
            throw new ApiError(403, 'forbidden', `Incident ${id} belongs to another user`);
        }
        return incident;
    }
    return {
        receiveUpload(user, id, upload) {
            const now = clock.now();
            const previous = findOrBuildIncident(user, id, upload, now);
            const incident = mergeUpload(previous, upload, now);
            commitChanges(describeChange(previous, incident));
            return incident;
        },
        receiveSms(body) {
            const now = clock.now();
            const sms = parseFallbackSms(body, now);
            // The sender's number is not used: it may be a second SIM, or forged.
            const user = sms && users.findUserBySmsToken(sms.smsToken);
            if (!sms || !user) {
                const detail = 'body must contain an incident id and a known SMS token';
                throw new ApiError(422, 'unrecognizedSms', detail);
            }
            const previous = findOrBuildIncident(user, sms.incidentId, sms.upload, now);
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
