import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Dialled as they are, never in E.164 form. */
export const PUBLIC_EMERGENCY_NUMBER = '112';
export const PUBLIC_AMBULANCE_NUMBER = '10177';

/** Returns the E.164 form of a South African number, or null if `input` is not one. */
export function normalizePhone(input: string): string | null {
  // A number pasted from a contact card carries invisible direction marks.
  const phone = parsePhoneNumberFromString(input.replace(/[\s\p{Cf}]/gu, ''), 'ZA')?.number;
  // libphonenumber-js accepts short service numbers such as 082123, hence the digit count.
  return phone && /^\+27[1-8]\d{8}$/.test(phone) ? phone : null;
}

/** As normalizePhone, for a number that must receive SMS. */
export function normalizeMobilePhone(input: string): string | null {
  const phone = normalizePhone(input);
  return phone && /^\+27[6-8]/.test(phone) ? phone : null;
}

/** +27821234567 becomes 082 123 4567. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+27(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
