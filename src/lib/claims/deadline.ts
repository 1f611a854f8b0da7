import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date has the form 2027-01-08, which compares as text.

/** The calendar date of `date` in the device's time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** The last day for submission, for a form that is not saved yet. The server enforces it. */
export function getDeadlineDate(accidentDate: string): string {
  return toCalendarDate(addYears(parseISO(accidentDate), 3));
}

/** 0 on deadlineDate itself, and negative after it. */
export function countRemainingDays(deadlineDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(deadlineDate), parseISO(today));
}
