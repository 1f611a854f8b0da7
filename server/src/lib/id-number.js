import { ApiError } from '../http/problem.js';
/** The Luhn check, for a number with an odd digit count. */
function hasValidCheckDigit(digits) {
    const checksum = [...digits].reduce((sum, digit, index) => {
        const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
        return sum + (value > 9 ? value - 9 : value);
    }, 0);
    return checksum % 10 === 0;
}
/**
 * Returns the 13 digits of a South African ID number, or null when `input` is blank. Throws
 * `invalidIdNumber`, whose detail never quotes the number.
 */
export function normalizeIdNumber(input) {
    const digits = input.replace(/[\s\p{Cf}-]/gu, '');
    if (digits === '') {
        return null;
    }
    if (!/^\d{13}$/.test(digits)) {
        throw new ApiError(400, 'invalidIdNumber', 'idNumber must have 13 digits');
    }
    if (!hasValidCheckDigit(digits)) {
        throw new ApiError(400, 'invalidIdNumber', 'idNumber has an incorrect check digit');
    }
    return digits;
}
