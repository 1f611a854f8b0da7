import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date has the form 2027-01-08, which compares as text.

/** South Africa has one time zone and no daylight saving. */
const SOUTH_AFRICA_UTC_OFFSET_MS = 2 * 3_600_000;

/** The calendar date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function toSouthAfricanDate(timeMs: number): string {
  return new Date(timeMs + SOUTH_AFRICA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** The last day for submission, for a form that is not saved yet. The server enforces it. */
export function getDeadlineDate(accidentDate: string): string {
  return toCalendarDate(addYears(parseISO(accidentDate), 3));
}

/** 0 on deadlineDate itself, and negative after it. */
export function countRemainingDays(deadlineDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(deadlineDate), parseISO(today));
}
