import { tz } from '@date-fns/tz';
import { addYears, format, parseISO } from 'date-fns';
// Dates in this format compare as text.
const DATE_FORMAT = 'yyyy-MM-dd';
const CLAIM_PERIOD_YEARS = 3;
export function toSouthAfricanDate(time) {
    return format(time, DATE_FORMAT, { in: tz('Africa/Johannesburg') });
}
/** The last day for submission. For an accident on 29 February it is 28 February. */
export function getDeadlineDate(accidentDate) {
    return format(addYears(parseISO(accidentDate), CLAIM_PERIOD_YEARS), DATE_FORMAT);
}
