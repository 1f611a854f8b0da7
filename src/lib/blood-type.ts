import type { Schemas } from '@/models';

export const BLOOD_TYPES = ['O+', 'A+', 'B+', 'AB+', 'O-', 'A-', 'B-', 'AB-'] as const;

/** Uses a minus sign, because a hyphen is too short to be read reliably beside a plus. */
export function formatBloodType(bloodType: NonNullable<Schemas['BloodType']>): string {
  return bloodType.replace('-', '−');
}
