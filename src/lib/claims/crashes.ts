import type { Schemas } from '@/models';

import { formatCoordinates } from '../format';
import { getCoordinates } from '../geo';
import { toSouthAfricanDate } from '../south-african-time';

type Incident = Schemas['IncidentSummary'];

/** The crashes that reached the centre, were not false alarms and have no claim yet. */
export function listUnclaimedCrashes(
  incidents: Incident[],
  claims: Schemas['ClaimSummary'][],
): Incident[] {
  return incidents
    .filter(({ type, status }) => type === 'crash' && status !== 'pending')
    .filter(({ status, outcome }) => status !== 'falseAlarm' && outcome !== 'falseAlarm')
    .filter(({ id }) => !claims.some(({ incidentId }) => incidentId === id));
}

/** The address, else the coordinates, else an empty string. */
export function formatCrashPlace(incident: Incident): string {
  const coordinates = getCoordinates(incident);
  return incident.address ?? (coordinates ? formatCoordinates(coordinates) : '');
}

/** The initial values of a new claim, which are empty without `incident`. */
export function buildClaimInput(incident: Incident | undefined): Schemas['ClaimInput'] {
  if (!incident) {
    return { incidentId: null, accidentDate: '', place: '', injuries: '' };
  }
  return {
    incidentId: incident.id,
    accidentDate: toSouthAfricanDate(Date.parse(incident.occurredAt)),
    place: formatCrashPlace(incident),
    injuries: '',
  };
}
