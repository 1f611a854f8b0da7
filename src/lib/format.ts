import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Coordinates } from './geo';

/** Epoch milliseconds, an ISO timestamp, or a calendar date such as 2027-01-08. */
type TimeValue = number | string;

function toDate(time: TimeValue): Date {
  return typeof time === 'string' ? parseISO(time) : new Date(time);
}

/** 14:32 */
export function formatTime(time: TimeValue): string {
  return format(toDate(time), 'HH:mm');
}

/** 14:32:10 */
export function formatTimeWithSeconds(time: TimeValue): string {
  return format(toDate(time), 'HH:mm:ss');
}

/** 8 January 2027 */
export function formatDate(time: TimeValue): string {
  return format(toDate(time), 'd MMMM yyyy');
}

/** 2:08, or 1:02:08 from one hour. A negative duration is 0:00. */
export function formatElapsed(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Uses a decimal point, although en-ZA formats a comma. Five decimals are about 1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
