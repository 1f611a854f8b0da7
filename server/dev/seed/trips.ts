import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';

import type { Clock } from '../../src/adapters/clock.js';
import { toSouthAfricanDate } from '../../src/features/claims/deadline.js';
import type { Schemas } from '../../src/models.js';
import type { Services } from '../../src/services.js';
import type { SeedUsers } from './accounts.js';
import { CRASH_POINT, CRASH_TRIP_SAMPLE, TRIP_SAMPLES, type TripSample } from './trip-samples.js';

function buildUpload(sample: TripSample, now: Date): Schemas['TripUpload'] {
  const date = toSouthAfricanDate(subDays(now, sample.ageDays));
  const startedAt = `${date}T${sample.startTime}:00+02:00`;
  const endedAt = addMinutes(startedAt, sample.durationMinutes).toISOString();
  return { ...sample.drive, startedAt, endedAt, incidentId: null };
}

/** Saves the incident as already closed, so that it never enters the queue. Returns its ID. */
function seedClosedCrash(
  { incidents }: Services,
  { driver, agent }: SeedUsers,
  occurredAt: string,
): string {
  const id = randomUUID();
  const openedAt = addSeconds(occurredAt, 40).toISOString();
  incidents.saveIncident({
    id,
    userId: driver.id,
    userName: driver.fullName,
    userPhone: driver.phone,
    type: 'crash',
    status: 'closed',
    outcome: 'confirmed',
    userResponse: null,
    receivedBySms: false,
    planId: 'family',
    ...CRASH_POINT,
    accuracyM: 8,
    locatedAt: occurredAt,
    headingDeg: 22,
    address: 'N1 northbound, after the Allandale Road off-ramp',
    speedBeforeKmh: 74,
    peakG: 9.6,
    impactRule: 'speedDrop',
    agentId: agent.id,
    agentName: agent.fullName,
    callStatus: 'answered',
    unansweredCallCount: 0,
    providerName: 'Highveld Medical Rescue',
    dispatchNotes: null,
    occurredAt,
    createdAt: occurredAt,
    countdownEndsAt: openedAt,
    openedAt,
    closedAt: addMinutes(occurredAt, 25).toISOString(),
  });
  return id;
}

export function seedTrips(services: Services, clock: Clock, users: SeedUsers): void {
  const now = clock.now();
  const crashUpload = buildUpload(CRASH_TRIP_SAMPLE, now);
  const uploads = [
    ...TRIP_SAMPLES.map((sample) => buildUpload(sample, now)),
    { ...crashUpload, incidentId: seedClosedCrash(services, users, crashUpload.endedAt) },
  ];
  for (const upload of uploads.filter(({ endedAt }) => new Date(endedAt) <= now)) {
    services.trips.insertTrip(users.driver.id, randomUUID(), upload);
  }
}
