import type { Schemas } from '@/models';

/** Uses a minus sign, because a hyphen is too short to be read reliably beside a plus. */
export function formatBloodType(bloodType: NonNullable<Schemas['BloodType']>): string {
  return bloodType.replace('-', '−');
}
