import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';

import type { Schemas } from '../../models.js';
import type { IncidentRecord } from './repository.js';

type Upload = Schemas['IncidentUpload'];

export const MAX_COUNTDOWN_MS = 30_000;

/** Converts a time on the phone's clock to the server's, and never to a time after `now`. */
export function toServerTime(phoneTime: string, { sentAt }: Upload, now: Date): Date {
  const clockOffsetMs = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  const serverTime = addMilliseconds(phoneTime, clockOffsetMs);
  // An invalid date compares as false, so it also yields `now`.
  return serverTime < now ? serverTime : now;
}

/** Keeps the newest position. One from an SMS has no locatedAt, so any upload replaces it. */
function mergePosition(incident: IncidentRecord, upload: Upload, now: Date): IncidentRecord {
  const { lat = null, lng = null, accuracyM = null } = upload;
  if (lat === null || lng === null) {
    return incident;
  }
  const locatedAt = upload.locatedAt
    ? toServerTime(upload.locatedAt, upload, now).toISOString()
    : null;
  const isStale =
    incident.locatedAt !== null && (locatedAt === null || locatedAt < incident.locatedAt);
  return isStale ? incident : { ...incident, lat, lng, accuracyM, locatedAt };
}

function mergeImpact(incident: IncidentRecord, upload: Upload): IncidentRecord {
  return {
    ...incident,
    headingDeg: incident.headingDeg ?? upload.headingDeg ?? null,
    speedBeforeKmh: incident.speedBeforeKmh ?? upload.speedBeforeKmh ?? null,
    peakG: incident.peakG ?? upload.peakG ?? null,
    impactRule: incident.impactRule ?? upload.impactRule ?? null,
  };
}

/** The first response to a crash alert is final. `ok` cancels only before an agent is involved. */
function mergeUserResponse(incident: IncidentRecord, upload: Upload, now: Date): IncidentRecord {
  const { userResponse } = upload;
  if (!userResponse || incident.userResponse !== null || incident.type !== 'crash') {
    return incident;
  }
  const isUnhandled =
    incident.status === 'pending' || (incident.status === 'open' && incident.agentId === null);
  if (userResponse === 'ok' && isUnhandled) {
    const closedAt = now.toISOString();
    return { ...incident, userResponse, status: 'falseAlarm', outcome: 'falseAlarm', closedAt };
  }
  return { ...incident, userResponse };
}

export function openIncident(incident: IncidentRecord, now: Date): IncidentRecord {
  return { ...incident, status: 'open', openedAt: now.toISOString() };
}

/** An upload can shorten the countdown and never extends it. */
function mergeCountdown(incident: IncidentRecord, upload: Upload, now: Date): IncidentRecord {
  if (incident.status !== 'pending') {
    return incident;
  }
  const skipsCountdown = incident.type === 'button' || incident.userResponse === 'help';
  const remainingMs = skipsCountdown
    ? 0
    : Math.min(Math.max(upload.countdownRemainingMs, 0), MAX_COUNTDOWN_MS);
  const deadline = min([incident.countdownEndsAt, addMilliseconds(now, remainingMs)]);
  const nextIncident = { ...incident, countdownEndsAt: deadline.toISOString() };
  return deadline <= now ? openIncident(nextIncident, now) : nextIncident;
}

/** Applies an upload. A repeated or delayed upload never moves the status back. */
export function mergeUpload(incident: IncidentRecord, upload: Upload, now: Date): IncidentRecord {
  const withDetails = mergeImpact(mergePosition(incident, upload, now), upload);
  return mergeCountdown(mergeUserResponse(withDetails, upload, now), upload, now);
}
