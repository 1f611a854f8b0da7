import { tz } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Dates in this format compare as text.
const DATE_FORMAT = 'yyyy-MM-dd';
const CLAIM_PERIOD_YEARS = 3;

export function toSouthAfricanDate(time: Date): string {
  return format(time, DATE_FORMAT, { in: tz('Africa/Johannesburg') });
}

/** The last day for submission. For an accident on 29 February it is 28 February. */
export function getDeadlineDate(accidentDate: string): string {
  return format(addYears(parseISO(accidentDate), CLAIM_PERIOD_YEARS), DATE_FORMAT);
}
