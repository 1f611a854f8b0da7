import type { Schemas } from '@/models';

import { formatPhone } from '../phone';

type IncidentSummary = Schemas['IncidentSummary'];

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The user's name, or their number if they have not entered one. */
export function getUserLabel({ userName, userPhone }: IncidentSummary): string {
  return userName || formatPhone(userPhone ?? '');
}

export function toCompassPoint(headingDeg: number): (typeof COMPASS_POINTS)[number] {
  // From 337.5 degrees the index rounds up to 8, which is north again.
  return COMPASS_POINTS[Math.round(headingDeg / 45)] ?? 'n';
}
