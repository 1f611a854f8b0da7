import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ApiError } from '../http/problem.js';
// libphonenumber-js accepts short service numbers such as 082123, hence the digit count.
const PHONE_PATTERN = /^\+27[1-8]\d{8}$/;
const MOBILE_PHONE_PATTERN = /^\+27[6-8]\d{8}$/;
function parsePhone(input, pattern, detail) {
    // A number pasted from a contact card carries invisible direction marks.
    const phone = parsePhoneNumberFromString(input.replace(/[\s\p{Cf}]/gu, ''), 'ZA')?.number;
    if (!phone || !pattern.test(phone)) {
        throw new ApiError(400, 'invalidPhone', detail);
    }
    return phone;
}
/** Returns the E.164 form of a South African number, or throws `invalidPhone`. */
export function normalizePhone(input) {
    return parsePhone(input, PHONE_PATTERN, 'phone must be a 10-digit South African number');
}
/** As normalizePhone, for a number that must receive SMS. */
export function normalizeMobilePhone(input) {
    const detail = 'phone must be a 10-digit South African mobile number';
    return parsePhone(input, MOBILE_PHONE_PATTERN, detail);
}
