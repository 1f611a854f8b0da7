import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/models';

type Trip = Schemas['Trip'];

/** Today, Yesterday, Monday 4 January, or Thursday 31 December 2026 in another year. */
export function formatDay(t: TFunction, time: number | string, nowMs: number): string {
  switch (differenceInCalendarDays(nowMs, time)) {
    case 0:
      return t('trips.today');
    case 1:
      return t('trips.yesterday');
    default:
      return format(time, isSameYear(time, nowMs) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
  }
}

/** 23.4 km */
export function formatDistance(t: TFunction, { distanceKm }: Trip): string {
  return t('trips.units.distance', { kilometres: distanceKm.toFixed(1) });
}

/** 27 min, or 1 h 5 min. Seconds are dropped first, so that it agrees with the displayed times. */
export function formatDuration(t: TFunction, { startedAt, endedAt }: Trip): string {
  const totalMinutes = Math.max(differenceInMinutes(endedAt, startOfMinute(startedAt)), 1);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? t('trips.units.hoursAndMinutes', { hours, minutes })
    : t('trips.units.minutes', { minutes });
}
